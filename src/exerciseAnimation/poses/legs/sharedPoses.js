export const SUMO_LEGS = { target: [9, 0, 48], yaw: 45, swivel: 35 };

export const SUMO_BOTTOM_POSE = {
  pelvisPosition: [-10, 54, 0],
  torsoRotation: [14],
  headRotation: [-10],
};
export const SIDE_LEG_RAISE_POSE = {
  pelvisPosition: [0, 91, -8],
  torsoRotation: [0, -9],
  spineRotation: [0, 6],
  rightLeg: { direction: [34, 90], flexion: 2 },
};
