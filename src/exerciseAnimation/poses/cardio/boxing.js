import { alternateSides } from '../alternateSides.js';
import { ARMS_IN_GUARD } from '../athleticPoses.js';
import { FIST } from '../basePoses.js';

// The left foot is in front.
const STAGGERED_STANCE_POSE = {
  pelvisPosition: [0, 85, 0],
  torsoRotation: [5, 0, 22],
  spineRotation: [5],
  headRotation: [-2, 0, -20],
  leftArm: { ...ARMS_IN_GUARD, direction: [96, 5], flexion: 116 },
  rightArm: ARMS_IN_GUARD,
  leftLeg: { target: [34, 0, 13], yaw: -12, swivel: 10 },
  rightLeg: { target: [-18, 0, 21], yaw: 35, pitch: 14 },
};
const PARALLEL_STANCE_POSE = {
  pelvisPosition: [-3, 85, 0],
  torsoRotation: [6],
  arms: ARMS_IN_GUARD,
  legs: { target: [12, 0, 27], yaw: 14, swivel: 8 },
};
const PIVOTED_LEG = { ...PARALLEL_STANCE_POSE.legs, yaw: -22, pitch: 36, swivel: 0 };
const FIST_AT_TOP = { direction: [136, -18], flexion: 74, swivel: 60, fingerFlexionRatio: 1 };
const FIST_AT_FRONT = { direction: [118, -12], flexion: 54, swivel: 66, fingerFlexionRatio: 1 };
const FIST_AT_BOTTOM = { direction: [100, -15], flexion: 88, swivel: 70, fingerFlexionRatio: 1 };
const FIST_AT_BACK = { direction: [121, -22], flexion: 108, swivel: 60, fingerFlexionRatio: 1 };
const HOOK_ARM = { flexion: 90, swivel: 80, fingerFlexionRatio: 1 };
const WEAVE_POSE = {
  pelvisPosition: [-14, 69, 12],
  torsoRotation: [26, 12],
  headRotation: [-20, -8],
  isEased: false,
};

export const BOXING_MOTIONS = [
  {
    id: 'jab-cross',
    camera: { yaw: 20 },
    basePose: { ...STAGGERED_STANCE_POSE, durationSec: 0.26 },
    keyframes: [
      { holdSec: 0.25 },
      {
        pelvisPosition: [3, 85, 0],
        spineRotation: [5, 0, 20],
        headRotation: [-2, 0, -38],
        leftArm: { direction: [102, 36], flexion: 10, swivel: 30, fingerFlexionRatio: 1 },
        holdSec: 0.06,
      },
      { isEased: false, durationSec: 0.22 },
      {
        pelvisPosition: [7, 85, 0],
        torsoRotation: [8, 0, -8],
        spineRotation: [4, 0, -24],
        headRotation: [-4, 0, 30],
        leftArm: ARMS_IN_GUARD,
        rightArm: { direction: [104, 26], flexion: 10, swivel: 30, fingerFlexionRatio: 1 },
        rightLeg: { ...STAGGERED_STANCE_POSE.rightLeg, yaw: 0, pitch: 45 },
        holdSec: 0.08,
        durationSec: 0.3,
      },
    ],
  },
  {
    id: 'uppercuts',
    camera: { yaw: 38 },
    thumbnailKeyframeIndex: 3,
    basePose: { ...PARALLEL_STANCE_POSE, durationSec: 0.32 },
    keyframes: alternateSides([
      {
        pelvisPosition: [-8, 77, 3],
        torsoRotation: [16, 4, 10],
        spineRotation: [4, 4, 10],
        headRotation: [-12, 0, -18],
        rightArm: { ...FIST, direction: [38, 8], flexion: 98, roll: 150 },
        durationSec: 0.26,
      },
      {
        pelvisPosition: [0, 87, -3],
        torsoRotation: [0, 0, -18],
        spineRotation: [0, 0, -14],
        headRotation: [0, 0, 26],
        rightArm: { ...FIST, direction: [116, 10], flexion: 84, roll: 170 },
        rightLeg: PIVOTED_LEG,
        holdSec: 0.08,
      },
    ]),
  },
  {
    id: 'hooks',
    camera: { yaw: 90, pitch: 2 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...PARALLEL_STANCE_POSE, durationSec: 0.26 },
    keyframes: alternateSides([
      {},
      {
        pelvisPosition: [-3, 83, 5],
        torsoRotation: [6, 0, 8],
        spineRotation: [0, 0, 10],
        headRotation: [0, 0, -16],
        rightArm: { ...HOOK_ARM, direction: [110, 28] },
        durationSec: 0.16,
      },
      {
        torsoRotation: [6, 0, -10],
        headRotation: [0, 0, 10],
        rightArm: { ...HOOK_ARM, direction: [116, 30] },
        rightLeg: { ...PIVOTED_LEG, yaw: -6, pitch: 24 },
        durationSec: 0.16,
        isEased: false,
      },
      {
        pelvisPosition: [-1, 85, -5],
        torsoRotation: [6, 0, -26],
        spineRotation: [0, 0, -20],
        headRotation: [0, 0, 40],
        rightArm: { ...HOOK_ARM, direction: [108, 14], swivel: 90 },
        rightLeg: PIVOTED_LEG,
        holdSec: 0.1,
        durationSec: 0.28,
      },
    ]),
  },
  {
    id: 'speed-bag',
    camera: { yaw: 24, pitch: 6 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...PARALLEL_STANCE_POSE, torsoRotation: [2], durationSec: 0.15, isEased: false },
    // One and a half circles per side, so the mirrored keyframes continue the same rotation.
    keyframes: alternateSides([
      { pelvisPosition: [0, 84, 0], leftArm: FIST_AT_BOTTOM, rightArm: FIST_AT_TOP },
      { pelvisPosition: [0, 85, 4], leftArm: FIST_AT_BACK, rightArm: FIST_AT_FRONT },
      { pelvisPosition: [0, 86, 7], leftArm: FIST_AT_TOP, rightArm: FIST_AT_BOTTOM },
      { pelvisPosition: [0, 86.5, 8], leftArm: FIST_AT_FRONT, rightArm: FIST_AT_BACK },
      { pelvisPosition: [0, 86, 7], leftArm: FIST_AT_BOTTOM, rightArm: FIST_AT_TOP },
      { pelvisPosition: [0, 85, 4], leftArm: FIST_AT_BACK, rightArm: FIST_AT_FRONT },
    ]),
  },
  {
    id: 'bob-and-weave',
    camera: { yaw: 70 },
    thumbnailKeyframeIndex: 5,
    basePose: {
      arms: ARMS_IN_GUARD,
      legs: { target: [12, 0, 32], yaw: 18, swivel: 14 },
      durationSec: 0.26,
    },
    keyframes: alternateSides([
      { pelvisPosition: [-19, 61, 0], torsoRotation: [36], headRotation: [-26], isEased: false },
      WEAVE_POSE,
      {
        pelvisPosition: [-2, 83.5, 12],
        torsoRotation: [5, 8],
        headRotation: [0, -6],
        holdSec: 0.1,
      },
      WEAVE_POSE,
    ]),
  },
];
