import { alternateSides } from '../alternateSides.js';
import { ARMS_BENT } from '../athleticPoses.js';
import { ARM_SWING_BACK, ARM_SWING_FORWARD } from '../basePoses.js';

const SHUFFLE_LEG = { yaw: 12, swivel: 14 };
const ATHLETIC_STANCE_POSE = {
  torsoRotation: [30],
  headRotation: [-22],
  arms: { direction: [84, 0], flexion: 104, swivel: 22, roll: 80, fingerFlexionRatio: 0.8 },
};

export const AGILITY_MOTIONS = [
  {
    id: 'skater-hop',
    camera: { yaw: 88 },
    thumbnailKeyframeIndex: 0,
    basePose: { durationSec: 0.35 },
    keyframes: alternateSides([
      {
        pelvisPosition: [-14, 70, 30],
        torsoRotation: [38, 12, 14],
        headRotation: [-28, 0, -10],
        rightLeg: { target: [12, 0, 42], yaw: 10, swivel: 4 },
        leftLeg: { target: [-52, 14, -76], pitch: 70, yaw: 35 },
        leftArm: { direction: [58, -45], flexion: 30, fingerFlexionRatio: 1 },
        rightArm: { direction: [72, 115], flexion: 15, swivel: 40 },
      },
      {
        pelvisPosition: [-4, 98, 0],
        torsoRotation: [16],
        headRotation: [-10],
        arms: { direction: [32, 55], flexion: 25 },
        legs: { target: [-2, 13, 24], pitch: 35 },
        isEased: false,
      },
    ]),
  },
  {
    id: 'fast-feet',
    camera: { yaw: 50 },
    thumbnailKeyframeIndex: 3,
    basePose: {
      ...ATHLETIC_STANCE_POSE,
      legs: { target: [10, 0, 30], yaw: 14, pitch: 20, swivel: 12 },
      durationSec: 0.09,
    },
    keyframes: alternateSides([
      { pelvisPosition: [-14, 76, 0], isEased: false },
      {
        pelvisPosition: [-14, 77, -1.5],
        rightLeg: { target: [10, 9, 30], yaw: 14, pitch: 28, swivel: 12 },
      },
    ]),
  },
  {
    id: 'lateral-shuffle',
    camera: { yaw: 78 },
    basePose: { ...ATHLETIC_STANCE_POSE, durationSec: 0.25, arcHeight: 3 },
    keyframes: alternateSides([
      {
        pelvisPosition: [-16, 73, -46],
        leftLeg: { ...SHUFFLE_LEG, target: [12, 0, 62] },
        rightLeg: { ...SHUFFLE_LEG, target: [12, 0, -32] },
        holdSec: 0.1,
      },
      {
        pelvisPosition: [-18, 68, -23],
        leftLeg: { ...SHUFFLE_LEG, target: [12, 0, 62] },
        rightLeg: { ...SHUFFLE_LEG, target: [12, 0, 15] },
      },
      {
        pelvisPosition: [-16, 75, 0],
        legs: { ...SHUFFLE_LEG, target: [12, 0, 15] },
        isEased: false,
      },
      {
        pelvisPosition: [-18, 68, 23],
        leftLeg: { ...SHUFFLE_LEG, target: [12, 0, 15] },
        rightLeg: { ...SHUFFLE_LEG, target: [12, 0, 62] },
      },
    ]),
  },
  {
    id: 'heisman',
    camera: { yaw: 88 },
    thumbnailKeyframeIndex: 0,
    basePose: { torsoRotation: [8], durationSec: 0.26 },
    keyframes: alternateSides([
      {
        pelvisPosition: [-4, 85, 32],
        torsoRotation: [6, -6, -42],
        spineRotation: [6],
        headRotation: [-10, 0, 30],
        leftArm: ARM_SWING_BACK,
        rightArm: ARM_SWING_FORWARD,
        leftLeg: { direction: [58], flexion: 112, pitch: 20 },
        rightLeg: { target: [12, 0, 38], yaw: -12, swivel: 24 },
        holdSec: 0.25,
      },
      {
        pelvisPosition: [-2, 97, 0],
        arms: ARMS_BENT,
        legs: { direction: [20, 55], flexion: 40, pitch: 18 },
        isEased: false,
      },
    ]),
  },
];
