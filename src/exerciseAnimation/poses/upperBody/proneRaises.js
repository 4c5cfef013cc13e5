import { PRONE_POSE } from '../basePoses.js';

// From a side view, the far arm projects upward and appears vertical.
const ELEVATED_CAMERA = { yaw: -58, pitch: 36 };
const CHEST_LOWERED_POSE = { spineRotation: [2], headRotation: [2], holdSec: 0.2 };
const CHEST_LIFT_POSE = { spineRotation: [-22], headRotation: [6] };
const ARMS_W_RAISED = { direction: [96, 104], flexion: 106, swivel: 20, roll: 90 };
const ARMS_Y_RAISED = { direction: [142, 92], flexion: 4, swivel: 55, roll: 90 };
const ARMS_T_RAISED = { direction: [90, 106], flexion: 4, roll: 90 };
const MID_SWEEP_POSE = { arms: { ...ARMS_T_RAISED, direction: [90, 90] }, isEased: false };

export const PRONE_RAISE_MOTIONS = [
  {
    id: 'prone-w-raise',
    hasMat: true,
    camera: ELEVATED_CAMERA,
    basePose: { ...PRONE_POSE, durationSec: 0.9 },
    keyframes: [
      {
        ...CHEST_LOWERED_POSE,
        arms: { ...ARMS_W_RAISED, direction: [100, 70], flexion: 108, swivel: 0 },
      },
      { ...CHEST_LIFT_POSE, arms: ARMS_W_RAISED, holdSec: 0.5 },
    ],
  },
  {
    id: 'prone-y-raise',
    hasMat: true,
    camera: ELEVATED_CAMERA,
    basePose: { ...PRONE_POSE, durationSec: 0.9 },
    keyframes: [
      { ...CHEST_LOWERED_POSE, arms: { ...ARMS_Y_RAISED, direction: [140, 75] } },
      { ...CHEST_LIFT_POSE, arms: ARMS_Y_RAISED, holdSec: 0.5 },
    ],
  },
  {
    id: 'prone-t-raise',
    hasMat: true,
    camera: ELEVATED_CAMERA,
    basePose: { ...PRONE_POSE, durationSec: 0.9 },
    keyframes: [
      { ...CHEST_LOWERED_POSE, arms: { ...ARMS_T_RAISED, direction: [90, 80] } },
      { ...CHEST_LIFT_POSE, arms: ARMS_T_RAISED, holdSec: 0.5 },
    ],
  },
  {
    id: 'reverse-snow-angel',
    hasMat: true,
    camera: ELEVATED_CAMERA,
    thumbnailKeyframeIndex: 0,
    basePose: { ...PRONE_POSE, ...CHEST_LIFT_POSE },
    keyframes: [
      { arms: { direction: [30, 110], flexion: 4, swivel: -55, roll: 90 } },
      MID_SWEEP_POSE,
      { arms: { ...ARMS_Y_RAISED, direction: [164, 50] } },
      MID_SWEEP_POSE,
    ],
  },
  {
    id: 'superman-pull',
    hasMat: true,
    camera: { yaw: 8, pitch: 12 },
    basePose: {
      ...PRONE_POSE,
      torsoRotation: [88],
      spineRotation: [-32],
      legs: { direction: [-16], pitch: 55 },
      durationSec: 1,
    },
    keyframes: [
      { arms: { ...ARMS_Y_RAISED, direction: [158, 30] } },
      {
        spineRotation: [-38],
        arms: { ...ARMS_W_RAISED, direction: [72, 70], flexion: 128, swivel: 22 },
        holdSec: 0.3,
      },
    ],
  },
];
