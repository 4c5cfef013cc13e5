import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createAuthStore } from './account/authStore';
import { useServices } from './ServicesContext';

const AuthContext = createContext(null);

export function AuthProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createAuthStore(services));
  const launchError = useStore(store, (state) => state.launchError);

  useEffect(() => {
    const { restoreAccount, closeAccount } = store.getState();
    restoreAccount();
    return () => {
      closeAccount();
    };
  }, [store]);

  if (launchError) throw launchError;
  return <AuthContext value={store}>{children}</AuthContext>;
}

export function useAuth() {
  return useStore(useContext(AuthContext));
}
