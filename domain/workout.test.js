import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getWorkoutDurationSec, roundToMinutes } from './workout.js';

for (const [itemCount, restSec, expected] of [
  [12, 10, 470],
  [3, 10, 110],
  [3, 0, 90],
  [0, 10, 0],
]) {
  test(`${itemCount} items at 30/${restSec} last ${expected} s`, () => {
    assert.equal(getWorkoutDurationSec({ itemCount, workSec: 30, restSec }), expected);
  });
}

test('roundToMinutes rounds 110 s to 2', () => {
  assert.equal(roundToMinutes(110), 2);
});

test('roundToMinutes returns at least 1 for a positive duration', () => {
  assert.equal(roundToMinutes(20), 1);
});
