import { STANDING_POSE } from '../basePoses.js';

const ARMS_CROSSED = {
  direction: [74, -55],
  flexion: 118,
  swivel: 39,
  roll: 90,
  fingerFlexionRatio: 0.8,
};

export const HIP_HINGE_MOTIONS = [
  {
    id: 'good-morning',
    camera: { yaw: 18 },
    basePose: { ...STANDING_POSE, arms: ARMS_CROSSED, arcHeight: 1, durationSec: 1.3 },
    keyframes: [
      {},
      {
        pelvisPosition: [-20, 86, 0],
        torsoRotation: [78],
        spineRotation: [-6],
        headRotation: [-8],
      },
    ],
  },
  {
    id: 'single-leg-deadlift',
    basePose: { ...STANDING_POSE, durationSec: 1.4 },
    keyframes: [
      { rightLeg: { direction: [-12], flexion: 34 } },
      {
        pelvisPosition: [-6, 89, 0],
        torsoRotation: [80],
        headRotation: [-15],
        arms: { direction: [78], flexion: 5 },
        rightLeg: { direction: [-2], flexion: 3, pitch: 15 },
      },
    ],
  },
];
