import { BACK_EXTENSION_MOTIONS } from './backExtensions.js';
import { CRUNCH_MOTIONS } from './crunches.js';
import { LEG_LIFT_MOTIONS } from './legLifts.js';
import { PLANK_MOTIONS } from './planks.js';
import { SIDE_PLANK_MOTIONS } from './sidePlanks.js';
import { STANDING_CORE_MOTIONS } from './standing.js';

export const CORE_MOTIONS = [
  ...CRUNCH_MOTIONS,
  ...LEG_LIFT_MOTIONS,
  ...PLANK_MOTIONS,
  ...SIDE_PLANK_MOTIONS,
  ...BACK_EXTENSION_MOTIONS,
  ...STANDING_CORE_MOTIONS,
];
