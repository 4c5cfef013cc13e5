import { normalizeTypedText } from './normalize.js';

export const WEIGHT_KG = { min: 30, max: 250 };

const WEIGHT_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:kgs?|kilos?|kilograms?)?\.?$/i;

/** Returns `{ weightKg }`, which is null for blank `text`, or `{ error }`. */
export function parseWeightKg(text) {
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === '') return { weightKg: null };
  const weightKg = Number(WEIGHT_PATTERN.exec(normalizedText)?.[1].replace(',', '.'));
  if (weightKg >= WEIGHT_KG.min && weightKg <= WEIGHT_KG.max) return { weightKg };
  return { error: `Enter a weight from ${WEIGHT_KG.min} to ${WEIGHT_KG.max} kg.` };
}
