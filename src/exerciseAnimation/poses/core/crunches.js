import { HANDS_BEHIND_HEAD, SUPINE_POSE } from '../basePoses.js';

export const CRUNCH_MOTIONS = [
  {
    id: 'crunch',
    hasMat: true,
    camera: { yaw: 30, pitch: 20 },
    basePose: { ...SUPINE_POSE, arms: HANDS_BEHIND_HEAD },
    keyframes: [
      { spineRotation: [8], headRotation: [10] },
      { spineRotation: [46], headRotation: [14], holdSec: 0.2 },
    ],
  },
];
