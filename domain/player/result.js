import { calculateCalories } from '../calories.js';
import { getSessionStatus } from '../session.js';

/** Returns `{ activeMs, fraction, isDone }` for each item of the workout. */
export function listItemProgress({ phases, elapsedMsByPhase }) {
  return phases.flatMap(({ kind, durationMs }, phaseIndex) => {
    if (kind !== 'work') return [];
    const activeMs = elapsedMsByPhase[phaseIndex] ?? 0;
    return { activeMs, fraction: activeMs / durationMs, isDone: activeMs === durationMs };
  });
}

/** Returns the measured fields of a Session, or null if the Player never left the ready phase. */
export function getPlayerResult(state, weightKg) {
  const [, ...countedMsByPhase] = state.elapsedMsByPhase;
  if (countedMsByPhase.length === 0) return null;

  const { exercises } = state.workout;
  const itemProgress = listItemProgress(state);
  const completedExerciseIds = exercises
    .filter((_, index) => itemProgress[index].isDone)
    .map(({ id }) => id);
  const counts = { completedItems: completedExerciseIds.length, totalItems: exercises.length };
  const items = exercises.map(({ met }, index) => ({
    met,
    activeSec: itemProgress[index].activeMs / 1000,
  }));
  return {
    ...counts,
    completedExerciseIds,
    status: getSessionStatus(counts),
    durationSec: Math.round(countedMsByPhase.reduce((sum, ms) => sum + ms, 0) / 1000),
    kcal: calculateCalories({ items, weightKg }),
  };
}
