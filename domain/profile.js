export const GOALS = ['fit', 'weight', 'strength'];
export const LEVELS = [1, 2, 3];
export const REMINDER_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
