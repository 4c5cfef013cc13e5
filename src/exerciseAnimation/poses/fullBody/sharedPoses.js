export const PUSH_UP_BOTTOM_POSE = {
  pelvisPosition: [4, 21, 0],
  torsoRotation: [84],
  headRotation: [-10],
};
