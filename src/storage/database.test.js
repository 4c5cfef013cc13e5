import { openTestDatabase } from '../../test/openTestDatabase';
import { prepareDatabase } from './database';
import { MIGRATIONS } from './migrations';

const INSERT_VALUE_SQL = "INSERT INTO device_values VALUES (?, 'true')";
const SELECT_KEYS_SQL = 'SELECT key FROM device_values';

let connection;

const readUserVersion = async () =>
  (await connection.getFirstAsync('PRAGMA user_version')).user_version;

beforeEach(async () => {
  connection = await openTestDatabase();
});

test('migrates an empty database to the latest version', async () => {
  await prepareDatabase(connection);
  expect(await readUserVersion()).toBe(MIGRATIONS.length);
});

test('keeps the rows of a database that is already migrated', async () => {
  await (await prepareDatabase(connection)).runStatement(INSERT_VALUE_SQL, ['stored']);
  const database = await prepareDatabase(connection);
  expect(await database.selectRows(SELECT_KEYS_SQL)).toEqual([{ key: 'stored' }]);
});

test('refuses a database from a later release', async () => {
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(prepareDatabase(connection)).rejects.toThrow('above the supported');
});

test('rolls back a migration that fails partway', async () => {
  await connection.execAsync('CREATE TABLE messages (id TEXT)');
  await expect(prepareDatabase(connection)).rejects.toThrow('already exists');
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([
    { name: 'messages' },
  ]);
  expect(await readUserVersion()).toBe(0);
});

test('a statement issued during a failing transaction is not rolled back with it', async () => {
  const database = await prepareDatabase(connection);
  let concurrentStatement;
  const transaction = database.runTransaction(async () => {
    concurrentStatement = database.runStatement(INSERT_VALUE_SQL, ['outside']);
    await connection.runAsync(INSERT_VALUE_SQL, ['inside']);
    throw new Error('Task failed');
  });
  await expect(transaction).rejects.toThrow('Task failed');
  await concurrentStatement;
  expect(await database.selectRows(SELECT_KEYS_SQL)).toEqual([{ key: 'outside' }]);
});
