export const MUSCLE_GROUP_LABELS = {
  cardio: 'Cardio',
  core: 'Core',
  legs: 'Legs',
  upperBody: 'Upper body',
  fullBody: 'Full body',
  stretching: 'Stretching',
};

export const TIER_LABELS = {
  novice: 'Novice',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  athlete: 'Athlete',
};
