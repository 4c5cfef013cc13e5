// Builders of valid records, for the sample accounts, tests and benchmarks.
import { addDays } from '@quickfire/domain';
import { LIBRARY_WORKOUTS } from '../../../src/catalog/workouts/index.js';

export function buildProfile(overrides) {
  return {
    goal: 'strength',
    level: 1,
    weightKg: null,
    instructorId: 'drill-sergeant',
    reminderTime: null,
    healthSync: false,
    createdAt: '2020-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Returns the data of a completed session of `workout`. */
export function buildSession({ localDate, workout = LIBRARY_WORKOUTS[0], ...overrides }) {
  return {
    workoutId: workout.id,
    workoutName: workout.name,
    planDayId: null,
    startedAt: `${localDate}T00:30:00.000Z`,
    localDate,
    durationSec: workout.durationSec,
    completedItems: workout.items.length,
    totalItems: workout.items.length,
    completedExerciseIds: workout.items.map(({ exerciseId }) => exerciseId),
    status: 'completed',
    kcal: 32,
    effort: null,
    ...overrides,
  };
}

/** Returns `sessionCount` sessions on consecutive dates up to `lastDate`, cycling through the library. */
export function buildSessionHistory({ lastDate, sessionCount, sessionsPerDay = 1 }) {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildSession({
      localDate: addDays(lastDate, -Math.floor(index / sessionsPerDay)),
      workout: LIBRARY_WORKOUTS[index % LIBRARY_WORKOUTS.length],
    }),
  );
}
