import { SUPINE_POSE } from '../basePoses.js';
import { ARMS_BY_EARS, LEGS_ON_FLOOR, LEGS_TUCKED, SHOULDERS_UP_POSE } from './sharedPoses.js';

const LEGS_DIAGONAL = { direction: [40], pitch: 45 };
const ROLL_UP_CURL_POSE = {
  spineRotation: [36],
  headRotation: [20],
  arms: { direction: [85], flexion: 4 },
  isEased: false,
};
const LEG_CIRCLE_DIRECTIONS = [
  [90, 6],
  [84, -9],
  [70, -16],
  [56, -11],
  [50, 8],
  [56, 25],
  [70, 29],
  [84, 21],
];

export const PILATES_MOTIONS = [
  {
    id: 'pilates-hundred',
    hasMat: true,
    basePose: { ...SUPINE_POSE, ...SHOULDERS_UP_POSE, legs: LEGS_DIAGONAL, durationSec: 0.25 },
    keyframes: [{ arms: { direction: [31, 13] } }, { arms: { direction: [46, 9] } }],
  },
  {
    id: 'roll-up',
    hasMat: true,
    thumbnailKeyframeIndex: 2,
    basePose: { ...SUPINE_POSE, legs: { target: [94.5, 15.5, 8], pitch: -70 } },
    keyframes: [
      { arms: ARMS_BY_EARS, durationSec: 1.1 },
      { ...ROLL_UP_CURL_POSE, durationSec: 1.6 },
      {
        pelvisPosition: [0, 10.5, 0],
        torsoRotation: [-6],
        spineRotation: [58],
        headRotation: [-4],
        arms: { direction: [133], flexion: 4 },
        durationSec: 1.6,
      },
      { ...ROLL_UP_CURL_POSE, durationSec: 1.1 },
    ],
  },
  {
    id: 'single-leg-stretch',
    hasMat: true,
    basePose: {
      ...SUPINE_POSE,
      ...SHOULDERS_UP_POSE,
      rightLeg: LEGS_TUCKED,
      leftLeg: { direction: [22], pitch: 45 },
      rightArm: { direction: [75], flexion: 84, swivel: 51, roll: 80, fingerFlexionRatio: 0.5 },
      leftArm: { direction: [86, -26], flexion: 98, swivel: 38, roll: 80, fingerFlexionRatio: 0.5 },
      holdSec: 0.2,
    },
    keyframes: [{ isMirrored: true }, {}],
  },
  {
    id: 'double-leg-stretch',
    hasMat: true,
    basePose: {
      ...SUPINE_POSE,
      ...SHOULDERS_UP_POSE,
      headRotation: [22],
      durationSec: 1.1,
      holdSec: 0.2,
    },
    keyframes: [
      {
        legs: LEGS_TUCKED,
        arms: { direction: [74], flexion: 78, swivel: 50, roll: 80, fingerFlexionRatio: 0.5 },
      },
      { arms: ARMS_BY_EARS, legs: LEGS_DIAGONAL },
    ],
  },
  {
    id: 'single-leg-circle',
    hasMat: true,
    camera: { yaw: 42, pitch: 20 },
    thumbnailKeyframeIndex: 7,
    basePose: { ...SUPINE_POSE, leftLeg: LEGS_ON_FLOOR, durationSec: 0.32, isEased: false },
    keyframes: LEG_CIRCLE_DIRECTIONS.map((direction) => ({ rightLeg: { direction, pitch: 45 } })),
  },
];
