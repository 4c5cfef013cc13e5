import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { ignoreErrors } from './support/ignoreErrors';

export function createNetwork() {
  return {
    /** Calls `listener(isOnline)` once the state is known and on each change. Returns `unsubscribe`. */
    subscribe(listener) {
      let isSubscribed = true;
      let isOnline = null;

      // Android also emits an event when only the capabilities of a network change.
      function handleState({ isConnected }) {
        if (!isSubscribed || isConnected === isOnline) return;
        isOnline = isConnected;
        listener(isOnline);
      }

      async function reportInitialState() {
        const state = await ignoreErrors(getNetworkStateAsync)();
        if (state && isOnline === null) handleState(state);
      }

      const subscription = addNetworkStateListener(handleState);
      reportInitialState();
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
