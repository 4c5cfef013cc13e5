import { alternateSides } from '../alternateSides.js';
import { FIST, HANDS_ON_HIPS, STANDING_POSE } from '../basePoses.js';

const HANDS_CLAPPING = {
  direction: [72, -22],
  flexion: 104,
  swivel: 32,
  yaw: 35,
  pitch: -25,
  roll: 100,
};
const CROSSED_LEFT_LEG = { target: [-24, 0, -16], pitch: 25 };
const SKATER_CROSSING_POSE = {
  pelvisPosition: [-10, 79, 22],
  torsoRotation: [22, 3],
  headRotation: [-14],
  leftLeg: { target: [-36, 4, -8], pitch: 45 },
  isEased: false,
};

export const STEP_MOTIONS = [
  {
    id: 'hamstring-curl-step',
    camera: { yaw: 28 },
    basePose: { legs: { target: [12, 0, 24], yaw: 12 }, durationSec: 0.45, arcHeight: 1 },
    keyframes: alternateSides([
      {
        pelvisPosition: [-4, 85, 0],
        torsoRotation: [7],
        arms: { ...FIST, direction: [82], flexion: 20 },
      },
      {
        pelvisPosition: [0, 89.5, -14],
        torsoRotation: [6, -3],
        arms: { ...FIST, direction: [8, 60], flexion: 104, swivel: 12 },
        rightLeg: { direction: [-58, -8], flexion: 118, pitch: 25 },
      },
    ]),
  },
  {
    id: 'step-touch',
    camera: { yaw: 86 },
    thumbnailKeyframeIndex: 0,
    basePose: { legs: { target: [12, 0, 32], yaw: 12 }, durationSec: 0.45, arcHeight: 2 },
    keyframes: alternateSides([
      {
        pelvisPosition: [-2, 84, 0],
        arms: { direction: [48, 72], flexion: 35, swivel: 20, roll: 70 },
      },
      {
        pelvisPosition: [0, 88, 27],
        spineRotation: [0, -4],
        arms: HANDS_CLAPPING,
        leftLeg: { target: [13, 0, -13], pitch: 48, yaw: 8, swivel: 10 },
      },
    ]),
  },
  {
    id: 'heel-dig',
    camera: { yaw: 10 },
    thumbnailKeyframeIndex: 3,
    basePose: { ...STANDING_POSE, durationSec: 0.45 },
    keyframes: alternateSides([
      { pelvisPosition: [0, 90, 0], arms: { ...FIST, direction: [14, 30], flexion: 22 } },
      {
        pelvisPosition: [-6, 82, 0],
        torsoRotation: [8],
        headRotation: [-4],
        arms: { ...FIST, direction: [76, 4], flexion: 128 },
        rightLeg: { target: [48, 9.5, 12], pitch: -34 },
      },
    ]),
  },
  {
    id: 'skater-step',
    camera: { yaw: 84 },
    thumbnailKeyframeIndex: 6,
    basePose: {
      arms: { direction: [32, 30], flexion: 25, roll: 70 },
      legs: { target: [12, 0, 34], yaw: 12, swivel: 6 },
      durationSec: 0.3,
    },
    keyframes: alternateSides([
      { pelvisPosition: [-5, 83, 0], torsoRotation: [12], headRotation: [-8], isEased: false },
      SKATER_CROSSING_POSE,
      {
        pelvisPosition: [-12, 73, 30],
        torsoRotation: [24, 0, 10],
        headRotation: [-18, 0, -8],
        leftArm: { direction: [66, -50], flexion: 55, swivel: 45, roll: 40 },
        rightArm: { direction: [78, 78], flexion: 15, swivel: 40 },
        leftLeg: { target: [-42, 0, -66], pitch: 58, yaw: 35 },
        holdSec: 0.1,
      },
      SKATER_CROSSING_POSE,
    ]),
  },
  {
    id: 'grapevine',
    camera: { yaw: 88 },
    thumbnailKeyframeIndex: 3,
    basePose: {
      arms: HANDS_ON_HIPS,
      leftLeg: { target: [12, 0, 62] },
      rightLeg: { target: [22, 0, -12] },
      durationSec: 0.45,
    },
    keyframes: alternateSides([
      {
        pelvisPosition: [0, 89, -57],
        arms: HANDS_CLAPPING,
        rightLeg: { target: [13, 0, -44], pitch: 45 },
      },
      { pelvisPosition: [3, 87, -35], durationSec: 0.27 },
      {
        pelvisPosition: [0, 88, -14],
        leftLeg: { target: [-34, 4, 22], pitch: 35 },
        durationSec: 0.22,
        isEased: false,
      },
      { pelvisPosition: [-3, 85.5, 0], leftLeg: CROSSED_LEFT_LEG, durationSec: 0.22 },
      {
        pelvisPosition: [-7, 90, 16],
        leftLeg: CROSSED_LEFT_LEG,
        rightLeg: { target: [24, 5, 24], pitch: 10 },
        durationSec: 0.27,
        isEased: false,
      },
      {
        pelvisPosition: [-8, 87, 41],
        leftLeg: CROSSED_LEFT_LEG,
        rightLeg: { target: [12, 0, 62] },
      },
    ]),
  },
];
