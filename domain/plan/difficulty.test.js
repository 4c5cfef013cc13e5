import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculatePlanWorkSec, listPlanWorkChanges } from './difficulty.js';

for (const [ratings, expected] of [
  [[], 30],
  [['easy', 'easy'], 35],
  [['easy', 'easy', 'easy'], 35],
  [['easy', 'right', 'easy'], 30],
  [['easy', 'easy', 'hard'], 30],
  [['easy', 'hard', 'easy'], 25],
  [['easy', null, 'easy'], 35],
  [Array(8).fill('easy'), 45],
  [Array(3).fill('hard'), 20],
]) {
  test(`ratings [${ratings}] give ${expected} s`, () => {
    assert.equal(calculatePlanWorkSec(ratings), expected);
  });
}

test('listPlanWorkChanges reports the rating that caused each change', () => {
  assert.deepEqual(listPlanWorkChanges(['easy', 'easy', 'right', 'hard']), [
    { workSec: 35, isRise: true, ratingIndex: 1 },
    { workSec: 30, isRise: false, ratingIndex: 3 },
  ]);
});
