import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { migrateDatabase } from './database.js';
import { createTestDatabase, runDuringOutage } from './test/testDatabase.js';
import { openPostgresStorage } from './test/testStorage.js';

const USER = { id: randomUUID(), email: null, emailHash: null, username: 'runner' };

it('migrates an empty database from several instances at once', async (t) => {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  t.after(dropDatabase);
  const migrations = Array.from({ length: 4 }, () => migrateDatabase(databaseUrl));
  await assert.doesNotReject(Promise.all(migrations));
});

it('rolls back a transaction whose callback throws', async (t) => {
  const { repositories, close } = await openPostgresStorage();
  t.after(close);
  const transaction = repositories.runTransaction([], async ({ users }) => {
    await users.insert(USER);
    throw new Error('Expected failure');
  });
  await assert.rejects(transaction, /Expected failure/);
  assert.equal(await repositories.users.findById(USER.id), null);
});

it('recovers from a connection that is lost during a transaction', async (t) => {
  const { databaseUrl, repositories, close } = await openPostgresStorage();
  t.after(close);
  const transaction = repositories.runTransaction([], ({ users }) =>
    runDuringOutage(databaseUrl, () => users.insert(USER)),
  );
  await assert.rejects(transaction);
  await assert.doesNotReject(repositories.checkConnection());
});
