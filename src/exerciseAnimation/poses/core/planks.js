import { FOREARM_PLANK_POSE, HIGH_PLANK_POSE, QUADRUPED_POSE } from '../basePoses.js';

export const STATIC_PLANK_MOTIONS = [
  {
    id: 'plank',
    hasMat: true,
    basePose: { ...FOREARM_PLANK_POSE, durationSec: 1.6 },
    keyframes: [{ pelvisPosition: [3.3, 27, 0], torsoRotation: [85] }, {}],
  },
  {
    id: 'high-plank',
    hasMat: true,
    camera: { yaw: 32 },
    basePose: { ...HIGH_PLANK_POSE, durationSec: 1.6 },
    keyframes: [{ pelvisPosition: [-0.5, 42.5, 0], torsoRotation: [73] }, {}],
  },
  {
    id: 'knee-plank',
    hasMat: true,
    basePose: {
      ...FOREARM_PLANK_POSE,
      legs: { target: [-84.5, 28.5, 8], pitch: 165 },
      durationSec: 1.6,
    },
    keyframes: [
      { pelvisPosition: [4.8, 20, 0], torsoRotation: [76] },
      { pelvisPosition: [5.4, 18.5, 0], torsoRotation: [74] },
    ],
  },
  {
    id: 'reverse-plank',
    hasMat: true,
    basePose: {
      arms: { target: [-38, 0, 19] },
      legs: { target: [92.5, 6, 8], pitch: -25 },
      durationSec: 1.2,
    },
    keyframes: [
      {
        pelvisPosition: [-4.9, 11, 0],
        torsoRotation: [-28],
        spineRotation: [6],
        headRotation: [12],
      },
      { pelvisPosition: [1.1, 39.1, 0], torsoRotation: [-67], headRotation: [10], holdSec: 3 },
    ],
  },
  {
    id: 'bear-plank',
    hasMat: true,
    basePose: { ...QUADRUPED_POSE, legs: { target: [-44, 0, 9], pitch: 78 } },
    keyframes: [{}, { pelvisPosition: [0, 56, 0], torsoRotation: [91.5], holdSec: 3 }],
  },
];
