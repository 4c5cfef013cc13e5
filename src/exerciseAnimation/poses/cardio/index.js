import { BOXING_MOTIONS } from './boxing.js';
import { JACK_MOTIONS } from './jacks.js';
import { PLANK_MOTIONS } from './planks.js';
import { RUNNING_MOTIONS } from './running.js';
import { STEP_MOTIONS } from './steps.js';

export const CARDIO_MOTIONS = [
  ...JACK_MOTIONS,
  ...RUNNING_MOTIONS,
  ...STEP_MOTIONS,
  ...BOXING_MOTIONS,
  ...PLANK_MOTIONS,
];
