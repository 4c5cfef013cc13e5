export const UPPER_BODY_EXERCISES = [];
