import { alternateSides } from '../alternateSides.js';
import { FOREARM_PLANK_POSE, HIGH_PLANK_POSE } from '../basePoses.js';

const HIP_DIP_POSE = {
  pelvisPosition: [3, 21, 13],
  torsoRotation: [77, -22, -60],
  spineRotation: [-10, 14, 57],
  headRotation: [-4],
  leftLeg: { target: [-84, 2, 8], pitch: 38, yaw: 62, roll: -56 },
  rightLeg: { target: [-84, 2, 8], pitch: 46, yaw: -88, roll: 80 },
  holdSec: 0.2,
};
const PLANK_LEG_LIFT_POSE = { rightLeg: { direction: [-24], pitch: 20 }, holdSec: 0.3 };
const ARM_REACH_POSE = { leftArm: { direction: [165], flexion: 4 }, holdSec: 0.4 };
const KNEE_TO_ELBOW_POSE = {
  pelvisPosition: [-1, 43, 0],
  torsoRotation: [74],
  headRotation: [-4, 0, 20],
  rightLeg: { direction: [69, 50], flexion: 140, swivel: 35, pitch: 30 },
  holdSec: 0.15,
};
const KNEE_OUTWARD_POSE = {
  rightLeg: { direction: [24, 70], flexion: 90, swivel: 55, pitch: 25 },
  isEased: false,
};

export const MOVING_PLANK_MOTIONS = [
  {
    id: 'plank-hip-dip',
    hasMat: true,
    camera: { yaw: -62, pitch: 12 },
    basePose: {
      ...FOREARM_PLANK_POSE,
      pelvisPosition: [1.5, 36, 0],
      torsoRotation: [96.5],
      headRotation: [-22],
      durationSec: 0.6,
    },
    keyframes: alternateSides([{ isEased: false }, HIP_DIP_POSE]),
  },
  {
    id: 'plank-leg-lift',
    hasMat: true,
    basePose: { ...FOREARM_PLANK_POSE, durationSec: 0.7 },
    keyframes: alternateSides([{}, PLANK_LEG_LIFT_POSE]),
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
    thumbnailKeyframeIndex: 2,
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.35 },
    keyframes: alternateSides([{}, KNEE_OUTWARD_POSE, KNEE_TO_ELBOW_POSE, KNEE_OUTWARD_POSE]),
  },
  {
    id: 'body-saw',
    hasMat: true,
    camera: { yaw: 44, pitch: 5 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...FOREARM_PLANK_POSE, arms: { target: [82, 0, 14] }, durationSec: 0.55 },
    keyframes: [
      {
        pelvisPosition: [9.8, 24.8, 0],
        torsoRotation: [83.8],
        legs: { ...FOREARM_PLANK_POSE.legs, pitch: 116 },
      },
      { isEased: false },
      {
        pelvisPosition: [-9.2, 21.5, 0],
        torsoRotation: [87],
        legs: { ...FOREARM_PLANK_POSE.legs, pitch: 24 },
      },
      { isEased: false },
    ],
  },
];
