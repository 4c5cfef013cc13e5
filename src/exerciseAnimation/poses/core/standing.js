import { alternateSides } from '../alternateSides.js';
import { CROSS_CRUNCH_POSE } from '../athleticPoses.js';
import { ELBOWS_WIDE, HANDS_BEHIND_HEAD, STANDING_POSE } from '../basePoses.js';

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
    camera: { yaw: 88 },
    basePose: { ...STANDING_POSE, arms: ELBOWS_WIDE, durationSec: 0.6 },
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
