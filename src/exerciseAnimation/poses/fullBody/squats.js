import { alternateSides } from '../alternateSides.js';
import { ARMS_IN_GUARD, FRONT_KICK_CHAMBER_POSE, FRONT_KICK_POSE } from '../athleticPoses.js';
import { HANDS_BEHIND_HEAD, SQUAT_LEGS, STANDING_POSE } from '../basePoses.js';

const SQUAT_STANCE_POSE = {
  ...STANDING_POSE,
  pelvisPosition: [0, 90.4, 0],
  legs: SQUAT_LEGS,
};
const SQUAT_POSE = {
  pelvisPosition: [-23, 52, 0],
  torsoRotation: [40],
  spineRotation: [-10],
  headRotation: [-20],
};
const UPRIGHT_POSE = { pelvisPosition: [-2, 88, 0], torsoRotation: [4], isEased: false };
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

export const SQUAT_MOTIONS = [
  {
    id: 'squat-reach',
    camera: { yaw: 48 },
    basePose: { ...SQUAT_STANCE_POSE, durationSec: 1, holdSec: 0.15 },
    keyframes: [
      { ...SQUAT_POSE, arms: { direction: [52, -8], flexion: 10, roll: 80 } },
      {
        pelvisPosition: [4, 94.5, 0],
        spineRotation: [-4],
        headRotation: [-10],
        arms: { direction: [164, 60], flexion: 5, roll: 80 },
        legs: { ...SQUAT_STANCE_POSE.legs, pitch: 26 },
      },
    ],
  },
  {
    id: 'squat-front-kick',
    camera: { yaw: 40 },
    thumbnailKeyframeIndex: 9,
    basePose: { ...SQUAT_STANCE_POSE, arms: ARMS_IN_GUARD, durationSec: 0.6 },
    keyframes: alternateSides([
      SQUAT_POSE,
      { ...UPRIGHT_POSE, durationSec: 0.25 },
      { ...FRONT_KICK_CHAMBER_POSE, durationSec: 0.2 },
      FRONT_KICK_POSE,
      FRONT_KICK_CHAMBER_POSE,
      UPRIGHT_POSE,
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
    camera: { yaw: 30 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...SQUAT_STANCE_POSE, arms: HANDS_BEHIND_HEAD, durationSec: 0.65 },
    keyframes: alternateSides([
      SQUAT_POSE,
      { ...UPRIGHT_POSE, durationSec: 0.45 },
      {
        pelvisPosition: [-2, 89.5, -9],
        torsoRotation: [6, 0, 8],
        spineRotation: [30, 0, 38],
        headRotation: [-8, 0, -6],
        leftArm: { ...HANDS_BEHIND_HEAD, direction: [140, 10], flexion: 138, swivel: 0 },
        rightLeg: { direction: [70, 0], flexion: 112, swivel: 8, pitch: 25 },
        holdSec: 0.1,
        durationSec: 0.45,
      },
      UPRIGHT_POSE,
    ]),
  },
];
