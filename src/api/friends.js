export function createFriendsApi(sendRequest) {
  return {
    getLeaderboard: (week) => sendRequest('get', '/leaderboard', { params: { week } }),
    removeFriend: (userId) => sendRequest('delete', `/friends/${userId}`),
    listFriendRequests: () => sendRequest('get', '/friends/requests'),
    createFriendRequest: (username) =>
      sendRequest('post', '/friends/requests', { data: { username } }),
    answerFriendRequest: (requestId, status) =>
      sendRequest('patch', `/friends/requests/${requestId}`, { data: { status } }),
    cancelFriendRequest: (requestId) => sendRequest('delete', `/friends/requests/${requestId}`),
    matchHashes: (hashes) => sendRequest('post', '/friends/match', { data: { hashes } }),
  };
}
