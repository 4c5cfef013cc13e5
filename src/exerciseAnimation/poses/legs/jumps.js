import { alternateSides } from '../alternateSides.js';
import {
  ARMS_OVERHEAD,
  ARM_SWING_BACK,
  ARM_SWING_FORWARD,
  HANDS_CLASPED,
  SQUAT_BOTTOM_POSE,
  SQUAT_LEGS,
} from '../basePoses.js';
import { SUMO_BOTTOM_POSE, SUMO_LEGS } from './sharedPoses.js';

// A `*_CONTACT_POSE` is the keyframe at take-off and at landing.
const SQUAT_CONTACT_POSE = {
  pelvisPosition: [2, 93, 0],
  torsoRotation: [6],
  arms: { direction: [10, 60], flexion: 30, roll: 70 },
  legs: { ...SQUAT_LEGS, pitch: 30 },
  isEased: false,
};
const SUMO_CONTACT_POSE = {
  pelvisPosition: [2, 87, 0],
  legs: { ...SUMO_LEGS, pitch: 30 },
  isEased: false,
};
const FROG_LEGS = { target: [10, 0, 33], yaw: 35, swivel: 30 };
const FROG_CONTACT_POSE = {
  pelvisPosition: [0, 91, 0],
  torsoRotation: [8],
  arms: { direction: [110, 30], flexion: 12, roll: 40 },
  legs: { ...FROG_LEGS, pitch: 30 },
  isEased: false,
};
const JUMP_LUNGE_BOTTOM_POSE = {
  pelvisPosition: [0, 52, 0],
  leftLeg: { target: [-48, 0, 11], pitch: 72 },
  rightLeg: { target: [48, 0, 11] },
  leftArm: ARM_SWING_FORWARD,
  rightArm: ARM_SWING_BACK,
  durationSec: 0.35,
};
const JUMP_LUNGE_CONTACT_POSE = {
  ...JUMP_LUNGE_BOTTOM_POSE,
  pelvisPosition: [0, 82, 0],
  leftLeg: { target: [-48, 0, 11], pitch: 60 },
  rightLeg: { target: [48, 0, 11], pitch: 15 },
  isEased: false,
};
const JUMP_LUNGE_FLIGHT_POSE = {
  ...JUMP_LUNGE_CONTACT_POSE,
  pelvisPosition: [0, 98, 0],
  leftLeg: { direction: [-42], flexion: 66, pitch: 30 },
  rightLeg: { direction: [36], flexion: 72, pitch: 20 },
  durationSec: 0.12,
};
const JUMP_LUNGE_KEYFRAMES = [
  JUMP_LUNGE_FLIGHT_POSE,
  JUMP_LUNGE_CONTACT_POSE,
  JUMP_LUNGE_BOTTOM_POSE,
  { ...JUMP_LUNGE_CONTACT_POSE, durationSec: 0.12 },
  { ...JUMP_LUNGE_FLIGHT_POSE, arcHeight: 10, durationSec: 0.24 },
];

export const LEG_JUMP_MOTIONS = [
  {
    id: 'jump-squat',
    camera: { yaw: 28 },
    thumbnailKeyframeIndex: 2,
    basePose: { legs: SQUAT_LEGS, durationSec: 0.22 },
    keyframes: [
      { ...SQUAT_BOTTOM_POSE, arms: HANDS_CLASPED, holdSec: 0.1, durationSec: 0.35 },
      SQUAT_CONTACT_POSE,
      {
        pelvisPosition: [4, 118, 0],
        arms: { direction: [36, 155], flexion: 8, roll: 70 },
        legs: { direction: [7, 90], flexion: 10, pitch: 45 },
      },
      { ...SQUAT_CONTACT_POSE, durationSec: 0.55 },
    ],
  },
  {
    id: 'sumo-jump-squat',
    camera: { yaw: 86 },
    thumbnailKeyframeIndex: 2,
    basePose: { arms: HANDS_CLASPED, legs: SUMO_LEGS, durationSec: 0.22 },
    keyframes: [
      { ...SUMO_BOTTOM_POSE, holdSec: 0.1, durationSec: 0.35 },
      SUMO_CONTACT_POSE,
      {
        pelvisPosition: [2, 110, 0],
        legs: { direction: [26, 90], flexion: 10, swivel: 35, pitch: 42 },
      },
      { ...SUMO_CONTACT_POSE, durationSec: 0.55 },
    ],
  },
  {
    id: 'frog-jump',
    camera: { yaw: 66 },
    thumbnailKeyframeIndex: 0,
    basePose: { legs: FROG_LEGS, durationSec: 0.24 },
    keyframes: [
      {
        pelvisPosition: [-18, 44, 0],
        torsoRotation: [54],
        spineRotation: [8],
        headRotation: [-40],
        arms: { direction: [66, -8], flexion: 6, pitch: -35 },
        holdSec: 0.2,
        durationSec: 0.42,
      },
      FROG_CONTACT_POSE,
      {
        pelvisPosition: [2, 116, 0],
        arms: ARMS_OVERHEAD,
        legs: { direction: [16, 90], flexion: 30, swivel: 35, pitch: 42 },
      },
      { ...FROG_CONTACT_POSE, durationSec: 0.6 },
    ],
  },
  {
    id: 'jump-lunge',
    thumbnailKeyframeIndex: 0,
    basePose: { torsoRotation: [6], headRotation: [-4] },
    keyframes: alternateSides(JUMP_LUNGE_KEYFRAMES),
  },
];
