import { alternateSides } from './alternateSides.js';
import { FIST } from './sharedPoses.js';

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
];
