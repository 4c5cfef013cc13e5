export const STRETCHING_EXERCISES = [];
