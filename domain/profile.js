export const GOALS = ['fit', 'weight', 'strength'];
export const GOAL_LABELS = { fit: 'Get fit', weight: 'Lose weight', strength: 'Get strong' };
export const LEVELS = [1, 2, 3];
export const LEVEL_LABELS = { 1: 'Beginner', 2: 'Intermediate', 3: 'Advanced' };
export const REMINDER_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
