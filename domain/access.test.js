import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEATURES, isEntitlementActive, isLocked, selectInstructor } from './access.js';

const expiresAt = '2027-01-08T00:00:00.000Z';

test('an entitlement is active before expiresAt', () => {
  assert.equal(isEntitlementActive({ active: true, expiresAt }, Date.parse(expiresAt) - 1), true);
});

test('an entitlement is inactive at expiresAt', () => {
  assert.equal(isEntitlementActive({ active: true, expiresAt }, Date.parse(expiresAt)), false);
});

test('a custom workout with one premium exercise is locked for a free member', () => {
  const workout = { exercises: [{ premium: false }, { premium: true }] };
  assert.equal(isLocked(workout, { isSubscriber: false }), true);
});

test('a custom workout of free exercises is unlocked for a free member', () => {
  assert.equal(isLocked({ exercises: [{ premium: false }] }, { isSubscriber: false }), false);
});

test('a premium feature is unlocked for a subscriber', () => {
  assert.equal(isLocked(FEATURES.plans, { isSubscriber: true }), false);
});

test('a locked instructor falls back to a free one', () => {
  const instructors = [
    { id: 'robot', premium: true },
    { id: 'cheerleader', premium: false },
  ];
  assert.equal(
    selectInstructor({ instructors, instructorId: 'robot', isSubscriber: false }).id,
    'cheerleader',
  );
});
