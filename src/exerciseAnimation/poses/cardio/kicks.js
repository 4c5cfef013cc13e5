import { alternateSides } from '../alternateSides.js';
import { ARMS_IN_GUARD, FRONT_KICK_KEYFRAMES } from '../athleticPoses.js';
import { FIST, STANDING_POSE } from '../basePoses.js';

const KICK_STANCE_POSE = {
  ...STANDING_POSE,
  pelvisPosition: [0, 89, 0],
  arms: ARMS_IN_GUARD,
  durationSec: 0.32,
};
const SIDE_KICK_FLEXED_POSE = {
  pelvisPosition: [0, 90, -8],
  torsoRotation: [4, -14],
  headRotation: [0, 8, 30],
  rightLeg: { direction: [36, 50], flexion: 112, swivel: 25 },
};

export const KICK_MOTIONS = [
  {
    id: 'front-kick',
    camera: { yaw: 20 },
    thumbnailKeyframeIndex: 2,
    basePose: KICK_STANCE_POSE,
    keyframes: alternateSides([{ holdSec: 0.1 }, ...FRONT_KICK_KEYFRAMES]),
  },
  {
    id: 'side-kick',
    camera: { yaw: 88 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...KICK_STANCE_POSE, legs: { target: [11, 0, 17], yaw: 28 } },
    keyframes: alternateSides([
      { holdSec: 0.15, durationSec: 0.4 },
      { ...SIDE_KICK_FLEXED_POSE, durationSec: 0.24 },
      {
        pelvisPosition: [0, 92.5, -7],
        torsoRotation: [4, -36],
        spineRotation: [0, 10],
        headRotation: [0, 14, 45],
        rightLeg: { direction: [46, 86], flexion: 8, swivel: 35, pitch: -10 },
        holdSec: 0.1,
        durationSec: 0.26,
      },
      { ...SIDE_KICK_FLEXED_POSE, durationSec: 0.4 },
    ]),
  },
  {
    id: 'knee-strike',
    camera: { yaw: 24 },
    basePose: { ...STANDING_POSE, durationSec: 0.45, holdSec: 0.05, arcHeight: 2 },
    keyframes: [
      {
        pelvisPosition: [-14, 79, 0],
        torsoRotation: [22],
        headRotation: [-14],
        arms: { direction: [140, -8], flexion: 20, roll: 60, fingerFlexionRatio: 0.4 },
        rightLeg: { target: [-60, 0, 12], pitch: 55 },
      },
      {
        pelvisPosition: [2, 89, -3],
        torsoRotation: [-10],
        spineRotation: [24],
        arms: { ...FIST, direction: [58, 4], flexion: 80, swivel: 30 },
        rightLeg: { direction: [42], flexion: 128, pitch: 40 },
      },
    ],
  },
  {
    id: 'toy-soldier',
    camera: { yaw: 20 },
    basePose: { ...STANDING_POSE, durationSec: 0.55 },
    keyframes: alternateSides([
      {},
      {
        pelvisPosition: [0, 90.4, -3],
        torsoRotation: [-8],
        spineRotation: [14, 0, 20],
        headRotation: [0, 0, -16],
        leftArm: { direction: [92, 10], flexion: 4 },
        rightArm: { direction: [-28, -10], flexion: 8, roll: 70 },
        rightLeg: { direction: [90], flexion: 3, pitch: -8 },
      },
    ]),
  },
];
