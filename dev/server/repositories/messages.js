export function createMessageRepository({ messages }) {
  let lastSequence = 0;
  return {
    findById: async (userId, id) => messages.get(`${userId}:${id}`),
    listBeforeSequence: async ({ userId, sequence, limit }) =>
      messages
        .filter((row) => row.userId === userId && (sequence === null || row.sequence < sequence))
        .reverse()
        .slice(0, limit),
    async listLatestPerUser() {
      const latestByUserId = new Map(messages.listRows().map((row) => [row.userId, row]));
      return [...latestByUserId.values()];
    },
    async insert(message) {
      lastSequence += 1;
      messages.set(`${message.userId}:${message.id}`, { ...message, sequence: lastSequence });
    },
  };
}
