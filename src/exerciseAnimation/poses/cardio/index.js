export const CARDIO_MOTIONS = [];
