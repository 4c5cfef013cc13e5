import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createDatabases } from './databases';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

let fileNames;
let openConnections;
let databases;

beforeEach(() => {
  fileNames = new Set();
  openConnections = new Set();
  openDatabaseAsync.mockImplementation(async (name) => {
    const connection = {
      async execAsync(sql) {
        if (sql === 'PRAGMA journal_mode = DELETE') fileNames.delete(`${name}-wal`);
      },
      async closeAsync() {
        if (!openConnections.delete(connection)) throw new Error('Access to closed resource');
      },
    };
    fileNames.add(name);
    openConnections.add(connection);
    return connection;
  });
  deleteDatabaseAsync.mockImplementation(async (name) => {
    if (openConnections.size > 0) throw new Error(`Database ${name} is currently open`);
    if (!fileNames.delete(name)) throw new Error(`Database ${name} not found`);
  });
  databases = createDatabases();
});

test('deletes a database that the caller has closed', async () => {
  const connection = await databases.open('user.db');
  await connection.closeAsync();
  await databases.delete('user.db');
  expect([...fileNames]).toEqual([]);
});

test('deletes a write-ahead log left by a killed process', async () => {
  fileNames = new Set(['user.db', 'user.db-wal']);
  await databases.delete('user.db');
  expect([...fileNames]).toEqual([]);
});

test('deleting an absent database resolves', async () => {
  await expect(databases.delete('user.db')).resolves.toBeUndefined();
});
