import { SUPINE_POSE } from '../basePoses.js';

const BRIDGE_BOTTOM_POSE = { ...SUPINE_POSE, legs: { target: [54, 0, 11] } };
const BRIDGE_TOP_POSE = {
  pelvisPosition: [-8, 35, 0],
  torsoRotation: [-126],
  spineRotation: [4],
  headRotation: [44],
};

export const BRIDGE_MOTIONS = [
  {
    id: 'glute-bridge',
    hasMat: true,
    camera: { yaw: 10 },
    basePose: { ...BRIDGE_BOTTOM_POSE, durationSec: 1 },
    keyframes: [{}, { ...BRIDGE_TOP_POSE, holdSec: 0.4 }],
  },
];
