import { STANDING_POSE } from '../basePoses.js';

const ARMS_GOALPOST = {
  direction: [128, 85],
  flexion: 96,
  swivel: 39,
  roll: 90,
  fingerFlexionRatio: 1,
};
const ARM_CIRCLE_DIRECTIONS = [
  [106, 86],
  [101, 75],
  [90, 70],
  [79, 75],
  [74, 86],
  [79, 97],
  [90, 102],
  [101, 97],
];

export const STANDING_ARM_MOTIONS = [
  {
    id: 'arm-circles',
    camera: { yaw: 58 },
    thumbnailKeyframeIndex: 0,
    basePose: { ...STANDING_POSE, durationSec: 0.13, isEased: false },
    keyframes: ARM_CIRCLE_DIRECTIONS.map((direction) => ({ arms: { direction, flexion: 3 } })),
  },
  {
    id: 'overhead-press',
    camera: { yaw: 80 },
    thumbnailKeyframeIndex: 0,
    basePose: { ...STANDING_POSE, durationSec: 0.9 },
    keyframes: [
      { arms: ARMS_GOALPOST },
      { arms: { ...ARMS_GOALPOST, direction: [170, 76], flexion: 10, swivel: 79 } },
    ],
  },
];
