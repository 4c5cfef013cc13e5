const MESSAGE_COLUMNS =
  'user_id AS "userId", id, sequence, from_trainer AS "fromTrainer", body, sent_at AS "sentAt"';

export function createMessageRepository({ query, queryOne }) {
  return {
    findById: (userId, id) =>
      queryOne(`SELECT ${MESSAGE_COLUMNS} FROM messages WHERE user_id = $1 AND id = $2`, [
        userId,
        id,
      ]),

    /** Returns the newest message first. A null `sequence` sets no upper bound. */
    listBeforeSequence: ({ userId, sequence, limit }) =>
      query(
        `SELECT ${MESSAGE_COLUMNS} FROM messages
         WHERE user_id = $1 AND ($2::bigint IS NULL OR sequence < $2)
         ORDER BY sequence DESC LIMIT $3`,
        [userId, sequence, limit],
      ),

    listLatestPerUser: () =>
      query(
        `SELECT DISTINCT ON (user_id) ${MESSAGE_COLUMNS} FROM messages
         ORDER BY user_id, sequence DESC`,
      ),

    insert: ({ userId, id, fromTrainer, body, sentAt }) =>
      query(
        `INSERT INTO messages (user_id, id, from_trainer, body, sent_at)
         VALUES ($1, $2, $3, $4, $5)`,
        [userId, id, fromTrainer, body, sentAt],
      ),
  };
}
