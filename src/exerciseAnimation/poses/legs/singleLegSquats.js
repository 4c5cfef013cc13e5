import { alternateSides } from '../alternateSides.js';
import { ARMS_FORWARD, HANDS_CLASPED, STANDING_POSE } from '../basePoses.js';

const SUPPORT_LEG = { target: [12, 0, 5], yaw: 5 };
const CROSSED_LEG = { target: [26, 57, -17], roll: 75, swivel: 68 };
const COSSACK_BOTTOM_POSE = {
  pelvisPosition: [-16, 38, 33.5],
  torsoRotation: [32],
  spineRotation: [-6],
  headRotation: [-18],
};
const COSSACK_TOES_UP_POSE = {
  ...COSSACK_BOTTOM_POSE,
  leftLeg: { direction: [79, 68], flexion: 8, swivel: 48 },
  holdSec: 0.3,
  durationSec: 0.2,
};
const COSSACK_KEYFRAMES = [
  {},
  { ...COSSACK_BOTTOM_POSE, durationSec: 0.2 },
  COSSACK_TOES_UP_POSE,
  COSSACK_BOTTOM_POSE,
];

export const SINGLE_LEG_SQUAT_MOTIONS = [
  {
    id: 'cossack-squat',
    camera: { yaw: 86 },
    thumbnailKeyframeIndex: 2,
    basePose: {
      pelvisPosition: [0, 79, 0],
      arms: HANDS_CLASPED,
      legs: { target: [11, 0, 55], yaw: 28, swivel: 24 },
      durationSec: 1,
    },
    keyframes: alternateSides(COSSACK_KEYFRAMES),
  },
  {
    id: 'pistol-squat',
    basePose: { ...STANDING_POSE, rightLeg: SUPPORT_LEG, durationSec: 1.5 },
    keyframes: [
      { arms: ARMS_FORWARD, leftLeg: { direction: [38], flexion: 4 } },
      {
        pelvisPosition: [-20, 32, 0],
        torsoRotation: [34],
        spineRotation: [14],
        headRotation: [-30],
        arms: { direction: [134], flexion: 6 },
        leftLeg: { direction: [118], flexion: 4 },
      },
    ],
  },
  {
    id: 'skater-squat',
    basePose: { ...STANDING_POSE, leftLeg: SUPPORT_LEG, durationSec: 1.3 },
    keyframes: [
      { rightLeg: { direction: [-32], flexion: 80, pitch: 25 } },
      {
        pelvisPosition: [-22, 53, 0],
        torsoRotation: [48],
        spineRotation: [-6],
        headRotation: [-24],
        arms: { direction: [130], flexion: 6 },
        rightLeg: { direction: [-18], flexion: 102, pitch: 30 },
      },
    ],
  },
  {
    id: 'figure-four-squat',
    camera: { yaw: 62 },
    basePose: {
      arms: HANDS_CLASPED,
      leftLeg: SUPPORT_LEG,
      rightLeg: CROSSED_LEG,
      durationSec: 1.3,
    },
    keyframes: [
      { pelvisPosition: [-8, 86, 0], torsoRotation: [10], headRotation: [-6] },
      {
        pelvisPosition: [-25, 63, 0],
        torsoRotation: [38],
        spineRotation: [-8],
        headRotation: [-20],
        holdSec: 0.3,
      },
    ],
  },
];
