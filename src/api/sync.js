export function createSyncApi(sendRequest) {
  return {
    pullChanges: (since) => sendRequest('get', '/sync', { params: { since } }),
    pushChanges: (changes) => sendRequest('post', '/sync', { data: { changes } }),
  };
}
