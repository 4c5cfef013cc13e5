import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { MS_PER_DAY } from '@quickfire/domain';
import { computeSha256 } from '../crypto.js';
import { assertError, assertNotStored, countParallelStatuses } from '../test/assertions.js';
import { createFriendship } from '../test/memberActions.js';
import { describeApi } from '../test/testApi.js';

const PHONE_HASH = computeSha256('+447400123456');
const FULL_BATCH = Array.from({ length: 2000 }, (_, index) => computeSha256(String(index)));

describeApi('friend removal', (api) => {
  let ada, bob;
  beforeEach(async () => {
    ada = await api.signIn('ada@example.com');
    bob = await api.signIn('bob@example.com');
    await createFriendship(ada, bob);
  });

  it('ends the friendship for the other user too', async () => {
    await bob.request(`DELETE /friends/${ada.id}`);
    assert.deepEqual((await ada.request('GET /friends')).body.friends, []);
  });

  it('refuses a third user', async () => {
    const cleo = await api.signIn('cleo@example.com');
    assertError(await cleo.request(`DELETE /friends/${ada.id}`), 404, 'not_found');
  });
});

describeApi('contacts match', (api) => {
  let ada, bob;
  const matchHashes = (hashes) => ada.request('POST /friends/match', { hashes });
  const listMatches = async (hashes) => (await matchHashes(hashes)).body.users;
  beforeEach(async () => {
    ada = await api.signIn('ada@example.com');
    bob = await api.signIn('bob@example.com');
    await bob.request('PATCH /me', { phoneHash: PHONE_HASH });
  });

  it('returns only the public fields of a user matched by address', async () => {
    assert.deepEqual(await listMatches([computeSha256(bob.email)]), [
      { id: bob.id, username: bob.username, avatarUrl: null },
    ]);
  });

  it('matches a phone hash', async () => {
    assert.equal((await listMatches([PHONE_HASH]))[0].id, bob.id);
  });

  it('returns a user once when two hashes match', async () => {
    assert.equal((await listMatches([PHONE_HASH, computeSha256(bob.email)])).length, 1);
  });

  it('leaves out the caller', async () => {
    assert.deepEqual(await listMatches([computeSha256(ada.email)]), []);
  });

  it('stores none of the submitted hashes', async () => {
    await matchHashes([FULL_BATCH[0]]);
    await assertNotStored(api.storage, FULL_BATCH[0]);
  });

  it('refuses a value that is not a SHA-256 hash', async () => {
    assertError(await matchHashes([bob.email]), 400, 'invalid_input');
  });

  it('refuses 2,001 hashes', async () => {
    assertError(await matchHashes([...FULL_BATCH, PHONE_HASH]), 400, 'invalid_input');
  });

  it('accepts 20,000 hashes when more arrive in parallel', async () => {
    const statusCounts = await countParallelStatuses(12, () => matchHashes(FULL_BATCH));
    assert.deepEqual(statusCounts, { 200: 10, 429: 2 });
  });

  it('resets the daily limit after 24 hours', async () => {
    await countParallelStatuses(10, () => matchHashes(FULL_BATCH));
    api.nowMs += MS_PER_DAY;
    assert.equal((await matchHashes([PHONE_HASH])).status, 200);
  });
});
