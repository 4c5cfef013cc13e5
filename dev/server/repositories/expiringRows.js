// The repositories whose rows have an `expiresAt`.

function createDeleteMethods(table) {
  return {
    delete: async (key) => table.delete(key),
    deleteExpired: async (now) => table.deleteWhere(({ expiresAt }) => expiresAt <= now),
  };
}

export function createMemberTokenRepository({ memberTokens, users }) {
  return {
    ...createDeleteMethods(memberTokens),
    async findByHash(tokenHash) {
      const token = memberTokens.get(tokenHash);
      return token && { expiresAt: token.expiresAt, user: users.get(token.userId) };
    },
    insert: async (token) => memberTokens.set(token.tokenHash, token),
    updateExpiry: async (tokenHash, expiresAt) => memberTokens.update(tokenHash, { expiresAt }),
  };
}

export function createTrainerTokenRepository({ trainerTokens }) {
  return {
    ...createDeleteMethods(trainerTokens),
    findByHash: async (tokenHash) => trainerTokens.get(tokenHash),
    insert: async (token) => trainerTokens.set(token.tokenHash, token),
  };
}

export function createSignInCodeRepository({ signInCodes }) {
  return {
    ...createDeleteMethods(signInCodes),
    findByRecipient: async (recipientHash) => signInCodes.get(recipientHash),
    upsert: async (code) => signInCodes.set(code.recipientHash, code),
  };
}

export function createQuotaUsageRepository({ quotaUsages }) {
  return {
    ...createDeleteMethods(quotaUsages),
    async sumUnexpired(key, now) {
      const usages = quotaUsages
        .filter((usage) => usage.key === key && usage.expiresAt > now)
        .sort((a, b) => a.expiresAt - b.expiresAt);
      return {
        usedAmount: usages.reduce((sum, { amount }) => sum + amount, 0),
        earliestExpiresAt: usages[0]?.expiresAt ?? null,
      };
    },
    insert: async (usage) => quotaUsages.set(usage.id, usage),
    deleteByKeys: async (keys) => quotaUsages.deleteWhere(({ key }) => keys.includes(key)),
  };
}
