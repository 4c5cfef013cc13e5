import { HANDS_CLASPED, HANDS_ON_HIPS, HANDS_ON_HIPS_POSE, STANDING_POSE } from '../basePoses.js';
import { SUMO_LEGS } from './sharedPoses.js';

const HEELS_DOWN_POSE = { ...HANDS_ON_HIPS_POSE, arcHeight: 0.8 };
const HEELS_RAISED_POSE = {
  pelvisPosition: [8, 97, 0],
  legs: { ...STANDING_POSE.legs, pitch: 44 },
  holdSec: 0.3,
};
// Uses `direction`, because a `target` pivots the foot on its ball instead of its heel.
const WALL_LEAN_LEGS = { direction: [17, 8], flexion: 2 };

export const CALF_RAISE_MOTIONS = [
  {
    id: 'calf-raise',
    basePose: HEELS_DOWN_POSE,
    keyframes: [{}, HEELS_RAISED_POSE],
  },
  {
    id: 'single-leg-calf-raise',
    basePose: { ...HEELS_DOWN_POSE, leftLeg: { direction: [-36], flexion: 88, pitch: 25 } },
    keyframes: [{}, HEELS_RAISED_POSE],
  },
  {
    id: 'plie-calf-raise',
    camera: { yaw: 86 },
    basePose: { torsoRotation: [5], arms: HANDS_ON_HIPS },
    keyframes: [
      { pelvisPosition: [-6, 60, 0], legs: { ...SUMO_LEGS, yaw: 55 } },
      { pelvisPosition: [-3, 67, 0], legs: { ...SUMO_LEGS, yaw: 55, pitch: 46 }, holdSec: 0.3 },
    ],
  },
  {
    id: 'tibialis-raise',
    camera: { yaw: 10 },
    wallX: -12,
    basePose: { torsoRotation: [-3], headRotation: [5], arms: HANDS_CLASPED, durationSec: 0.7 },
    keyframes: [
      { pelvisPosition: [0, 86, 0], legs: { ...WALL_LEAN_LEGS, pitch: 19 } },
      { pelvisPosition: [0, 87.2, 0], legs: { ...WALL_LEAN_LEGS, pitch: -22 }, holdSec: 0.4 },
    ],
  },
];
