import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { assertError, countParallelStatuses } from '../test/assertions.js';
import { pushChanges } from '../test/memberActions.js';
import { createChange, createChanges } from '../test/syncChanges.js';
import { describeApi } from '../test/testApi.js';

const WORKOUT = createChange('workout', { updatedAt: '2027-01-06T08:00:00.000Z' });
const NEWER_WORKOUT = createChange('workout', {
  id: WORKOUT.id,
  updatedAt: '2027-01-06T08:00:00.001Z',
  data: { deleted: true },
});

// Each row is a type, the overrides that make it invalid, and the field that the message names.
const INVALID_CHANGES = [
  ['badge', {}, 'type'],
  ['workout', { id: 'not-a-uuid' }, 'id'],
  ['workout', { updatedAt: '+275760-09-13T00:00:00.000Z' }, 'updatedAt'],
  ['workout', { updatedAt: '9999-12-31T23:59:59.999Z' }, 'updatedAt'],
  ['workout', { updatedAt: '0000-01-01T00:00:00.000Z' }, 'updatedAt'],
  ['workout', { updatedAt: 'yesterday' }, 'updatedAt'],
  ['workout', { data: { name: 'x'.repeat(41) } }, 'data.name'],
  ['workout', { data: { name: 'a\u0000b' } }, 'data.name'],
  ['workout', { data: { name: 'a\ud800b' } }, 'data.name'],
  ['workout', { data: { items: [] } }, 'data.items'],
  ['workout', { data: { workSec: 61 } }, 'data.workSec'],
  ['session', { data: { kcal: 1e308 } }, 'data.kcal'],
  ['session', { data: { durationSec: 2 ** 31 } }, 'data.durationSec'],
  ['session', { data: { localDate: '2027-02-30' } }, 'data.localDate'],
  ['session', { data: { completedItems: 13 } }, 'data.completedItems'],
  ['session', { data: { completedItems: 9 } }, 'data.status'],
  ['session', { data: { status: 'inProgress' } }, 'data.status'],
  ['plan', { data: { days: [] } }, 'data.days'],
  ['profile', { data: { weightKg: 29 } }, 'data.weightKg'],
  ['streak', { data: { best: 2 ** 53 } }, 'data.best'],
];

describeApi('sync', (api) => {
  let ada;
  const pushBatch = async (changes) => (await pushChanges(ada, changes)).body;
  const pullPage = async (since = 0) => (await ada.request(`GET /sync?since=${since}`)).body;
  beforeEach(async () => {
    ada = await api.signIn('ada@example.com');
  });

  it('returns every record type as it was pushed', async () => {
    const changes = [
      ...['profile', 'streak'].map((type) => createChange(type, { id: ada.id })),
      ...['workout', 'session', 'plan'].map((type) => createChange(type)),
    ];
    await pushBatch(changes);
    assert.deepEqual((await ada.request('GET /sync')).body, { changes, cursor: 5, hasMore: false });
  });

  it('stores a name with quotes, markup and emoji as typed', async () => {
    const name = `Été 朝 💪 "a" 'b' <b> \\ $1`;
    await pushBatch([createChange('workout', { data: { name } })]);
    assert.equal((await pullPage()).changes[0].data.name, name);
  });

  it('returns a late upload after the cursor although its updatedAt is older', async () => {
    await pushBatch([WORKOUT]);
    const { cursor } = await pullPage();
    const lateChange = createChange('session', { updatedAt: '2020-01-01T00:00:00.000Z' });
    await pushBatch([lateChange]);
    assert.deepEqual((await pullPage(cursor)).changes, [lateChange]);
  });

  it('reads no records when nothing changed', async (t) => {
    await pushBatch([WORKOUT]);
    const { cursor } = await pullPage();
    const { mock } = t.mock.method(api.storage.repositories.syncRecords, 'listAfterSequence');
    assert.deepEqual(await pullPage(cursor), { changes: [], cursor, hasMore: false });
    assert.equal(mock.callCount(), 0);
  });

  it('returns everything for a cursor that is ahead of the server', async () => {
    await pushBatch([WORKOUT]);
    assert.deepEqual(await pullPage(99), { changes: [WORKOUT], cursor: 1, hasMore: false });
  });

  it('pages a pull at 500 changes', async () => {
    await pushBatch(createChanges('plan', 500));
    await pushBatch([WORKOUT]);
    const { changes, cursor, hasMore } = await pullPage();
    assert.deepEqual([changes.length, hasMore], [500, true]);
    assert.deepEqual(await pullPage(cursor), { changes: [WORKOUT], cursor: 501, hasMore: false });
  });

  it('refuses a push of 501 changes', async () => {
    assertError(await pushChanges(ada, createChanges('session', 501)), 400, 'invalid_input');
  });

  it('returns a newer version to a phone that pulled the previous one', async () => {
    await pushBatch([WORKOUT]);
    const { cursor } = await pullPage();
    await pushBatch([NEWER_WORKOUT]);
    assert.deepEqual((await pullPage(cursor)).changes, [NEWER_WORKOUT]);
  });

  it('returns the stored version as the conflict of an older change', async () => {
    await pushBatch([NEWER_WORKOUT]);
    assert.deepEqual(await pushBatch([WORKOUT]), { rejected: [], conflicts: [NEWER_WORKOUT] });
  });

  it('keeps the stored version on equal updatedAt', async () => {
    await pushBatch([WORKOUT]);
    await pushBatch([{ ...NEWER_WORKOUT, updatedAt: WORKOUT.updatedAt }]);
    assert.deepEqual((await pullPage()).changes, [WORKOUT]);
  });

  it('keeps the newest version of a record that one push repeats', async () => {
    await pushBatch([WORKOUT, NEWER_WORKOUT, WORKOUT]);
    assert.deepEqual((await pullPage()).changes, [NEWER_WORKOUT]);
  });

  it('assigns distinct sequence numbers to parallel pushes', async () => {
    await countParallelStatuses(15, () => pushChanges(ada, createChanges('session', 2)));
    const { changes, cursor } = await pullPage();
    assert.deepEqual([changes.length, cursor], [30, 30]);
  });

  it('accepts a change from a clock that is years ahead', async () => {
    const change = createChange('session', { updatedAt: '2099-01-01T00:00:00.000Z' });
    assert.deepEqual((await pushBatch([change])).rejected, []);
  });

  it('stores the valid changes of a push that has a rejected one', async () => {
    await pushBatch([{ ...createChange('session'), data: null }, WORKOUT]);
    assert.deepEqual((await pullPage()).changes, [WORKOUT]);
  });

  for (const [type, overrides, expectedField] of INVALID_CHANGES) {
    it(`rejects a ${type} with ${JSON.stringify(overrides)}`, async () => {
      const change = createChange(type, overrides);
      const [{ id, message }] = (await pushBatch([change])).rejected;
      assert.deepEqual([id, message.split(':')[0]], [change.id, expectedField]);
    });
  }

  it('does not return the records of another user', async () => {
    await pushChanges(await api.signIn('bob@example.com'), createChanges('session', 2));
    await pushBatch([WORKOUT]);
    assert.deepEqual((await pullPage()).changes, [WORKOUT]);
  });

  it('does not let another user overwrite a record by its id', async () => {
    await pushBatch([WORKOUT]);
    await pushChanges(await api.signIn('bob@example.com'), [NEWER_WORKOUT]);
    assert.deepEqual((await pullPage()).changes, [WORKOUT]);
  });

  it('does not reveal the record of another user as a conflict', async () => {
    await pushChanges(await api.signIn('bob@example.com'), [NEWER_WORKOUT]);
    assert.deepEqual((await pushBatch([WORKOUT])).conflicts, []);
  });

  it('rejects a profile with the id of another user', async () => {
    const { id } = await api.signIn('bob@example.com');
    assert.equal((await pushBatch([createChange('profile', { id })])).rejected.length, 1);
  });
});
