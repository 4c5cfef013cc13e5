// A running session is the JSON-serializable copy of what the Player needs, taken at the start, so
// that later changes to the workout, the profile or the membership do not affect it.
import { getPlayerResult } from '@quickfire/domain';

export function createRunningSession(
  { clock, crypto },
  { workout, planDayId = null, instructorId, weightKg },
) {
  return {
    id: crypto.createId(),
    workoutId: workout.id,
    workoutName: workout.name,
    planDayId,
    startedAt: new Date(clock.getNowMs()).toISOString(),
    localDate: clock.getLocalDate(),
    settings: {
      exerciseIds: workout.exercises.map(({ id }) => id),
      workSec: workout.workSec,
      restSec: workout.restSec,
      instructorId,
      weightKg,
    },
  };
}

/** Returns the Session to store, or null if the Player ended in the ready phase. */
export function buildSessionRecord({ settings, ...fields }, playerState) {
  const result = getPlayerResult(playerState, settings.weightKg);
  return result && { ...fields, ...result, effort: null };
}
