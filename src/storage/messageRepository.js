export function createMessageRepository({ database }) {
  return {
    /** Returns the sent messages oldest first, then the unsent ones. */
    async listMessages() {
      const rows = await database.selectRows(
        `SELECT id, from_trainer AS fromTrainer, body, sent_at AS sentAt, state FROM messages
         ORDER BY state != 'sent', sent_at, rowid`,
      );
      return rows.map((row) => ({ ...row, fromTrainer: Boolean(row.fromTrainer) }));
    },

    /** Stores `messages` with `state`. A message that is already 'sent' stays so. */
    saveMessages: (messages, state) =>
      database.runTransaction(async (connection) => {
        for (const { id, fromTrainer, body, sentAt } of messages) {
          await connection.runAsync(
            `INSERT INTO messages VALUES (?, ?, ?, ?, ?) ON CONFLICT DO UPDATE
             SET sent_at = excluded.sent_at, state = excluded.state WHERE state != 'sent'`,
            [id, Number(fromTrainer), body, sentAt, state],
          );
        }
      }),

    deleteSentMessagesBefore: (sentAt) =>
      database.runStatement("DELETE FROM messages WHERE state = 'sent' AND sent_at < ?", [sentAt]),
  };
}
