export const FULL_BODY_MOTIONS = [];
