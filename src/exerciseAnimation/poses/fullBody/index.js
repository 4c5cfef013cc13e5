import { BURPEE_MOTIONS } from './burpees.js';
import { CRAWL_MOTIONS } from './crawls.js';
import { FULL_BODY_LUNGE_MOTIONS } from './lunges.js';
import { FULL_BODY_PLANK_MOTIONS } from './planks.js';
import { FULL_BODY_SQUAT_MOTIONS } from './squats.js';
import { SWING_MOTIONS } from './swings.js';

export const FULL_BODY_MOTIONS = [
  ...BURPEE_MOTIONS,
  ...FULL_BODY_SQUAT_MOTIONS,
  ...FULL_BODY_LUNGE_MOTIONS,
  ...FULL_BODY_PLANK_MOTIONS,
  ...CRAWL_MOTIONS,
  ...SWING_MOTIONS,
];
