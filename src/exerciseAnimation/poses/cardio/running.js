import { alternateSides } from '../alternateSides.js';
import { ARMS_BENT } from '../athleticPoses.js';
import { ARM_SWING_BACK, ARM_SWING_FORWARD, FIST, STANDING_POSE } from '../basePoses.js';

const RUNNING_POSE = {
  pelvisPosition: [0, 93, 0],
  torsoRotation: [7],
  headRotation: [-5],
  legs: { target: [9, 0, 8], pitch: 18 },
};
const SKIP_CONTACT_POSE = {
  pelvisPosition: [4, 94.5, 0],
  leftArm: ARM_SWING_FORWARD,
  rightArm: { ...ARM_SWING_BACK, direction: [-5, -15] },
  leftLeg: { ...STANDING_POSE.legs, pitch: 32 },
  rightLeg: { direction: [22], flexion: 80, pitch: 20 },
  isEased: false,
};

export const RUNNING_MOTIONS = [
  {
    id: 'high-knees',
    camera: { yaw: 22 },
    thumbnailKeyframeIndex: 0,
    basePose: { torsoRotation: [-2], spineRotation: [5], durationSec: 0.19 },
    keyframes: alternateSides([
      {
        pelvisPosition: [0, 96, 0],
        leftLeg: { target: [5, 0, 8], pitch: 32 },
        rightLeg: { direction: [48], flexion: 108, pitch: 25 },
        leftArm: ARM_SWING_FORWARD,
        rightArm: ARM_SWING_BACK,
      },
      {
        pelvisPosition: [0, 100, 0],
        arms: ARMS_BENT,
        legs: { direction: [0], flexion: 36, pitch: 28 },
        isEased: false,
      },
    ]),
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
  {
    id: 'jog-in-place',
    camera: { yaw: 12 },
    thumbnailKeyframeIndex: 0,
    basePose: { ...RUNNING_POSE, durationSec: 0.36, arcHeight: 2 },
    keyframes: alternateSides([
      {
        leftArm: { ...ARM_SWING_FORWARD, direction: [70, -8] },
        rightArm: { ...ARMS_BENT, direction: [8, 40], flexion: 98 },
        rightLeg: { direction: [-4], flexion: 102, pitch: 10 },
      },
    ]),
  },
  {
    id: 'butt-kicks',
    camera: { yaw: 10 },
    thumbnailKeyframeIndex: 0,
    basePose: { ...RUNNING_POSE, durationSec: 0.2 },
    keyframes: alternateSides([
      {
        leftArm: ARM_SWING_BACK,
        rightArm: ARM_SWING_FORWARD,
        rightLeg: { direction: [-62], flexion: 138, pitch: 35 },
      },
      {
        pelvisPosition: [0, 97, 0],
        arms: ARMS_BENT,
        legs: { direction: [-8], flexion: 42, pitch: 15 },
        isEased: false,
      },
    ]),
  },
  {
    id: 'power-skip',
    camera: { yaw: 22 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...STANDING_POSE, durationSec: 0.22 },
    keyframes: alternateSides([
      { pelvisPosition: [-5, 82, 0], torsoRotation: [12], arms: ARMS_BENT },
      SKIP_CONTACT_POSE,
      {
        pelvisPosition: [4, 116, 0],
        leftArm: { ...FIST, direction: [148], flexion: 35 },
        rightArm: { ...ARM_SWING_BACK, direction: [-35, -15], flexion: 60 },
        leftLeg: { direction: [-5], flexion: 8, pitch: 42 },
        rightLeg: { direction: [52], flexion: 110, pitch: 15 },
      },
      SKIP_CONTACT_POSE,
    ]),
  },
];
