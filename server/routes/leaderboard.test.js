import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { assertError } from '../test/assertions.js';
import {
  createFriendship,
  pushChanges,
  pushCompletedSessions,
  requestFriendship,
} from '../test/memberActions.js';
import { createChange } from '../test/syncChanges.js';
import { describeApi } from '../test/testApi.js';

describeApi('leaderboard', (api) => {
  let ada;
  const listEntries = async (week = '2027-W01') =>
    (await ada.request(`GET /leaderboard?week=${week}`)).body.entries;
  beforeEach(async () => {
    ada = await api.signIn('ada@example.com');
  });

  it('lists a caller who has no friends or sessions', async () => {
    assert.deepEqual(await listEntries(), [
      { userId: ada.id, username: ada.username, avatarUrl: null, completedCount: 0, rank: 1 },
    ]);
  });

  it('gives tied friends the same rank', async () => {
    for (const email of ['bob@example.com', 'cleo@example.com']) {
      const friend = await api.signIn(email);
      await createFriendship(friend, ada);
      await pushCompletedSessions(friend, ['2027-01-05', '2027-01-05']);
    }
    const entries = await listEntries();
    assert.deepEqual(
      entries.map(({ rank, completedCount }) => ({ rank, completedCount })),
      [
        { rank: 1, completedCount: 2 },
        { rank: 1, completedCount: 2 },
        { rank: 3, completedCount: 0 },
      ],
    );
  });

  it('counts Monday to Sunday by localDate across the year boundary', async () => {
    await pushCompletedSessions(ada, ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04']);
    assert.equal((await listEntries('2026-W53'))[0].completedCount, 2);
  });

  it('does not count an abandoned session', async () => {
    const data = { status: 'abandoned', completedItems: 5 };
    await pushChanges(ada, [createChange('session'), createChange('session', { data })]);
    assert.equal((await listEntries())[0].completedCount, 1);
  });

  it('leaves out a user whose request is pending', async () => {
    await requestFriendship(ada, await api.signIn('bob@example.com'));
    assert.equal((await listEntries()).length, 1);
  });

  it('refuses a week that does not exist', async () => {
    assertError(await ada.request('GET /leaderboard?week=2027-W53'), 400, 'invalid_input');
  });
});
