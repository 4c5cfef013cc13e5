import { BURPEE_MOTIONS } from './burpees.js';
import { LUNGE_MOTIONS } from './lunges.js';
import { SQUAT_MOTIONS } from './squats.js';

export const FULL_BODY_MOTIONS = [...BURPEE_MOTIONS, ...SQUAT_MOTIONS, ...LUNGE_MOTIONS];
