import { QUADRUPED_POSE } from '../basePoses.js';

export const KNEELING_MOTIONS = [
  {
    id: 'donkey-kick',
    hasMat: true,
    basePose: QUADRUPED_POSE,
    keyframes: [
      {},
      { torsoRotation: [88], spineRotation: [-12], rightLeg: { direction: [-58], flexion: 90 } },
    ],
  },
];
