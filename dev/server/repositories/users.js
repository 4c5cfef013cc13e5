const NEW_USER_DEFAULTS = { avatarId: null, phoneHash: null, syncSequence: 0 };

/** Mirrors the ON DELETE clauses of the PostgreSQL schema. */
function deleteUser(tables, userId) {
  const isOwnedByUser = (row) => row.userId === userId;
  tables.users.delete(userId);
  tables.entitlements.deleteWhere(isOwnedByUser);
  tables.identities.deleteWhere(isOwnedByUser);
  tables.messages.deleteWhere(isOwnedByUser);
  tables.syncRecords.deleteWhere(isOwnedByUser);
  tables.friendships.deleteWhere((row) => [row.requesterId, row.addresseeId].includes(userId));
  for (const { tokenHash } of tables.memberTokens.filter(isOwnedByUser)) {
    tables.memberTokens.update(tokenHash, { userId: null });
  }
}

export function createUserRepository(tables) {
  const { users } = tables;
  return {
    findById: async (id) => users.get(id),
    findByEmail: async (email) => users.find((user) => user.email === email),
    findByUsername: async (username) => users.find((user) => user.username === username),
    listByIds: async (ids) => ids.map((id) => users.get(id)).filter(Boolean),
    listByContactHashes: async ({ emailHashes, phoneHashes }) =>
      users.filter(
        (user) => emailHashes.includes(user.emailHash) || phoneHashes.includes(user.phoneHash),
      ),
    async insert(user) {
      if (users.find(({ username }) => username === user.username)) return null;
      users.set(user.id, { ...NEW_USER_DEFAULTS, ...user });
      return users.get(user.id);
    },
    update: async ({ id, username, phoneHash }) => users.update(id, { username, phoneHash }),
    updateSyncSequence: async (id, syncSequence) => users.update(id, { syncSequence }),
    delete: async (id) => deleteUser(tables, id),
  };
}

export function createAvatarRepository({ users }) {
  return {
    async findById(id) {
      const user = users.find(({ avatarId }) => avatarId === id);
      return user && { image: user.avatarImage };
    },
    upsert: async ({ userId, id, image }) =>
      users.update(userId, { avatarId: id, avatarImage: image }),
  };
}

export function createIdentityRepository({ identities, users }) {
  const getKey = ({ provider, subject }) => `${provider}:${subject}`;
  return {
    findUser: async (identity) => users.get(identities.get(getKey(identity))?.userId),
    insert: async (identity) => identities.set(getKey(identity), identity),
  };
}
