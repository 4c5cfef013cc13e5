import { HANDS_CLASPED } from '../basePoses.js';

// `leftZ` and `rightZ` are the world z of each foot; the pelvis stays midway between them.
function createLateralStepPose(leftZ, rightZ) {
  return {
    pelvisPosition: [-20, 59, (leftZ + rightZ) / 2],
    leftLeg: { target: [12, 0, -leftZ], yaw: 14, swivel: 18 },
    rightLeg: { target: [12, 0, rightZ], yaw: 14, swivel: 18 },
  };
}

// `leftX` and `rightX` are the world x of each foot; the heel of the rear foot is raised.
function createDuckStepPose(leftX, rightX) {
  return {
    pelvisPosition: [(leftX + rightX) / 2 - 26, 48, 0],
    leftLeg: { target: [leftX, 0, 16], yaw: 14, swivel: 12, pitch: leftX < rightX ? 42 : 0 },
    rightLeg: { target: [rightX, 0, 16], yaw: 14, swivel: 12, pitch: rightX < leftX ? 42 : 0 },
  };
}

export const SQUAT_WALK_MOTIONS = [
  {
    id: 'lateral-squat-walk',
    camera: { yaw: 84 },
    basePose: {
      torsoRotation: [36],
      spineRotation: [-10],
      headRotation: [-18],
      arms: HANDS_CLASPED,
      durationSec: 0.5,
    },
    keyframes: [
      createLateralStepPose(-42, -14),
      createLateralStepPose(-42, 14),
      createLateralStepPose(-14, 14),
      createLateralStepPose(-14, 42),
      createLateralStepPose(14, 42),
      createLateralStepPose(-14, 42),
      createLateralStepPose(-14, 14),
      createLateralStepPose(-42, 14),
    ],
  },
  {
    id: 'duck-walk',
    camera: { yaw: 20 },
    basePose: {
      torsoRotation: [28],
      spineRotation: [-10],
      headRotation: [-12],
      arms: HANDS_CLASPED,
      arcHeight: 4,
      durationSec: 0.6,
    },
    keyframes: [
      createDuckStepPose(0, 0),
      createDuckStepPose(32, 0),
      createDuckStepPose(32, 64),
      createDuckStepPose(64, 64),
      createDuckStepPose(32, 64),
      createDuckStepPose(32, 0),
    ],
  },
];
