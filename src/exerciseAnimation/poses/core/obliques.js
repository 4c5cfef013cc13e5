import { alternateSides } from '../alternateSides.js';
import { HANDS_BEHIND_HEAD, HANDS_CLASPED, SEATED_POSE, SUPINE_POSE } from '../basePoses.js';
import { LEGS_TUCKED, SHOULDERS_DOWN_POSE } from './sharedPoses.js';

const ELBOW_TO_KNEE_POSE = {
  spineRotation: [44, 0, 38],
  headRotation: [10, 0, 10],
  rightLeg: LEGS_TUCKED,
};
const RUSSIAN_TWIST_POSE = {
  spineRotation: [14, 0, 52],
  headRotation: [16],
  leftArm: { ...HANDS_CLASPED, direction: [60, -48], flexion: 42 },
  rightArm: { ...HANDS_CLASPED, direction: [49, 2], flexion: 88, swivel: 45 },
  legs: { direction: [72], flexion: 70, pitch: 25 },
};
const HEEL_TOUCH_POSE = {
  torsoRotation: [-92, 6],
  spineRotation: [26, 34],
  headRotation: [18],
  rightArm: { direction: [35, 69], flexion: 2, roll: 80 },
  leftArm: { direction: [21, -32], flexion: 15, roll: 80 },
};
const HIP_ROTATION_POSE = {
  pelvisPosition: [0, 15, 3],
  torsoRotation: [-96, 0, 52],
  spineRotation: [0, 0, -52],
  headRotation: [6],
};

export const OBLIQUE_MOTIONS = [
  {
    id: 'bicycle-crunch',
    hasMat: true,
    camera: { yaw: 10, pitch: 14 },
    basePose: {
      ...SUPINE_POSE,
      ...ELBOW_TO_KNEE_POSE,
      arms: HANDS_BEHIND_HEAD,
      leftLeg: { direction: [18], flexion: 5, pitch: 35 },
    },
    keyframes: [{ isMirrored: true }, {}],
  },
  {
    id: 'cross-body-crunch',
    hasMat: true,
    camera: { yaw: 30, pitch: 22 },
    basePose: { ...SUPINE_POSE, ...SHOULDERS_DOWN_POSE, arms: HANDS_BEHIND_HEAD },
    keyframes: alternateSides([{}, ELBOW_TO_KNEE_POSE]),
  },
  {
    id: 'russian-twist',
    hasMat: true,
    camera: { yaw: 42, pitch: 16 },
    basePose: { ...SEATED_POSE, ...RUSSIAN_TWIST_POSE },
    keyframes: [{ isMirrored: true }, {}],
  },
  {
    id: 'heel-touch',
    hasMat: true,
    camera: { yaw: 25, pitch: 42 },
    basePose: {
      ...SUPINE_POSE,
      ...HEEL_TOUCH_POSE,
      legs: { target: [46, 0, 17] },
      durationSec: 0.7,
    },
    keyframes: [{ isMirrored: true }, {}],
  },
  {
    id: 'side-lying-oblique-crunch',
    hasMat: true,
    camera: { yaw: 0, pitch: 20 },
    basePose: {
      pelvisPosition: [0, 16.5, -12],
      torsoRotation: [84, 0, 90],
      leftArm: { target: [67.5, 0, -30.5], swivel: -10, yaw: -60 },
      rightArm: HANDS_BEHIND_HEAD,
      leftLeg: { direction: [4, -62], flexion: 86, swivel: 2, pitch: 20 },
      rightLeg: { direction: [3, -47], flexion: 88, swivel: -5, pitch: 20 },
    },
    keyframes: [{}, { spineRotation: [0, 36], headRotation: [0, 10], holdSec: 0.2 }],
  },
  {
    id: 'windshield-wiper',
    hasMat: true,
    camera: { yaw: -68, pitch: 26 },
    basePose: {
      ...SUPINE_POSE,
      arms: { target: [-38, 0, 69], yaw: 85, swivel: -10 },
      legs: { direction: [84, -2], pitch: 30 },
      durationSec: 1,
    },
    keyframes: alternateSides([{ isEased: false }, HIP_ROTATION_POSE]),
  },
];
