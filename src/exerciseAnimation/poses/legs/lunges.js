import { HANDS_ON_HIPS, STANDING_POSE } from '../basePoses.js';

const REVERSE_LUNGE_POSE = {
  pelvisPosition: [-40, 50, 0],
  torsoRotation: [3],
  leftLeg: { target: [-92, 0, 10], pitch: 72 },
};

export const LUNGE_MOTIONS = [
  {
    id: 'lunge',
    basePose: { ...STANDING_POSE, arms: HANDS_ON_HIPS, arcHeight: 11, durationSec: 1 },
    keyframes: [{}, REVERSE_LUNGE_POSE, {}, { ...REVERSE_LUNGE_POSE, isMirrored: true }],
  },
];
