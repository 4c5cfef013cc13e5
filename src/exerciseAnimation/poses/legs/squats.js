import { HANDS_CLASPED, STANDING_POSE } from '../basePoses.js';

const SQUAT_STANCE_POSE = {
  ...STANDING_POSE,
  legs: { target: [12, 0, 19], yaw: 14, swivel: 10 },
  durationSec: 1,
};
const SQUAT_BOTTOM_POSE = {
  pelvisPosition: [-23, 48, 0],
  torsoRotation: [42],
  spineRotation: [-12],
  headRotation: [-20],
};
const ARMS_COUNTERBALANCE = { direction: [120], flexion: 6 };
const SUMO_LEGS = { target: [9, 0, 48], yaw: 45, swivel: 35 };
const SUMO_BOTTOM_POSE = { pelvisPosition: [-10, 54, 0], torsoRotation: [14], headRotation: [-10] };

export const SQUAT_MOTIONS = [
  {
    id: 'squat',
    camera: { yaw: 22 },
    basePose: SQUAT_STANCE_POSE,
    keyframes: [{}, { ...SQUAT_BOTTOM_POSE, arms: ARMS_COUNTERBALANCE }],
  },
  {
    id: 'sumo-squat',
    camera: { yaw: 86 },
    basePose: { arms: HANDS_CLASPED, legs: SUMO_LEGS, durationSec: 1.1 },
    keyframes: [{ pelvisPosition: [0, 84, 0] }, SUMO_BOTTOM_POSE],
  },
];
