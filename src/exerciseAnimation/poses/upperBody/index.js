export const UPPER_BODY_MOTIONS = [];
