import { ARMS_RELAXED, HIGH_PLANK_POSE, PUSH_UP_BOTTOM_POSE } from '../basePoses.js';

const PLANK_LEGS = HIGH_PLANK_POSE.legs;
const FLAT_FEET = { ...PLANK_LEGS, pitch: 0 };

const INCHWORM_STANDING_POSE = {
  pelvisPosition: [-96, 90.8, 0],
  torsoRotation: [0],
  headRotation: [0],
  arms: { ...ARMS_RELAXED, direction: [12, 10] },
  legs: FLAT_FEET,
  holdSec: 0.2,
  durationSec: 1,
};
const FORWARD_FOLD_POSE = {
  pelvisPosition: [-98, 87, 0],
  torsoRotation: [122],
  spineRotation: [34],
  arms: { target: [-48, 0, 20] },
  legs: FLAT_FEET,
};
const HAND_WALK_KEYFRAMES = [
  {
    pelvisPosition: [-66, 87, 0],
    torsoRotation: [136],
    spineRotation: [20],
    leftArm: FORWARD_FOLD_POSE.arms,
    rightArm: { target: [-17, 0, 20] },
    legs: { ...PLANK_LEGS, pitch: 10 },
  },
  {
    pelvisPosition: [-40.5, 80, 0],
    torsoRotation: [126],
    spineRotation: [8],
    leftArm: { target: [14, 0, 20] },
    rightArm: { target: [-17, 0, 20] },
    legs: { ...PLANK_LEGS, pitch: 35 },
  },
  {
    pelvisPosition: [-17.5, 64.5, 0],
    torsoRotation: [107],
    leftArm: { target: [14, 0, 20] },
    legs: { ...PLANK_LEGS, pitch: 60 },
  },
];
const WALK_OUT_KEYFRAMES = [INCHWORM_STANDING_POSE, FORWARD_FOLD_POSE, ...HAND_WALK_KEYFRAMES];
const WALK_IN_KEYFRAMES = [
  ...[...HAND_WALK_KEYFRAMES].reverse(),
  { ...FORWARD_FOLD_POSE, durationSec: 1 },
];

const DOWNWARD_DOG_POSE = {
  pelvisPosition: [-29.5, 69, 0],
  torsoRotation: [134],
  headRotation: [4],
  legs: { ...PLANK_LEGS, pitch: 30 },
  holdSec: 0.4,
};

// Keeps the elbows straight between the plank and DOWNWARD_DOG_POSE.
const LOW_PIKE_POSE = {
  pelvisPosition: [-17.5, 64, 0],
  torsoRotation: [105],
  legs: { ...PLANK_LEGS, pitch: 60 },
  durationSec: 0.55,
  arcHeight: 1,
  isEased: false,
};
const LEG_SWING_POSE = {
  ...LOW_PIKE_POSE,
  pelvisPosition: [-23, 68, 0],
  torsoRotation: [114],
  legs: { ...PLANK_LEGS, pitch: 54 },
  rightLeg: { direction: [82], flexion: 124, pitch: 35 },
};

export const FULL_BODY_PLANK_MOTIONS = [
  {
    id: 'inchworm',
    hasMat: true,
    thumbnailKeyframeIndex: 2,
    basePose: { ...HIGH_PLANK_POSE, headRotation: [-18], durationSec: 0.42 },
    keyframes: [...WALK_OUT_KEYFRAMES, { holdSec: 0.4 }, ...WALK_IN_KEYFRAMES],
  },
  {
    id: 'inchworm-push-up',
    hasMat: true,
    camera: { yaw: 26 },
    thumbnailKeyframeIndex: 3,
    basePose: { ...HIGH_PLANK_POSE, headRotation: [-18], durationSec: 0.38 },
    keyframes: [
      ...WALK_OUT_KEYFRAMES,
      { durationSec: 0.7 },
      { ...PUSH_UP_BOTTOM_POSE, durationSec: 0.7 },
      {},
      ...WALK_IN_KEYFRAMES,
    ],
  },
  {
    id: 'plank-to-downward-dog',
    hasMat: true,
    camera: { yaw: 24 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.55, arcHeight: 1 },
    keyframes: [{ holdSec: 0.4 }, LOW_PIKE_POSE, DOWNWARD_DOG_POSE, LOW_PIKE_POSE],
  },
  {
    id: 'downward-dog-knee-drive',
    hasMat: true,
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.55, arcHeight: 1 },
    keyframes: [
      { ...DOWNWARD_DOG_POSE, rightLeg: { direction: [2], flexion: 4, pitch: 35 } },
      LEG_SWING_POSE,
      {
        pelvisPosition: [-5, 55, 0],
        torsoRotation: [76],
        spineRotation: [24],
        headRotation: [4],
        leftLeg: { ...PLANK_LEGS, pitch: 84 },
        rightLeg: { direction: [66], flexion: 140, pitch: 40 },
        holdSec: 0.3,
      },
      LEG_SWING_POSE,
    ],
  },
];
