import { alternateSides } from '../alternateSides.js';
import { HANDS_ON_HIPS, QUAD_STRETCH_LEG, STANDING_POSE } from '../basePoses.js';
import { buildStretchKeyframes } from './stretchKeyframes.js';

const KNEE_HUG_POSE = {
  pelvisPosition: [0, 90.8, -4],
  torsoRotation: [-6],
  spineRotation: [8],
  rightLeg: { direction: [64], flexion: 135, pitch: 30 },
  rightArm: { direction: [59, -1], flexion: 74, swivel: 44, roll: 80, fingerFlexionRatio: 0.8 },
  leftArm: { direction: [61, -25], flexion: 62, swivel: 43, roll: 80, fingerFlexionRatio: 0.8 },
  holdSec: 0.8,
};

export const STANDING_LEG_STRETCH_MOTIONS = [
  {
    id: 'standing-forward-fold',
    basePose: STANDING_POSE,
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [-10, 90, 0],
        torsoRotation: [98],
        spineRotation: [42],
        headRotation: [14],
        arms: { direction: [124, -2], flexion: 57 },
      },
    ),
  },
  {
    id: 'wide-leg-forward-fold',
    camera: { yaw: 58 },
    basePose: { pelvisPosition: [0, 79.4, 0], arms: HANDS_ON_HIPS, legs: { target: [12, 0, 50] } },
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [-7, 79, 0],
        torsoRotation: [112],
        spineRotation: [28],
        headRotation: [4],
        arms: { target: [32, 0, 18], swivel: 20 },
      },
    ),
  },
  {
    id: 'standing-quad-stretch',
    basePose: STANDING_POSE,
    keyframes: buildStretchKeyframes(
      { rightLeg: { direction: [-12], flexion: 60, pitch: 20 } },
      {
        pelvisPosition: [0, 90.8, -4],
        torsoRotation: [4],
        leftArm: { direction: [88, 10], flexion: 6 },
        rightLeg: QUAD_STRETCH_LEG,
        rightArm: { direction: [-27], fingerFlexionRatio: 0.7 },
      },
    ),
  },
  {
    id: 'standing-hamstring-stretch',
    basePose: { ...STANDING_POSE, rightLeg: { target: [44.5, 10.5, 9], pitch: -38 } },
    keyframes: buildStretchKeyframes(
      { pelvisPosition: [-1, 86.4, 0], arms: { direction: [12, 20], flexion: 25 } },
      {
        pelvisPosition: [-16, 78.5, 0],
        torsoRotation: [52],
        spineRotation: [6],
        headRotation: [-18],
        rightArm: { direction: [44, -6], flexion: 55, swivel: 26 },
        leftArm: { direction: [48, -13], flexion: 60, swivel: 24 },
      },
    ),
  },
  {
    id: 'wall-calf-stretch',
    wallX: -62,
    // A wall is always on the -x side, so `torsoRotation` has a yaw of 180.
    basePose: {
      arms: { target: [-62, 127, -18], swivel: 15, yaw: 180, pitch: -90 },
      rightLeg: { target: [-38, 0, -10], yaw: 180 },
      leftLeg: { target: [22, 0, -10], yaw: 180 },
    },
    keyframes: buildStretchKeyframes(
      { pelvisPosition: [-1, 83.2, 0], torsoRotation: [-10, 0, 180] },
      { pelvisPosition: [-11, 77.7, 0], torsoRotation: [-22, 0, 180], headRotation: [-10] },
    ),
  },
  {
    id: 'standing-knee-hug',
    camera: { yaw: 25 },
    basePose: { ...STANDING_POSE, durationSec: 0.9 },
    keyframes: alternateSides([{}, KNEE_HUG_POSE]),
  },
];
