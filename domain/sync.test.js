import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNextUpdatedAt, isClientVersionNewer } from './sync.js';

const NOON = '2027-01-08T12:00:00.000Z';

test('getNextUpdatedAt is now for a new record', () => {
  assert.equal(getNextUpdatedAt({ nowMs: Date.parse(NOON) }), NOON);
});

test('getNextUpdatedAt exceeds the previous value when the clock is behind it', () => {
  assert.equal(getNextUpdatedAt({ previousUpdatedAt: NOON, nowMs: 0 }), '2027-01-08T12:00:00.001Z');
});

test('the server version wins on equal updatedAt', () => {
  assert.equal(isClientVersionNewer({ clientUpdatedAt: NOON, serverUpdatedAt: NOON }), false);
});
