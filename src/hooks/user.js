import { useAccount } from 'context/AccountContext';
import { usePreloadedData } from './usePreloadedData';

export function useUser() {
  return usePreloadedData('user');
}

/** These edits need the network. */
export function useUserActions() {
  const { api, storage, queries, schedulers, invalidateQueries } = useAccount();

  async function cacheUserFields(fields) {
    await storage.deviceValues.setValue('user', { ...(await queries.user.queryFn()), ...fields });
    await invalidateQueries('device', 'user');
    invalidateQueries('server');
    // Corrects the cache if an account sync that began before the edit overwrites it.
    schedulers.account.requestRun();
  }

  return {
    async updateUser(fields) {
      const { user, hasPhoneHash } = await api.account.updateAccount(fields);
      await cacheUserFields({ ...user, hasPhoneHash });
    },
    async uploadAvatar(image) {
      await cacheUserFields(await api.account.uploadAvatar(image));
    },
  };
}
