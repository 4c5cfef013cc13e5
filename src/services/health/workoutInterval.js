/** Returns `{ startDate, endDate }`, at least 1 s apart: Health Connect rejects an empty interval. */
export function getWorkoutInterval({ startedAt, durationSec }) {
  const startDate = new Date(startedAt);
  return { startDate, endDate: new Date(startDate.getTime() + Math.max(1, durationSec) * 1000) };
}
