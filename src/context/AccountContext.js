import { QueryClientProvider, focusManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext';

const AccountContext = createContext(null);

/** Provides an open `account`, and refreshes it at launch, on foreground and on reconnect. */
export function AccountProvider({ account, children }) {
  const { network } = useServices();

  useEffect(() => {
    account.refreshAccountData();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') account.refreshAccountData();
    });
    const unsubscribeFromNetwork = network.subscribeToReconnect(account.refreshAccountData);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [account, network]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount() {
  return useContext(AccountContext);
}
