import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortLibraryWorkouts } from './library.js';

const WORKOUTS = [
  { id: 'other-goal', goal: 'fit', level: 1, premium: true },
  { id: 'free', goal: 'fit', level: 2, premium: false },
  { id: 'match', goal: 'strength', level: 1, premium: true },
];

function listSortedIds(isSubscriber) {
  return sortLibraryWorkouts(WORKOUTS, { goal: 'strength', level: 1, isSubscriber }).map(
    ({ id }) => id,
  );
}

test('lists free workouts before locked ones for a free member', () => {
  assert.deepEqual(listSortedIds(false), ['free', 'match', 'other-goal']);
});

test('lists the matching goal and level first for a subscriber', () => {
  assert.deepEqual(listSortedIds(true), ['match', 'other-goal', 'free']);
});
