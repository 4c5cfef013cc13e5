import { addScaledVector } from '../../math/vector.js';
import { alternateSides } from '../alternateSides.js';

const BEAR_CRAWL_POSE = {
  pelvisPosition: [0, 58, 0],
  torsoRotation: [96],
  headRotation: [-28],
  arms: { target: [46, 0, 17] },
  legs: { target: [-38, 0, 12], pitch: 68 },
};
const LATERAL_BEAR_CRAWL_POSE = {
  ...BEAR_CRAWL_POSE,
  arms: { target: [46, 0, 12] },
  legs: { ...BEAR_CRAWL_POSE.legs, target: [-38, 0, 20] },
};
const CRAB_WALK_POSE = {
  pelvisPosition: [3, 31, 0],
  torsoRotation: [-63],
  spineRotation: [6],
  headRotation: [36],
  arms: { target: [-38, 0, 20], yaw: 70 },
  legs: { target: [56, 0, 12] },
};
const CRAB_REACH_MID_POSE = {
  pelvisPosition: [4, 39, 0],
  torsoRotation: [-64],
  spineRotation: [0, 0, 22],
  headRotation: [20],
  leftArm: { direction: [110, -10], flexion: 60, swivel: 30 },
  isEased: false,
};
const KICK_THROUGH_TURN_POSE = {
  pelvisPosition: [2, 54, -4],
  torsoRotation: [77, 0, 45],
  rightArm: { direction: [70, 20], flexion: 100, swivel: 40 },
  leftLeg: { direction: [46], flexion: 130, pitch: 25 },
  rightLeg: { ...BEAR_CRAWL_POSE.legs, yaw: 40, pitch: 40, swivel: 15 },
  isEased: false,
};
const KICK_THROUGH_EXTENDED_POSE = {
  pelvisPosition: [2, 28, 2],
  torsoRotation: [40, -12, 90],
  headRotation: [8, 20],
  rightArm: { direction: [70, -10], flexion: 130, swivel: 75, fingerFlexionRatio: 1 },
  leftLeg: { direction: [82], flexion: 4, pitch: 35 },
  rightLeg: { ...BEAR_CRAWL_POSE.legs, yaw: 95, pitch: 0, swivel: 50 },
};
const KICK_THROUGH_FLEXED_POSE = {
  ...KICK_THROUGH_EXTENDED_POSE,
  pelvisPosition: [2, 41, -2],
  torsoRotation: [56, -6, 78],
  leftLeg: { direction: [66], flexion: 112, pitch: 25 },
  isEased: false,
};

// Each entry is the position, in multiples of `stepVector`, of the two diagonal limb pairs:
// [right arm and left leg, left arm and right leg].
const FORWARD_STEP_COUNT_PAIRS = [
  [0, 0],
  [1, 0],
  [1, 2],
  [3, 2],
  [3, 3],
  [3, 2],
  [1, 2],
  [1, 0],
];
const LATERAL_STEP_COUNT_PAIRS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [2, 1],
  [2, 2],
  [2, 1],
  [1, 1],
  [1, 0],
];

function translateLimb(limbPose, stepVector, stepCount) {
  return { ...limbPose, target: addScaledVector(limbPose.target, stepVector, stepCount) };
}

function buildCrawlKeyframes({ pelvisPosition, arms, legs }, stepCountPairs, stepVector) {
  // The z of a limb target is positive outward, so it is negated for the left limbs.
  const [stepX, stepY, stepZ] = stepVector;
  const leftStepVector = [stepX, stepY, -stepZ];
  return stepCountPairs.map(([firstStepCount, secondStepCount]) => ({
    pelvisPosition: addScaledVector(
      pelvisPosition,
      stepVector,
      (firstStepCount + secondStepCount) / 2,
    ),
    rightArm: translateLimb(arms, stepVector, firstStepCount),
    leftLeg: translateLimb(legs, leftStepVector, firstStepCount),
    leftArm: translateLimb(arms, leftStepVector, secondStepCount),
    rightLeg: translateLimb(legs, stepVector, secondStepCount),
  }));
}

export const CRAWL_MOTIONS = [
  {
    id: 'bear-crawl',
    camera: { yaw: 8, pitch: 4 },
    basePose: { ...BEAR_CRAWL_POSE, durationSec: 0.55 },
    keyframes: buildCrawlKeyframes(BEAR_CRAWL_POSE, FORWARD_STEP_COUNT_PAIRS, [21, 0, 0]),
  },
  {
    id: 'lateral-bear-crawl',
    camera: { yaw: 52, pitch: 6 },
    basePose: { ...LATERAL_BEAR_CRAWL_POSE, durationSec: 0.45 },
    keyframes: buildCrawlKeyframes(LATERAL_BEAR_CRAWL_POSE, LATERAL_STEP_COUNT_PAIRS, [0, 0, 26]),
  },
  {
    id: 'crab-walk',
    basePose: { ...CRAB_WALK_POSE, durationSec: 0.55 },
    keyframes: buildCrawlKeyframes(CRAB_WALK_POSE, FORWARD_STEP_COUNT_PAIRS, [16, 0, 0]),
  },
  {
    id: 'crab-toe-touch',
    hasMat: true,
    basePose: { ...CRAB_WALK_POSE, durationSec: 0.65 },
    keyframes: alternateSides([
      {},
      {
        pelvisPosition: [0, 27, 0],
        torsoRotation: [-52],
        spineRotation: [14, 0, 30],
        headRotation: [16, 0, -20],
        leftArm: { direction: [88, 12], flexion: 4 },
        rightLeg: { direction: [104, -4], flexion: 22 },
        holdSec: 0.1,
      },
    ]),
  },
  {
    id: 'crab-reach',
    hasMat: true,
    thumbnailKeyframeIndex: 2,
    basePose: { ...CRAB_WALK_POSE, durationSec: 0.6 },
    keyframes: alternateSides([
      { pelvisPosition: [0, 21, 0], torsoRotation: [-44], headRotation: [26], holdSec: 0.2 },
      CRAB_REACH_MID_POSE,
      {
        pelvisPosition: [6, 57, 2],
        torsoRotation: [-72, 0, 14],
        spineRotation: [-6, 0, 48],
        headRotation: [0, 12, 30],
        leftArm: { direction: [196, 90], flexion: 36, swivel: 70, roll: 70 },
        holdSec: 0.5,
      },
      CRAB_REACH_MID_POSE,
    ]),
  },
  {
    id: 'kick-through',
    camera: { yaw: -32, pitch: 10 },
    thumbnailKeyframeIndex: 3,
    basePose: { ...BEAR_CRAWL_POSE, durationSec: 0.28 },
    keyframes: [
      { holdSec: 0.2 },
      KICK_THROUGH_TURN_POSE,
      KICK_THROUGH_FLEXED_POSE,
      { ...KICK_THROUGH_EXTENDED_POSE, holdSec: 0.3 },
      KICK_THROUGH_FLEXED_POSE,
      KICK_THROUGH_TURN_POSE,
    ],
  },
];
