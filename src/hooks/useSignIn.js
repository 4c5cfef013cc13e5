import { createApi } from 'api';
import { useAuth } from 'context/AuthContext';
import { useServices } from 'context/ServicesContext';

export function useSignIn() {
  const { apiUrl, httpAdapter, platformSignIn } = useServices();
  const { signIn } = useAuth();
  const getAuthApi = () => createApi({ apiUrl, httpAdapter }).auth;
  return {
    requestCode: (email) => getAuthApi().requestCode(email),
    signInWithCode: async (email, code) => signIn(await getAuthApi().verifyCode(email, code)),
    async signInWithProvider(provider) {
      const identityToken = await platformSignIn.getIdentityToken(provider);
      if (identityToken)
        await signIn(await getAuthApi().verifyIdentityToken(provider, identityToken));
    },
  };
}
