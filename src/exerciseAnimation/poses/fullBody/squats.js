import { alternateSides } from '../alternateSides.js';
import { ARMS_IN_GUARD, CROSS_CRUNCH_POSE, FRONT_KICK_KEYFRAMES } from '../athleticPoses.js';
import { ELBOWS_WIDE, SQUAT_BOTTOM_POSE, SQUAT_LEGS, SQUAT_STANCE_POSE } from '../basePoses.js';

const SQUAT_TOP_POSE = { pelvisPosition: [-2, 88, 0], torsoRotation: [4], isEased: false };
const HELD_SQUAT_POSE = {
  pelvisPosition: [-21, 57, 0],
  torsoRotation: [30],
  spineRotation: [-10],
  headRotation: [-14],
};
const SQUAT_PUNCH_POSE = {
  ...HELD_SQUAT_POSE,
  spineRotation: [-10, 0, -22],
  headRotation: [-14, 0, 20],
  rightArm: { direction: [112, 18], flexion: 10, swivel: 30, fingerFlexionRatio: 1 },
  holdSec: 0.08,
};
const MID_REACH_POSE = {
  pelvisPosition: [-18, 65, 0],
  torsoRotation: [28],
  spineRotation: [-10],
  headRotation: [-18],
  arms: { direction: [128, -2], flexion: 6, roll: 80 },
  isEased: false,
};

export const FULL_BODY_SQUAT_MOTIONS = [
  {
    id: 'squat-reach',
    camera: { yaw: 34 },
    basePose: { ...SQUAT_STANCE_POSE, durationSec: 0.55 },
    keyframes: [
      { ...SQUAT_BOTTOM_POSE, arms: { direction: [52, -8], flexion: 10, roll: 80 }, holdSec: 0.15 },
      MID_REACH_POSE,
      {
        pelvisPosition: [4, 94.5, 0],
        spineRotation: [-4],
        headRotation: [-10],
        arms: { direction: [160, 95], flexion: 5, roll: 80 },
        legs: { ...SQUAT_LEGS, pitch: 26 },
        holdSec: 0.15,
      },
      MID_REACH_POSE,
    ],
  },
  {
    id: 'squat-front-kick',
    camera: { yaw: 40 },
    thumbnailKeyframeIndex: 9,
    basePose: { ...SQUAT_STANCE_POSE, arms: ARMS_IN_GUARD, durationSec: 0.6 },
    keyframes: alternateSides([
      SQUAT_BOTTOM_POSE,
      { ...SQUAT_TOP_POSE, durationSec: 0.25 },
      ...FRONT_KICK_KEYFRAMES,
      SQUAT_TOP_POSE,
    ]),
  },
  {
    id: 'squat-punch',
    camera: { yaw: 28 },
    thumbnailKeyframeIndex: 4,
    basePose: { ...SQUAT_STANCE_POSE, arms: ARMS_IN_GUARD, durationSec: 0.25 },
    keyframes: [
      { durationSec: 0.8 },
      HELD_SQUAT_POSE,
      SQUAT_PUNCH_POSE,
      { ...HELD_SQUAT_POSE, isEased: false },
      { ...SQUAT_PUNCH_POSE, isMirrored: true },
      { ...HELD_SQUAT_POSE, durationSec: 0.8 },
    ],
  },
  {
    id: 'squat-knee-to-elbow',
    camera: { yaw: 18 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...SQUAT_STANCE_POSE, arms: ELBOWS_WIDE, durationSec: 0.65 },
    keyframes: alternateSides([
      SQUAT_BOTTOM_POSE,
      { ...SQUAT_TOP_POSE, durationSec: 0.45 },
      { ...CROSS_CRUNCH_POSE, holdSec: 0.1, durationSec: 0.45 },
      SQUAT_TOP_POSE,
    ]),
  },
];
