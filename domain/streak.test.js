import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateStreak } from './streak.js';

// Midnight does not exist in this zone on 2025-09-07.
process.env.TZ = 'America/Santiago';

const FIVE_DAYS = ['2025-06-06', '2025-06-07', '2025-06-08', '2025-06-09', '2025-06-10'];

function getCurrentStreak(completedDates, currentDate) {
  return calculateStreak({ completedDates, currentDate }).current;
}

test('is 0 without sessions', () => {
  assert.deepEqual(calculateStreak({ completedDates: [], currentDate: '2025-06-10' }), {
    current: 0,
    best: 0,
    lastDay: null,
  });
});

test('rises once for two sessions on one date', () => {
  assert.equal(getCurrentStreak(['2025-06-10', '2025-06-10'], '2025-06-10'), 1);
});

test('continues across a daylight-saving change', () => {
  assert.equal(getCurrentStreak(['2025-09-07', '2025-09-08'], '2025-09-08'), 2);
});

test('is kept while lastDay is yesterday', () => {
  assert.equal(getCurrentStreak(FIVE_DAYS, '2025-06-11'), 5);
});

test('is 0 once lastDay is before yesterday', () => {
  assert.equal(getCurrentStreak(FIVE_DAYS, '2025-06-12'), 0);
});

test('restarts at 1 after a missed day and keeps best', () => {
  assert.deepEqual(
    calculateStreak({ completedDates: [...FIVE_DAYS, '2025-06-12'], currentDate: '2025-06-12' }),
    { current: 1, best: 5, lastDay: '2025-06-12' },
  );
});

test('is unchanged by a session on an earlier date after a flight west', () => {
  assert.deepEqual(
    calculateStreak({ completedDates: [...FIVE_DAYS, '2025-06-09'], currentDate: '2025-06-09' }),
    { current: 5, best: 5, lastDay: '2025-06-10' },
  );
});

test('ignores a date more than two days ahead', () => {
  assert.equal(getCurrentStreak([...FIVE_DAYS, '2025-06-13'], '2025-06-10'), 5);
});
