import { HANDS_ON_HIPS } from '../basePoses.js';

// On the left side, supported by the left forearm and facing +z.
const SIDE_LYING_POSE = {
  pelvisPosition: [0, 16, 0],
  torsoRotation: [74, 0, 90],
  spineRotation: [0, 32],
  headRotation: [0, 14],
  leftArm: { target: [67, 0, -20], yaw: -45, swivel: 60, fingerFlexionRatio: 1 },
  rightArm: HANDS_ON_HIPS,
  leftLeg: { direction: [14, -90], flexion: 4, pitch: 15 },
};
const CLAMSHELL_TOP_LEG = { target: [-64, 13, 10], yaw: 90, roll: -80 };
const LEG_CIRCLE_DIRECTIONS = [
  [52, 90],
  [50, 75],
  [42, 64],
  [30, 66],
  [24, 90],
  [30, 114],
  [42, 116],
  [50, 105],
];

export const SIDE_LYING_MOTIONS = [
  {
    id: 'side-lying-leg-raise',
    hasMat: true,
    camera: { yaw: 0 },
    basePose: { ...SIDE_LYING_POSE, durationSec: 0.9 },
    keyframes: [
      { rightLeg: { direction: [12, 90], flexion: 2 } },
      { rightLeg: { direction: [54, 90], flexion: 2 }, holdSec: 0.2 },
    ],
  },
  {
    id: 'side-lying-leg-circle',
    hasMat: true,
    camera: { yaw: -46, pitch: 12 },
    thumbnailKeyframeIndex: 0,
    basePose: { ...SIDE_LYING_POSE, durationSec: 0.2, isEased: false },
    keyframes: LEG_CIRCLE_DIRECTIONS.map((direction) => ({
      rightLeg: { direction, flexion: 2, pitch: 45 },
    })),
  },
  {
    id: 'clamshell',
    hasMat: true,
    camera: { yaw: -20, pitch: 20 },
    basePose: {
      ...SIDE_LYING_POSE,
      leftLeg: { target: [-64, 4.5, -10], yaw: -90, roll: 85, swivel: -8 },
    },
    keyframes: [
      { rightLeg: { ...CLAMSHELL_TOP_LEG, swivel: 0 } },
      { rightLeg: { ...CLAMSHELL_TOP_LEG, swivel: 62 }, holdSec: 0.3 },
    ],
  },
  {
    id: 'inner-thigh-lift',
    hasMat: true,
    camera: { yaw: 0, pitch: 14 },
    basePose: { ...SIDE_LYING_POSE, rightLeg: { target: [-46, 0, -20], yaw: 165, swivel: 72 } },
    keyframes: [
      { leftLeg: { direction: [25, -35], flexion: 2 } },
      { leftLeg: { direction: [42, -58], flexion: 2 }, holdSec: 0.3 },
    ],
  },
];
