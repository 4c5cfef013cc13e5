export function createChatApi(sendRequest) {
  return {
    listMessages: (before) => sendRequest('get', '/chat', { params: { before } }),
    sendMessage: ({ id, body }) => sendRequest('post', '/chat', { data: { id, body } }),
  };
}
