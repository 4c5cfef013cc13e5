import { STANDING_POSE } from '../basePoses.js';

const SQUAT_STANCE_POSE = {
  ...STANDING_POSE,
  pelvisPosition: [0, 90.4, 0],
  legs: { target: [12, 0, 19], yaw: 14, swivel: 10 },
};
const SQUAT_POSE = {
  pelvisPosition: [-23, 52, 0],
  torsoRotation: [40],
  spineRotation: [-10],
  headRotation: [-20],
};

export const SQUAT_MOTIONS = [
  {
    id: 'squat-reach',
    camera: { yaw: 48 },
    basePose: { ...SQUAT_STANCE_POSE, durationSec: 1, holdSec: 0.15 },
    keyframes: [
      { ...SQUAT_POSE, arms: { direction: [52, -8], flexion: 10, roll: 80 } },
      {
        pelvisPosition: [4, 94.5, 0],
        spineRotation: [-4],
        headRotation: [-10],
        arms: { direction: [164, 60], flexion: 5, roll: 80 },
        legs: { ...SQUAT_STANCE_POSE.legs, pitch: 26 },
      },
    ],
  },
];
