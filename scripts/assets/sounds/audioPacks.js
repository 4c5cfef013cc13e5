import {
  createBoxingBell,
  createBugle,
  createGlockenspiel,
  createMarimba,
  createSingingBowl,
  createSnare,
  createSquareWave,
  createWhistle,
  createWoodBlock,
} from './instruments.js';

// Pitches in hertz. A phone's speaker reproduces little below 500 Hz.
const C5 = 523.25;
const D5 = 587.33;
const E5 = 659.25;
const G5 = 783.99;
const A5 = 880;
const C6 = 1046.5;
const D6 = 1174.66;
const E6 = 1318.51;
const G6 = 1567.98;
const C7 = 2093;

/** Returns `[onsetSec, signal]` pairs that play `signals` in order, `intervalSec` apart. */
function createSequence(intervalSec, signals) {
  return signals.map((signal, index) => [index * intervalSec, signal]);
}

/** The notes of each sound, by `audioPackKey`. */
export const AUDIO_PACKS = {
  'drill-sergeant': {
    countdown: [[0, createSnare()]],
    start: [[0, createWhistle(0.3)]],
    rest: createSequence(0.15, [createWhistle(0.1), createWhistle(0.1)]),
    finish: [
      ...createSequence(
        0.14,
        [C5, E5, G5, E5, G5].map((pitch) => createBugle(pitch, 0.13)),
      ),
      ...createSequence(0.14, Array.from({ length: 6 }, createSnare)),
      [0.7, createBugle(C6, 0.65)],
    ],
  },
  cheerleader: {
    countdown: [[0, createGlockenspiel(E6, 0.06)]],
    start: createSequence(
      0.055,
      [C6, E6, G6, C7].map((pitch) => createGlockenspiel(pitch, 0.08)),
    ),
    rest: createSequence(
      0.11,
      [G6, C6].map((pitch) => createGlockenspiel(pitch, 0.09)),
    ),
    finish: createSequence(
      0.1,
      [G5, C6, E6, G6, E6, G6, C7].map((pitch) => createGlockenspiel(pitch, 0.25)),
    ),
  },
  'calm-coach': {
    countdown: [[0, createMarimba(G5, 0.06)]],
    start: createSequence(
      0.1,
      [G5, C6].map((pitch) => createMarimba(pitch, 0.1)),
    ),
    rest: createSequence(
      0.12,
      [G5, E5].map((pitch) => createMarimba(pitch, 0.1)),
    ),
    finish: createSequence(
      0.16,
      [C5, E5, G5, C6, E6].map((pitch) => createMarimba(pitch, 0.25)),
    ),
  },
  'boxing-trainer': {
    countdown: [[0, createWoodBlock(D6)]],
    start: createSequence(0.13, [createBoxingBell(0.1), createBoxingBell(0.1)]),
    rest: [[0, createBoxingBell(0.15)]],
    finish: createSequence(
      0.22,
      [0.25, 0.25, 0.4].map((decaySec) => createBoxingBell(decaySec)),
    ),
  },
  yogi: {
    countdown: [[0, createWoodBlock(E5)]],
    start: [[0, createSingingBowl(A5, 0.18)]],
    rest: [[0, createSingingBowl(D5, 0.18)]],
    finish: createSequence(
      0.25,
      [D5, A5, D6].map((pitch) => createSingingBowl(pitch, 0.5)),
    ),
  },
  robot: {
    countdown: [[0, createSquareWave(A5, 0.11)]],
    start: createSequence(
      0.07,
      [G5, C6, G6].map((pitch) => createSquareWave(pitch, 0.07)),
    ),
    rest: createSequence(
      0.08,
      [C6, G5, C5].map((pitch) => createSquareWave(pitch, 0.08)),
    ),
    finish: [
      ...createSequence(
        0.09,
        [C5, E5, G5, C6, G5, C6, E6, G6].map((pitch) => createSquareWave(pitch, 0.08)),
      ),
      [0.72, createSquareWave(C7, 0.4)],
    ],
  },
};
