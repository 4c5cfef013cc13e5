export function createFriendshipRepository({ friendships }) {
  return {
    findById: async (id) => friendships.get(id),
    listByUser: async (userId) =>
      friendships.filter((row) => [row.requesterId, row.addresseeId].includes(userId)),
    insert: async (friendship) => friendships.set(friendship.id, friendship),
    updateStatus: async (id, status) => friendships.update(id, { status }),
    delete: async (id) => friendships.delete(id),
  };
}
