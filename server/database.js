import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { Pool, TypeOverrides, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;

/** Applies pending migrations. Instances that start together wait on an advisory lock. */
export async function migrateDatabase(databaseUrl) {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // A failure rejects, and the caller reports it.
    log: () => {},
  });
}

/** The pool discards a lost connection and opens a new one on demand. */
export function createPool(databaseUrl) {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    types: typeParsers,
  });
  // A lost connection emits 'error', which ends the process unless it has a listener. The queries
  // that it affects also reject, and their requests report the failure.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
