import { alternateSides } from '../alternateSides.js';
import { HIGH_PLANK_POSE, PUSH_UP_BOTTOM_POSE, QUADRUPED_POSE } from '../basePoses.js';

const ROTATED_PLANK_POSE = {
  pelvisPosition: [-4, 48, -12],
  torsoRotation: [61, 0, 82],
  rightArm: { direction: [112, 88], flexion: 3, roll: 80 },
  leftLeg: { target: [-80, 3, -3], yaw: -80, roll: 60 },
  rightLeg: { target: [-83, 11, 5], yaw: 80, roll: -60 },
  holdSec: 0.4,
  arcHeight: 3,
};
const ROTATION_KEYFRAMES = [PUSH_UP_BOTTOM_POSE, { arcHeight: 3 }, ROTATED_PLANK_POSE, {}];
// The shoulders are lower at the top when the hands are not directly below them.
const LOWERED_TOP_POSE = { pelvisPosition: [1, 38.3, 0], torsoRotation: [73] };
const ARCHER_BOTTOM_POSE = {
  pelvisPosition: [3.4, 21, 10],
  torsoRotation: [86, 2],
  spineRotation: [0, 8],
  headRotation: [-42],
};
const SPIDERMAN_BOTTOM_POSE = {
  ...PUSH_UP_BOTTOM_POSE,
  rightLeg: { direction: [52, 84], flexion: 122, swivel: 72, pitch: 25 },
};
const SPIDERMAN_MID_POSE = {
  pelvisPosition: [2.4, 31, 0],
  torsoRotation: [77.5],
  rightLeg: { direction: [20, 90], flexion: 66, swivel: 62, pitch: 20 },
  isEased: false,
};
const SPIDERMAN_KEYFRAMES = [{}, SPIDERMAN_MID_POSE, SPIDERMAN_BOTTOM_POSE, SPIDERMAN_MID_POSE];
const CHEST_ON_FLOOR_POSE = {
  pelvisPosition: [4, 11.5, 0],
  torsoRotation: [88],
  headRotation: [-14],
};
const PLYO_CONTACT_POSE = { ...LOWERED_TOP_POSE, isEased: false };

export const PUSH_UP_MOTIONS = [
  {
    id: 'push-up',
    hasMat: true,
    basePose: HIGH_PLANK_POSE,
    keyframes: [PUSH_UP_BOTTOM_POSE, {}],
  },
  {
    id: 'knee-push-up',
    hasMat: true,
    basePose: {
      ...HIGH_PLANK_POSE,
      legs: { target: [-78, 35, 8], pitch: 175 },
      arcHeight: 2.5,
      durationSec: 1,
    },
    keyframes: [
      { pelvisPosition: [8, 17.5, 0], torsoRotation: [77] },
      { pelvisPosition: [0, 31, 0], torsoRotation: [57] },
    ],
  },
  {
    id: 'push-up-rotation',
    hasMat: true,
    thumbnailKeyframeIndex: 2,
    basePose: HIGH_PLANK_POSE,
    keyframes: alternateSides(ROTATION_KEYFRAMES),
  },
  {
    id: 'box-push-up',
    hasMat: true,
    basePose: { ...QUADRUPED_POSE, arms: { target: [50, 0, 21], swivel: 30 }, durationSec: 1 },
    keyframes: [{}, { pelvisPosition: [7, 46.6, 0], torsoRotation: [116], headRotation: [-20] }],
  },
  {
    id: 'wide-push-up',
    hasMat: true,
    camera: { yaw: 54, pitch: 8 },
    thumbnailKeyframeIndex: 0,
    basePose: {
      ...HIGH_PLANK_POSE,
      headRotation: [-16],
      arms: { target: [47, 0, 36], yaw: 20, swivel: 60 },
      durationSec: 0.9,
    },
    keyframes: [LOWERED_TOP_POSE, PUSH_UP_BOTTOM_POSE],
  },
  {
    id: 'diamond-push-up',
    hasMat: true,
    camera: { yaw: 50, pitch: 8 },
    thumbnailKeyframeIndex: 0,
    basePose: {
      ...HIGH_PLANK_POSE,
      headRotation: [-16],
      arms: { target: [42, 0, 6], yaw: -30, swivel: 22 },
      durationSec: 0.9,
    },
    keyframes: [{}, { ...PUSH_UP_BOTTOM_POSE, pelvisPosition: [3.6, 23, 0], torsoRotation: [83] }],
  },
  {
    id: 'staggered-push-up',
    hasMat: true,
    thumbnailKeyframeIndex: 0,
    basePose: {
      ...HIGH_PLANK_POSE,
      leftArm: { target: [64, 0, 20], swivel: 35 },
      rightArm: { target: [28, 0, 22], swivel: 20 },
      durationSec: 0.9,
    },
    keyframes: [LOWERED_TOP_POSE, PUSH_UP_BOTTOM_POSE],
  },
  {
    id: 'archer-push-up',
    hasMat: true,
    camera: { yaw: 70, pitch: 26 },
    basePose: {
      ...HIGH_PLANK_POSE,
      pelvisPosition: [2.5, 33, 0],
      torsoRotation: [77],
      headRotation: [-24],
      arms: { target: [46, 0, 52], yaw: 60, swivel: 40 },
      durationSec: 1,
    },
    keyframes: alternateSides([{}, ARCHER_BOTTOM_POSE]),
  },
  {
    id: 'spiderman-push-up',
    hasMat: true,
    camera: { yaw: 18, pitch: 30 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.5 },
    keyframes: alternateSides(SPIDERMAN_KEYFRAMES),
  },
  {
    id: 'single-leg-push-up',
    hasMat: true,
    thumbnailKeyframeIndex: 0,
    basePose: {
      ...HIGH_PLANK_POSE,
      rightLeg: { direction: [-22], flexion: 2, pitch: 30 },
      durationSec: 0.9,
    },
    keyframes: [{}, PUSH_UP_BOTTOM_POSE],
  },
  {
    id: 'hand-release-push-up',
    hasMat: true,
    camera: { yaw: 42, pitch: 20 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...HIGH_PLANK_POSE, arms: { target: [41, 0, 27], swivel: 20 } },
    keyframes: [
      { ...LOWERED_TOP_POSE, durationSec: 1 },
      { ...CHEST_ON_FLOOR_POSE, durationSec: 0.45 },
      {
        ...CHEST_ON_FLOOR_POSE,
        spineRotation: [-8],
        arms: { target: [48, 9, 71], yaw: 90, swivel: 20 },
        holdSec: 0.1,
        durationSec: 0.45,
      },
      CHEST_ON_FLOOR_POSE,
    ],
  },
  {
    id: 'plyo-push-up',
    hasMat: true,
    thumbnailKeyframeIndex: 2,
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.22 },
    keyframes: [
      { ...PUSH_UP_BOTTOM_POSE, holdSec: 0.2, durationSec: 0.3 },
      PLYO_CONTACT_POSE,
      {
        pelvisPosition: [-5, 51.5, 0],
        torsoRotation: [62.5],
        arms: { direction: [68, 6], flexion: 35, swivel: 25, pitch: -55 },
      },
      { ...PLYO_CONTACT_POSE, durationSec: 0.65 },
    ],
  },
  {
    id: 'low-push-up-hold',
    hasMat: true,
    camera: { yaw: 38 },
    basePose: {
      ...HIGH_PLANK_POSE,
      headRotation: [-10],
      arms: { target: [30, 0, 20], swivel: 6 },
      durationSec: 1.6,
    },
    keyframes: [
      { pelvisPosition: [3.3, 25.5, 0], torsoRotation: [82] },
      { pelvisPosition: [3.5, 24.5, 0], torsoRotation: [83] },
    ],
  },
];
