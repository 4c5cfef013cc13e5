export const MUSCLE_GROUP_LABELS = {
  cardio: 'Cardio',
  core: 'Core',
  legs: 'Legs',
  upperBody: 'Upper body',
  fullBody: 'Full body',
  stretching: 'Stretching',
};

export const GOAL_DETAILS = {
  fit: { label: 'Get fit', description: 'More energy and stamina', exerciseId: 'jumping-jacks' },
  weight: {
    label: 'Lose weight',
    description: 'Fast, high-burn circuits',
    exerciseId: 'high-knees',
  },
  strength: { label: 'Get strong', description: 'Build full-body strength', exerciseId: 'push-up' },
};

export const LEVEL_DETAILS = {
  1: { label: 'Beginner', description: 'Easy moves, no jumping', exerciseId: 'march-in-place' },
  2: { label: 'Intermediate', description: 'I work out now and then', exerciseId: 'lunge' },
  3: { label: 'Advanced', description: 'I train most weeks', exerciseId: 'push-up-rotation' },
};

export const TIER_LABELS = {
  novice: 'Novice',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  athlete: 'Athlete',
};
