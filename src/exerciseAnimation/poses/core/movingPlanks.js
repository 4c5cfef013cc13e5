import { alternateSides } from '../alternateSides.js';
import { FOREARM_PLANK_POSE, HIGH_PLANK_POSE } from '../basePoses.js';

const HIP_DIP_POSE = {
  pelvisPosition: [0.8, 19, 14],
  torsoRotation: [74, -38, -56],
  spineRotation: [-22, 27, 55],
};
const LEG_LIFT_POSE = { rightLeg: { direction: [-24], pitch: 20 }, holdSec: 0.3 };
const ARM_REACH_POSE = { leftArm: { direction: [165], flexion: 4 }, holdSec: 0.4 };
const KNEE_TO_ELBOW_POSE = {
  pelvisPosition: [-1, 43, 0],
  torsoRotation: [74],
  headRotation: [-4, 0, 20],
  rightLeg: { direction: [69, 50], flexion: 140, swivel: 35, pitch: 30 },
  holdSec: 0.15,
};

export const MOVING_PLANK_MOTIONS = [
  {
    id: 'plank-hip-dip',
    hasMat: true,
    camera: { yaw: 32, pitch: 16 },
    basePose: {
      ...FOREARM_PLANK_POSE,
      pelvisPosition: [2, 33, 0],
      torsoRotation: [93],
      durationSec: 0.6,
    },
    keyframes: alternateSides([{ isEased: false }, HIP_DIP_POSE]),
  },
  {
    id: 'plank-leg-lift',
    hasMat: true,
    basePose: { ...FOREARM_PLANK_POSE, durationSec: 0.7 },
    keyframes: alternateSides([{}, LEG_LIFT_POSE]),
  },
  {
    id: 'plank-reach',
    hasMat: true,
    basePose: HIGH_PLANK_POSE,
    keyframes: alternateSides([{}, ARM_REACH_POSE]),
  },
  {
    id: 'spiderman-plank',
    hasMat: true,
    camera: { yaw: 24, pitch: 8 },
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.7 },
    keyframes: alternateSides([{}, KNEE_TO_ELBOW_POSE]),
  },
  {
    id: 'body-saw',
    hasMat: true,
    camera: { yaw: 4 },
    basePose: { ...FOREARM_PLANK_POSE, durationSec: 1.1, arcHeight: 1 },
    keyframes: [
      {
        pelvisPosition: [8.4, 24.1, 0],
        torsoRotation: [82],
        legs: { target: [-84, 0, 8], pitch: 105 },
      },
      {
        pelvisPosition: [-6.2, 23.8, 0],
        torsoRotation: [83],
        legs: { target: [-84, 0, 8], pitch: 38 },
      },
    ],
  },
];
