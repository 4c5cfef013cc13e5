import { ARMS_OUTSTRETCHED, HANDS_CLASPED, QUAD_STRETCH_LEG, STANDING_POSE } from '../basePoses.js';
import { buildStretchKeyframes } from './stretchKeyframes.js';

const WARRIOR_TWO_POSE = {
  pelvisPosition: [0, 62, 15.8],
  headRotation: [0, 0, 50],
  arms: ARMS_OUTSTRETCHED,
  leftLeg: { target: [12, 0, 55] },
  rightLeg: { target: [1.5, 0, 75], swivel: 74, yaw: 82 },
};

export const STANDING_YOGA_MOTIONS = [
  {
    id: 'triangle-pose',
    camera: { yaw: 88 },
    basePose: {
      pelvisPosition: [0, 82.2, 0],
      arms: ARMS_OUTSTRETCHED,
      leftLeg: { target: [12, 0, 45] },
      rightLeg: { target: [3, 0, 56.5], swivel: 40, yaw: 75 },
    },
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [0, 80.1, -10.2],
        torsoRotation: [0, 45],
        spineRotation: [0, 28],
        headRotation: [0, -6, -25],
        leftArm: { direction: [107, 90], flexion: 3 },
        rightArm: { direction: [71, 81], flexion: 3 },
      },
    ),
  },
  {
    id: 'extended-side-angle',
    camera: { yaw: 88 },
    basePose: WARRIOR_TWO_POSE,
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [0, 58.5, 14.3],
        torsoRotation: [0, 30],
        spineRotation: [0, 14],
        headRotation: [0, 0, -20],
        leftArm: { direction: [177, -4], flexion: 4, swivel: 60, roll: 70 },
        rightArm: { direction: [32, 9], flexion: 101, swivel: 84, fingerFlexionRatio: 0.5 },
      },
    ),
  },
  {
    id: 'reverse-warrior',
    camera: { yaw: 88 },
    basePose: WARRIOR_TWO_POSE,
    keyframes: buildStretchKeyframes(
      {},
      {
        torsoRotation: [0, -5],
        spineRotation: [0, -28],
        headRotation: [-10, 0, 30],
        rightArm: { direction: [171, 73], flexion: 22, swivel: 81, roll: 70 },
        leftArm: { direction: [49, 80], flexion: 33 },
      },
    ),
  },
  {
    id: 'tree-pose',
    camera: { yaw: 88 },
    basePose: {
      ...STANDING_POSE,
      pelvisPosition: [0, 90.8, -3],
      leftLeg: { target: [12, 0, 7], yaw: 4 },
      rightLeg: { target: [11.5, 62.5, -2.5], swivel: 74, pitch: 59, yaw: 5, roll: 86 },
    },
    keyframes: buildStretchKeyframes(
      { arms: HANDS_CLASPED },
      { arms: { direction: [167, -67], flexion: 56, swivel: 101, pitch: 36, yaw: 6, roll: 176 } },
    ),
  },
  {
    id: 'dancer-pose',
    basePose: { ...STANDING_POSE, pelvisPosition: [0, 90.8, -4] },
    keyframes: buildStretchKeyframes(
      {
        torsoRotation: [4],
        leftArm: { direction: [160], flexion: 4 },
        rightLeg: QUAD_STRETCH_LEG,
        rightArm: { direction: [-27], flexion: 35, fingerFlexionRatio: 0.7 },
      },
      {
        pelvisPosition: [-4, 90.6, -4],
        torsoRotation: [66],
        spineRotation: [-44],
        headRotation: [-16],
        leftArm: { direction: [136], flexion: 3 },
        rightLeg: { direction: [-72], flexion: 114, swivel: -8, pitch: 55 },
        rightArm: { direction: [-72], fingerFlexionRatio: 0.7 },
      },
    ),
  },
];
