import { TUCK_POSE } from '../athleticPoses.js';
import {
  ARMS_OVERHEAD,
  HANDS_CLASPED,
  HIGH_PLANK_POSE,
  PUSH_UP_BOTTOM_POSE,
} from '../basePoses.js';

const BURPEE_BASE_POSE = { ...HIGH_PLANK_POSE, durationSec: 0.45 };
const CROUCH_POSE = {
  pelvisPosition: [-9, 42, 0],
  torsoRotation: [62],
  spineRotation: [24],
  headRotation: [-25],
  legs: { target: [6, 0, 14], pitch: 30, swivel: 12 },
};
const THRUST_FLIGHT_POSE = {
  pelvisPosition: [-2, 67, 0],
  torsoRotation: [102],
  spineRotation: [8],
  headRotation: [-20],
  legs: { target: [-46, 10, 10], pitch: 75 },
  durationSec: 0.25,
  isEased: false,
};
const PLANK_HOLD_POSE = { ...HIGH_PLANK_POSE, holdSec: 0.2, durationSec: 0.25 };
const HALF_SQUAT_POSE = {
  pelvisPosition: [-18, 70, 0],
  torsoRotation: [28],
  headRotation: [-15],
  arms: { direction: [50, 10], flexion: 15 },
  legs: { target: [6, 0, 14] },
  durationSec: 0.35,
  isEased: false,
};
const JUMP_FLIGHT_POSE = {
  pelvisPosition: [0, 116, 0],
  torsoRotation: [0],
  headRotation: [-8],
  arms: ARMS_OVERHEAD,
  legs: { direction: [5, 120], flexion: 16, pitch: 42 },
  durationSec: 0.35,
};
const SQUAT_THRUST_KEYFRAMES = [
  { ...CROUCH_POSE, durationSec: 0.25 },
  THRUST_FLIGHT_POSE,
  PLANK_HOLD_POSE,
  THRUST_FLIGHT_POSE,
  CROUCH_POSE,
];
const BURPEE_TAKE_OFF_POSE = {
  pelvisPosition: [-2, 95, 0],
  torsoRotation: [4],
  arms: { direction: [60, 10], flexion: 60 },
  legs: { ...HALF_SQUAT_POSE.legs, pitch: 35 },
  isEased: false,
};

function buildJumpKeyframes(flightPose) {
  return [
    { ...HALF_SQUAT_POSE, durationSec: 0.16 },
    { ...BURPEE_TAKE_OFF_POSE, durationSec: 0.27 },
    { ...flightPose, durationSec: 0.27 },
    { ...BURPEE_TAKE_OFF_POSE, durationSec: 0.18 },
    HALF_SQUAT_POSE,
  ];
}

const STEPPING_LEG = { direction: [46], flexion: 123, pitch: 5 };
const MID_STEP_POSE = {
  pelvisPosition: [-8, 57, 0],
  torsoRotation: [91],
  spineRotation: [8],
  headRotation: [-18],
  durationSec: 0.3,
  isEased: false,
};
const RIGHT_STEP_POSE = { ...MID_STEP_POSE, leftLeg: CROUCH_POSE.legs, rightLeg: STEPPING_LEG };
const LEFT_STEP_POSE = { ...MID_STEP_POSE, leftLeg: STEPPING_LEG };
const LOW_LUNGE_POSE = {
  pelvisPosition: [-2, 42, 0],
  torsoRotation: [69],
  spineRotation: [10],
  headRotation: [-16],
  leftLeg: CROUCH_POSE.legs,
  durationSec: 0.3,
};

const LIFTED_LEG = { direction: [-22], flexion: 95, pitch: 25 };
const SINGLE_LEG_CROUCH_POSE = {
  ...CROUCH_POSE,
  pelvisPosition: [-9, 58, 0],
  torsoRotation: [90],
  spineRotation: [14],
  rightLeg: { direction: [4], flexion: 50, pitch: 25 },
};
const SINGLE_LEG_THRUST_FLIGHT_POSE = {
  ...THRUST_FLIGHT_POSE,
  rightLeg: { direction: [4], flexion: 25, pitch: 25 },
};
const SINGLE_LEG_SQUAT_POSE = {
  ...HALF_SQUAT_POSE,
  pelvisPosition: [-16, 72, -7],
  rightLeg: LIFTED_LEG,
};

const FROGGER_LEGS = { target: [26, 0, 36], yaw: 28, swivel: 30 };
const FROGGER_CROUCH_POSE = { ...CROUCH_POSE, pelvisPosition: [-6, 43, 0], legs: FROGGER_LEGS };
const FROGGER_FLIGHT_POSE = {
  ...THRUST_FLIGHT_POSE,
  legs: { target: [-36, 10, 26], pitch: 60, swivel: 25 },
};

export const BURPEE_MOTIONS = [
  {
    id: 'burpee',
    camera: { yaw: 38 },
    thumbnailKeyframeIndex: 7,
    basePose: BURPEE_BASE_POSE,
    keyframes: [...SQUAT_THRUST_KEYFRAMES, ...buildJumpKeyframes(JUMP_FLIGHT_POSE)],
  },
  {
    id: 'half-burpee',
    thumbnailKeyframeIndex: 0,
    hasMat: true,
    basePose: BURPEE_BASE_POSE,
    keyframes: [
      { ...CROUCH_POSE, holdSec: 0.25, durationSec: 0.25 },
      THRUST_FLIGHT_POSE,
      PLANK_HOLD_POSE,
      THRUST_FLIGHT_POSE,
    ],
  },
  {
    id: 'step-back-burpee',
    camera: { yaw: 28 },
    thumbnailKeyframeIndex: 4,
    basePose: BURPEE_BASE_POSE,
    keyframes: [
      {
        pelvisPosition: [-6, 90.6, 0],
        torsoRotation: [0],
        arms: ARMS_OVERHEAD,
        legs: HALF_SQUAT_POSE.legs,
        holdSec: 0.2,
        durationSec: 0.55,
      },
      { ...HALF_SQUAT_POSE, durationSec: 0.5 },
      { ...CROUCH_POSE, durationSec: 0.3 },
      RIGHT_STEP_POSE,
      LOW_LUNGE_POSE,
      LEFT_STEP_POSE,
      { ...PLANK_HOLD_POSE, durationSec: 0.3 },
      LEFT_STEP_POSE,
      LOW_LUNGE_POSE,
      RIGHT_STEP_POSE,
      CROUCH_POSE,
      { ...HALF_SQUAT_POSE, durationSec: 0.55 },
    ],
  },
  {
    id: 'push-up-burpee',
    camera: { yaw: 32 },
    thumbnailKeyframeIndex: 3,
    basePose: BURPEE_BASE_POSE,
    keyframes: [
      { ...CROUCH_POSE, durationSec: 0.25 },
      THRUST_FLIGHT_POSE,
      { ...PLANK_HOLD_POSE, holdSec: 0.05, durationSec: 0.55 },
      { ...PUSH_UP_BOTTOM_POSE, durationSec: 0.55 },
      { ...PLANK_HOLD_POSE, holdSec: 0.05 },
      THRUST_FLIGHT_POSE,
      CROUCH_POSE,
      ...buildJumpKeyframes(JUMP_FLIGHT_POSE),
    ],
  },
  {
    id: 'tuck-jump-burpee',
    camera: { yaw: 38 },
    thumbnailKeyframeIndex: 7,
    basePose: BURPEE_BASE_POSE,
    keyframes: [...SQUAT_THRUST_KEYFRAMES, ...buildJumpKeyframes(TUCK_POSE)],
  },
  {
    id: 'single-leg-burpee',
    camera: { yaw: 28 },
    thumbnailKeyframeIndex: 0,
    basePose: BURPEE_BASE_POSE,
    keyframes: [
      { ...SINGLE_LEG_CROUCH_POSE, durationSec: 0.28 },
      SINGLE_LEG_THRUST_FLIGHT_POSE,
      { ...PLANK_HOLD_POSE, rightLeg: { direction: [-20], flexion: 6, pitch: 25 } },
      SINGLE_LEG_THRUST_FLIGHT_POSE,
      { ...SINGLE_LEG_CROUCH_POSE, durationSec: 0.6 },
      SINGLE_LEG_SQUAT_POSE,
      {
        ...JUMP_FLIGHT_POSE,
        pelvisPosition: [-2, 110, -7],
        leftLeg: { direction: [0], flexion: 12, pitch: 36 },
        rightLeg: { ...LIFTED_LEG, direction: [-36] },
      },
      { ...SINGLE_LEG_SQUAT_POSE, durationSec: 0.6 },
    ],
  },
  {
    id: 'frogger',
    camera: { yaw: 26 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...BURPEE_BASE_POSE, arms: { target: [44, 0, 16], swivel: 25 } },
    keyframes: [
      PLANK_HOLD_POSE,
      FROGGER_FLIGHT_POSE,
      FROGGER_CROUCH_POSE,
      {
        pelvisPosition: [-5, 41, 0],
        torsoRotation: [30],
        headRotation: [-18],
        arms: HANDS_CLASPED,
        legs: FROGGER_LEGS,
        holdSec: 0.2,
      },
      { ...FROGGER_CROUCH_POSE, durationSec: 0.25 },
      FROGGER_FLIGHT_POSE,
    ],
  },
];
