import { AGILITY_MOTIONS } from './agility.js';
import { BOXING_MOTIONS } from './boxing.js';
import { JACK_MOTIONS } from './jacks.js';
import { CARDIO_JUMP_MOTIONS } from './jumps.js';
import { KICK_MOTIONS } from './kicks.js';
import { CARDIO_PLANK_MOTIONS } from './planks.js';
import { RUNNING_MOTIONS } from './running.js';
import { STEP_MOTIONS } from './steps.js';

export const CARDIO_MOTIONS = [
  ...JACK_MOTIONS,
  ...RUNNING_MOTIONS,
  ...STEP_MOTIONS,
  ...CARDIO_JUMP_MOTIONS,
  ...AGILITY_MOTIONS,
  ...BOXING_MOTIONS,
  ...KICK_MOTIONS,
  ...CARDIO_PLANK_MOTIONS,
];
