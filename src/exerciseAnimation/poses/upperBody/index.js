import { PRONE_RAISE_MOTIONS } from './proneRaises.js';
import { PUSH_UP_MOTIONS } from './pushUps.js';
import { STANDING_ARM_MOTIONS } from './standingArms.js';
import { TRICEPS_MOTIONS } from './triceps.js';

export const UPPER_BODY_MOTIONS = [
  ...PRONE_RAISE_MOTIONS,
  ...PUSH_UP_MOTIONS,
  ...STANDING_ARM_MOTIONS,
  ...TRICEPS_MOTIONS,
];
