import { STANDING_POSE } from '../basePoses.js';
import { alternateSides } from './alternateSides.js';
import { ARMS_AT_SIDES } from './sharedPoses.js';

const ARMS_RAISED = { direction: [148, 88], flexion: 20, swivel: 20, roll: 70 };
const FEET_APART_POSE = {
  pelvisPosition: [0, 86, 0],
  legs: { target: [8, 0, 44], yaw: 40, pitch: 14 },
};
const FEET_TOGETHER_POSE = { ...STANDING_POSE, pelvisPosition: [0, 90, 0], arms: ARMS_AT_SIDES };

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
];
