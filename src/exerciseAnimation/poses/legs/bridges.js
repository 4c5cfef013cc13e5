import { alternateSides } from '../alternateSides.js';
import { SUPINE_POSE } from '../basePoses.js';

const BRIDGE_BOTTOM_POSE = { ...SUPINE_POSE, legs: { target: [54, 0, 11] } };
const BRIDGE_TOP_POSE = {
  pelvisPosition: [-8, 35, 0],
  torsoRotation: [-126],
  spineRotation: [4],
  headRotation: [44],
};
const MARCH_POSE = { rightLeg: { direction: [18], flexion: 90, pitch: 15 }, holdSec: 0.2 };
const HEEL_NEAR = { target: [54, 9.7, 11], pitch: -35 };
const HEEL_MIDWAY = { ...HEEL_NEAR, target: [71, 9.7, 11] };
const HEEL_FAR = { ...HEEL_NEAR, target: [88, 9.7, 11] };
const WALKOUT_FIRST_STEP_POSE = {
  pelvisPosition: [-6, 32, 0],
  torsoRotation: [-121],
  headRotation: [38],
  leftLeg: HEEL_NEAR,
  rightLeg: HEEL_MIDWAY,
};
const WALKOUT_SECOND_STEP_POSE = {
  pelvisPosition: [-4, 28, 0],
  torsoRotation: [-115],
  headRotation: [30],
  leftLeg: HEEL_FAR,
  rightLeg: HEEL_MIDWAY,
};

export const BRIDGE_MOTIONS = [
  {
    id: 'glute-bridge',
    hasMat: true,
    camera: { yaw: 10 },
    basePose: { ...BRIDGE_BOTTOM_POSE, durationSec: 1 },
    keyframes: [{}, { ...BRIDGE_TOP_POSE, holdSec: 0.4 }],
  },
  {
    id: 'single-leg-glute-bridge',
    hasMat: true,
    camera: { yaw: 10 },
    basePose: { ...BRIDGE_BOTTOM_POSE, durationSec: 1 },
    keyframes: [
      { rightLeg: { direction: [50], flexion: 3, pitch: 15 } },
      { ...BRIDGE_TOP_POSE, rightLeg: { direction: [2], flexion: 3, pitch: 15 }, holdSec: 0.4 },
    ],
  },
  {
    id: 'glute-bridge-march',
    hasMat: true,
    camera: { yaw: 10 },
    basePose: { ...BRIDGE_BOTTOM_POSE, ...BRIDGE_TOP_POSE, durationSec: 0.7 },
    keyframes: alternateSides([{}, MARCH_POSE]),
  },
  {
    id: 'hamstring-walkout',
    hasMat: true,
    camera: { yaw: 10 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...BRIDGE_BOTTOM_POSE, ...BRIDGE_TOP_POSE, durationSec: 0.55 },
    keyframes: [
      { legs: HEEL_NEAR, holdSec: 0.3 },
      WALKOUT_FIRST_STEP_POSE,
      WALKOUT_SECOND_STEP_POSE,
      {
        pelvisPosition: [-3, 25, 0],
        torsoRotation: [-111],
        headRotation: [24],
        legs: HEEL_FAR,
        holdSec: 0.3,
      },
      WALKOUT_SECOND_STEP_POSE,
      WALKOUT_FIRST_STEP_POSE,
    ],
  },
  {
    id: 'frog-pump',
    hasMat: true,
    camera: { yaw: 24, pitch: 28 },
    basePose: {
      ...SUPINE_POSE,
      legs: { target: [52, 4, 2], roll: 62, swivel: 58 },
      durationSec: 0.6,
    },
    keyframes: [
      {},
      {
        ...BRIDGE_TOP_POSE,
        pelvisPosition: [-6, 32, 0],
        torsoRotation: [-121],
        headRotation: [38],
        holdSec: 0.2,
      },
    ],
  },
];
