import { alternateSides } from '../alternateSides.js';
import {
  ELBOWS_WIDE,
  HANDS_CLASPED,
  HANDS_ON_HIPS,
  SQUAT_BOTTOM_POSE,
  SQUAT_LEGS,
  SQUAT_STANCE_POSE,
} from '../basePoses.js';
import { SIDE_LEG_RAISE_POSE, SUMO_BOTTOM_POSE, SUMO_LEGS } from './sharedPoses.js';

const ARMS_COUNTERBALANCE = { direction: [120], flexion: 6 };
const MID_ASCENT_POSE = { pelvisPosition: [-4, 86, 0], torsoRotation: [8], isEased: false };
const SIDE_LEG_LIFT_POSE = {
  ...SIDE_LEG_RAISE_POSE,
  pelvisPosition: [0, 91, -14],
  durationSec: 0.45,
};
const SIDE_LEG_LIFT_KEYFRAMES = [SQUAT_BOTTOM_POSE, { durationSec: 0.45 }, SIDE_LEG_LIFT_POSE, {}];

export const SQUAT_MOTIONS = [
  {
    id: 'squat',
    camera: { yaw: 22 },
    basePose: SQUAT_STANCE_POSE,
    keyframes: [{}, { ...SQUAT_BOTTOM_POSE, arms: ARMS_COUNTERBALANCE }],
  },
  {
    id: 'sumo-squat',
    camera: { yaw: 86 },
    basePose: { arms: HANDS_CLASPED, legs: SUMO_LEGS, durationSec: 1.1 },
    keyframes: [{ pelvisPosition: [0, 84, 0] }, SUMO_BOTTOM_POSE],
  },
  {
    id: 'narrow-squat',
    camera: { yaw: 52 },
    basePose: { ...SQUAT_STANCE_POSE, arms: HANDS_ON_HIPS, legs: { target: [12, 0, 7.5] } },
    keyframes: [{}, { ...SQUAT_BOTTOM_POSE, pelvisPosition: [-22, 54, 0] }],
  },
  {
    id: 'prisoner-squat',
    camera: { yaw: 64 },
    basePose: {
      ...SQUAT_STANCE_POSE,
      arms: ELBOWS_WIDE,
    },
    keyframes: [{}, SQUAT_BOTTOM_POSE],
  },
  {
    id: 'squat-calf-raise',
    camera: { yaw: 24 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...SQUAT_STANCE_POSE, arms: HANDS_CLASPED },
    keyframes: [
      { ...SQUAT_BOTTOM_POSE, durationSec: 0.8 },
      { ...MID_ASCENT_POSE, durationSec: 0.45 },
      {
        pelvisPosition: [8, 96.3, 0],
        legs: { ...SQUAT_LEGS, pitch: 44 },
        holdSec: 0.4,
        durationSec: 0.45,
      },
      MID_ASCENT_POSE,
    ],
  },
  {
    id: 'squat-side-leg-lift',
    camera: { yaw: 74 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...SQUAT_STANCE_POSE, arms: HANDS_CLASPED, durationSec: 0.8 },
    keyframes: alternateSides(SIDE_LEG_LIFT_KEYFRAMES),
  },
];
