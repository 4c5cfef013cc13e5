// Each exported function returns a signal: a function from the seconds since the note's onset to
// an amplitude. The mixer calls a signal once per sample, in order.
import { SAMPLE_RATE } from './wav.js';

// A partial above this frequency would alias.
const MAX_FREQUENCY_HZ = SAMPLE_RATE * 0.45;

function getSine(frequencyHz, timeSec) {
  return frequencyHz < MAX_FREQUENCY_HZ ? Math.sin(2 * Math.PI * frequencyHz * timeSec) : 0;
}

function getDecayEnvelope(timeSec, { attackSec = 0.002, decaySec }) {
  return Math.min(1, timeSec / attackSec) * Math.exp(-timeSec / decaySec);
}

function getSustainEnvelope(timeSec, { attackSec, durationSec, releaseSec }) {
  return Math.max(0, Math.min(1, timeSec / attackSec, (durationSec - timeSec) / releaseSec));
}

/** Returns white noise from a Park-Miller generator with a fixed seed. */
function createNoise() {
  const modulus = 2 ** 31 - 1;
  let state = 123456789;
  return () => {
    state = (state * 16807) % modulus;
    return (2 * state) / modulus - 1;
  };
}

/** `partials` holds `[frequencyRatio, gain]` pairs. Higher partials decay faster. */
function createStruckTone({ frequencyHz, partials, attackSec, decaySec }) {
  return (timeSec) =>
    partials.reduce((sum, [ratio, gain]) => {
      const envelope = getDecayEnvelope(timeSec, { attackSec, decaySec: decaySec / ratio ** 0.6 });
      return sum + gain * envelope * getSine(frequencyHz * ratio, timeSec);
    }, 0);
}

function createSustainedTone({ frequencyHz, harmonicGains, ...envelope }) {
  return (timeSec) =>
    getSustainEnvelope(timeSec, envelope) *
    harmonicGains.reduce(
      (sum, gain, index) => sum + gain * getSine(frequencyHz * (index + 1), timeSec),
      0,
    );
}

export function createMarimba(frequencyHz, decaySec) {
  const partials = [
    [1, 1],
    [3.93, 0.25],
  ];
  return createStruckTone({ frequencyHz, partials, attackSec: 0.004, decaySec });
}

export function createGlockenspiel(frequencyHz, decaySec) {
  const partials = [
    [1, 1],
    [2, 0.35],
    [2.76, 0.3],
  ];
  return createStruckTone({ frequencyHz, partials, decaySec });
}

export function createWoodBlock(frequencyHz) {
  const partials = [
    [1, 1],
    [1.58, 0.45],
    [2.41, 0.25],
  ];
  return createStruckTone({ frequencyHz, partials, decaySec: 0.04 });
}

export function createBoxingBell(decaySec) {
  const partials = [
    [1, 1],
    [1.007, 0.4],
    [2.32, 0.8],
    [3.01, 0.35],
    [4.17, 0.4],
  ];
  return createStruckTone({ frequencyHz: 1040, partials, decaySec });
}

// Each slightly detuned pair of partials produces a slow beat.
export function createSingingBowl(frequencyHz, decaySec) {
  const partials = [
    [1, 1],
    [1.006, 0.4],
    [2.71, 0.4],
    [2.72, 0.2],
    [5.15, 0.12],
  ];
  return createStruckTone({ frequencyHz, partials, attackSec: 0.012, decaySec });
}

export function createBugle(frequencyHz, durationSec) {
  return createSustainedTone({
    frequencyHz,
    harmonicGains: [1, 0.85, 0.6, 0.35, 0.2, 0.1],
    attackSec: 0.02,
    durationSec,
    releaseSec: durationSec * 0.4,
  });
}

export function createSquareWave(frequencyHz, durationSec) {
  return createSustainedTone({
    frequencyHz,
    harmonicGains: [1, 0, 1 / 3, 0, 1 / 5, 0, 1 / 7],
    attackSec: 0.004,
    durationSec,
    releaseSec: durationSec * 0.25,
  });
}

// The pea of a whistle modulates its frequency.
export function createWhistle(durationSec) {
  const carrierHz = 2500;
  const modulationHz = 42;
  const getNoise = createNoise();
  return (timeSec) => {
    const tone = Math.sin(2 * Math.PI * carrierHz * timeSec + 3 * getSine(modulationHz, timeSec));
    const envelope = getSustainEnvelope(timeSec, {
      attackSec: 0.012,
      durationSec,
      releaseSec: 0.04,
    });
    return envelope * (tone + 0.08 * getNoise());
  };
}

export function createSnare() {
  const getNoise = createNoise();
  return (timeSec) =>
    getDecayEnvelope(timeSec, { decaySec: 0.05 }) * (getNoise() + 0.6 * getSine(420, timeSec));
}
