import { randomUUID } from 'node:crypto';
import { PLAN_DAY_COUNT, createWorkoutItems } from '@quickfire/domain';

const TIMESTAMP = '2027-01-06T08:00:00.000Z';
const LOCAL_DATE = '2027-01-06';
const LIBRARY_WORKOUT_ID = '00000000-0000-4000-8000-000000000001';
const EXERCISE_IDS = ['jumping-jacks', 'wall-sit', 'push-up', 'side-plank'];

const DATA_BY_TYPE = {
  profile: {
    goal: 'strength',
    level: 2,
    weightKg: 93.5,
    instructorId: 'calm-coach',
    reminderTime: '07:30',
    healthSync: false,
    createdAt: TIMESTAMP,
  },
  workout: {
    name: 'Morning',
    items: createWorkoutItems(EXERCISE_IDS),
    workSec: 30,
    restSec: 10,
    deleted: false,
  },
  session: {
    workoutId: LIBRARY_WORKOUT_ID,
    workoutName: 'The Classic',
    planDayId: null,
    startedAt: TIMESTAMP,
    localDate: LOCAL_DATE,
    durationSec: 470,
    completedItems: 12,
    totalItems: 12,
    completedExerciseIds: [...EXERCISE_IDS, ...EXERCISE_IDS, ...EXERCISE_IDS],
    status: 'completed',
    kcal: 64,
    effort: null,
  },
  plan: {
    goal: 'fit',
    level: 1,
    startDate: LOCAL_DATE,
    status: 'active',
    days: Array.from({ length: PLAN_DAY_COUNT }, (_, index) => ({
      id: randomUUID(),
      dayIndex: index + 1,
      workoutId: LIBRARY_WORKOUT_ID,
    })),
  },
  streak: { current: 1, best: 4, lastDay: LOCAL_DATE },
};

/** Returns a valid sync change. `data` overrides single fields. */
export function createChange(type, { id = randomUUID(), updatedAt = TIMESTAMP, data } = {}) {
  return { type, id, updatedAt, data: { ...DATA_BY_TYPE[type], ...data } };
}

export function createChanges(type, changeCount) {
  return Array.from({ length: changeCount }, () => createChange(type));
}
