export const FULL_BODY_EXERCISES = [];
