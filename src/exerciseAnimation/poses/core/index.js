export const CORE_MOTIONS = [];
