import { PRONE_POSE } from '../basePoses.js';

const MID_CURL_POSE = { legs: { direction: [-32], flexion: 56, pitch: 35 }, isEased: false };

export const PRONE_LEG_MOTIONS = [
  {
    id: 'prone-hamstring-curl',
    hasMat: true,
    thumbnailKeyframeIndex: 2,
    basePose: {
      ...PRONE_POSE,
      torsoRotation: [80],
      spineRotation: [-28],
      arms: { target: [68, 0, 12], fingerFlexionRatio: 1 },
      durationSec: 0.5,
    },
    keyframes: [
      { legs: { direction: [-12], flexion: 14, pitch: 45 } },
      MID_CURL_POSE,
      { legs: { direction: [-60], flexion: 112, pitch: 25 }, holdSec: 0.2 },
      MID_CURL_POSE,
    ],
  },
];
