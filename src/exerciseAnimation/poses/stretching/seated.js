import { buildStretchKeyframes } from './stretchKeyframes.js';

const UPRIGHT_SEATED_POSE = {
  pelvisPosition: [0, 10, 0],
  legs: { target: [93, 17.5, 8], pitch: -80 },
};
const SOLES_TOGETHER = { target: [42, 4, 1.5], roll: 62 };

export const SEATED_STRETCH_MOTIONS = [
  {
    id: 'butterfly-stretch',
    hasMat: true,
    camera: { yaw: 72, pitch: 18 },
    basePose: {
      ...UPRIGHT_SEATED_POSE,
      arms: { target: [33, 11, 8], swivel: 40, pitch: 45, yaw: -20, fingerFlexionRatio: 0.6 },
    },
    keyframes: buildStretchKeyframes(
      { torsoRotation: [4], legs: { ...SOLES_TOGETHER, swivel: 48 } },
      {
        torsoRotation: [18],
        spineRotation: [6],
        headRotation: [-12],
        legs: { ...SOLES_TOGETHER, swivel: 72 },
      },
    ),
  },
  {
    id: 'seated-forward-fold',
    hasMat: true,
    basePose: UPRIGHT_SEATED_POSE,
    keyframes: buildStretchKeyframes(
      { arms: { direction: [140], flexion: 5 } },
      {
        pelvisPosition: [0, 11, 0],
        torsoRotation: [36],
        spineRotation: [36],
        headRotation: [-4],
        arms: { direction: [144, -5], flexion: 53, roll: 60, fingerFlexionRatio: 0.5 },
      },
    ),
  },
  {
    id: 'seated-spinal-twist',
    hasMat: true,
    camera: { yaw: 22, pitch: 14 },
    basePose: {
      ...UPRIGHT_SEATED_POSE,
      rightLeg: { target: [50, 0, 5], swivel: -8 },
      rightArm: { target: [-22, 0, 18], yaw: 130 },
    },
    keyframes: buildStretchKeyframes(
      {
        torsoRotation: [-8],
        spineRotation: [6],
        leftArm: { direction: [83, -26], flexion: 107, swivel: 25, fingerFlexionRatio: 0.5 },
      },
      {
        torsoRotation: [-6],
        spineRotation: [4, 0, 62],
        headRotation: [0, 0, 45],
        leftArm: { direction: [57, -18], flexion: 107, swivel: 108, fingerFlexionRatio: 0.5 },
      },
    ),
  },
  {
    id: 'seated-straddle-side-reach',
    camera: { yaw: 88, pitch: 18 },
    basePose: { ...UPRIGHT_SEATED_POSE, legs: { target: [56.5, 16.5, 82.5], yaw: 53, pitch: -75 } },
    keyframes: buildStretchKeyframes(
      { arms: { direction: [85, 85], flexion: 8, swivel: 30 } },
      {
        pelvisPosition: [0, 11, 0],
        torsoRotation: [6, 12],
        spineRotation: [4, 42],
        leftArm: { direction: [195, 90], flexion: 35, swivel: 70, roll: 70 },
        rightArm: { direction: [106, 31], flexion: 52 },
      },
    ),
  },
];
