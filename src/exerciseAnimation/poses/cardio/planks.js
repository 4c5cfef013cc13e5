import { alternateSides } from '../alternateSides.js';
import { HIGH_PLANK_POSE } from '../basePoses.js';

export const PLANK_MOTIONS = [
  {
    id: 'mountain-climber',
    hasMat: true,
    basePose: {
      ...HIGH_PLANK_POSE,
      pelvisPosition: [-1, 52, 0],
      torsoRotation: [83],
      spineRotation: [6],
      headRotation: [-14],
      rightLeg: { target: [-28, 6, 9], pitch: 85 },
      leftLeg: { target: [-80, 0, 8], pitch: 75 },
      durationSec: 0.4,
    },
    keyframes: [{ isMirrored: true }, {}],
  },
  {
    id: 'cross-body-mountain-climber',
    hasMat: true,
    camera: { yaw: 38, pitch: 8 },
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.4 },
    keyframes: alternateSides([
      { pelvisPosition: [-3, 48, 0], torsoRotation: [81] },
      {
        pelvisPosition: [-6, 52, 0],
        torsoRotation: [84, 0, 36],
        spineRotation: [4, 0, -36],
        headRotation: [-12],
        leftLeg: { direction: [60, -18], flexion: 132, swivel: -22, pitch: 10 },
        holdSec: 0.1,
      },
    ]),
  },
  {
    id: 'plank-jack',
    hasMat: true,
    camera: { yaw: 24, pitch: 30 },
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.4 },
    keyframes: [{}, { legs: { target: [-80, 0, 34], pitch: 78 } }],
  },
];
