// MIGRATIONS[n] takes a database from user_version n to n + 1. Released entries never change.
export const MIGRATIONS = [
  `
  -- In the five synced tables, data is the JSON that the sync API carries, and sync_state is
  -- 'pending', 'synced' or 'rejected'.
  CREATE TABLE profiles (id TEXT PRIMARY KEY, updated_at TEXT, sync_state TEXT, data TEXT);
  CREATE TABLE workouts (id TEXT PRIMARY KEY, updated_at TEXT, sync_state TEXT, data TEXT);
  CREATE TABLE plans (id TEXT PRIMARY KEY, updated_at TEXT, sync_state TEXT, data TEXT);
  CREATE TABLE streaks (id TEXT PRIMARY KEY, updated_at TEXT, sync_state TEXT, data TEXT);
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY, updated_at TEXT, sync_state TEXT, data TEXT,
    -- 'pending' or 'written'; NULL if this phone is not to write it to the health store.
    health_state TEXT,
    started_at TEXT AS (data ->> 'startedAt') STORED,
    local_date TEXT AS (data ->> 'localDate') STORED,
    status TEXT AS (data ->> 'status') STORED,
    plan_day_id TEXT AS (data ->> 'planDayId') STORED
  );
  CREATE INDEX sessions_by_start ON sessions (started_at);
  CREATE INDEX sessions_by_date ON sessions (local_date);
  CREATE INDEX sessions_by_plan_day ON sessions (plan_day_id, status) WHERE plan_day_id IS NOT NULL;
  CREATE INDEX sessions_pending_sync ON sessions (id) WHERE sync_state = 'pending';
  CREATE INDEX sessions_pending_health ON sessions (id) WHERE health_state = 'pending';

  -- The next two tables spare each launch a scan of sessions. Insert triggers suffice, because a
  -- session is never deleted and only its effort changes.
  CREATE TABLE completed_dates (
    local_date TEXT PRIMARY KEY,
    session_count INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TRIGGER index_session_date AFTER INSERT ON sessions WHEN NEW.status = 'completed' BEGIN
    INSERT INTO completed_dates VALUES (NEW.local_date, 1)
    ON CONFLICT DO UPDATE SET session_count = session_count + 1;
  END;

  CREATE TABLE exercise_first_sessions (
    exercise_id TEXT PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions,
    started_at TEXT NOT NULL
  );
  CREATE TRIGGER index_session_exercises AFTER INSERT ON sessions BEGIN
    INSERT INTO exercise_first_sessions
    SELECT value, NEW.id, NEW.started_at FROM json_each(NEW.data, '$.completedExerciseIds') WHERE true
    ON CONFLICT DO UPDATE SET session_id = excluded.session_id, started_at = excluded.started_at
    WHERE excluded.started_at < started_at;
  END;

  CREATE TABLE messages (
    id TEXT PRIMARY KEY,
    from_trainer INTEGER NOT NULL,
    body TEXT NOT NULL,
    sent_at TEXT NOT NULL,
    state TEXT NOT NULL
  );

  CREATE TABLE device_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
];
