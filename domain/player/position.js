import { getRequiredItemCount } from '../session.js';
import { getCurrentPhase } from './reducer.js';
import { listItemProgress } from './result.js';

/** Returns the values that the Player's layouts display. */
export function getPlayerPosition(state) {
  const { exercises } = state.workout;
  const { kind, itemIndex, durationMs } = getCurrentPhase(state);
  const elapsedMs = state.elapsedMsByPhase.at(-1);
  const remainingSec = Math.ceil((durationMs - elapsedMs) / 1000);
  const laterPhasesSec = state.phases
    .slice(state.elapsedMsByPhase.length)
    .reduce((sum, phase) => sum + phase.durationMs / 1000, 0);

  const itemProgress = listItemProgress(state);
  const completedItems = itemProgress.filter(({ isDone }) => isDone).length;
  const missingItemCount = Math.max(0, getRequiredItemCount(exercises.length) - completedItems);
  const isWork = kind === 'work';

  return {
    status: state.status,
    phaseKind: kind,
    itemIndex,
    exercise: exercises[itemIndex],
    nextExercise: isWork ? (exercises[itemIndex + 1] ?? null) : null,
    isSecondSide: isWork && exercises[itemIndex].sideSwitch && elapsedMs >= durationMs / 2,
    remainingSec,
    totalRemainingSec: laterPhasesSec + (kind === 'ready' ? 0 : remainingSec),
    itemFractions: itemProgress.map(({ fraction }) => fraction),
    completedItems,
    missingItemCount,
    // The number of items that can still be skipped. Below 0, the session cannot be completed.
    skippableItemCount: exercises.length - itemIndex - missingItemCount,
  };
}
