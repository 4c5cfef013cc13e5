import { randomUUID } from 'node:crypto';
import { addDays, createPlan, createWorkoutItems } from '@quickfire/domain';
import { LIBRARY_WORKOUTS } from 'catalog/workouts';
import { buildSession } from '../../dev/server/sample/records';
import { CURRENT_DATE } from './time';

export { buildProfile, buildSessionHistory } from '../../dev/server/sample/records';

export function buildSessionRecord(overrides) {
  return buildSession({ id: randomUUID(), localDate: CURRENT_DATE, ...overrides });
}

export function buildWorkout({
  exerciseIds = ['jumping-jacks', 'squat', 'plank'],
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    name: 'Coffee Break',
    items: createWorkoutItems(exerciseIds),
    workSec: 30,
    restSec: 10,
    deleted: false,
    ...overrides,
  };
}

/** Returns an active plan in `plans`, and `sessions` for its first `doneCount` days, up to yesterday. */
export function buildPlanInProgress(doneCount) {
  const startDate = addDays(CURRENT_DATE, -doneCount);
  const plan = createPlan({
    goal: 'strength',
    level: 1,
    startDate,
    workouts: LIBRARY_WORKOUTS,
    createId: randomUUID,
  });
  const sessions = plan.days
    .slice(0, doneCount)
    .map(({ id }, index) =>
      buildSessionRecord({ planDayId: id, localDate: addDays(startDate, index) }),
    );
  return { plans: [plan], sessions };
}

export function buildMessage(overrides) {
  return {
    id: randomUUID(),
    fromTrainer: false,
    body: 'Hello',
    sentAt: `${CURRENT_DATE}T12:00:00.000Z`,
    ...overrides,
  };
}

/** Returns `record` as a change of the sync API. */
export function buildChange(type, record, updatedAt = `${CURRENT_DATE}T12:00:00.000Z`) {
  const { id, ...data } = record;
  return { type, id, updatedAt, data };
}
