export const SHOULDERS_DOWN_POSE = { spineRotation: [8], headRotation: [10] };
export const SHOULDERS_UP_POSE = { spineRotation: [42], headRotation: [14] };

export const ARMS_BY_EARS = { direction: [172], flexion: 4 };

export const LEGS_ON_FLOOR = { direction: [-5], pitch: 30 };
export const LEGS_LOW = { direction: [10], pitch: 35 };
export const LEGS_VERTICAL = { direction: [86], pitch: 30 };
export const LEGS_TABLETOP = { direction: [45], flexion: 90, pitch: 15 };
export const LEGS_TUCKED = { direction: [62], flexion: 112, pitch: 25 };
