import { FOREARM_PLANK_POSE } from '../basePoses.js';

const DIVE_BOMBER_LEGS = { target: [-70, 0, 14], pitch: 76 };
const MID_DESCENT_POSE = {
  pelvisPosition: [5, 54, 0],
  torsoRotation: [134],
  spineRotation: [-16],
  headRotation: [-28],
  legs: { ...DIVE_BOMBER_LEGS, pitch: 66 },
  isEased: false,
};
const CHEST_LOW_POSE = {
  pelvisPosition: [13, 38, 0],
  torsoRotation: [126],
  spineRotation: [-44],
  headRotation: [-32],
  isEased: false,
};
const DOLPHIN_LEGS = { target: [-68, 0, 9], pitch: 76 };

export const PIKE_PUSH_UP_MOTIONS = [
  {
    id: 'pike-push-up',
    hasMat: true,
    basePose: {
      arms: { target: [51, 0, 21], swivel: 20 },
      legs: { target: [-42, 0, 9], pitch: 42 },
      arcHeight: 1,
      durationSec: 1,
    },
    keyframes: [
      { pelvisPosition: [-2, 84.6, 0], torsoRotation: [138] },
      {
        pelvisPosition: [22, 69.7, 0],
        torsoRotation: [136],
        headRotation: [-16],
        legs: { target: [-42, 0, 9], pitch: 65 },
      },
    ],
  },
  {
    id: 'dive-bomber-push-up',
    hasMat: true,
    thumbnailKeyframeIndex: 2,
    basePose: {
      arms: { target: [46, 0, 21], swivel: 25 },
      legs: DIVE_BOMBER_LEGS,
      durationSec: 0.6,
    },
    keyframes: [
      {
        pelvisPosition: [-20, 76.5, 0],
        torsoRotation: [139],
        legs: { ...DIVE_BOMBER_LEGS, pitch: 40 },
        holdSec: 0.2,
      },
      MID_DESCENT_POSE,
      CHEST_LOW_POSE,
      {
        pelvisPosition: [17, 22, 0],
        torsoRotation: [66],
        spineRotation: [-45],
        headRotation: [-16],
        holdSec: 0.2,
      },
      CHEST_LOW_POSE,
      MID_DESCENT_POSE,
    ],
  },
  {
    id: 'dolphin-push-up',
    hasMat: true,
    thumbnailKeyframeIndex: 0,
    basePose: {
      arms: FOREARM_PLANK_POSE.arms,
      headRotation: [-24],
      arcHeight: 3,
      durationSec: 1.1,
    },
    keyframes: [
      {
        pelvisPosition: [-1.5, 57.3, 0],
        torsoRotation: [135],
        legs: { ...DOLPHIN_LEGS, pitch: 40 },
      },
      { pelvisPosition: [14.6, 42, 0], torsoRotation: [107], legs: DOLPHIN_LEGS },
    ],
  },
];
