import { alternateSides } from '../alternateSides.js';
import { ARMS_BENT, JUMP_CROUCH_POSE } from '../athleticPoses.js';
import { ARMS_OUTSTRETCHED, FIST, STANDING_POSE } from '../basePoses.js';

const WOOD_CHOP_LEGS = { target: [12, 0, 30], yaw: 16, swivel: 10 };
const LANDING_LEGS = { ...STANDING_POSE.legs, target: [108, 0, 12] };
const FIRST_BACK_STEP_LEG = { ...STANDING_POSE.legs, target: [76, 0, 12] };
const SECOND_BACK_STEP_LEG = { ...STANDING_POSE.legs, target: [44, 0, 12] };

export const SWING_MOTIONS = [
  {
    id: 'wood-chop',
    camera: { yaw: 84 },
    thumbnailKeyframeIndex: 0,
    basePose: { legs: WOOD_CHOP_LEGS, holdSec: 0.1 },
    keyframes: [
      {
        pelvisPosition: [2, 88, -6],
        torsoRotation: [0, -3, -26],
        spineRotation: [-2, 0, -34],
        headRotation: [-12, 0, 10],
        arms: { ...FIST, direction: [134, -20], flexion: 14 },
        rightLeg: { ...WOOD_CHOP_LEGS, yaw: -28, pitch: 38, swivel: 0 },
        durationSec: 0.7,
      },
      {
        pelvisPosition: [-18, 64, 5],
        torsoRotation: [30, 4, 12],
        spineRotation: [6, 0, 32],
        headRotation: [-12],
        arms: { ...FIST, direction: [58, -17], flexion: 14 },
        durationSec: 0.9,
      },
    ],
  },
  {
    id: 'windmill',
    camera: { yaw: 88, pitch: 14 },
    basePose: {
      pelvisPosition: [0, 86.5, 0],
      arms: ARMS_OUTSTRETCHED,
      legs: { target: [12, 0, 37], yaw: 14 },
      durationSec: 0.95,
    },
    keyframes: alternateSides([
      {},
      {
        pelvisPosition: [-17, 78, 0],
        torsoRotation: [68, 16, 16],
        spineRotation: [0, 0, 54],
        headRotation: [-12, 10, -24],
        leftArm: { direction: [70, 46], flexion: 4 },
        holdSec: 0.15,
      },
    ]),
  },
  {
    id: 'skier-swing',
    camera: { yaw: 20 },
    basePose: { ...STANDING_POSE, durationSec: 0.6 },
    keyframes: [
      { arms: { ...FIST, direction: [104], flexion: 10 } },
      {
        pelvisPosition: [-20, 82, 0],
        torsoRotation: [66],
        spineRotation: [-4],
        headRotation: [-20],
        arms: { ...FIST, direction: [-32, -14], flexion: 8 },
      },
    ],
  },
  {
    id: 'broad-jump',
    camera: { yaw: 14 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...STANDING_POSE, durationSec: 0.35 },
    keyframes: [
      { holdSec: 0.15, durationSec: 0.55 },
      { ...JUMP_CROUCH_POSE, durationSec: 0.26 },
      {
        pelvisPosition: [37, 91, 0],
        torsoRotation: [24],
        headRotation: [-14],
        arms: { direction: [146, 10], flexion: 15, roll: 80 },
        legs: { ...STANDING_POSE.legs, pitch: 48 },
        durationSec: 0.18,
        isEased: false,
      },
      {
        pelvisPosition: [58, 106, 0],
        torsoRotation: [18],
        headRotation: [-10],
        arms: { direction: [120, 10], flexion: 20, roll: 80 },
        legs: { direction: [22, 6], flexion: 85, pitch: 15 },
        durationSec: 0.18,
        isEased: false,
      },
      {
        pelvisPosition: [74, 83, 0],
        torsoRotation: [22],
        headRotation: [-12],
        arms: { direction: [96, 10], flexion: 20, roll: 80 },
        legs: LANDING_LEGS,
        durationSec: 0.25,
        isEased: false,
      },
      {
        pelvisPosition: [76, 60, 0],
        torsoRotation: [38],
        headRotation: [-22],
        arms: { direction: [104, 10], flexion: 20, roll: 80 },
        legs: LANDING_LEGS,
        holdSec: 0.1,
        durationSec: 0.55,
      },
      { pelvisPosition: [96, 90, 0], legs: LANDING_LEGS },
      {
        pelvisPosition: [80, 88, 0],
        arms: ARMS_BENT,
        leftLeg: LANDING_LEGS,
        rightLeg: FIRST_BACK_STEP_LEG,
        isEased: false,
      },
      {
        pelvisPosition: [48, 88, 0],
        arms: ARMS_BENT,
        leftLeg: SECOND_BACK_STEP_LEG,
        rightLeg: FIRST_BACK_STEP_LEG,
        isEased: false,
      },
      {
        pelvisPosition: [16, 88, 0],
        arms: ARMS_BENT,
        leftLeg: SECOND_BACK_STEP_LEG,
        isEased: false,
      },
    ],
  },
];
