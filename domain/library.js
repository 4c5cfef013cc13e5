import { isLocked } from './access.js';

/** Lists unlocked `content` first, and otherwise keeps its order. */
export function sortUnlockedFirst(content, membership) {
  return [...content].sort((a, b) => isLocked(a, membership) - isLocked(b, membership));
}

/** Lists unlocked workouts first, then by distance from `level`, then those of `goal`. */
export function sortLibraryWorkouts(workouts, { goal, level, isSubscriber }) {
  const getLevelDistance = (workout) => Math.abs(workout.level - level);
  const matchesGoal = (workout) => workout.goal === goal;
  const workoutsByRelevance = [...workouts].sort(
    (a, b) => getLevelDistance(a) - getLevelDistance(b) || matchesGoal(b) - matchesGoal(a),
  );
  return sortUnlockedFirst(workoutsByRelevance, { isSubscriber });
}
