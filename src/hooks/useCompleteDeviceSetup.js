import { useAccount } from 'context/AccountContext';
import { usePermission } from './usePermission';

/** Returns the last step of both Onboarding and a returning member's first pull. */
export function useCompleteDeviceSetup() {
  const { storage, invalidateQueries } = useAccount();
  const { requestPermission } = usePermission('notifications');
  return async function completeDeviceSetup() {
    await storage.deviceValues.setValue('isDeviceSetUp', true);
    await invalidateQueries('device', 'needsFirstPull');
    const profile = await storage.profiles.findProfile();
    if (profile?.reminderTime) await requestPermission();
  };
}
