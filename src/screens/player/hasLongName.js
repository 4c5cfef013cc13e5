const MAX_SHORT_NAME_LENGTH = 16;

/** The Player shows a long name in smaller type. */
export function hasLongName(exercise) {
  return exercise.name.length > MAX_SHORT_NAME_LENGTH;
}
