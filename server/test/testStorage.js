import { createMemoryRepositories, createTables } from '../../dev/server/repositories/index.js';
import { createPool, migrateDatabase } from '../database.js';
import { createPostgresRepositories } from '../repositories/index.js';
import { createTestDatabase } from './testDatabase.js';

export async function openMemoryStorage() {
  const tables = createTables();
  return {
    repositories: createMemoryRepositories(tables),
    dumpTables: async () =>
      Object.fromEntries(Object.entries(tables).map(([name, table]) => [name, table.listRows()])),
    clearTables: async () =>
      Object.values(tables).forEach((table) => table.deleteWhere(() => true)),
    close: async () => {},
  };
}

export async function openPostgresStorage() {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  // Parallel requests overlap only if none of them has to wait for a new connection.
  await Promise.all(Array.from({ length: 5 }, () => pool.query('SELECT 1')));
  const { rows } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const tableNames = rows.map(({ tablename }) => tablename);
  return {
    databaseUrl,
    repositories: createPostgresRepositories(pool),
    async dumpTables() {
      const rowsByTable = {};
      for (const name of tableNames) {
        const camelCaseName = name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
        rowsByTable[camelCaseName] = (await pool.query(`SELECT * FROM ${name}`)).rows;
      }
      return rowsByTable;
    },
    clearTables: () => pool.query(tableNames.map((name) => `DELETE FROM ${name}`).join(';')),
    async close() {
      await pool.end();
      await dropDatabase();
    },
  };
}
