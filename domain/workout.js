export const STANDARD_WORK_SEC = 30;
export const STANDARD_REST_SEC = 10;

export const WORKOUT_LIMITS = {
  itemCount: { min: 1, max: 20 },
  workSec: { min: 20, max: 60 },
  restSec: { min: 0, max: 30 },
};

/** No rest follows the last item, and the ready phase is excluded. */
export function getWorkoutDurationSec({ itemCount, workSec, restSec }) {
  return itemCount * workSec + Math.max(0, itemCount - 1) * restSec;
}

export function roundToMinutes(durationSec) {
  return durationSec === 0 ? 0 : Math.max(1, Math.round(durationSec / 60));
}

export function createWorkoutItems(exerciseIds) {
  return exerciseIds.map((exerciseId, position) => ({ exerciseId, position }));
}
