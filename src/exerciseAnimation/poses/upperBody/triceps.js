const DIP_SUPPORT_POSE = { arms: { target: [-34, 0, 20] }, legs: { target: [62, 0, 11] } };
const DIP_TOP_POSE = {
  pelvisPosition: [3, 36, 0],
  torsoRotation: [-66],
  spineRotation: [6],
  headRotation: [30],
};
const DIP_BOTTOM_POSE = {
  pelvisPosition: [0, 18, 0],
  torsoRotation: [-64],
  spineRotation: [10],
  headRotation: [28],
};

export const TRICEPS_MOTIONS = [
  {
    id: 'floor-triceps-dip',
    hasMat: true,
    basePose: DIP_SUPPORT_POSE,
    keyframes: [DIP_TOP_POSE, DIP_BOTTOM_POSE],
  },
];
