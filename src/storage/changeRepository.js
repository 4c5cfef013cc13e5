const TABLE_NAMES_BY_TYPE = {
  profile: 'profiles',
  workout: 'workouts',
  plan: 'plans',
  session: 'sessions',
  streak: 'streaks',
};

const PENDING_CHANGES_SQL = Object.entries(TABLE_NAMES_BY_TYPE)
  .map(
    ([type, tableName]) =>
      `SELECT '${type}' AS type, id, updated_at AS updatedAt, data FROM ${tableName}
       WHERE sync_state = 'pending'`,
  )
  .join(' UNION ALL ');

/** Presents the synced tables as the changes of the sync API: `{ type, id, updatedAt, data }`. */
export function createChangeRepository({ database }) {
  return {
    async listPendingChanges(limit) {
      const rows = await database.selectRows(`${PENDING_CHANGES_SQL} LIMIT ?`, [limit]);
      return rows.map((row) => ({ ...row, data: JSON.parse(row.data) }));
    },

    /** A record edited since `changes` was read has a later `updatedAt`, and stays pending. */
    setSyncState: (changes, syncState) =>
      database.runTransaction(async (connection) => {
        for (const { type, id, updatedAt } of changes) {
          await connection.runAsync(
            `UPDATE ${TABLE_NAMES_BY_TYPE[type]} SET sync_state = ? WHERE id = ? AND updated_at = ?`,
            [syncState, id, updatedAt],
          );
        }
      }),

    /** Stores each of the server's `changes` unless the local record is newer. */
    applyServerChanges: (changes) =>
      database.runTransaction(async (connection) => {
        for (const [type, tableName] of Object.entries(TABLE_NAMES_BY_TYPE)) {
          await connection.runAsync(
            `INSERT INTO ${tableName} (id, updated_at, sync_state, data)
             SELECT value ->> 'id', value ->> 'updatedAt', 'synced', value -> 'data'
             FROM json_each(?) WHERE true
             ON CONFLICT DO UPDATE
             SET updated_at = excluded.updated_at, sync_state = 'synced', data = excluded.data
             WHERE excluded.updated_at >= updated_at`,
            [JSON.stringify(changes.filter((change) => change.type === type))],
          );
        }
      }),
  };
}
