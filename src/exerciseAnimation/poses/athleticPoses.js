import { HANDS_BEHIND_HEAD, STANDING_POSE } from './basePoses.js';

export const FIST = { roll: 90, fingerFlexionRatio: 1 };
export const ARMS_BENT = { ...FIST, direction: [30], flexion: 88 };
export const ARMS_IN_GUARD = { ...FIST, direction: [92, -20], flexion: 126, swivel: 20 };
export const ARMS_AT_SIDES = { direction: [10, 88], flexion: 10, swivel: 80, roll: 60 };

// Orthodox stance: the left foot leads.
export const BOXING_STANCE_POSE = {
  pelvisPosition: [0, 85, 0],
  torsoRotation: [5, 0, 22],
  spineRotation: [5],
  headRotation: [-2, 0, -20],
  leftArm: { ...ARMS_IN_GUARD, direction: [96, 5], flexion: 116 },
  rightArm: ARMS_IN_GUARD,
  leftLeg: { target: [34, 0, 13], yaw: -12, swivel: 10 },
  rightLeg: { target: [-18, 0, 21], yaw: 35, pitch: 14 },
};

export const SQUARE_GUARD_POSE = {
  pelvisPosition: [-3, 85, 0],
  torsoRotation: [6],
  arms: ARMS_IN_GUARD,
  legs: { target: [12, 0, 27], yaw: 14, swivel: 8 },
};

// The phases of a two-footed jump from STANDING_POSE.
export const JUMP_LOAD_POSE = {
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

export const FRONT_KICK_CHAMBER_POSE = {
  pelvisPosition: [0, 89, -6],
  torsoRotation: [-4],
  spineRotation: [6],
  rightLeg: { direction: [38], flexion: 112, pitch: 25 },
  durationSec: 0.32,
  isEased: false,
};
export const FRONT_KICK_POSE = {
  pelvisPosition: [3, 89, -6],
  torsoRotation: [-16],
  spineRotation: [8],
  headRotation: [8],
  rightLeg: { direction: [70], flexion: 10, pitch: 10 },
  holdSec: 0.08,
  durationSec: 0.22,
};

export const CROSS_CRUNCH_POSE = {
  pelvisPosition: [-3, 89.5, -7],
  torsoRotation: [2, 4, -32],
  spineRotation: [22, -10, 52],
  headRotation: [-10, -8, -10],
  leftArm: { ...HANDS_BEHIND_HEAD, direction: [158, -25], flexion: 144, swivel: 35 },
  rightLeg: { direction: [64, -16], flexion: 114, swivel: -14, pitch: 25 },
};
