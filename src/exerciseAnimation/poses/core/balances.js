import { SEATED_POSE, SUPINE_POSE } from '../basePoses.js';
import { ARMS_BY_EARS } from './sharedPoses.js';

const HOLLOW_POSE = {
  ...SUPINE_POSE,
  torsoRotation: [-96],
  spineRotation: [28],
  headRotation: [24],
  arms: { ...ARMS_BY_EARS, direction: [178] },
  legs: { direction: [12], pitch: 45 },
};

export const BALANCE_MOTIONS = [
  {
    id: 'hollow-hold',
    hasMat: true,
    basePose: { ...HOLLOW_POSE, durationSec: 1.6 },
    keyframes: [{ spineRotation: [31], legs: { direction: [14], pitch: 45 } }, {}],
  },
  {
    id: 'hollow-rock',
    hasMat: true,
    camera: { yaw: 5 },
    basePose: {
      ...HOLLOW_POSE,
      spineRotation: [34],
      legs: { direction: [20], pitch: 45 },
      durationSec: 0.6,
    },
    keyframes: [
      { pelvisPosition: [-3, 16, 0], torsoRotation: [-115], arcHeight: -2 },
      { pelvisPosition: [3, 12, 0], torsoRotation: [-78], arcHeight: -2 },
    ],
  },
  {
    id: 'boat-pose',
    hasMat: true,
    basePose: {
      ...SEATED_POSE,
      spineRotation: [2],
      headRotation: [20],
      arms: { direction: [54, 4], flexion: 3, roll: 80 },
      durationSec: 1.2,
    },
    keyframes: [
      { legs: { direction: [84], flexion: 60, pitch: 35 } },
      { legs: { direction: [97], pitch: 35 }, holdSec: 3 },
    ],
  },
  {
    id: 'seated-knee-tuck',
    hasMat: true,
    basePose: { ...SEATED_POSE, arms: { target: [-26, 0, 23] }, durationSec: 0.9 },
    keyframes: [
      {
        torsoRotation: [-56],
        headRotation: [24],
        legs: { direction: [43], flexion: 8, pitch: 30 },
      },
      {
        torsoRotation: [-38],
        spineRotation: [18],
        legs: { direction: [74], flexion: 120, pitch: 30 },
      },
    ],
  },
];
