export const DEFAULT_WEIGHT_KG = 70;

/** Rounds once, after the sum: rounding each item would lose up to 0.5 kcal an item. */
export function calculateCalories({ items, weightKg }) {
  const metSeconds = items.reduce((sum, { met, activeSec }) => sum + met * activeSec, 0);
  return Math.round((metSeconds * (weightKg ?? DEFAULT_WEIGHT_KG)) / 3600);
}
