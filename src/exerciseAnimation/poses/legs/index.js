import { BRIDGE_MOTIONS } from './bridges.js';
import { CALF_RAISE_MOTIONS } from './calfRaises.js';
import { HIP_HINGE_MOTIONS } from './hipHinges.js';
import { HOLD_MOTIONS } from './holds.js';
import { LEG_JUMP_MOTIONS } from './jumps.js';
import { KNEELING_MOTIONS } from './kneeling.js';
import { LUNGE_MOTIONS } from './lunges.js';
import { PRONE_LEG_MOTIONS } from './prone.js';
import { SIDE_LYING_MOTIONS } from './sideLying.js';
import { SINGLE_LEG_SQUAT_MOTIONS } from './singleLegSquats.js';
import { SQUAT_MOTIONS } from './squats.js';
import { SQUAT_WALK_MOTIONS } from './squatWalks.js';
import { STANDING_LEG_RAISE_MOTIONS } from './standingLegRaises.js';

export const LEG_MOTIONS = [
  ...BRIDGE_MOTIONS,
  ...CALF_RAISE_MOTIONS,
  ...HIP_HINGE_MOTIONS,
  ...HOLD_MOTIONS,
  ...LEG_JUMP_MOTIONS,
  ...KNEELING_MOTIONS,
  ...LUNGE_MOTIONS,
  ...PRONE_LEG_MOTIONS,
  ...SIDE_LYING_MOTIONS,
  ...SINGLE_LEG_SQUAT_MOTIONS,
  ...SQUAT_WALK_MOTIONS,
  ...SQUAT_MOTIONS,
  ...STANDING_LEG_RAISE_MOTIONS,
];
