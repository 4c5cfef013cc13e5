const SELECT_RECORDS =
  'SELECT type, id, sequence, updated_at AS "updatedAt", data FROM sync_records';

export function createSyncRecordRepository({ query, queryOne }) {
  return {
    findProfile: (userId) =>
      queryOne(`${SELECT_RECORDS} WHERE user_id = $1 AND id = $1 AND type = 'profile'`, [userId]),

    listByIds: (userId, ids) =>
      query(`${SELECT_RECORDS} WHERE user_id = $1 AND id = ANY($2)`, [userId, ids]),

    // The subquery finds the page in the index. With a plain LIMIT, the planner assumes a user of
    // average size, and reads and sorts all of a long history for each page.
    listAfterSequence: ({ userId, sequence, limit }) =>
      query(
        `${SELECT_RECORDS} WHERE user_id = $1 AND sequence = ANY(ARRAY(
           SELECT sequence FROM sync_records
           WHERE user_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3
         )) ORDER BY sequence`,
        [userId, sequence, limit],
      ),

    upsertMany: (userId, records) =>
      query(
        `INSERT INTO sync_records (user_id, id, type, sequence, updated_at, data)
         SELECT $1, id, type, sequence, "updatedAt", data
         FROM jsonb_to_recordset($2)
           AS record (id uuid, type text, sequence bigint, "updatedAt" timestamptz, data jsonb)
         ON CONFLICT (user_id, id, type) DO UPDATE
         SET sequence = excluded.sequence, updated_at = excluded.updated_at, data = excluded.data`,
        [userId, JSON.stringify(records)],
      ),

    /** Returns `{ userId, completedCount }` for each of `userIds`. The dates are inclusive. */
    countCompletedSessions: ({ userIds, startDate, endDate }) =>
      query(
        `SELECT member.id AS "userId", (
           SELECT count(*) FROM sync_records
           WHERE user_id = member.id AND completed_date BETWEEN $2 AND $3
         ) AS "completedCount"
         FROM unnest($1::uuid[]) AS member (id)`,
        [userIds, startDate, endDate],
      ),

    async listCompletedDates(userId) {
      const rows = await query(
        'SELECT completed_date FROM sync_records WHERE user_id = $1 AND completed_date IS NOT NULL',
        [userId],
      );
      return rows.map((row) => row.completed_date);
    },
  };
}
