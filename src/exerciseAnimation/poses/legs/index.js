export const LEG_MOTIONS = [];
