import { FOREARM_PLANK_POSE } from '../basePoses.js';

export const PLANK_MOTIONS = [
  {
    id: 'plank',
    hasMat: true,
    basePose: { ...FOREARM_PLANK_POSE, durationSec: 1.6 },
    keyframes: [{ pelvisPosition: [3.3, 27, 0], torsoRotation: [85] }, {}],
  },
];
