import { HANDS_ON_HIPS, QUADRUPED_POSE } from '../basePoses.js';
import { buildStretchKeyframes } from './stretchKeyframes.js';

const ARM_MID_ROTATION_POSE = {
  pelvisPosition: [0, 40, 0],
  torsoRotation: [64, 0, 6],
  spineRotation: [0, 0, 22],
  rightArm: { direction: [100, 55], flexion: 60 },
  isEased: false,
};

export const LUNGE_STRETCH_MOTIONS = [
  {
    id: 'kneeling-hip-flexor-stretch',
    hasMat: true,
    basePose: {
      arms: HANDS_ON_HIPS,
      leftLeg: { target: [60, 0, 10] },
      rightLeg: { target: [-65, 9.5, 8], pitch: 160 },
      arcHeight: 1,
    },
    keyframes: buildStretchKeyframes(
      { pelvisPosition: [-8, 47, 0] },
      { pelvisPosition: [10, 42, 0], spineRotation: [-6] },
    ),
  },
  {
    id: 'half-split',
    hasMat: true,
    basePose: { ...QUADRUPED_POSE, rightLeg: { target: [86, 15, 8], pitch: -62 } },
    keyframes: buildStretchKeyframes(
      { torsoRotation: [12], arms: { direction: [25, 20], flexion: 15 } },
      {
        torsoRotation: [68],
        spineRotation: [20],
        headRotation: [-14],
        arms: { target: [48, 0, 22] },
      },
    ),
  },
  {
    id: 'worlds-greatest-stretch',
    hasMat: true,
    camera: { yaw: 18 },
    thumbnailKeyframeIndex: 3,
    basePose: {
      leftArm: { target: [45, 0, 10] },
      leftLeg: { target: [-83, 0, 8], pitch: 78 },
      rightLeg: { target: [50, 0, 28], yaw: 10, swivel: 26 },
    },
    keyframes: [
      {
        pelvisPosition: [0, 40, 0],
        torsoRotation: [71],
        headRotation: [-10],
        rightArm: { target: [54, 0, 12] },
        holdSec: 0.4,
      },
      {
        pelvisPosition: [0, 40, 0],
        torsoRotation: [84],
        spineRotation: [4, 0, -20],
        rightArm: { direction: [95, -23], flexion: 101, swivel: 86, fingerFlexionRatio: 1 },
        holdSec: 0.8,
      },
      ARM_MID_ROTATION_POSE,
      {
        pelvisPosition: [0, 40.1, 0],
        torsoRotation: [53, 0, 12],
        spineRotation: [0, 0, 62],
        headRotation: [0, 0, 25],
        rightArm: { direction: [127, 99], flexion: 3, roll: 80 },
        holdSec: 1.2,
      },
      ARM_MID_ROTATION_POSE,
    ],
  },
  {
    id: 'lizard-pose',
    hasMat: true,
    camera: { yaw: 46, pitch: 10 },
    basePose: {
      headRotation: [-22],
      rightLeg: { target: [48, 0, 32], yaw: 15, swivel: 46 },
      leftLeg: { target: [-91, 9.5, 8], pitch: 160 },
    },
    keyframes: buildStretchKeyframes(
      { pelvisPosition: [-3, 31, 0], torsoRotation: [62], arms: { target: [56, 0, 12] } },
      { pelvisPosition: [0.5, 26, 0], torsoRotation: [84], arms: { target: [71, 0, 11] } },
    ),
  },
  {
    id: 'pigeon-pose',
    hasMat: true,
    camera: { yaw: 42, pitch: 20 },
    basePose: {
      pelvisPosition: [0, 18, 0],
      rightLeg: { target: [-95.8, 9.5, 8], pitch: 160 },
      leftLeg: { target: [17.5, 3.5, -24.5], swivel: 51, yaw: -84, roll: 73 },
      arms: { target: [14, 3, 31], pitch: 20 },
    },
    keyframes: buildStretchKeyframes(
      { torsoRotation: [52], spineRotation: [-14], headRotation: [-10] },
      { torsoRotation: [46], spineRotation: [-34], headRotation: [-14] },
    ),
  },
];
