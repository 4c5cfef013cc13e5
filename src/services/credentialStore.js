import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';

const CREDENTIALS_KEY = 'credentials';
// The iOS keychain survives a reinstall and the app's files do not, so credentials are valid only
// together with this marker.
const INSTALLATION_MARKER_KEY = 'hasCredentials';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

async function readCredentials() {
  if (!(await Storage.getItemAsync(INSTALLATION_MARKER_KEY))) {
    await SecureStore.deleteItemAsync(CREDENTIALS_KEY);
    return null;
  }
  const json = await SecureStore.getItemAsync(CREDENTIALS_KEY);
  return json ? JSON.parse(json) : null;
}

export function createCredentialStore() {
  return {
    /** Resolves to null also when the credentials cannot be read or decrypted. */
    load: () => readCredentials().catch(() => null),

    async save(credentials) {
      await SecureStore.setItemAsync(
        CREDENTIALS_KEY,
        JSON.stringify(credentials),
        KEYCHAIN_OPTIONS,
      );
      await Storage.setItemAsync(INSTALLATION_MARKER_KEY, 'true');
    },

    async clear() {
      await Storage.removeItemAsync(INSTALLATION_MARKER_KEY);
      await SecureStore.deleteItemAsync(CREDENTIALS_KEY);
    },
  };
}
