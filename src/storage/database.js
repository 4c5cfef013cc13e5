import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations';

async function applyMigrations(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version ${version} is above the supported ${MIGRATIONS.length}`);
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}

/**
 * Migrates an expo-sqlite `connection` and serializes all access to it. expo-sqlite's
 * transactions take no lock, so an unqueued statement would join whichever one is open.
 */
export async function prepareDatabase(connection) {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await applyMigrations(connection);
  const mutex = new Mutex();
  return {
    selectRows: (sql, parameters = []) =>
      mutex.runExclusive(() => connection.getAllAsync(sql, parameters)),
    runStatement: (sql, parameters = []) =>
      mutex.runExclusive(() => connection.runAsync(sql, parameters)),
    /** `task` receives the connection, and must not call this object's other methods. */
    runTransaction: (task) =>
      mutex.runExclusive(() => connection.withTransactionAsync(() => task(connection))),
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}
