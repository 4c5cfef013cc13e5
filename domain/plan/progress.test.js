import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectCurrentPlan } from './progress.js';

function createTwoDayPlan(id, status = 'active') {
  const days = [1, 2].map((dayIndex) => ({ id: `${id}${dayIndex}`, dayIndex }));
  return { id, status, startDate: '2027-01-01', days };
}

test('nextDay is the first day not done', () => {
  assert.equal(selectCurrentPlan([createTwoDayPlan('a')], new Set(['a2'])).nextDay.dayIndex, 1);
});

test('of two active plans, the one with more days done is selected', () => {
  assert.equal(
    selectCurrentPlan([createTwoDayPlan('a'), createTwoDayPlan('b')], new Set(['b1'])).id,
    'b',
  );
});

test('of two active plans with equal progress, the lower id is selected', () => {
  assert.equal(
    selectCurrentPlan([createTwoDayPlan('b'), createTwoDayPlan('a')], new Set()).id,
    'a',
  );
});

test('a finished plan is selected when none is active', () => {
  const plans = [createTwoDayPlan('a', 'replaced'), createTwoDayPlan('b', 'finished')];
  assert.equal(selectCurrentPlan(plans, new Set(['b1', 'b2'])).id, 'b');
});

test('a replaced plan is never selected', () => {
  assert.equal(selectCurrentPlan([createTwoDayPlan('a', 'replaced')], new Set()), null);
});
