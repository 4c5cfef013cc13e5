import { HIP_MOBILITY_MOTIONS } from './hipMobility.js';
import { KNEELING_STRETCH_MOTIONS } from './kneeling.js';
import { LUNGE_STRETCH_MOTIONS } from './lunges.js';
import { PRONE_STRETCH_MOTIONS } from './prone.js';
import { SEATED_STRETCH_MOTIONS } from './seated.js';
import { STANDING_LEG_STRETCH_MOTIONS } from './standingLegs.js';
import { STANDING_YOGA_MOTIONS } from './standingYoga.js';
import { SUPINE_STRETCH_MOTIONS } from './supine.js';
import { UPPER_BODY_STRETCH_MOTIONS } from './upperBody.js';

export const STRETCHING_MOTIONS = [
  ...HIP_MOBILITY_MOTIONS,
  ...KNEELING_STRETCH_MOTIONS,
  ...LUNGE_STRETCH_MOTIONS,
  ...PRONE_STRETCH_MOTIONS,
  ...SEATED_STRETCH_MOTIONS,
  ...STANDING_LEG_STRETCH_MOTIONS,
  ...STANDING_YOGA_MOTIONS,
  ...SUPINE_STRETCH_MOTIONS,
  ...UPPER_BODY_STRETCH_MOTIONS,
];
