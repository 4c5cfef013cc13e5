import { createContext, useContext } from 'react';

/** The device adapters that an entry point hands to App. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
