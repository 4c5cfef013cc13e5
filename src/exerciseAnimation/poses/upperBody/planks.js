import { alternateSides } from '../alternateSides.js';
import { FIST, FOREARM_PLANK_POSE, HIGH_PLANK_POSE } from '../basePoses.js';

const WIDE_PLANK_LEGS = { target: [-83, 0, 17], pitch: 78 };
const SHOULDER_TAP_POSE = {
  rightArm: { direction: [84, -58], flexion: 122, swivel: 85, fingerFlexionRatio: 0.5 },
};
const ROW_POSE = {
  spineRotation: [0, 0, 6],
  torsoRotation: [70],
  rightArm: { ...FIST, direction: [26, 25], flexion: 118, swivel: 10 },
  holdSec: 0.2,
};
const RIGHT_FOREARM_DOWN_POSE = {
  pelvisPosition: [2, 30, 0],
  torsoRotation: [81, 0, -8],
  spineRotation: [0, 0, -16],
  rightArm: FOREARM_PLANK_POSE.arms,
};

// `leftOffset` and `rightOffset` move each side's hand and foot along world z.
function createPlankStepPose(leftOffset, rightOffset) {
  return {
    pelvisPosition: [0, leftOffset === rightOffset ? 41 : 39, (leftOffset + rightOffset) / 2],
    leftArm: { target: [44, 0, 14 - leftOffset], swivel: 25 },
    rightArm: { target: [44, 0, 14 + rightOffset], swivel: 25 },
    leftLeg: { target: [-83, 0, 8 - leftOffset], pitch: 78 },
    rightLeg: { target: [-83, 0, 8 + rightOffset], pitch: 78 },
  };
}

export const UPPER_BODY_PLANK_MOTIONS = [
  {
    id: 'shoulder-tap',
    hasMat: true,
    camera: { yaw: 48, pitch: 6 },
    basePose: { ...HIGH_PLANK_POSE, legs: WIDE_PLANK_LEGS, durationSec: 0.5 },
    keyframes: alternateSides([{}, SHOULDER_TAP_POSE]),
  },
  {
    id: 'plank-row',
    hasMat: true,
    camera: { yaw: 20 },
    basePose: { ...HIGH_PLANK_POSE, legs: WIDE_PLANK_LEGS, durationSec: 0.65 },
    keyframes: alternateSides([{}, ROW_POSE]),
  },
  {
    id: 'plank-up-down',
    hasMat: true,
    camera: { yaw: 36 },
    thumbnailKeyframeIndex: 3,
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.6 },
    keyframes: [
      {},
      RIGHT_FOREARM_DOWN_POSE,
      FOREARM_PLANK_POSE,
      { ...RIGHT_FOREARM_DOWN_POSE, isMirrored: true },
    ],
  },
  {
    id: 'lateral-plank-walk',
    camera: { yaw: 56, pitch: 6 },
    basePose: { ...HIGH_PLANK_POSE, headRotation: [-16], durationSec: 0.5 },
    keyframes: [
      createPlankStepPose(-28, -28),
      createPlankStepPose(-28, 0),
      createPlankStepPose(0, 0),
      createPlankStepPose(0, 28),
      createPlankStepPose(28, 28),
      createPlankStepPose(0, 28),
      createPlankStepPose(0, 0),
      createPlankStepPose(-28, 0),
    ],
  },
];
