import { alternateSides } from '../alternateSides.js';
import { PRONE_POSE, QUADRUPED_POSE } from '../basePoses.js';

const BIRD_DOG_REACH_POSE = {
  leftArm: { direction: [174], flexion: 4 },
  rightLeg: { direction: [-12], flexion: 2, pitch: 30 },
  holdSec: 0.5,
};
const KNEE_UNDER_HIP_POSE = {
  leftArm: { direction: [122], flexion: 70 },
  rightLeg: { direction: [27], flexion: 98, pitch: 45 },
  isEased: false,
};
const SWIMMER_POSE = {
  torsoRotation: [88],
  spineRotation: [-24],
  leftArm: { direction: [182], flexion: 4 },
  rightArm: { direction: [146, 12], flexion: 4 },
  leftLeg: { direction: [-3], pitch: 55 },
  rightLeg: { direction: [-21], pitch: 55 },
};

export const BACK_EXTENSION_MOTIONS = [
  {
    id: 'bird-dog',
    hasMat: true,
    basePose: QUADRUPED_POSE,
    keyframes: alternateSides([{}, BIRD_DOG_REACH_POSE]),
  },
  {
    id: 'bird-dog-crunch',
    hasMat: true,
    thumbnailKeyframeIndex: 2,
    basePose: { ...QUADRUPED_POSE, durationSec: 0.55 },
    keyframes: [
      BIRD_DOG_REACH_POSE,
      KNEE_UNDER_HIP_POSE,
      {
        torsoRotation: [51],
        spineRotation: [46],
        headRotation: [20],
        rightLeg: { direction: [26, -4], flexion: 133, pitch: 55 },
        leftArm: { direction: [113, -20], flexion: 93, swivel: 7, fingerFlexionRatio: 1 },
        holdSec: 0.2,
      },
      KNEE_UNDER_HIP_POSE,
    ],
  },
  {
    id: 'superman',
    hasMat: true,
    basePose: PRONE_POSE,
    keyframes: [
      {},
      {
        torsoRotation: [88],
        spineRotation: [-36],
        headRotation: [-16],
        arms: { direction: [152, 30], flexion: 4 },
        legs: { direction: [-17], pitch: 55 },
        holdSec: 0.6,
      },
    ],
  },
  {
    id: 'swimmer',
    hasMat: true,
    basePose: { ...PRONE_POSE, ...SWIMMER_POSE, durationSec: 0.45 },
    keyframes: [{ isMirrored: true }, {}],
  },
  {
    id: 'back-extension',
    hasMat: true,
    basePose: { ...PRONE_POSE, arms: { direction: [12, 65], flexion: 4 }, durationSec: 1.1 },
    keyframes: [
      { spineRotation: [-4] },
      {
        spineRotation: [-38],
        headRotation: [-6],
        arms: { direction: [36, 160], flexion: 4 },
        holdSec: 0.4,
      },
    ],
  },
];
