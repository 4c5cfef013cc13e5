import { HANDS_ON_HIPS, STANDING_POSE } from '../basePoses.js';

export const CALF_RAISE_MOTIONS = [
  {
    id: 'calf-raise',
    basePose: { ...STANDING_POSE, arms: HANDS_ON_HIPS, arcHeight: 0.8 },
    keyframes: [
      {},
      { pelvisPosition: [8, 97, 0], legs: { ...STANDING_POSE.legs, pitch: 44 }, holdSec: 0.3 },
    ],
  },
];
