import { ARMS_OVERHEAD, HIGH_PLANK_POSE } from '../basePoses.js';

const BURPEE_BASE_POSE = { ...HIGH_PLANK_POSE, durationSec: 0.45 };
const CROUCH_POSE = {
  pelvisPosition: [-9, 42, 0],
  torsoRotation: [62],
  spineRotation: [24],
  headRotation: [-25],
  legs: { target: [6, 0, 14], pitch: 30, swivel: 12 },
};
const KICK_BACK_POSE = {
  pelvisPosition: [-2, 67, 0],
  torsoRotation: [102],
  spineRotation: [8],
  headRotation: [-20],
  legs: { target: [-46, 10, 10], pitch: 75 },
  durationSec: 0.25,
  isEased: false,
};
const PLANK_POSE = { ...HIGH_PLANK_POSE, holdSec: 0.2, durationSec: 0.25 };
const HALF_SQUAT_POSE = {
  pelvisPosition: [-18, 70, 0],
  torsoRotation: [28],
  headRotation: [-15],
  arms: { direction: [50, 10], flexion: 15 },
  legs: { target: [6, 0, 14] },
  durationSec: 0.35,
  isEased: false,
};
const JUMP_POSE = {
  pelvisPosition: [0, 116, 0],
  torsoRotation: [0],
  headRotation: [-8],
  arms: ARMS_OVERHEAD,
  legs: { direction: [14, 145], flexion: 55, pitch: 42 },
  durationSec: 0.35,
};
const SQUAT_THRUST_KEYFRAMES = [
  { ...CROUCH_POSE, durationSec: 0.25 },
  KICK_BACK_POSE,
  PLANK_POSE,
  KICK_BACK_POSE,
  CROUCH_POSE,
];

export const BURPEE_MOTIONS = [
  {
    id: 'burpee',
    camera: { yaw: 38 },
    thumbnailKeyframeIndex: 6,
    basePose: BURPEE_BASE_POSE,
    keyframes: [...SQUAT_THRUST_KEYFRAMES, HALF_SQUAT_POSE, JUMP_POSE, HALF_SQUAT_POSE],
  },
];
