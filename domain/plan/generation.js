export const PLAN_DAY_COUNT = 30;
export const PLAN_STATUSES = ['active', 'finished', 'replaced'];

const WEEKLY_PATTERN = ['goal', 'goal', 'otherGoals', 'goal', 'goal', 'otherGoals', 'light'];

/** `workouts` is the library. `createId` returns a new UUID. */
export function createPlan({ goal, level, startDate, workouts, createId }) {
  const levelWorkouts = workouts.filter((workout) => workout.level === level);
  const trainingWorkouts = levelWorkouts.filter(({ isLight }) => !isLight);
  const queues = {
    goal: trainingWorkouts.filter((workout) => workout.goal === goal),
    otherGoals: trainingWorkouts.filter((workout) => workout.goal !== goal),
    light: levelWorkouts.filter(({ isLight }) => isLight),
  };
  const days = Array.from({ length: PLAN_DAY_COUNT }, (_, index) => {
    const queue = queues[WEEKLY_PATTERN[index % WEEKLY_PATTERN.length]];
    const workout = queue.shift();
    queue.push(workout);
    return { id: createId(), dayIndex: index + 1, workoutId: workout.id };
  });
  return { id: createId(), goal, level, startDate, status: 'active', days };
}
