export const LEG_EXERCISES = [];
