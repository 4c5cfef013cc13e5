import { HANDS_BEHIND_HEAD, STANDING_POSE } from '../basePoses.js';

const CROSS_CRUNCH_POSE = {
  pelvisPosition: [0, 90, -5],
  torsoRotation: [2],
  spineRotation: [30, 0, 42],
  headRotation: [-8],
  rightLeg: { direction: [58, -14], flexion: 108, swivel: -12, pitch: 25 },
};

export const STANDING_CORE_MOTIONS = [
  {
    id: 'standing-cross-crunch',
    camera: { yaw: 62 },
    basePose: { ...STANDING_POSE, arms: HANDS_BEHIND_HEAD, durationSec: 0.6 },
    keyframes: [{}, CROSS_CRUNCH_POSE, {}, { ...CROSS_CRUNCH_POSE, isMirrored: true }],
  },
];
