import { BENT_OVER_MOTIONS } from './bentOver.js';
import { PIKE_PUSH_UP_MOTIONS } from './pikePushUps.js';
import { UPPER_BODY_PLANK_MOTIONS } from './planks.js';
import { PRONE_RAISE_MOTIONS } from './proneRaises.js';
import { PUSH_UP_MOTIONS } from './pushUps.js';
import { STANDING_ARM_MOTIONS } from './standingArms.js';
import { TRICEPS_MOTIONS } from './triceps.js';
import { WALL_MOTIONS } from './wall.js';

export const UPPER_BODY_MOTIONS = [
  ...BENT_OVER_MOTIONS,
  ...PIKE_PUSH_UP_MOTIONS,
  ...UPPER_BODY_PLANK_MOTIONS,
  ...PRONE_RAISE_MOTIONS,
  ...PUSH_UP_MOTIONS,
  ...STANDING_ARM_MOTIONS,
  ...TRICEPS_MOTIONS,
  ...WALL_MOTIONS,
];
