import { CARDIO_MOTIONS } from './cardio/index.js';
import { CORE_MOTIONS } from './core/index.js';
import { FULL_BODY_MOTIONS } from './fullBody/index.js';
import { LEG_MOTIONS } from './legs/index.js';
import { STRETCHING_MOTIONS } from './stretching/index.js';
import { UPPER_BODY_MOTIONS } from './upperBody/index.js';

/** The authored keyframes of each exercise. A motion's `id` is its exercise's `imageKey`. */
export const MOTIONS = [
  ...CARDIO_MOTIONS,
  ...FULL_BODY_MOTIONS,
  ...LEG_MOTIONS,
  ...UPPER_BODY_MOTIONS,
  ...CORE_MOTIONS,
  ...STRETCHING_MOTIONS,
];
