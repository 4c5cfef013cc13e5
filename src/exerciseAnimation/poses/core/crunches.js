import { HANDS_BEHIND_HEAD, SUPINE_POSE } from '../basePoses.js';
import {
  ARMS_BY_EARS,
  LEGS_TABLETOP,
  LEGS_TUCKED,
  LEGS_VERTICAL,
  SHOULDERS_DOWN_POSE,
  SHOULDERS_UP_POSE,
} from './sharedPoses.js';

const HIPS_UP_POSE = {
  pelvisPosition: [-5.9, 29, 0],
  torsoRotation: [-140],
  spineRotation: [42],
  headRotation: [18],
  holdSec: 0.2,
};

export const CRUNCH_MOTIONS = [
  {
    id: 'crunch',
    hasMat: true,
    camera: { yaw: 30, pitch: 20 },
    basePose: { ...SUPINE_POSE, arms: HANDS_BEHIND_HEAD },
    keyframes: [SHOULDERS_DOWN_POSE, { ...SHOULDERS_UP_POSE, holdSec: 0.2 }],
  },
  {
    id: 'long-arm-crunch',
    hasMat: true,
    basePose: { ...SUPINE_POSE, arms: ARMS_BY_EARS, durationSec: 1 },
    keyframes: [
      SHOULDERS_DOWN_POSE,
      {
        ...SHOULDERS_UP_POSE,
        headRotation: [24],
        arms: { ...ARMS_BY_EARS, direction: [178] },
        holdSec: 0.2,
      },
    ],
  },
  {
    id: 'toe-touch-crunch',
    hasMat: true,
    basePose: { ...SUPINE_POSE, legs: { direction: [90], pitch: 5 } },
    keyframes: [
      { arms: { direction: [77], flexion: 5 } },
      {
        spineRotation: [52],
        headRotation: [4],
        arms: { direction: [117, -5], flexion: 3 },
        holdSec: 0.2,
      },
    ],
  },
  {
    id: 'double-crunch',
    hasMat: true,
    camera: { yaw: 20, pitch: 16 },
    basePose: { ...SUPINE_POSE, arms: HANDS_BEHIND_HEAD, durationSec: 0.9 },
    keyframes: [
      { ...SHOULDERS_DOWN_POSE, legs: { direction: [6], flexion: 95, pitch: 25 } },
      {
        pelvisPosition: [-1, 14, 0],
        torsoRotation: [-104],
        spineRotation: [62],
        headRotation: [14],
        legs: { ...LEGS_TUCKED, direction: [52] },
        holdSec: 0.2,
      },
    ],
  },
  {
    id: 'reverse-crunch',
    hasMat: true,
    basePose: { ...SUPINE_POSE, durationSec: 1 },
    keyframes: [
      { legs: LEGS_TABLETOP },
      { ...HIPS_UP_POSE, legs: { ...LEGS_TUCKED, direction: [52] } },
    ],
  },
  {
    id: 'hip-lift',
    hasMat: true,
    camera: { yaw: 6, pitch: 5 },
    basePose: SUPINE_POSE,
    keyframes: [{ legs: LEGS_VERTICAL }, { ...HIPS_UP_POSE, legs: { direction: [43], pitch: 30 } }],
  },
];
