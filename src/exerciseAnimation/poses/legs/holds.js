import { alternateSides } from '../alternateSides.js';
import {
  ARMS_FORWARD,
  ARMS_OUTSTRETCHED,
  HANDS_CLASPED,
  SQUAT_BOTTOM_POSE,
  SQUAT_LEGS,
} from '../basePoses.js';

const WALL_SIT_POSE = {
  pelvisPosition: [0, 50, 0],
  torsoRotation: [-2],
  arms: ARMS_FORWARD,
  legs: { target: [54, 0, 12] },
};
const KNEE_EXTENDED_POSE = { rightLeg: { direction: [87], flexion: 3 }, holdSec: 0.5 };

export const HOLD_MOTIONS = [
  {
    id: 'wall-sit',
    camera: { yaw: 20 },
    wallX: -12,
    basePose: { ...WALL_SIT_POSE, durationSec: 1.6 },
    keyframes: [{ spineRotation: [2], arms: { direction: [88], flexion: 8 } }, {}],
  },
  {
    id: 'wall-sit-leg-extension',
    camera: { yaw: 20 },
    wallX: -12,
    basePose: { ...WALL_SIT_POSE, arms: HANDS_CLASPED },
    keyframes: alternateSides([{}, KNEE_EXTENDED_POSE]),
  },
  {
    id: 'squat-hold',
    camera: { yaw: 36 },
    basePose: {
      ...SQUAT_BOTTOM_POSE,
      arms: { ...HANDS_CLASPED, direction: [100, -25] },
      legs: SQUAT_LEGS,
      durationSec: 1.6,
    },
    keyframes: [{ pelvisPosition: [-23, 49.5, 0], spineRotation: [-14] }, {}],
  },
  {
    id: 'chair-pose',
    camera: { yaw: 42 },
    basePose: {
      torsoRotation: [38],
      spineRotation: [-14],
      headRotation: [-4],
      arms: { direction: [170, 115], flexion: 4, roll: 90 },
      legs: { target: [12, 0, 7] },
      durationSec: 1.8,
    },
    keyframes: [{ pelvisPosition: [-20, 68, 0] }, { pelvisPosition: [-21, 65, 0] }],
  },
  {
    id: 'warrior-two',
    camera: { yaw: 4 },
    basePose: {
      torsoRotation: [0, 0, 55],
      spineRotation: [0, 0, 32],
      headRotation: [0, 0, -75],
      arms: ARMS_OUTSTRETCHED,
      leftLeg: { target: [58, 0, 2], swivel: 42 },
      rightLeg: { target: [-65, 0, 14], yaw: 80 },
      durationSec: 1.8,
    },
    keyframes: [{ pelvisPosition: [-1, 65, 0] }, { pelvisPosition: [1.5, 62.5, 0] }],
  },
];
