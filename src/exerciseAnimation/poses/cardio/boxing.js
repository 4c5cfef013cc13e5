import { ARMS_IN_GUARD, BOXING_STANCE_POSE } from './sharedPoses.js';

export const BOXING_MOTIONS = [
  {
    id: 'jab-cross',
    camera: { yaw: 20 },
    basePose: { ...BOXING_STANCE_POSE, durationSec: 0.26 },
    keyframes: [
      { holdSec: 0.25 },
      {
        pelvisPosition: [3, 85, 0],
        spineRotation: [5, 0, 20],
        headRotation: [-2, 0, -38],
        leftArm: { direction: [102, 36], flexion: 10, swivel: 30, fingerFlexionRatio: 1 },
        holdSec: 0.06,
      },
      { isEased: false, durationSec: 0.22 },
      {
        pelvisPosition: [7, 85, 0],
        torsoRotation: [8, 0, -8],
        spineRotation: [4, 0, -24],
        headRotation: [-4, 0, 30],
        leftArm: ARMS_IN_GUARD,
        rightArm: { direction: [104, 26], flexion: 10, swivel: 30, fingerFlexionRatio: 1 },
        rightLeg: { ...BOXING_STANCE_POSE.rightLeg, yaw: 0, pitch: 45 },
        holdSec: 0.08,
        durationSec: 0.3,
      },
    ],
  },
];
