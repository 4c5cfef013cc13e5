import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import { deleteStorage } from 'storage';
import { openAccount } from './openAccount';

/** Owns the signed-in account. Transitions are queued, so no two accounts are open at once. */
export function createAuthStore(services) {
  const { credentialStore, platformSignIn, reminders } = services;
  const mutex = new Mutex();

  return createStore((setState, getState) => {
    async function activateAccount(credentials) {
      const account = await openAccount({
        services,
        credentials,
        onUnauthorized: ({ code }) =>
          endAccount(account, code === 'account_deleted' ? 'accountDeleted' : 'tokenRevoked'),
      });
      setState({ account, isRestoring: false, signOutReason: null });
    }

    function endAccount(account, signOutReason) {
      return mutex.runExclusive(async () => {
        // A late 401 for an earlier token must not sign out the current account.
        if (getState().account !== account) return;
        setState({ account: null, signOutReason });
        await Promise.allSettled([account.close(), reminders.cancel(), platformSignIn.signOut()]);
        // The credentials go last: after a kill, the next launch gets a 401 and repeats these steps.
        if (signOutReason === 'accountDeleted') await deleteStorage(services, account.userId);
        await credentialStore.clear();
      });
    }

    return {
      account: null,
      isRestoring: true,
      launchError: null,
      signOutReason: null,

      restoreAccount: () =>
        mutex
          .runExclusive(async () => {
            const credentials = await credentialStore.load();
            if (credentials) await activateAccount(credentials);
            else setState({ isRestoring: false });
          })
          .catch((launchError) => setState({ launchError })),

      closeAccount: () => mutex.runExclusive(() => getState().account?.close()),

      /** `credentials` is the response of a sign-in route. */
      signIn: (credentials) =>
        mutex.runExclusive(async () => {
          if (getState().account) return;
          await credentialStore.save(credentials);
          await activateAccount(credentials);
        }),

      async signOut() {
        const { account } = getState();
        // Signing out works offline too; the token is then only removed from this phone.
        account.api.auth.revokeToken().catch(() => {});
        await endAccount(account, 'requested');
      },

      async deleteAccount() {
        const { account } = getState();
        await account.api.account.deleteAccount();
        await endAccount(account, 'accountDeleted');
      },
    };
  });
}
