import { HANDS_ON_HIPS_POSE, STANDING_POSE } from '../basePoses.js';
import { buildStretchKeyframes } from './stretchKeyframes.js';

export const UPPER_BODY_STRETCH_MOTIONS = [
  {
    id: 'side-bend',
    camera: { yaw: 88 },
    basePose: HANDS_ON_HIPS_POSE,
    keyframes: buildStretchKeyframes(
      { leftArm: { direction: [90, 90], flexion: 10, swivel: 30 } },
      {
        pelvisPosition: [0, 89.5, -4],
        torsoRotation: [0, 3],
        spineRotation: [0, 30],
        leftArm: { direction: [195, 90], flexion: 40, swivel: 70, roll: 70 },
      },
    ),
  },
  {
    id: 'cross-body-shoulder-stretch',
    camera: { yaw: 104 },
    basePose: STANDING_POSE,
    keyframes: buildStretchKeyframes(
      { leftArm: { direction: [60, 10], flexion: 8 } },
      {
        headRotation: [0, 0, -15],
        leftArm: { direction: [86, -70], flexion: 4, roll: 80 },
        rightArm: {
          direction: [104, -8],
          flexion: 122,
          swivel: -16,
          roll: 80,
          fingerFlexionRatio: 1,
        },
      },
    ),
  },
  {
    id: 'overhead-triceps-stretch',
    camera: { yaw: -80 },
    basePose: STANDING_POSE,
    keyframes: buildStretchKeyframes(
      { arms: { direction: [160, 70], flexion: 15, swivel: 40 } },
      {
        spineRotation: [0, -5],
        headRotation: [12],
        rightArm: { direction: [119, -134], flexion: 137, swivel: 108 },
        leftArm: { direction: [153, -93], flexion: 93, swivel: 108, fingerFlexionRatio: 0.6 },
      },
    ),
  },
  {
    id: 'chest-opener',
    camera: { yaw: -12 },
    basePose: STANDING_POSE,
    keyframes: buildStretchKeyframes(
      { arms: { direction: [25, -144], flexion: 52, swivel: 15, fingerFlexionRatio: 1, roll: 80 } },
      {
        spineRotation: [-14],
        headRotation: [-10],
        arms: { direction: [58, -164], flexion: 4, swivel: 30, fingerFlexionRatio: 1, roll: 80 },
      },
    ),
  },
  {
    id: 'neck-side-stretch',
    camera: { yaw: 88 },
    basePose: STANDING_POSE,
    keyframes: buildStretchKeyframes(
      {
        rightArm: {
          direction: [164, -57],
          flexion: 91,
          swivel: 96,
          pitch: -28,
          yaw: -6,
          roll: 167,
          fingerFlexionRatio: 0.3,
        },
      },
      {
        spineRotation: [0, 3],
        headRotation: [0, 34],
        rightArm: {
          direction: [170, 14],
          flexion: 107,
          swivel: 83,
          pitch: -21,
          yaw: -3,
          roll: 168,
          fingerFlexionRatio: 0.3,
        },
        leftArm: { direction: [18, 90], flexion: 2 },
      },
    ),
  },
];
