import { alternateSides } from '../alternateSides.js';
import { ARMS_BENT } from '../athleticPoses.js';
import {
  ARM_SWING_BACK,
  ARM_SWING_FORWARD,
  ELBOWS_WIDE,
  FIST,
  FORWARD_LUNGE_POSE,
  REVERSE_LUNGE_POSE,
  STANDING_POSE,
  WIDE_STANCE_POSE,
} from '../basePoses.js';

const KNEELING_LEG = { target: [-89, 0, 11], pitch: 78 };
const HALF_KNEELING_POSE = {
  pelvisPosition: [-44, 47.5, 0],
  torsoRotation: [4],
  rightLeg: KNEELING_LEG,
};

export const FULL_BODY_LUNGE_MOTIONS = [
  {
    id: 'reverse-lunge-knee-drive',
    basePose: { ...STANDING_POSE, durationSec: 0.45 },
    keyframes: alternateSides([
      { arcHeight: 11, durationSec: 0.9 },
      {
        ...REVERSE_LUNGE_POSE,
        torsoRotation: [22],
        headRotation: [-14],
        leftArm: ARM_SWING_BACK,
        rightArm: ARM_SWING_FORWARD,
      },
      {
        pelvisPosition: [-17, 80, 0],
        torsoRotation: [14],
        headRotation: [-8],
        rightLeg: { target: [-42, 14, 10], pitch: 68 },
        arms: ARMS_BENT,
        isEased: false,
      },
      {
        torsoRotation: [-2],
        spineRotation: [5],
        rightLeg: { target: [38, 45, 10], pitch: 30 },
        leftArm: ARM_SWING_FORWARD,
        rightArm: ARM_SWING_BACK,
        holdSec: 0.2,
        durationSec: 0.6,
      },
    ]),
  },
  {
    id: 'lunge-twist',
    camera: { yaw: 45 },
    thumbnailKeyframeIndex: 2,
    basePose: {
      ...STANDING_POSE,
      arms: { ...FIST, direction: [88, -15], flexion: 14 },
      durationSec: 0.6,
    },
    keyframes: alternateSides([
      { arcHeight: 10, durationSec: 0.95 },
      FORWARD_LUNGE_POSE,
      {
        ...FORWARD_LUNGE_POSE,
        torsoRotation: [2, 0, 10],
        spineRotation: [0, 0, 72],
        headRotation: [0, 0, 10],
        holdSec: 0.2,
      },
      { ...FORWARD_LUNGE_POSE, arcHeight: 10, durationSec: 0.95 },
    ]),
  },
  {
    id: 'lunge-overhead-reach',
    camera: { yaw: 26 },
    basePose: { ...STANDING_POSE, arcHeight: 11, durationSec: 1.1 },
    keyframes: alternateSides([
      { arms: { direction: [18, 15], flexion: 12, roll: 80 } },
      {
        ...REVERSE_LUNGE_POSE,
        spineRotation: [-4],
        headRotation: [-8],
        arms: { direction: [168, 70], flexion: 5, roll: 80 },
        holdSec: 0.3,
      },
    ]),
  },
  {
    id: 'side-lunge-floor-touch',
    camera: { yaw: 80 },
    basePose: {
      ...WIDE_STANCE_POSE,
      arms: { direction: [22, 60], flexion: 14, roll: 70 },
      durationSec: 0.85,
    },
    keyframes: alternateSides([
      {},
      {
        pelvisPosition: [-22, 54, 22],
        torsoRotation: [62, 6, 8],
        spineRotation: [4, 0, 30],
        headRotation: [-36, 0, -20],
        leftArm: { direction: [66, 14], flexion: 5 },
        rightArm: { direction: [70, 110], flexion: 12, swivel: 40 },
        holdSec: 0.15,
      },
    ]),
  },
  {
    id: 'surrender',
    camera: { yaw: 48 },
    hasMat: true,
    basePose: { ...STANDING_POSE, arms: ELBOWS_WIDE, durationSec: 0.8 },
    keyframes: alternateSides([
      { holdSec: 0.2, arcHeight: 11, durationSec: 1 },
      HALF_KNEELING_POSE,
      { pelvisPosition: [-46, 47.5, 0], legs: KNEELING_LEG, holdSec: 0.15 },
      {
        ...HALF_KNEELING_POSE,
        leftLeg: KNEELING_LEG,
        rightLeg: STANDING_POSE.legs,
        arcHeight: 11,
        durationSec: 1,
      },
    ]),
  },
];
