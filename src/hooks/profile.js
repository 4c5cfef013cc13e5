import { useAccount } from 'context/AccountContext';
import { usePreloadedData } from './usePreloadedData';

/** Null until Onboarding ends. */
export function useProfile() {
  return usePreloadedData('profile');
}

export function useSaveProfile() {
  const { storage, publishRecordChange } = useAccount();
  return async function saveProfile(fields) {
    await storage.profiles.saveProfile(fields);
    await publishRecordChange();
  };
}
