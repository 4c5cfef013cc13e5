import { ARMS_FORWARD, SUPINE_POSE } from '../basePoses.js';

const DEAD_BUG_REACH_POSE = {
  leftArm: { direction: [165], flexion: 4 },
  rightLeg: { direction: [10], flexion: 4, pitch: 25 },
};

export const LEG_LIFT_MOTIONS = [
  {
    id: 'dead-bug',
    hasMat: true,
    basePose: {
      ...SUPINE_POSE,
      arms: ARMS_FORWARD,
      legs: { direction: [45], flexion: 90, pitch: 15 },
      durationSec: 1,
    },
    keyframes: [{}, DEAD_BUG_REACH_POSE, {}, { ...DEAD_BUG_REACH_POSE, isMirrored: true }],
  },
];
