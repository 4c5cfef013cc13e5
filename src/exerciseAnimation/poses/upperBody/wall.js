// A wall is always on the -x side, so a figure that faces it has a `torsoRotation` yaw of 180
// and its outward `target` z is negative.
const FEET_FACING_WALL = { target: [-12, 0, -10], yaw: 180 };
const PALMS_ON_WALL = { yaw: 180, pitch: -90 };

export const WALL_MOTIONS = [
  {
    id: 'wall-push-up',
    camera: { yaw: 158 },
    wallX: -80,
    thumbnailKeyframeIndex: 0,
    basePose: {
      arms: { ...PALMS_ON_WALL, target: [-80, 122, -23], swivel: 35 },
      legs: FEET_FACING_WALL,
      arcHeight: 0.5,
      durationSec: 1,
    },
    keyframes: [
      { pelvisPosition: [-17.3, 89.1, 0], torsoRotation: [-12, 0, 180] },
      { pelvisPosition: [-35, 83.2, 0], torsoRotation: [-25, 0, 180] },
    ],
  },
  {
    id: 'wall-triceps-extension',
    camera: { yaw: 168 },
    wallX: -106,
    basePose: {
      arms: { ...PALMS_ON_WALL, target: [-106, 128, -13] },
      arcHeight: 1,
      durationSec: 1.1,
    },
    keyframes: [
      { pelvisPosition: [-33.2, 84, 0], torsoRotation: [-23.5, 0, 180], legs: FEET_FACING_WALL },
      {
        pelvisPosition: [-54.4, 80, 0],
        torsoRotation: [-36, 0, 180],
        legs: { ...FEET_FACING_WALL, pitch: 30 },
      },
    ],
  },
  {
    id: 'wall-angel',
    camera: { yaw: 60 },
    wallX: -12,
    thumbnailKeyframeIndex: 0,
    basePose: {
      pelvisPosition: [0, 9.5, 0],
      torsoRotation: [-3],
      headRotation: [4],
      legs: { target: [95, 15.5, 14], pitch: -65 },
      durationSec: 1.5,
    },
    keyframes: [
      { arms: { direction: [100, 98], flexion: 115, swivel: 11, roll: 90 } },
      { arms: { direction: [160, 100], flexion: 24, swivel: 68, roll: 90 } },
    ],
  },
];
