import { alternateSides } from '../alternateSides.js';
import { HANDS_CLASPED, STANDING_POSE } from '../basePoses.js';

const ARMS_AT_SIDES = { direction: [10, 88], flexion: 10, swivel: 80, roll: 60 };
const ARMS_RAISED = { direction: [148, 88], flexion: 20, swivel: 20, roll: 70 };
const ARMS_SPREAD = { direction: [90, 88], flexion: 8, swivel: 60 };
const FEET_APART_POSE = {
  pelvisPosition: [0, 86, 0],
  legs: { target: [8, 0, 44], yaw: 40, pitch: 14 },
};
const FEET_TOGETHER_POSE = { ...STANDING_POSE, pelvisPosition: [0, 90, 0], arms: ARMS_AT_SIDES };
const WIDE_LANDING_POSE = {
  pelvisPosition: [-7, 80, 0],
  torsoRotation: [14],
  headRotation: [-8],
  legs: { target: [10, 0, 38], yaw: 30, swivel: 24 },
  isEased: false,
};

export const JACK_MOTIONS = [
  {
    id: 'jumping-jacks',
    camera: { yaw: 88 },
    basePose: { ...FEET_TOGETHER_POSE, durationSec: 0.45, arcHeight: 7 },
    keyframes: [{}, { ...FEET_APART_POSE, arms: ARMS_RAISED }],
  },
  {
    id: 'step-jack',
    camera: { yaw: 88 },
    basePose: { ...FEET_TOGETHER_POSE, durationSec: 0.55 },
    keyframes: alternateSides([
      {},
      {
        pelvisPosition: [-3, 85, -3],
        torsoRotation: [4, -3],
        arms: ARMS_RAISED,
        rightLeg: { target: [8, 0, 50], yaw: 35, pitch: 38 },
      },
    ]),
  },
  {
    id: 'seal-jack',
    camera: { yaw: 56 },
    basePose: { ...FEET_TOGETHER_POSE, durationSec: 0.45, arcHeight: 7 },
    keyframes: [
      { arms: { direction: [95, -14], flexion: 8, swivel: 60, roll: 140 } },
      { ...FEET_APART_POSE, arms: { ...ARMS_SPREAD, roll: 140 } },
    ],
  },
  {
    id: 'cross-jack',
    camera: { yaw: 88 },
    basePose: { durationSec: 0.45, arcHeight: 9 },
    keyframes: alternateSides([
      { ...FEET_APART_POSE, arms: ARMS_SPREAD },
      {
        pelvisPosition: [0, 90, 0],
        leftArm: { direction: [42, -52], flexion: 12, swivel: 60 },
        rightArm: { direction: [52, -42], flexion: 12, swivel: 60 },
        leftLeg: { target: [-7, 0, -10], pitch: 18 },
        rightLeg: { target: [26, 0, -10], pitch: 14 },
      },
    ]),
  },
  {
    id: 'squat-jack',
    camera: { yaw: 80 },
    basePose: { ...FEET_TOGETHER_POSE, arms: HANDS_CLASPED },
    thumbnailKeyframeIndex: 2,
    keyframes: [
      { pelvisPosition: [-6, 85, 0], torsoRotation: [10], durationSec: 0.35, arcHeight: 12 },
      { ...WIDE_LANDING_POSE, durationSec: 0.3 },
      {
        pelvisPosition: [-19, 55, 0],
        torsoRotation: [30],
        headRotation: [-20],
        legs: WIDE_LANDING_POSE.legs,
        durationSec: 0.3,
      },
      { ...WIDE_LANDING_POSE, durationSec: 0.35, arcHeight: 12 },
    ],
  },
  {
    id: 'split-jack',
    camera: { yaw: 18 },
    thumbnailKeyframeIndex: 0,
    basePose: { pelvisPosition: [0, 84, 0], torsoRotation: [4], durationSec: 0.42, arcHeight: 14 },
    keyframes: alternateSides([
      {
        leftArm: { direction: [138], flexion: 10, roll: 90 },
        rightArm: { direction: [-38, -10], flexion: 10, roll: 90 },
        leftLeg: { target: [-32, 0, 10], pitch: 40 },
        rightLeg: { target: [42, 0, 10], pitch: 6 },
      },
    ]),
  },
];
