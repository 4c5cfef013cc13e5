import { HANDS_CLASPED, HANDS_ON_HIPS, HANDS_ON_HIPS_POSE } from '../basePoses.js';
import { buildStretchKeyframes } from './stretchKeyframes.js';

const HIPS_FORWARD_POSE = {
  pelvisPosition: [12, 88.5, 0],
  torsoRotation: [-14],
  headRotation: [12],
};
const HIPS_BACK_POSE = { pelvisPosition: [-13, 88.5, 0], torsoRotation: [17], headRotation: [-14] };
const RIGHT_ARC_KEYFRAMES = [
  {
    pelvisPosition: [8.5, 87.5, 10],
    torsoRotation: [-10, -8],
    spineRotation: [0, -6],
    headRotation: [8, 10],
  },
  {
    pelvisPosition: [0, 87.5, 14],
    torsoRotation: [0, -11],
    spineRotation: [0, -8],
    headRotation: [0, 14],
  },
  {
    pelvisPosition: [-9, 87.5, 10],
    torsoRotation: [12, -8],
    spineRotation: [0, -6],
    headRotation: [-10, 10],
  },
];
const LEFT_ARC_KEYFRAMES = RIGHT_ARC_KEYFRAMES.map((keyframe) => ({
  ...keyframe,
  isMirrored: true,
})).reverse();
const LEG_MID_SWING_POSE = {
  rightLeg: { direction: [4, 60], flexion: 42, pitch: -15 },
  isEased: false,
};

export const HIP_MOBILITY_MOTIONS = [
  {
    id: 'hip-circles',
    camera: { yaw: 66 },
    thumbnailKeyframeIndex: 2,
    basePose: {
      arms: HANDS_ON_HIPS,
      legs: { target: [12, 0, 22], yaw: 10 },
      durationSec: 0.35,
      isEased: false,
    },
    keyframes: [HIPS_FORWARD_POSE, ...RIGHT_ARC_KEYFRAMES, HIPS_BACK_POSE, ...LEFT_ARC_KEYFRAMES],
  },
  {
    id: 'leg-swing',
    thumbnailKeyframeIndex: 2,
    basePose: {
      ...HANDS_ON_HIPS_POSE,
      pelvisPosition: [0, 90.8, -4],
      durationSec: 0.4,
    },
    keyframes: [
      {
        torsoRotation: [12],
        rightLeg: { direction: [-26], flexion: 18, pitch: 20 },
        durationSec: 0.3,
      },
      LEG_MID_SWING_POSE,
      { torsoRotation: [-6], rightLeg: { direction: [58], flexion: 6, pitch: 10 } },
      { ...LEG_MID_SWING_POSE, durationSec: 0.3 },
    ],
  },
  {
    id: 'deep-squat-stretch',
    camera: { yaw: 84 },
    basePose: {
      pelvisPosition: [0, 89.5, 0],
      arms: HANDS_CLASPED,
      legs: { target: [11, 0, 28], yaw: 30, swivel: 24 },
    },
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [-16, 27, 0],
        torsoRotation: [26],
        headRotation: [-20],
        arms: { direction: [62, -32], flexion: 120, swivel: 66, pitch: -47, yaw: 63, roll: 77 },
      },
    ),
  },
];
