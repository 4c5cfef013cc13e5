import { ARM_SWING_BACK, ARM_SWING_FORWARD, STANDING_POSE } from '../basePoses.js';
import { alternateSides } from './alternateSides.js';
import { ARMS_BENT, FIST } from './sharedPoses.js';

export const RUNNING_MOTIONS = [
  {
    id: 'high-knees',
    camera: { yaw: 22 },
    basePose: {
      pelvisPosition: [0, 96, 0],
      torsoRotation: [-2],
      spineRotation: [5],
      leftLeg: { target: [5, 0, 8], pitch: 32 },
      rightLeg: { direction: [48], flexion: 108, pitch: 25 },
      leftArm: ARM_SWING_FORWARD,
      rightArm: ARM_SWING_BACK,
      durationSec: 0.36,
      arcHeight: 1,
    },
    keyframes: [{ isMirrored: true }, {}],
  },
  {
    id: 'march-in-place',
    camera: { yaw: 24 },
    thumbnailKeyframeIndex: 3,
    basePose: {
      ...STANDING_POSE,
      arms: { ...ARMS_BENT, direction: [16], flexion: 60 },
      durationSec: 0.32,
    },
    keyframes: alternateSides([
      { isEased: false },
      {
        rightLeg: { target: [32, 23, 10], pitch: 22 },
        leftArm: { ...FIST, direction: [66], flexion: 60 },
        rightArm: { ...FIST, direction: [-32, -8], flexion: 45 },
      },
    ]),
  },
];
