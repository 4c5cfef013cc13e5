import { PRONE_POSE } from '../basePoses.js';
import { buildStretchKeyframes } from './stretchKeyframes.js';

const DOWNWARD_DOG_POSE = {
  pelvisPosition: [-6.4, 75, 0],
  torsoRotation: [138],
  headRotation: [10],
  arms: { target: [62, 0, 19] },
  legs: { target: [-52, 0, 9], pitch: 22 },
};

export const PRONE_STRETCH_MOTIONS = [
  {
    id: 'cobra-stretch',
    hasMat: true,
    basePose: { ...PRONE_POSE, arms: { target: [39, 0, 22], swivel: 10 } },
    keyframes: buildStretchKeyframes(
      { spineRotation: [-14] },
      {
        pelvisPosition: [0, 12, 0],
        torsoRotation: [72],
        spineRotation: [-54],
        headRotation: [-14],
      },
    ),
  },
  {
    id: 'sphinx-pose',
    hasMat: true,
    basePose: {
      ...PRONE_POSE,
      pelvisPosition: [0, 10.4, 0],
      torsoRotation: [86],
      spineRotation: [-42],
      arms: { target: [67, 0, 16] },
      durationSec: 2,
    },
    keyframes: [{ headRotation: [-14] }, { spineRotation: [-44], headRotation: [-30] }],
  },
  {
    id: 'upward-dog',
    hasMat: true,
    basePose: {
      ...PRONE_POSE,
      arms: { target: [27, 0, 21], swivel: 10 },
      legs: { target: [-97, 9.5, 9], pitch: 156 },
    },
    keyframes: buildStretchKeyframes(
      { spineRotation: [-14] },
      {
        pelvisPosition: [-1, 19.5, 0],
        torsoRotation: [62],
        spineRotation: [-52],
        headRotation: [-28],
      },
    ),
  },
  {
    id: 'downward-dog',
    hasMat: true,
    basePose: { ...DOWNWARD_DOG_POSE, arcHeight: 6 },
    keyframes: buildStretchKeyframes(
      {
        pelvisPosition: [-4, 47, 0],
        torsoRotation: [85],
        headRotation: [-8],
        legs: { ...DOWNWARD_DOG_POSE.legs, pitch: 78 },
      },
      {},
    ),
  },
  {
    id: 'three-legged-dog',
    hasMat: true,
    basePose: DOWNWARD_DOG_POSE,
    keyframes: buildStretchKeyframes({}, { rightLeg: { direction: [0], pitch: 40 } }),
  },
];
