import { HANDS_ON_HIPS, QUADRUPED_POSE } from '../basePoses.js';
import { buildStretchKeyframes } from './stretchKeyframes.js';

export const KNEELING_STRETCH_MOTIONS = [
  {
    id: 'cat-cow',
    hasMat: true,
    basePose: { ...QUADRUPED_POSE, durationSec: 1.8, holdSec: 0.4 },
    keyframes: [
      { torsoRotation: [106], spineRotation: [-42], headRotation: [-30] },
      { torsoRotation: [46], spineRotation: [58], headRotation: [35] },
    ],
  },
  {
    id: 'childs-pose',
    hasMat: true,
    basePose: { ...QUADRUPED_POSE, arms: { target: [58, 0, 17] }, arcHeight: 7 },
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [-35, 28.5, 0],
        torsoRotation: [72],
        spineRotation: [42],
        headRotation: [8],
      },
    ),
  },
  {
    id: 'puppy-pose',
    hasMat: true,
    basePose: QUADRUPED_POSE,
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [-2, 47, 0],
        torsoRotation: [138],
        spineRotation: [-16],
        headRotation: [-40],
        arms: { target: [86, 0, 18], swivel: 20 },
      },
    ),
  },
  {
    id: 'thread-the-needle',
    hasMat: true,
    camera: { yaw: -25, pitch: 24 },
    basePose: QUADRUPED_POSE,
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [0, 46.9, 0],
        torsoRotation: [128],
        spineRotation: [0, 0, 72],
        headRotation: [0, 36, 12],
        rightArm: { target: [80, 0, 10], swivel: 40 },
        leftArm: { target: [32, 1, -51], yaw: -90 },
      },
    ),
  },
  {
    id: 'camel-pose',
    hasMat: true,
    basePose: {
      pelvisPosition: [0, 47, 0],
      arms: HANDS_ON_HIPS,
      legs: { target: [-45.5, 0, 9], pitch: 78 },
    },
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [4, 47, 0],
        torsoRotation: [-20],
        spineRotation: [-52],
        headRotation: [-14],
        arms: { direction: [-88], flexion: 37, swivel: -108, fingerFlexionRatio: 0.6 },
      },
    ),
  },
];
