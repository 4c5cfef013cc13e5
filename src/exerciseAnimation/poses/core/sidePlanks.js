import { HANDS_BEHIND_HEAD, SIDE_PLANK_POSE } from '../basePoses.js';

const ARM_VERTICAL = { direction: [104, 88], flexion: 3, roll: 80 };
const ARM_FORWARD_POSE = { rightArm: { direction: [72, 0], flexion: 60 }, isEased: false };

export const SIDE_PLANK_MOTIONS = [
  {
    id: 'side-plank',
    hasMat: true,
    camera: { yaw: -6 },
    basePose: { ...SIDE_PLANK_POSE, durationSec: 1.6 },
    keyframes: [{ pelvisPosition: [0.4, 31.5, 0], torsoRotation: [71, 0, 90] }, {}],
  },
  {
    id: 'knee-side-plank',
    hasMat: true,
    camera: { yaw: -24, pitch: 22 },
    basePose: {
      ...SIDE_PLANK_POSE,
      leftLeg: { target: [-57, 6, 49.5], swivel: 10, yaw: 145, roll: 90 },
      rightLeg: { target: [-57, 16, -49.5], swivel: -17, yaw: -145, roll: -90 },
      durationSec: 1.6,
    },
    keyframes: [
      { pelvisPosition: [1, 29, 0], torsoRotation: [67.5, 0, 90] },
      { pelvisPosition: [1.5, 27, 0], torsoRotation: [65, 0, 90] },
    ],
  },
  {
    id: 'side-plank-hip-dip',
    hasMat: true,
    camera: { yaw: -6 },
    basePose: { ...SIDE_PLANK_POSE, durationSec: 0.9 },
    keyframes: [
      { pelvisPosition: [-0.8, 36, 0], torsoRotation: [77, 0, 90] },
      { pelvisPosition: [2, 20, 0], torsoRotation: [57, 0, 90] },
    ],
  },
  {
    id: 'side-plank-reach-through',
    hasMat: true,
    camera: { yaw: -16, pitch: 6 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...SIDE_PLANK_POSE, durationSec: 0.7 },
    keyframes: [
      { rightArm: ARM_VERTICAL, headRotation: [0, 0, 30], holdSec: 0.2 },
      ARM_FORWARD_POSE,
      {
        pelvisPosition: [-1.5, 37, 0],
        torsoRotation: [80, 0, 86],
        spineRotation: [6, 0, -26],
        headRotation: [20, 0, 5],
        rightArm: {
          direction: [58, -62],
          flexion: 55,
          swivel: 108,
          pitch: -32,
          yaw: -10,
          fingerFlexionRatio: 0.5,
        },
        holdSec: 0.2,
      },
      ARM_FORWARD_POSE,
    ],
  },
  {
    id: 'star-plank',
    hasMat: true,
    camera: { yaw: -6 },
    basePose: {
      ...SIDE_PLANK_POSE,
      pelvisPosition: [-4.6, 44.5, 0],
      torsoRotation: [57, 0, 90],
      leftArm: { target: [44, 0, 0] },
      rightArm: { ...ARM_VERTICAL, direction: [114, 88] },
      durationSec: 1,
    },
    keyframes: [
      { rightLeg: { direction: [6, 90], flexion: 27 } },
      { rightLeg: { direction: [42, 90], pitch: 15 }, holdSec: 3 },
    ],
  },
  {
    id: 'side-plank-crunch',
    hasMat: true,
    camera: { yaw: -6 },
    basePose: { ...SIDE_PLANK_POSE, rightArm: HANDS_BEHIND_HEAD, durationSec: 0.9 },
    keyframes: [
      {},
      {
        headRotation: [8, 16],
        rightLeg: { direction: [55, 56], flexion: 131, swivel: 40, pitch: 25 },
        rightArm: {
          direction: [162, -8],
          flexion: 145,
          swivel: 43,
          roll: 90,
          fingerFlexionRatio: 0.9,
        },
        holdSec: 0.15,
      },
    ],
  },
];
