import { QUADRUPED_POSE } from '../basePoses.js';

const BIRD_DOG_REACH_POSE = {
  leftArm: { direction: [174], flexion: 4 },
  rightLeg: { direction: [-12], flexion: 2, pitch: 30 },
  holdSec: 0.5,
};

export const BACK_EXTENSION_MOTIONS = [
  {
    id: 'bird-dog',
    hasMat: true,
    basePose: QUADRUPED_POSE,
    keyframes: [{}, BIRD_DOG_REACH_POSE, {}, { ...BIRD_DOG_REACH_POSE, isMirrored: true }],
  },
];
