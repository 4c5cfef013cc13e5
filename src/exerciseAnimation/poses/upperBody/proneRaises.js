import { PRONE_POSE } from '../basePoses.js';

const CHEST_LIFT_POSE = { spineRotation: [-20], headRotation: [-2] };

export const PRONE_RAISE_MOTIONS = [
  {
    id: 'prone-w-raise',
    hasMat: true,
    camera: { yaw: 68, pitch: 32 },
    basePose: { ...PRONE_POSE, durationSec: 0.9 },
    keyframes: [
      { arms: { direction: [100, 81], flexion: 100, swivel: -6, roll: 90 } },
      { ...CHEST_LIFT_POSE, arms: { direction: [94, 108], flexion: 104, roll: 90 }, holdSec: 0.5 },
    ],
  },
];
