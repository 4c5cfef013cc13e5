import { BURPEE_MOTIONS } from './burpees.js';
import { CRAWL_MOTIONS } from './crawls.js';
import { LUNGE_MOTIONS } from './lunges.js';
import { PLANK_FLOW_MOTIONS } from './planks.js';
import { SQUAT_MOTIONS } from './squats.js';
import { SWING_MOTIONS } from './swings.js';

export const FULL_BODY_MOTIONS = [
  ...BURPEE_MOTIONS,
  ...SQUAT_MOTIONS,
  ...LUNGE_MOTIONS,
  ...PLANK_FLOW_MOTIONS,
  ...CRAWL_MOTIONS,
  ...SWING_MOTIONS,
];
