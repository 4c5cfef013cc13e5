import { alternateSides } from '../alternateSides.js';
import { HANDS_BEHIND_HEAD, STANDING_POSE } from '../basePoses.js';

const CROSS_CRUNCH_POSE = {
  pelvisPosition: [-3, 89.5, -5],
  torsoRotation: [6, 8],
  spineRotation: [32, -14, 50],
  headRotation: [-6, 0, -10],
  rightArm: { direction: [149, -136], flexion: 131, swivel: 97, roll: 90, fingerFlexionRatio: 0.9 },
  leftArm: { direction: [160, -120], flexion: 142, swivel: 31, roll: 90, fingerFlexionRatio: 0.9 },
  rightLeg: { direction: [68, -8], flexion: 112, swivel: -16, pitch: 25 },
};
const SIDE_CRUNCH_POSE = {
  pelvisPosition: [0, 90, -6],
  torsoRotation: [0, -3],
  spineRotation: [4, 40],
  rightLeg: { direction: [56, 77], flexion: 117, swivel: 52, pitch: 30 },
};
const TWIST_POSE = {
  torsoRotation: [0, 0, 14],
  spineRotation: [0, 0, 48],
  headRotation: [0, 0, 8],
};

export const STANDING_CORE_MOTIONS = [
  {
    id: 'standing-cross-crunch',
    camera: { yaw: 48 },
    basePose: { ...STANDING_POSE, arms: HANDS_BEHIND_HEAD, durationSec: 0.6 },
    keyframes: alternateSides([{}, CROSS_CRUNCH_POSE]),
  },
  {
    id: 'standing-side-crunch',
    camera: { yaw: 88 },
    basePose: { ...STANDING_POSE, arms: HANDS_BEHIND_HEAD, durationSec: 0.6 },
    keyframes: alternateSides([{}, SIDE_CRUNCH_POSE]),
  },
  {
    id: 'standing-torso-twist',
    camera: { yaw: 88 },
    basePose: {
      ...TWIST_POSE,
      pelvisPosition: [0, 88, 0],
      arms: { direction: [86, -20], flexion: 100, swivel: 80, fingerFlexionRatio: 1 },
      legs: { target: [12, 0, 24], yaw: 12 },
      durationSec: 0.9,
    },
    keyframes: [{ isMirrored: true }, {}],
  },
];
