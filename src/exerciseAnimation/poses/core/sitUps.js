import { alternateSides } from '../alternateSides.js';
import { ARM_SWING_BACK, ARM_SWING_FORWARD, FIST, SEATED_POSE, SUPINE_POSE } from '../basePoses.js';
import { ARMS_BY_EARS, LEGS_ON_FLOOR } from './sharedPoses.js';

const ARMS_CROSSED_ON_CHEST = {
  direction: [81, -51],
  flexion: 130,
  swivel: 40,
  pitch: 7,
  yaw: -13,
  roll: 141,
};
const SIT_UP_TOP_POSE = {
  pelvisPosition: [0, 11, 0],
  torsoRotation: [-22],
  spineRotation: [24],
  headRotation: [4],
};
const SPRINTER_TOP_POSE = {
  ...SIT_UP_TOP_POSE,
  torsoRotation: [-42],
  spineRotation: [24, 0, 18],
  leftArm: ARM_SWING_FORWARD,
  rightArm: { ...ARM_SWING_BACK, direction: [8, 40], flexion: 105 },
  leftLeg: { direction: [46], pitch: 30 },
  rightLeg: { direction: [71], flexion: 112, pitch: 20 },
};
const V_UP_TOP_POSE = {
  ...SEATED_POSE,
  torsoRotation: [-52],
  spineRotation: [24],
  arms: { direction: [92], flexion: 4 },
  legs: { direction: [88], pitch: 35 },
};
const SINGLE_LEG_V_UP_TOP_POSE = {
  ...V_UP_TOP_POSE,
  leftLeg: { direction: [36], pitch: 30 },
  rightLeg: { direction: [100], pitch: 35 },
};
const BUTTERFLY_MID_POSE = {
  pelvisPosition: [0, 11, 0],
  torsoRotation: [-52],
  spineRotation: [26],
  headRotation: [8],
  arms: { direction: [96], flexion: 8 },
  isEased: false,
};

export const SIT_UP_MOTIONS = [
  {
    id: 'sit-up',
    hasMat: true,
    camera: { yaw: 30, pitch: 14 },
    basePose: {
      ...SUPINE_POSE,
      arms: ARMS_CROSSED_ON_CHEST,
      legs: { target: [68, 0, 11] },
      durationSec: 1.2,
    },
    keyframes: [{}, SIT_UP_TOP_POSE],
  },
  {
    id: 'butterfly-sit-up',
    hasMat: true,
    camera: { yaw: 48, pitch: 28 },
    basePose: {
      ...SUPINE_POSE,
      legs: { target: [55, 5, 2], swivel: 66, pitch: -6, yaw: 6, roll: 64 },
      durationSec: 0.65,
    },
    keyframes: [
      { arms: ARMS_BY_EARS },
      BUTTERFLY_MID_POSE,
      {
        pelvisPosition: [0, 9.5, 0],
        torsoRotation: [2],
        spineRotation: [32],
        headRotation: [-10],
        arms: { direction: [76, -10], flexion: 42 },
      },
      BUTTERFLY_MID_POSE,
    ],
  },
  {
    id: 'sprinter-sit-up',
    hasMat: true,
    basePose: {
      ...SUPINE_POSE,
      arms: { ...FIST, direction: [38, 10], flexion: 75 },
      legs: LEGS_ON_FLOOR,
    },
    keyframes: alternateSides([{}, SPRINTER_TOP_POSE]),
  },
  {
    id: 'v-up',
    hasMat: true,
    basePose: { ...SUPINE_POSE, durationSec: 0.9 },
    keyframes: [{ arms: ARMS_BY_EARS, legs: { direction: [2], pitch: 35 } }, V_UP_TOP_POSE],
  },
  {
    id: 'single-leg-v-up',
    hasMat: true,
    basePose: { ...SUPINE_POSE, arms: ARMS_BY_EARS, legs: LEGS_ON_FLOOR, durationSec: 0.9 },
    keyframes: alternateSides([{}, SINGLE_LEG_V_UP_TOP_POSE]),
  },
];
