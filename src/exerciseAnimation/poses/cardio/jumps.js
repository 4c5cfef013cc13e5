import { alternateSides } from '../alternateSides.js';
import { ARMS_BENT, JUMP_CROUCH_POSE, TAKE_OFF_POSE, TUCK_POSE } from '../athleticPoses.js';
import { FIST, HANDS_ON_HIPS, STANDING_POSE } from '../basePoses.js';

const STAR_TAKE_OFF_POSE = {
  ...TAKE_OFF_POSE,
  arms: { direction: [60, 75], flexion: 15, roll: 70 },
};
const TUCK_TAKE_OFF_POSE = { ...TAKE_OFF_POSE, arms: { direction: [60, 10], flexion: 60 } };
const JUMP_ROPE_ARMS = { ...FIST, swivel: -15, roll: 140 };

export const CARDIO_JUMP_MOTIONS = [
  {
    id: 'star-jump',
    camera: { yaw: 70 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...STANDING_POSE, durationSec: 0.25 },
    keyframes: [
      {
        pelvisPosition: [-22, 54, 0],
        torsoRotation: [46],
        headRotation: [-28],
        arms: { direction: [46, 8], flexion: 10, roll: 70 },
        holdSec: 0.15,
      },
      STAR_TAKE_OFF_POSE,
      {
        pelvisPosition: [4, 120, 0],
        arms: { direction: [132, 88], flexion: 4, roll: 70 },
        legs: { direction: [40, 90], flexion: 4, pitch: 40, yaw: 20 },
      },
      { ...STAR_TAKE_OFF_POSE, durationSec: 0.4 },
    ],
  },
  {
    id: 'tuck-jump',
    camera: { yaw: 22 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...STANDING_POSE, durationSec: 0.27 },
    keyframes: [
      { ...JUMP_CROUCH_POSE, holdSec: 0.2 },
      TUCK_TAKE_OFF_POSE,
      TUCK_POSE,
      { ...TUCK_TAKE_OFF_POSE, durationSec: 0.36 },
    ],
  },
  {
    id: 'invisible-jump-rope',
    camera: { yaw: 70 },
    thumbnailKeyframeIndex: 2,
    basePose: { legs: { target: [8, 0, 8], pitch: 34 }, durationSec: 0.13 },
    keyframes: [
      {
        pelvisPosition: [-1, 88, 0],
        arms: { ...JUMP_ROPE_ARMS, direction: [56, 52], flexion: 92 },
        legs: { target: [8, 0, 8], pitch: 12 },
      },
      {
        pelvisPosition: [0, 95.5, 0],
        arms: { ...JUMP_ROPE_ARMS, direction: [48, 42], flexion: 66 },
        isEased: false,
      },
      {
        pelvisPosition: [0, 105, 0],
        arms: { ...JUMP_ROPE_ARMS, direction: [40, 58], flexion: 58 },
        legs: { direction: [-2], flexion: 24, pitch: 28 },
      },
      {
        pelvisPosition: [0, 95.5, 0],
        arms: { ...JUMP_ROPE_ARMS, direction: [44, 70], flexion: 84 },
        isEased: false,
      },
    ],
  },
  {
    id: 'side-to-side-hop',
    camera: { yaw: 72 },
    basePose: {
      arms: { ...ARMS_BENT, direction: [76, -10], flexion: 105, swivel: 25 },
      durationSec: 0.52,
      arcHeight: 27,
    },
    keyframes: alternateSides([
      {
        pelvisPosition: [-11, 76, 20],
        torsoRotation: [22, -8],
        spineRotation: [0, -6],
        headRotation: [-14, 10],
        leftLeg: { target: [10, 0, -27], pitch: 12 },
        rightLeg: { target: [10, 0, 41], pitch: 12 },
      },
    ]),
  },
  {
    id: 'front-back-hop',
    camera: { yaw: 16 },
    basePose: { torsoRotation: [16], headRotation: [-10], durationSec: 0.48, arcHeight: 21 },
    keyframes: [
      {
        pelvisPosition: [-28, 81, 0],
        arms: { ...ARMS_BENT, direction: [10, 30] },
        legs: { target: [-14, 0, 8], pitch: 14 },
      },
      {
        pelvisPosition: [12, 81, 0],
        arms: { ...ARMS_BENT, direction: [68] },
        legs: { target: [34, 0, 8], pitch: 14 },
      },
    ],
  },
  {
    id: 'single-leg-hop',
    camera: { yaw: 32 },
    thumbnailKeyframeIndex: 2,
    basePose: {
      pelvisPosition: [2, 95, 0],
      torsoRotation: [4],
      arms: HANDS_ON_HIPS,
      leftLeg: { target: [10, 0, 4], pitch: 32 },
      rightLeg: { direction: [-28], flexion: 100, pitch: 25 },
      durationSec: 0.16,
    },
    keyframes: [
      {
        pelvisPosition: [-5, 83, 0],
        torsoRotation: [14],
        leftLeg: { target: [10, 0, 4], pitch: 4 },
      },
      { isEased: false },
      { pelvisPosition: [2, 109, 0], leftLeg: { direction: [5, -35], flexion: 14, pitch: 34 } },
      { isEased: false },
    ],
  },
  {
    id: 'twist-jump',
    camera: { yaw: 88 },
    basePose: { durationSec: 0.42, arcHeight: 14 },
    keyframes: alternateSides([
      {
        pelvisPosition: [-3, 83, -5],
        torsoRotation: [5, 4, 48],
        spineRotation: [0, 0, -56],
        headRotation: [0, 0, 8],
        leftArm: { direction: [76, 66], flexion: 50, swivel: 60, fingerFlexionRatio: 1 },
        rightArm: { direction: [76, -30], flexion: 105, swivel: 70, fingerFlexionRatio: 1 },
        leftLeg: { target: [12, 0, -6], yaw: -56, pitch: 16 },
        rightLeg: { target: [-2, 0, 16], yaw: 56, pitch: 16 },
      },
    ]),
  },
];
