import { BACK_EXTENSION_MOTIONS } from './backExtensions.js';
import { BALANCE_MOTIONS } from './balances.js';
import { CRUNCH_MOTIONS } from './crunches.js';
import { LEG_LIFT_MOTIONS } from './legLifts.js';
import { MOVING_PLANK_MOTIONS } from './movingPlanks.js';
import { OBLIQUE_MOTIONS } from './obliques.js';
import { PILATES_MOTIONS } from './pilates.js';
import { STATIC_PLANK_MOTIONS } from './planks.js';
import { SIDE_PLANK_MOTIONS } from './sidePlanks.js';
import { SIT_UP_MOTIONS } from './sitUps.js';
import { STANDING_CORE_MOTIONS } from './standing.js';

export const CORE_MOTIONS = [
  ...CRUNCH_MOTIONS,
  ...OBLIQUE_MOTIONS,
  ...SIT_UP_MOTIONS,
  ...LEG_LIFT_MOTIONS,
  ...BALANCE_MOTIONS,
  ...PILATES_MOTIONS,
  ...STATIC_PLANK_MOTIONS,
  ...MOVING_PLANK_MOTIONS,
  ...SIDE_PLANK_MOTIONS,
  ...BACK_EXTENSION_MOTIONS,
  ...STANDING_CORE_MOTIONS,
];
