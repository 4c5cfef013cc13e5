import { SUPINE_POSE } from '../basePoses.js';
import { buildStretchKeyframes } from './stretchKeyframes.js';

export const SUPINE_STRETCH_MOTIONS = [
  {
    id: 'knees-to-chest',
    hasMat: true,
    basePose: SUPINE_POSE,
    keyframes: buildStretchKeyframes(
      {
        legs: { direction: [45], flexion: 115, pitch: 25 },
        arms: { direction: [49, -1], flexion: 48, swivel: 23, roll: 80, fingerFlexionRatio: 0.6 },
      },
      {
        pelvisPosition: [-1, 15, 0],
        torsoRotation: [-106],
        spineRotation: [16],
        legs: { direction: [62], flexion: 135, pitch: 30 },
        arms: { direction: [63, -1], flexion: 83, swivel: 30, roll: 80, fingerFlexionRatio: 0.6 },
      },
    ),
  },
  {
    id: 'supine-twist',
    hasMat: true,
    camera: { yaw: 30, pitch: 42 },
    basePose: {
      ...SUPINE_POSE,
      arms: { target: [-42, 0, 70], yaw: 88, swivel: -10 },
      legs: { direction: [38], flexion: 105, pitch: 25 },
    },
    keyframes: buildStretchKeyframes(
      {},
      {
        pelvisPosition: [0, 16, 0],
        torsoRotation: [-98, 0, 72],
        spineRotation: [0, 0, -70],
        headRotation: [8, 0, -35],
        rightLeg: { direction: [36, 35], flexion: 107, swivel: 11, pitch: 25 },
        leftLeg: { direction: [39, -42], flexion: 100, swivel: -13, pitch: 25 },
      },
    ),
  },
  {
    id: 'figure-four-stretch',
    hasMat: true,
    camera: { yaw: -32, pitch: 22 },
    basePose: SUPINE_POSE,
    keyframes: buildStretchKeyframes(
      { leftLeg: { direction: [69, -29], flexion: 119, swivel: 74 } },
      {
        rightLeg: { direction: [44], flexion: 95, pitch: 15 },
        leftLeg: { direction: [103, -27], flexion: 119, swivel: 74 },
        rightArm: { direction: [26, -2], flexion: 37, swivel: 48, fingerFlexionRatio: 0.6 },
        leftArm: { direction: [31, -37], flexion: 29, swivel: 31, fingerFlexionRatio: 0.6 },
      },
    ),
  },
  {
    id: 'happy-baby',
    hasMat: true,
    camera: { yaw: 24, pitch: 18 },
    basePose: {
      ...SUPINE_POSE,
      pelvisPosition: [-1, 15, 0],
      torsoRotation: [-106],
      spineRotation: [16],
    },
    keyframes: buildStretchKeyframes(
      {
        legs: { direction: [92, 18], flexion: 114, swivel: 29 },
        arms: { direction: [63, 13], roll: 80, fingerFlexionRatio: 0.5 },
      },
      {
        legs: { direction: [103, 23], flexion: 102, swivel: 36 },
        arms: { direction: [74, 20], roll: 80, fingerFlexionRatio: 0.5 },
      },
    ),
  },
  {
    id: 'lying-hamstring-stretch',
    hasMat: true,
    basePose: {
      ...SUPINE_POSE,
      leftLeg: { direction: [-5], pitch: 20 },
      leftArm: { direction: [41, -30], flexion: 31, roll: 80, fingerFlexionRatio: 0.6 },
      rightArm: { direction: [36, 1], flexion: 44, roll: 80, fingerFlexionRatio: 0.6 },
    },
    keyframes: buildStretchKeyframes(
      { rightLeg: { direction: [58], flexion: 85, pitch: 10 } },
      { rightLeg: { direction: [100], flexion: 4 } },
    ),
  },
];
