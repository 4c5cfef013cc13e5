import { createRecordTable } from './recordTable';

export function createSessionRepository({ database, clock }) {
  const table = createRecordTable({ database, clock }, 'sessions');

  return {
    /** Also removes the running session, atomically, so that a kill cannot record it twice. */
    saveEndedSession: (session, { isHealthPending }) =>
      database.runTransaction(async (connection) => {
        await table.writeRecord(connection, session);
        await connection.runAsync("DELETE FROM device_values WHERE key = 'runningSession'");
        if (!isHealthPending) return;
        await connection.runAsync("UPDATE sessions SET health_state = 'pending' WHERE id = ?", [
          session.id,
        ]);
      }),

    saveEffort: (id, effort) => table.saveRecord({ id, effort }),

    async getSession(id) {
      const [row] = await database.selectRows('SELECT health_state FROM sessions WHERE id = ?', [
        id,
      ]);
      return { ...(await table.findRecord(id)), healthSynced: row.health_state === 'written' };
    },

    listLatestSessions: ({ limit, offset }) =>
      table.listRecords('ORDER BY started_at DESC LIMIT ? OFFSET ?', [limit, offset]),

    listSessionsBetween: (startDate, endDate) =>
      table.listRecords('WHERE local_date BETWEEN ? AND ?', [startDate, endDate]),

    listHealthPendingSessions: () => table.listRecords("WHERE health_state = 'pending'"),

    markHealthSynced: (id) =>
      database.runStatement("UPDATE sessions SET health_state = 'written' WHERE id = ?", [id]),
  };
}
