const SESSION_REFERENCE_COLUMNS = 'id, sessions.started_at AS startedAt, local_date AS localDate';

/** Aggregates over sessions, for the streak, achievements and plans. */
export function createProgressRepository({ database }) {
  return {
    async countCompletedSessions() {
      const [{ sessionCount }] = await database.selectRows(
        'SELECT total(session_count) AS sessionCount FROM completed_dates',
      );
      return sessionCount;
    },

    // One JSON value crosses the native bridge faster than thousands of rows.
    async listCompletedDates() {
      const [{ dates }] = await database.selectRows(
        'SELECT json_group_array(local_date) AS dates FROM completed_dates',
      );
      return JSON.parse(dates);
    },

    listEarliestCompletedSessions: (limit) =>
      database.selectRows(
        `SELECT ${SESSION_REFERENCE_COLUMNS} FROM sessions
         WHERE status = 'completed' ORDER BY started_at LIMIT ?`,
        [limit],
      ),

    // With min(), SQLite takes the other columns from the row that holds the minimum.
    listFirstCompletedSessionsOn: (localDates) =>
      database.selectRows(
        `SELECT id, min(started_at) AS startedAt, local_date AS localDate FROM sessions
         WHERE status = 'completed' AND local_date IN (SELECT value FROM json_each(?))
         GROUP BY local_date ORDER BY local_date`,
        [JSON.stringify(localDates)],
      ),

    listFirstSessionPerExercise: () =>
      database.selectRows(
        `SELECT ${SESSION_REFERENCE_COLUMNS}
         FROM exercise_first_sessions JOIN sessions ON id = session_id
         ORDER BY exercise_first_sessions.started_at`,
      ),

    async listCompletedPlanDayIds() {
      const rows = await database.selectRows(
        `SELECT DISTINCT plan_day_id FROM sessions
         WHERE plan_day_id IS NOT NULL AND status = 'completed'`,
      );
      return rows.map((row) => row.plan_day_id);
    },

    listRatingsSince: (startDate) =>
      database.selectRows(
        `SELECT data ->> 'effort' AS effort, local_date AS localDate FROM sessions
         WHERE local_date >= ? AND effort IS NOT NULL ORDER BY started_at`,
        [startDate],
      ),
  };
}
