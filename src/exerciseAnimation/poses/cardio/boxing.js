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
const FIST_AT_TOP = { direction: [122, -17], flexion: 96, swivel: 72, fingerFlexionRatio: 1 };
const FIST_AT_FRONT = { direction: [104, -13], flexion: 86, swivel: 86, fingerFlexionRatio: 1 };
const FIST_AT_BOTTOM = { direction: [88, -16], flexion: 108, swivel: 98, fingerFlexionRatio: 1 };
const FIST_AT_BACK = { direction: [110, -21], flexion: 122, swivel: 80, fingerFlexionRatio: 1 };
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
    camera: { yaw: 88, pitch: 12 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...PARALLEL_STANCE_POSE, durationSec: 0.26 },
    keyframes: alternateSides([
      {},
      {
        spineRotation: [0, 0, 8],
        headRotation: [0, 0, -8],
        rightArm: { direction: [104, 48], flexion: 88, swivel: 76, fingerFlexionRatio: 1 },
        durationSec: 0.18,
        isEased: false,
      },
      {
        pelvisPosition: [-1, 85, -5],
        torsoRotation: [6, 0, -20],
        spineRotation: [0, 0, -6],
        headRotation: [0, 0, 22],
        rightArm: { direction: [106, 22], flexion: 94, swivel: 90, fingerFlexionRatio: 1 },
        rightLeg: PIVOTED_LEG,
        holdSec: 0.1,
        durationSec: 0.28,
      },
    ]),
  },
  {
    id: 'speed-bag',
    camera: { yaw: 72, pitch: 14 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...PARALLEL_STANCE_POSE, torsoRotation: [2], durationSec: 0.13, isEased: false },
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
