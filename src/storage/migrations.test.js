import { readFileSync } from 'node:fs';
import { openAccount } from 'context/account/openAccount';
import { createTestServices } from '../../test/doubles/createTestServices';
import { openTestDatabase } from '../../test/openTestDatabase';
import { installFakeTimers } from '../../test/support/time';
import { prepareDatabase } from './database';

const VERSION_1_SQL = readFileSync(
  require.resolve('../../test/fixtures/databaseVersion1.sql'),
  'utf8',
);
const CREDENTIALS = {
  token: 'token',
  user: { id: '11111111-1111-4111-8111-111111111111' },
  isOnboarded: true,
};
const SELECT_SCHEMA_SQL = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

describe('a version 1 database', () => {
  let connection;
  let account;

  const getPreloadedData = (queryName) =>
    account.queryClient.getQueryData(account.queries[queryName].queryKey);

  beforeAll(async () => {
    installFakeTimers();
    connection = await openTestDatabase();
    await connection.execAsync(VERSION_1_SQL);
    const services = { ...createTestServices(), databases: { open: async () => connection } };
    account = await openAccount({ services, credentials: CREDENTIALS });
  });

  afterAll(() => account.close());

  test('migrates to the schema of a new database', async () => {
    const newDatabase = await prepareDatabase(await openTestDatabase());
    expect(await connection.getAllAsync(SELECT_SCHEMA_SQL)).toEqual(
      await newDatabase.selectRows(SELECT_SCHEMA_SQL),
    );
  });

  test.each([
    ['profile', { goal: 'strength', weightKg: 68, healthSync: true }],
    ['workouts', [{ name: 'Coffee Break' }, { name: 'Rejected' }]],
    ['plan', { status: 'active', doneCount: 1, workSec: 25 }],
    ['progress', { completedCount: 3 }],
    ['user', { username: 'maya_moves' }],
    ['membership', { isSubscriber: true }],
  ])('keeps the %s', (queryName, expected) => {
    expect(getPreloadedData(queryName)).toMatchObject(expected);
  });

  test('keeps the sessions', async () => {
    expect(
      await account.storage.sessions.listLatestSessions({ limit: 10, offset: 0 }),
    ).toMatchObject([
      { status: 'abandoned', completedItems: 1 },
      { status: 'completed', durationSec: 110 },
      { status: 'completed', durationSec: 110 },
      { status: 'completed', effort: 'hard' },
    ]);
  });

  test('keeps the sync queue', async () => {
    const changes = await account.storage.changes.listPendingChanges(10);
    expect(changes.map(({ type }) => type)).toEqual([
      'workout',
      'session',
      'session',
      'session',
      'streak',
    ]);
  });

  test('keeps the pending health write', async () => {
    expect(await account.storage.sessions.listHealthPendingSessions()).toHaveLength(1);
  });

  test('keeps the messages', async () => {
    expect(await account.storage.messages.listMessages()).toMatchObject([
      { body: 'Welcome', fromTrainer: true, state: 'sent' },
      { body: 'First question', state: 'failed' },
      { body: 'Second question', state: 'sending' },
    ]);
  });

  test('reopens the running session', () => {
    expect(account.player.store.getState().position).toMatchObject({
      status: 'paused',
      remainingSec: 18,
    });
  });

  test('needs no first pull', () => {
    expect(getPreloadedData('needsFirstPull')).toBe(false);
  });
});
