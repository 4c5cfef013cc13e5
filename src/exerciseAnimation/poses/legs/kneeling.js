import { ARMS_FORWARD, HANDS_ON_HIPS, QUADRUPED_POSE } from '../basePoses.js';

const STRAIGHT_LEG = { flexion: 2, pitch: 30 };
const OUTER_ARC_POSE = { rightLeg: { ...STRAIGHT_LEG, direction: [42, 134] }, isEased: false };
const INNER_ARC_POSE = { rightLeg: { ...STRAIGHT_LEG, direction: [40, -140] }, isEased: false };
const TALL_KNEELING_POSE = {
  pelvisPosition: [0, 47.2, 0],
  legs: { target: [-55, 9.5, 10], pitch: 160 },
};

export const KNEELING_MOTIONS = [
  {
    id: 'donkey-kick',
    hasMat: true,
    basePose: QUADRUPED_POSE,
    keyframes: [{}, { rightLeg: { direction: [-60], flexion: 90 }, holdSec: 0.2 }],
  },
  {
    id: 'fire-hydrant',
    hasMat: true,
    camera: { yaw: -46, pitch: 16 },
    basePose: QUADRUPED_POSE,
    keyframes: [
      {},
      { leftLeg: { direction: [50, 84], flexion: 108, swivel: 66, pitch: 40 }, holdSec: 0.3 },
    ],
  },
  {
    id: 'straight-leg-kickback',
    hasMat: true,
    basePose: QUADRUPED_POSE,
    keyframes: [
      { rightLeg: { ...STRAIGHT_LEG, direction: [12] } },
      { rightLeg: { ...STRAIGHT_LEG, direction: [-20] }, holdSec: 0.2 },
    ],
  },
  {
    id: 'rainbow-kick',
    hasMat: true,
    camera: { yaw: -72, pitch: 12 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...QUADRUPED_POSE, headRotation: [-24], durationSec: 0.45 },
    keyframes: [
      { rightLeg: { ...STRAIGHT_LEG, direction: [44, 68] }, holdSec: 0.15 },
      OUTER_ARC_POSE,
      INNER_ARC_POSE,
      { rightLeg: { ...STRAIGHT_LEG, direction: [32, -62] }, holdSec: 0.15 },
      INNER_ARC_POSE,
      OUTER_ARC_POSE,
    ],
  },
  {
    id: 'kneeling-hip-thrust',
    hasMat: true,
    thumbnailKeyframeIndex: 0,
    basePose: { ...TALL_KNEELING_POSE, arms: HANDS_ON_HIPS, arcHeight: 4.6, durationSec: 0.9 },
    keyframes: [
      { pelvisPosition: [-32, 32.4, 0], torsoRotation: [30], headRotation: [-16] },
      { holdSec: 0.4 },
    ],
  },
  {
    id: 'reverse-nordic',
    hasMat: true,
    basePose: { ...TALL_KNEELING_POSE, arms: ARMS_FORWARD, arcHeight: 2, durationSec: 1.6 },
    keyframes: [
      {},
      {
        pelvisPosition: [-24, 39.6, 0],
        torsoRotation: [-35],
        headRotation: [14],
        arms: { ...ARMS_FORWARD, direction: [58] },
      },
    ],
  },
];
