export function createSyncRecordRepository({ syncRecords }) {
  const getKey = (userId, { type, id }) => `${userId}:${type}:${id}`;
  const listByUser = (userId) => syncRecords.filter((record) => record.userId === userId);
  const listCompletedDates = (userId) =>
    listByUser(userId)
      .filter(({ type, data }) => type === 'session' && data.status === 'completed')
      .map(({ data }) => data.localDate);

  return {
    findProfile: async (userId) => syncRecords.get(getKey(userId, { type: 'profile', id: userId })),
    listByIds: async (userId, ids) => listByUser(userId).filter(({ id }) => ids.includes(id)),
    listAfterSequence: async ({ userId, sequence, limit }) =>
      listByUser(userId)
        .filter((record) => record.sequence > sequence)
        .sort((a, b) => a.sequence - b.sequence)
        .slice(0, limit),
    async upsertMany(userId, records) {
      for (const record of records) {
        const updatedAt = new Date(record.updatedAt);
        syncRecords.set(getKey(userId, record), { ...record, userId, updatedAt });
      }
    },
    async countCompletedSessions({ userIds, startDate, endDate }) {
      const isInRange = (date) => date >= startDate && date <= endDate;
      return userIds.map((userId) => ({
        userId,
        completedCount: listCompletedDates(userId).filter(isInRange).length,
      }));
    },
    listCompletedDates: async (userId) => listCompletedDates(userId),
  };
}
