export function createEntitlementRepository({ entitlements }) {
  return {
    listByUser: async (userId) => entitlements.filter((row) => row.userId === userId),
    upsert: async (row) => entitlements.set(`${row.userId}:${row.source}`, row),
  };
}
