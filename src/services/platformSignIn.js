import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { ignoreErrors } from './support/ignoreErrors';

async function getAppleIdentityToken() {
  try {
    const requestedScopes = [AppleAuthentication.AppleAuthenticationScope.EMAIL];
    const { identityToken } = await AppleAuthentication.signInAsync({ requestedScopes });
    return identityToken;
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function getGoogleIdentityToken() {
  const { type, data } = await GoogleSignin.signIn();
  if (type === 'cancelled') return null;
  if (!data.idToken) throw new Error('Google sign-in returned no idToken; check googleWebClientId');
  return data.idToken;
}

export function createPlatformSignIn({ googleWebClientId, googleIosClientId }) {
  const isGoogleConfigured = Boolean(googleWebClientId && googleIosClientId);
  if (isGoogleConfigured) {
    GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
  }

  // hasPlayServices resolves to true on iOS, and rejects on an Android phone without them.
  async function isGoogleAvailable() {
    if (!isGoogleConfigured) return false;
    return GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false);
  }

  return {
    async listProviders() {
      const providers = [];
      if (await AppleAuthentication.isAvailableAsync()) providers.push('apple');
      if (await isGoogleAvailable()) providers.push('google');
      return providers;
    },

    /** Resolves to null when the member cancels. */
    getIdentityToken: (provider) =>
      provider === 'apple' ? getAppleIdentityToken() : getGoogleIdentityToken(),

    // Without this call, Google reuses the last account at the next sign-in. Apple keeps no session.
    signOut: ignoreErrors(async () => {
      if (isGoogleConfigured) await GoogleSignin.signOut();
    }),
  };
}
