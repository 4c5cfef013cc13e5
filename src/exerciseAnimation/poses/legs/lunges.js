import { alternateSides } from '../alternateSides.js';
import {
  ARMS_FORWARD,
  ARM_SWING_BACK,
  ARM_SWING_FORWARD,
  FORWARD_LUNGE_POSE,
  HANDS_CLASPED,
  HANDS_ON_HIPS_POSE,
  REVERSE_LUNGE_POSE,
  STANDING_POSE,
  WIDE_STANCE_POSE,
} from '../basePoses.js';

const FORWARD_CONTACT_POSE = {
  ...FORWARD_LUNGE_POSE,
  pelvisPosition: [49, 72, 0],
  leftLeg: { target: [12, 0, 12], pitch: 42 },
  isEased: false,
};
const FORWARD_LUNGE_KEYFRAMES = [
  { arcHeight: 6, durationSec: 0.65 },
  FORWARD_CONTACT_POSE,
  FORWARD_LUNGE_POSE,
  { ...FORWARD_CONTACT_POSE, arcHeight: 6, durationSec: 0.65 },
];
const ARM_SWING_POSE = { leftArm: ARM_SWING_FORWARD, rightArm: ARM_SWING_BACK };
const MID_SWING_POSE = {
  pelvisPosition: [0, 89, 0],
  rightLeg: { target: [8, 14, 12], pitch: 30 },
  arcHeight: 6,
  isEased: false,
};
const KNEE_RAISED_POSE = { rightLeg: { direction: [30], flexion: 105, pitch: 10 }, isEased: false };
const CURTSY_POSE = {
  pelvisPosition: [-18, 60, 7],
  torsoRotation: [18, 3],
  headRotation: [-12, -3],
  rightLeg: { ...STANDING_POSE.legs, swivel: 8 },
  leftLeg: { target: [-46, 0, -52], pitch: 58, yaw: 50 },
};
const CURTSY_STEP_POSE = {
  pelvisPosition: [-7, 83, 8],
  torsoRotation: [10],
  leftLeg: { target: [-40, 8, -6], pitch: 50 },
  isEased: false,
};
const CURTSY_KEYFRAMES = [{}, CURTSY_STEP_POSE, CURTSY_POSE, CURTSY_STEP_POSE];
const LATERAL_LUNGE_POSE = {
  pelvisPosition: [-18, 58, 21],
  torsoRotation: [32],
  spineRotation: [-8],
  headRotation: [-18],
};

export const LUNGE_MOTIONS = [
  {
    id: 'lunge',
    thumbnailKeyframeIndex: 3,
    basePose: { ...HANDS_ON_HIPS_POSE, arcHeight: 11, durationSec: 1 },
    keyframes: alternateSides([{}, REVERSE_LUNGE_POSE]),
  },
  {
    id: 'forward-lunge',
    camera: { yaw: 30 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...STANDING_POSE, arms: HANDS_CLASPED, durationSec: 0.5 },
    keyframes: alternateSides(FORWARD_LUNGE_KEYFRAMES),
  },
  {
    id: 'split-squat',
    camera: { yaw: 8 },
    basePose: { ...STANDING_POSE, torsoRotation: [3], arms: ARMS_FORWARD, durationSec: 1.1 },
    keyframes: [
      { pelvisPosition: [-35, 80, 0], rightLeg: { target: [-82, 0, 10], pitch: 52 } },
      { pelvisPosition: [-36, 51, 0], rightLeg: { target: [-82, 0, 10], pitch: 74 } },
    ],
  },
  {
    id: 'lateral-lunge',
    camera: { yaw: 86 },
    basePose: {
      ...WIDE_STANCE_POSE,
      arms: HANDS_CLASPED,
      durationSec: 0.9,
    },
    keyframes: alternateSides([{}, LATERAL_LUNGE_POSE]),
  },
  {
    id: 'curtsy-lunge',
    camera: { yaw: 88 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...STANDING_POSE, arms: HANDS_CLASPED, durationSec: 0.5 },
    keyframes: alternateSides(CURTSY_KEYFRAMES),
  },
  {
    id: 'pendulum-lunge',
    thumbnailKeyframeIndex: 2,
    basePose: {
      ...STANDING_POSE,
      arms: { ...ARM_SWING_FORWARD, direction: [35] },
      durationSec: 0.45,
    },
    keyframes: [
      {
        ...REVERSE_LUNGE_POSE,
        leftArm: ARM_SWING_BACK,
        rightArm: ARM_SWING_FORWARD,
        arcHeight: 10,
        durationSec: 0.85,
      },
      MID_SWING_POSE,
      { ...FORWARD_CONTACT_POSE, ...ARM_SWING_POSE },
      { ...FORWARD_LUNGE_POSE, ...ARM_SWING_POSE },
      { ...FORWARD_CONTACT_POSE, ...ARM_SWING_POSE, arcHeight: 6 },
      { ...MID_SWING_POSE, arcHeight: 10, durationSec: 0.85 },
    ],
  },
  {
    id: 'lunge-front-kick',
    thumbnailKeyframeIndex: 2,
    basePose: { ...STANDING_POSE, arms: HANDS_CLASPED },
    keyframes: [
      { ...REVERSE_LUNGE_POSE, arcHeight: 11 },
      { ...KNEE_RAISED_POSE, durationSec: 0.25 },
      {
        torsoRotation: [-12],
        spineRotation: [8],
        rightLeg: { direction: [74], flexion: 5 },
        durationSec: 0.3,
      },
      { ...KNEE_RAISED_POSE, arcHeight: 11, durationSec: 0.9 },
    ],
  },
];
