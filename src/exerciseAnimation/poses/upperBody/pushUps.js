import { HIGH_PLANK_POSE } from '../basePoses.js';

const PUSH_UP_BOTTOM_POSE = {
  pelvisPosition: [4, 21, 0],
  torsoRotation: [84],
  headRotation: [-10],
};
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

export const PUSH_UP_MOTIONS = [
  {
    id: 'push-up',
    hasMat: true,
    thumbnailKeyframeIndex: 0,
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
    keyframes: [
      ...ROTATION_KEYFRAMES,
      ...ROTATION_KEYFRAMES.map((keyframe) => ({ ...keyframe, isMirrored: true })),
    ],
  },
];
