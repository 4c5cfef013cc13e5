import { alternateSides } from '../alternateSides.js';
import { HIGH_PLANK_POSE } from '../basePoses.js';

const MID_KNEE_DRIVE_POSE = {
  pelvisPosition: [-6, 53, 0],
  torsoRotation: [85, 0, 16],
  spineRotation: [4, 0, -16],
  leftLeg: { direction: [34], flexion: 104, pitch: 35 },
  isEased: false,
};
const PLANK_JACK_FLIGHT_POSE = {
  pelvisPosition: [-0.5, 47, 0],
  torsoRotation: [79],
  legs: { direction: [10, 64], flexion: 6 },
  isEased: false,
};

export const CARDIO_PLANK_MOTIONS = [
  {
    id: 'mountain-climber',
    hasMat: true,
    basePose: {
      ...HIGH_PLANK_POSE,
      pelvisPosition: [-1, 52, 0],
      torsoRotation: [83],
      spineRotation: [6],
      headRotation: [-14],
      rightLeg: { target: [-28, 6, 9], pitch: 85 },
      leftLeg: { target: [-80, 0, 8], pitch: 75 },
      durationSec: 0.4,
    },
    keyframes: [{ isMirrored: true }, {}],
  },
  {
    id: 'cross-body-mountain-climber',
    hasMat: true,
    camera: { yaw: 52, pitch: 8 },
    thumbnailKeyframeIndex: 6,
    basePose: { ...HIGH_PLANK_POSE, headRotation: [-28], durationSec: 0.25 },
    keyframes: alternateSides([
      { pelvisPosition: [-2, 47, 0], torsoRotation: [79] },
      MID_KNEE_DRIVE_POSE,
      {
        pelvisPosition: [-5, 50, 0],
        torsoRotation: [79.5, 0, 36],
        spineRotation: [8, 0, -36],
        leftLeg: { direction: [68, 18], flexion: 124, swivel: -20, pitch: 45 },
        holdSec: 0.25,
      },
      MID_KNEE_DRIVE_POSE,
    ]),
  },
  {
    id: 'plank-jack',
    hasMat: true,
    camera: { yaw: 24, pitch: 30 },
    thumbnailKeyframeIndex: 2,
    basePose: { ...HIGH_PLANK_POSE, durationSec: 0.2 },
    keyframes: [
      {},
      PLANK_JACK_FLIGHT_POSE,
      { legs: { target: [-80, 0, 34], pitch: 78 } },
      PLANK_JACK_FLIGHT_POSE,
    ],
  },
];
