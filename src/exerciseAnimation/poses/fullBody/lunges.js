import { ARM_SWING_BACK, ARM_SWING_FORWARD, STANDING_POSE } from '../basePoses.js';
import { alternateSides } from '../cardio/alternateSides.js';
import { ARMS_BENT } from '../cardio/sharedPoses.js';

const REVERSE_LUNGE_POSE = {
  pelvisPosition: [-38, 51, 0],
  torsoRotation: [12],
  headRotation: [-8],
  rightLeg: { target: [-92, 0, 10], pitch: 72 },
};

export const LUNGE_MOTIONS = [
  {
    id: 'reverse-lunge-knee-drive',
    basePose: { ...STANDING_POSE, durationSec: 0.45 },
    keyframes: alternateSides([
      { arcHeight: 11, durationSec: 0.9 },
      { ...REVERSE_LUNGE_POSE, leftArm: ARM_SWING_BACK, rightArm: ARM_SWING_FORWARD },
      {
        pelvisPosition: [-17, 80, 0],
        torsoRotation: [14],
        headRotation: [-8],
        rightLeg: { target: [-42, 14, 10], pitch: 68 },
        arms: ARMS_BENT,
        isEased: false,
      },
      {
        torsoRotation: [-2],
        spineRotation: [5],
        rightLeg: { target: [38, 45, 10], pitch: 30 },
        leftArm: ARM_SWING_FORWARD,
        rightArm: ARM_SWING_BACK,
        holdSec: 0.2,
        durationSec: 0.6,
      },
    ]),
  },
];
