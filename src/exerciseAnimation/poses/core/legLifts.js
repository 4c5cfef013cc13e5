import { alternateSides } from '../alternateSides.js';
import { ARMS_FORWARD, SUPINE_POSE } from '../basePoses.js';
import { LEGS_LOW, LEGS_TABLETOP, LEGS_VERTICAL } from './sharedPoses.js';

const DEAD_BUG_REACH_POSE = {
  leftArm: { direction: [165], flexion: 4 },
  rightLeg: { direction: [10], flexion: 4, pitch: 25 },
};
const LEGS_HALFWAY_POSE = { legs: { direction: [46], pitch: 30 }, isEased: false };
const TOE_TAP_POSE = { rightLeg: { direction: [4], flexion: 95, pitch: 62 } };
const LEGS_APART_POSE = { legs: { direction: [30, 49], pitch: 35 } };
const LEGS_CROSSED_POSE = {
  rightLeg: { direction: [35, -35], pitch: 35 },
  leftLeg: { direction: [24, -62], pitch: 35 },
};

export const LEG_LIFT_MOTIONS = [
  {
    id: 'dead-bug',
    hasMat: true,
    basePose: { ...SUPINE_POSE, arms: ARMS_FORWARD, legs: LEGS_TABLETOP, durationSec: 1 },
    keyframes: alternateSides([{}, DEAD_BUG_REACH_POSE]),
  },
  {
    id: 'leg-raise',
    hasMat: true,
    basePose: { ...SUPINE_POSE, durationSec: 0.75 },
    keyframes: [
      { legs: { direction: [5], pitch: 30 } },
      LEGS_HALFWAY_POSE,
      { legs: LEGS_VERTICAL },
      LEGS_HALFWAY_POSE,
    ],
  },
  {
    id: 'single-leg-lower',
    hasMat: true,
    basePose: { ...SUPINE_POSE, legs: LEGS_VERTICAL, durationSec: 1.2 },
    keyframes: alternateSides([{}, { rightLeg: LEGS_LOW }]),
  },
  {
    id: 'toe-tap',
    hasMat: true,
    basePose: { ...SUPINE_POSE, legs: LEGS_TABLETOP },
    keyframes: alternateSides([{}, TOE_TAP_POSE]),
  },
  {
    id: 'flutter-kick',
    hasMat: true,
    basePose: {
      ...SUPINE_POSE,
      leftLeg: { ...LEGS_LOW, direction: [28] },
      rightLeg: LEGS_LOW,
      durationSec: 0.35,
    },
    keyframes: [{ isMirrored: true }, {}],
  },
  {
    id: 'scissor-kick',
    hasMat: true,
    camera: { yaw: 38, pitch: 60 },
    basePose: { ...SUPINE_POSE, durationSec: 0.5 },
    keyframes: alternateSides([LEGS_APART_POSE, LEGS_CROSSED_POSE]),
  },
];
