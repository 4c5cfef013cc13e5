import { SIDE_PLANK_POSE } from '../basePoses.js';

export const SIDE_PLANK_MOTIONS = [
  {
    id: 'side-plank',
    hasMat: true,
    camera: { yaw: -6 },
    basePose: { ...SIDE_PLANK_POSE, durationSec: 1.6 },
    keyframes: [{ pelvisPosition: [0.4, 31.5, 0], torsoRotation: [71, 0, 90] }, {}],
  },
];
