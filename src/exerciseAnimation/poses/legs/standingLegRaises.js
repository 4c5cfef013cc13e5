import { HANDS_ON_HIPS_POSE } from '../basePoses.js';
import { SIDE_LEG_RAISE_POSE } from './sharedPoses.js';

export const STANDING_LEG_RAISE_MOTIONS = [
  {
    id: 'standing-side-leg-raise',
    camera: { yaw: 88 },
    basePose: HANDS_ON_HIPS_POSE,
    keyframes: [{ pelvisPosition: [0, 90.4, -5] }, { ...SIDE_LEG_RAISE_POSE, holdSec: 0.2 }],
  },
  {
    id: 'standing-glute-kickback',
    basePose: HANDS_ON_HIPS_POSE,
    keyframes: [
      { torsoRotation: [6], rightLeg: { direction: [-8], flexion: 34 } },
      {
        torsoRotation: [22],
        spineRotation: [-8],
        headRotation: [-10],
        rightLeg: { direction: [-22], flexion: 4, pitch: 10 },
        holdSec: 0.3,
      },
    ],
  },
  {
    id: 'standing-leg-extension',
    basePose: HANDS_ON_HIPS_POSE,
    keyframes: [
      { rightLeg: { direction: [32], flexion: 88, pitch: 10 } },
      {
        torsoRotation: [-4],
        spineRotation: [4],
        rightLeg: { direction: [68], flexion: 4 },
        holdSec: 0.3,
      },
    ],
  },
];
