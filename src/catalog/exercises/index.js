import { CARDIO_EXERCISES } from './cardio.js';
import { CORE_EXERCISES } from './core.js';
import { FULL_BODY_EXERCISES } from './fullBody.js';
import { LEG_EXERCISES } from './legs.js';
import { STRETCHING_EXERCISES } from './stretching.js';
import { UPPER_BODY_EXERCISES } from './upperBody.js';

const DEFINITIONS_BY_MUSCLE_GROUP = {
  cardio: CARDIO_EXERCISES,
  fullBody: FULL_BODY_EXERCISES,
  legs: LEG_EXERCISES,
  upperBody: UPPER_BODY_EXERCISES,
  core: CORE_EXERCISES,
  stretching: STRETCHING_EXERCISES,
};

const EXERCISE_DEFAULTS = {
  premium: true,
  sideSwitch: false,
  hasJumps: false,
  needsWall: false,
  isStanding: false,
};

/** Sessions and custom workouts store exercise ids, so an `id` never changes or disappears. */
export const EXERCISES = Object.entries(DEFINITIONS_BY_MUSCLE_GROUP).flatMap(
  ([muscleGroup, definitions]) =>
    definitions.map((definition) => ({
      ...EXERCISE_DEFAULTS,
      ...definition,
      muscleGroup,
      imageKey: definition.id,
    })),
);

const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Returns undefined for an `exerciseId` that only a later release knows. */
export function findExercise(exerciseId) {
  return EXERCISES_BY_ID.get(exerciseId);
}
