// Poses that more than one family of upper-body motions uses.
export const WIDE_PLANK_LEGS = { target: [-83, 0, 17], pitch: 78 };
