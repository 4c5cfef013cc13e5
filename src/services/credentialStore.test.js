import * as SecureStore from 'expo-secure-store';
import { createCredentialStore } from './credentialStore';

const mockKeychain = new Map();
const mockAppStorage = new Map();

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getItemAsync: async (key) => mockAppStorage.get(key) ?? null,
    setItemAsync: async (key, value) => mockAppStorage.set(key, value),
    removeItemAsync: async (key) => mockAppStorage.delete(key),
  },
}));

const credentials = { token: 'session-token', user: { id: 'user-1' } };
const credentialStore = createCredentialStore();

beforeEach(() => credentialStore.save(credentials));

test('loads the saved credentials', async () => {
  expect(await credentialStore.load()).toEqual(credentials);
});

test('restricts the keychain item to this device', () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

test('clear removes the keychain item', async () => {
  await credentialStore.clear();
  expect(mockKeychain.size).toBe(0);
});

test('discards credentials that survived a reinstall', async () => {
  mockAppStorage.clear();
  expect(await credentialStore.load()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('loads null when decryption fails', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await credentialStore.load()).toBeNull();
});
