import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSessionStatus, isSessionExpired } from './session.js';

for (const [completedItems, totalItems, expected] of [
  [9, 12, 'abandoned'],
  [10, 12, 'completed'],
  [12, 15, 'completed'],
  [0, 1, 'abandoned'],
]) {
  test(`returns ${expected} when completedItems is ${completedItems} of ${totalItems}`, () => {
    assert.equal(getSessionStatus({ completedItems, totalItems }), expected);
  });
}

for (const [nowMs, expected] of [
  [1_800_000, false],
  [1_800_001, true],
]) {
  test(`isSessionExpired is ${expected} after ${nowMs} ms without activity`, () => {
    assert.equal(isSessionExpired({ lastActivityMs: 0, nowMs }), expected);
  });
}
