import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankLeaderboardEntries } from './leaderboard.js';

test('ties share a rank and the next rank is skipped', () => {
  const entries = rankLeaderboardEntries([
    { username: 'cleo', completedCount: 1 },
    { username: 'bo', completedCount: 3 },
    { username: 'ada', completedCount: 3 },
  ]);
  assert.deepEqual(
    entries.map(({ username, rank }) => `${rank} ${username}`),
    ['1 ada', '1 bo', '3 cleo'],
  );
});
