import { ARMS_FORWARD } from '../basePoses.js';

const WALL_SIT_POSE = {
  pelvisPosition: [0, 50, 0],
  torsoRotation: [-2],
  arms: ARMS_FORWARD,
  legs: { target: [54, 0, 12] },
};

export const HOLD_MOTIONS = [
  {
    id: 'wall-sit',
    camera: { yaw: 20 },
    wallX: -12,
    basePose: { ...WALL_SIT_POSE, durationSec: 1.6 },
    keyframes: [{ spineRotation: [2], arms: { direction: [88], flexion: 8 } }, {}],
  },
];
