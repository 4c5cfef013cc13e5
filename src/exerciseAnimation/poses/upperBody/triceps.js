import { FOREARM_PLANK_POSE } from '../basePoses.js';

const DIP_SUPPORT_POSE = { arms: { target: [-34, 0, 20] }, legs: { target: [62, 0, 11] } };
const DIP_TOP_POSE = {
  pelvisPosition: [3, 36, 0],
  torsoRotation: [-66],
  spineRotation: [6],
  headRotation: [30],
};
const DIP_BOTTOM_POSE = {
  pelvisPosition: [0, 18, 0],
  torsoRotation: [-64],
  spineRotation: [10],
  headRotation: [28],
};
const ELBOWS_LIFTED_POSE = { pelvisPosition: [2.6, 31, 0], torsoRotation: [79], isEased: false };

export const TRICEPS_MOTIONS = [
  {
    id: 'floor-triceps-dip',
    hasMat: true,
    basePose: DIP_SUPPORT_POSE,
    keyframes: [DIP_TOP_POSE, DIP_BOTTOM_POSE],
  },
  {
    id: 'single-leg-triceps-dip',
    hasMat: true,
    basePose: { ...DIP_SUPPORT_POSE, rightLeg: { direction: [70], flexion: 4, pitch: 20 } },
    keyframes: [DIP_TOP_POSE, DIP_BOTTOM_POSE],
  },
  {
    id: 'sphinx-push-up',
    hasMat: true,
    basePose: { ...FOREARM_PLANK_POSE, arms: { target: [75, 0, 16] }, durationSec: 0.55 },
    keyframes: [
      {},
      ELBOWS_LIFTED_POSE,
      { pelvisPosition: [1.2, 36, 0], torsoRotation: [75.5] },
      ELBOWS_LIFTED_POSE,
    ],
  },
  {
    id: 'side-lying-triceps-press',
    hasMat: true,
    camera: { yaw: -24, pitch: 14 },
    basePose: {
      leftArm: { direction: [38, -58], flexion: 70, swivel: 56, roll: 90, fingerFlexionRatio: 0.6 },
      rightArm: { target: [48, 0, 21], swivel: 55 },
      leftLeg: { target: [-76, 4.5, -10], yaw: -90, roll: 85, swivel: -8 },
      rightLeg: { target: [-76, 14, 10], yaw: 90, roll: -80 },
      durationSec: 1,
    },
    keyframes: [
      {
        pelvisPosition: [0, 16.5, 0],
        torsoRotation: [83, 0, 90],
        spineRotation: [0, 2, -8],
        headRotation: [0, 4],
      },
      {
        pelvisPosition: [0, 16, 0],
        torsoRotation: [74, 0, 90],
        spineRotation: [0, 29, -18],
        headRotation: [0, 6],
      },
    ],
  },
];
