import { createRecordTable } from './recordTable';

/** The snapshot is for the server alone. Screens compute the streak from sessions. */
export function createStreakRepository({ database, clock, userId }) {
  const table = createRecordTable({ database, clock }, 'streaks');
  return { saveStreakSnapshot: (streak) => table.saveRecord({ ...streak, id: userId }) };
}
