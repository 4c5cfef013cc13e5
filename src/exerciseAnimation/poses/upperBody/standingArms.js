import { alternateSides } from '../alternateSides.js';
import { ARMS_OUTSTRETCHED, FIST, STANDING_POSE } from '../basePoses.js';

const FOREARMS_VERTICAL = { ...FIST, direction: [128, 85], flexion: 96, swivel: 39 };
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
const FOREARMS_HORIZONTAL_POSE = {
  arms: { ...FOREARMS_VERTICAL, direction: [88, 46], swivel: 84 },
  isEased: false,
};
const ARMS_OPEN_POSE = { arms: ARMS_OUTSTRETCHED };
const ARMS_CROSSED_POSE = {
  leftArm: { direction: [70, -42], flexion: 6 },
  rightArm: { direction: [90, -42], flexion: 6 },
};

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
      { arms: FOREARMS_VERTICAL },
      { arms: { ...FOREARMS_VERTICAL, direction: [170, 76], flexion: 10, swivel: 79 } },
    ],
  },
  {
    id: 'lateral-arm-raise',
    camera: { yaw: 86 },
    basePose: { ...STANDING_POSE, durationSec: 1 },
    keyframes: [
      { arms: { direction: [10, 85], flexion: 8, fingerFlexionRatio: 1 } },
      { arms: { direction: [90, 85], flexion: 8, fingerFlexionRatio: 1 }, holdSec: 0.3 },
    ],
  },
  {
    id: 'arm-scissors',
    camera: { yaw: 88, pitch: 16 },
    basePose: { ...STANDING_POSE, durationSec: 0.5 },
    keyframes: alternateSides([ARMS_OPEN_POSE, ARMS_CROSSED_POSE]),
  },
  {
    id: 'standing-chest-fly',
    camera: { yaw: 42 },
    basePose: { ...STANDING_POSE, durationSec: 0.9 },
    keyframes: [
      { arms: FOREARMS_VERTICAL },
      { arms: { ...FOREARMS_VERTICAL, direction: [124, -19], swivel: -7 }, holdSec: 0.3 },
    ],
  },
  {
    id: 'scarecrow-rotation',
    camera: { yaw: 62 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...STANDING_POSE, durationSec: 0.55 },
    keyframes: [
      { arms: FOREARMS_VERTICAL, holdSec: 0.2 },
      FOREARMS_HORIZONTAL_POSE,
      { arms: { ...FOREARMS_VERTICAL, direction: [52, 60], swivel: 108 } },
      FOREARMS_HORIZONTAL_POSE,
    ],
  },
];
