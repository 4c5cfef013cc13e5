import { SAMPLE_RATE } from './wav.js';

const LOUDNESS_WINDOW_SIZE = SAMPLE_RATE / 10;
const TARGET_RMS = 0.2;
const MAX_PEAK = 0.89;
const FADE_OUT_FRACTION = 0.25;

/** Returns the root mean square of the loudest 100 ms of `samples`. */
function getMaxRms(samples) {
  let energy = 0;
  let maxEnergy = 0;
  samples.forEach((sample, index) => {
    energy += sample ** 2 - (samples[index - LOUDNESS_WINDOW_SIZE] ?? 0) ** 2;
    maxEnergy = Math.max(maxEnergy, energy);
  });
  return Math.sqrt(maxEnergy / LOUDNESS_WINDOW_SIZE);
}

function normalizeLoudness(samples) {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = Math.min(TARGET_RMS / getMaxRms(samples), MAX_PEAK / peak);
  return samples.map((sample) => sample * gain);
}

// A clip that ends on a non-zero sample clicks.
function applyFadeOut(samples) {
  const fadeLength = samples.length * FADE_OUT_FRACTION;
  return samples.map(
    (sample, index) => sample * Math.min(1, (samples.length - 1 - index) / fadeLength),
  );
}

export function createSilence(durationSec) {
  return new Float64Array(Math.round(durationSec * SAMPLE_RATE));
}

/** Mixes `notes`, a list of `[onsetSec, signal]` pairs, into one clip of the target loudness. */
export function mixNotes(notes, durationSec) {
  const samples = createSilence(durationSec);
  for (const [onsetSec, signal] of notes) {
    const onsetIndex = Math.round(onsetSec * SAMPLE_RATE);
    for (let index = onsetIndex; index < samples.length; index += 1) {
      samples[index] += signal((index - onsetIndex) / SAMPLE_RATE);
    }
  }
  return normalizeLoudness(applyFadeOut(samples));
}
