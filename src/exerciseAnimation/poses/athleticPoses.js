import { FIST, HANDS_BEHIND_HEAD, STANDING_POSE } from './basePoses.js';

export const ARMS_BENT = { ...FIST, direction: [30], flexion: 88 };
export const ARMS_IN_GUARD = { ...FIST, direction: [92, -20], flexion: 126, swivel: 20 };

// The phases of a two-footed jump from STANDING_POSE.
export const JUMP_CROUCH_POSE = {
  pelvisPosition: [-18, 68, 0],
  torsoRotation: [38],
  headRotation: [-22],
  arms: { direction: [-25, -20], flexion: 15 },
};
export const TAKE_OFF_POSE = {
  pelvisPosition: [4, 95, 0],
  torsoRotation: [4],
  legs: { ...STANDING_POSE.legs, pitch: 35 },
  isEased: false,
};
export const TUCK_POSE = {
  pelvisPosition: [-4, 122, 0],
  torsoRotation: [2],
  spineRotation: [14],
  headRotation: [-10],
  arms: { direction: [84, 14], flexion: 70, swivel: 25 },
  legs: { direction: [56, 4], flexion: 126, pitch: 30 },
};

const FRONT_KICK_FLEXED_POSE = {
  pelvisPosition: [0, 89, -6],
  torsoRotation: [-4],
  spineRotation: [6],
  rightLeg: { direction: [38], flexion: 112, pitch: 25 },
  durationSec: 0.32,
  isEased: false,
};
const FRONT_KICK_EXTENDED_POSE = {
  pelvisPosition: [3, 89, -6],
  torsoRotation: [-16],
  spineRotation: [8],
  headRotation: [8],
  rightLeg: { direction: [70], flexion: 10, pitch: 10 },
  holdSec: 0.08,
  durationSec: 0.22,
};
export const FRONT_KICK_KEYFRAMES = [
  { ...FRONT_KICK_FLEXED_POSE, durationSec: 0.2 },
  FRONT_KICK_EXTENDED_POSE,
  FRONT_KICK_FLEXED_POSE,
];

export const CROSS_CRUNCH_POSE = {
  pelvisPosition: [-3, 89.5, -7],
  torsoRotation: [2, 4, -32],
  spineRotation: [22, -10, 52],
  headRotation: [-10, -8, -10],
  leftArm: { ...HANDS_BEHIND_HEAD, direction: [158, -25], flexion: 144, swivel: 35 },
  rightLeg: { direction: [64, -16], flexion: 114, swivel: -14, pitch: 25 },
};
