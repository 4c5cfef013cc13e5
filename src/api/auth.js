export function createAuthApi(sendRequest) {
  return {
    requestCode: (email) => sendRequest('post', '/auth/code', { data: { email } }),
    verifyCode: (email, code) => sendRequest('post', '/auth/verify', { data: { email, code } }),
    verifyIdentityToken: (provider, identityToken) =>
      sendRequest('post', '/auth/platform', { data: { provider, identityToken } }),
    revokeToken: () => sendRequest('post', '/auth/logout', { data: {} }),
  };
}
