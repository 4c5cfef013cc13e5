import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateCalories } from './calories.js';

const items = Array(12).fill({ met: 8, activeSec: 30 });

test('rounds once: 12 items of 30 s at MET 8 and 80 kg are 64 kcal', () => {
  assert.equal(calculateCalories({ items, weightKg: 80 }), 64);
});

test('uses 70 kg when weightKg is null', () => {
  assert.equal(calculateCalories({ items, weightKg: null }), 56);
});
