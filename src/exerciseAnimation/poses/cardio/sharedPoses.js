export const FIST = { roll: 90, fingerFlexionRatio: 1 };
export const ARMS_BENT = { ...FIST, direction: [30], flexion: 88 };
export const ARMS_IN_GUARD = { ...FIST, direction: [92, -10], flexion: 128, swivel: 6 };
export const ARMS_AT_SIDES = { direction: [10, 88], flexion: 10, swivel: 80, roll: 60 };

// Orthodox stance: the left foot leads.
export const BOXING_STANCE_POSE = {
  pelvisPosition: [0, 85, 0],
  torsoRotation: [5, 0, 22],
  spineRotation: [5],
  headRotation: [-2, 0, -20],
  leftArm: { ...ARMS_IN_GUARD, direction: [96, 5], flexion: 116 },
  rightArm: ARMS_IN_GUARD,
  leftLeg: { target: [34, 0, 13], yaw: -12, swivel: 10 },
  rightLeg: { target: [-18, 0, 21], yaw: 35, pitch: 14 },
};
