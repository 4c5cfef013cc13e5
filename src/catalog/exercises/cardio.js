export const CARDIO_EXERCISES = [];
