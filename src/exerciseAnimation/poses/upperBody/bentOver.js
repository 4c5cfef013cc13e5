import { FIST, STANDING_POSE } from '../basePoses.js';

const BENT_OVER_POSE = {
  ...STANDING_POSE,
  pelvisPosition: [-18, 83, 0],
  torsoRotation: [62],
  spineRotation: [-6],
  headRotation: [-10],
  durationSec: 0.9,
};
const ARMS_HANGING = { ...FIST, direction: [58], flexion: 8 };
const MID_KICKBACK_POSE = {
  arms: { ...FIST, direction: [6, 90], flexion: 44, swivel: 7 },
  isEased: false,
};

export const BENT_OVER_MOTIONS = [
  {
    id: 'bent-over-row',
    camera: { yaw: 20 },
    basePose: BENT_OVER_POSE,
    keyframes: [
      { arms: ARMS_HANGING },
      { arms: { ...FIST, direction: [14, 40], flexion: 116, swivel: 14 }, holdSec: 0.3 },
    ],
  },
  {
    id: 'bent-over-reverse-fly',
    camera: { yaw: 58 },
    basePose: BENT_OVER_POSE,
    keyframes: [
      { arms: { ...ARMS_HANGING, flexion: 20, swivel: 70 } },
      { arms: { ...FIST, direction: [86, 90], flexion: 20, swivel: 70 }, holdSec: 0.3 },
    ],
  },
  {
    id: 'triceps-kickback',
    thumbnailKeyframeIndex: 2,
    basePose: { ...BENT_OVER_POSE, durationSec: 0.4 },
    keyframes: [
      { arms: { ...FIST, direction: [26, 14], flexion: 96, swivel: 7 } },
      MID_KICKBACK_POSE,
      { arms: { ...FIST, direction: [21, 163], flexion: 4, swivel: 7 }, holdSec: 0.3 },
      MID_KICKBACK_POSE,
    ],
  },
];
