import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { createPlatformSignIn } from './platformSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));

const platformSignIn = createPlatformSignIn({ googleWebClientId: 'web', googleIosClientId: 'ios' });

beforeEach(() => {
  isAvailableAsync.mockResolvedValue(true);
  GoogleSignin.hasPlayServices.mockResolvedValue(true);
});

test('omits Apple where it is unavailable', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await platformSignIn.listProviders()).toEqual(['google']);
});

test('omits Google when a client id is missing', async () => {
  expect(await createPlatformSignIn({ googleWebClientId: 'web' }).listProviders()).toEqual([
    'apple',
  ]);
});

test('omits Google without Play services', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValue(new Error('Play services not available'));
  expect(await platformSignIn.listProviders()).toEqual(['apple']);
});

test('returns the identity token from Apple', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'apple-token' });
  expect(await platformSignIn.getIdentityToken('apple')).toBe('apple-token');
});

test('returns null when Apple sign-in is cancelled', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await platformSignIn.getIdentityToken('apple')).toBeNull();
});

test('rejects when Apple sign-in fails', async () => {
  signInAsync.mockRejectedValue(new Error('Authorization failed'));
  await expect(platformSignIn.getIdentityToken('apple')).rejects.toThrow('Authorization failed');
});

test('returns the identity token from Google', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token' } });
  expect(await platformSignIn.getIdentityToken('google')).toBe('google-token');
});

test('returns null when Google sign-in is cancelled', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await platformSignIn.getIdentityToken('google')).toBeNull();
});

test('rejects when Google returns no idToken', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
  await expect(platformSignIn.getIdentityToken('google')).rejects.toThrow('no idToken');
});

test('signOut resolves when Google sign-out rejects', async () => {
  GoogleSignin.signOut.mockRejectedValue(new Error('Sign-out failed'));
  await expect(platformSignIn.signOut()).resolves.toBeUndefined();
});
