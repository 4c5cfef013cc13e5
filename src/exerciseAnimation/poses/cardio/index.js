import { AGILITY_MOTIONS } from './agility.js';
import { BOXING_MOTIONS } from './boxing.js';
import { JACK_MOTIONS } from './jacks.js';
import { JUMP_MOTIONS } from './jumps.js';
import { KICK_MOTIONS } from './kicks.js';
import { PLANK_MOTIONS } from './planks.js';
import { RUNNING_MOTIONS } from './running.js';
import { STEP_MOTIONS } from './steps.js';

export const CARDIO_MOTIONS = [
  ...JACK_MOTIONS,
  ...RUNNING_MOTIONS,
  ...STEP_MOTIONS,
  ...JUMP_MOTIONS,
  ...AGILITY_MOTIONS,
  ...BOXING_MOTIONS,
  ...KICK_MOTIONS,
  ...PLANK_MOTIONS,
];
