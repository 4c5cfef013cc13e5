import { HIGH_PLANK_POSE } from '../basePoses.js';

export const PLANK_MOTIONS = [
  {
    id: 'mountain-climber',
    hasMat: true,
    basePose: {
      ...HIGH_PLANK_POSE,
      pelvisPosition: [-1, 52, 0],
      torsoRotation: [83],
      spineRotation: [6],
      headRotation: [-14],
      rightLeg: { target: [-28, 6, 9], pitch: 85 },
      leftLeg: { target: [-80, 0, 8], pitch: 75 },
      durationSec: 0.4,
    },
    keyframes: [{ isMirrored: true }, {}],
  },
];
