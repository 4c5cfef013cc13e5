import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { ignoreErrors } from './support/ignoreErrors';

export function createNetwork() {
  return {
    /** Calls `listener` on each change from offline to online. Returns `unsubscribe`. */
    subscribeToReconnect(listener) {
      let isOnline = null;

      async function readInitialState() {
        const { isConnected } = await getNetworkStateAsync();
        isOnline ??= isConnected;
      }

      // Android also emits an event when only the capabilities of a network change.
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected && isOnline === false) listener();
        isOnline = isConnected;
      });
      ignoreErrors(readInitialState)();
      return () => subscription.remove();
    },
  };
}
