export const CORE_EXERCISES = [];
