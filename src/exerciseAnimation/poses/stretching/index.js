export const STRETCHING_MOTIONS = [];
