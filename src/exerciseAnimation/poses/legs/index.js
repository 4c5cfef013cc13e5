import { BRIDGE_MOTIONS } from './bridges.js';
import { CALF_RAISE_MOTIONS } from './calfRaises.js';
import { HOLD_MOTIONS } from './holds.js';
import { KNEELING_MOTIONS } from './kneeling.js';
import { LUNGE_MOTIONS } from './lunges.js';
import { SQUAT_MOTIONS } from './squats.js';

export const LEG_MOTIONS = [
  ...BRIDGE_MOTIONS,
  ...CALF_RAISE_MOTIONS,
  ...HOLD_MOTIONS,
  ...KNEELING_MOTIONS,
  ...LUNGE_MOTIONS,
  ...SQUAT_MOTIONS,
];
