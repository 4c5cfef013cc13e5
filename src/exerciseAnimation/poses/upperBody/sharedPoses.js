// Poses that more than one family of upper-body motions uses.
export const PUSH_UP_BOTTOM_POSE = {
  pelvisPosition: [4, 21, 0],
  torsoRotation: [84],
  headRotation: [-10],
};
export const WIDE_PLANK_LEGS = { target: [-83, 0, 17], pitch: 78 };
