import {
  STANDARD_REST_SEC,
  STANDARD_WORK_SEC,
  createWorkoutItems,
  getWorkoutDurationSec,
} from '@quickfire/domain';
import { findExercise } from '../exercises/index.js';
import { ADVANCED_WORKOUTS } from './advanced.js';
import { BEGINNER_WORKOUTS } from './beginner.js';
import { INTERMEDIATE_WORKOUTS } from './intermediate.js';

/** Adds `exercises`, `coverExercise` and `durationSec` to a Workout record. */
export function resolveWorkout(workout) {
  const exercises = [...workout.items]
    .sort((a, b) => a.position - b.position)
    .map(({ exerciseId }) => findExercise(exerciseId));
  return {
    ...workout,
    exercises,
    coverExercise: findExercise(workout.coverExerciseId) ?? exercises[0],
    durationSec: getWorkoutDurationSec({ ...workout, itemCount: exercises.length }),
  };
}

function defineWorkouts(definitions, level) {
  return definitions.map(({ exerciseIds, ...definition }) =>
    resolveWorkout({
      premium: true,
      isLight: false,
      workSec: STANDARD_WORK_SEC,
      restSec: STANDARD_REST_SEC,
      items: createWorkoutItems(exerciseIds),
      level,
      ...definition,
    }),
  );
}

/** Plans store these ids, so an `id` never changes or disappears. */
export const LIBRARY_WORKOUTS = [
  ...defineWorkouts(BEGINNER_WORKOUTS, 1),
  ...defineWorkouts(INTERMEDIATE_WORKOUTS, 2),
  ...defineWorkouts(ADVANCED_WORKOUTS, 3),
];
