export function createAccountApi(sendRequest) {
  return {
    getAccount: () => sendRequest('get', '/me'),
    updateAccount: (fields) => sendRequest('patch', '/me', { data: fields }),
    deleteAccount: () => sendRequest('delete', '/me'),
    submitPurchase: (purchaseToken) =>
      sendRequest('put', '/me/entitlement', { data: { purchaseToken } }),
    uploadAvatar(image) {
      const formData = new FormData();
      formData.append('avatar', image);
      return sendRequest('put', '/me/avatar', { data: formData });
    },
  };
}
