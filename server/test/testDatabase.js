import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

function getAdminUrl() {
  return (
    process.env.TEST_DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`
  );
}

/** Runs `sql` on a connection of its own and returns the rows. */
export async function queryDatabase(databaseUrl, sql, values) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name on the server at TEST_DATABASE_URL. */
export async function createTestDatabase() {
  const adminUrl = getAdminUrl();
  const name = `quickfire_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = new URL(adminUrl);
  databaseUrl.pathname = name;
  try {
    await queryDatabase(adminUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  } catch (cause) {
    throw new Error(
      `Cannot create a test database on PostgreSQL at ${databaseUrl.host} ` +
        `(${cause.message || cause.code}). Start PostgreSQL, or set TEST_DATABASE_URL to a ` +
        'server and a role with the CREATEDB privilege.',
      { cause },
    );
  }

  async function dropDatabase() {
    await queryDatabase(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  }

  return { databaseUrl: databaseUrl.href, dropDatabase };
}

/** Terminates and refuses connections to one test database while `callback` runs. */
export async function runDuringOutage(databaseUrl, callback) {
  const adminUrl = getAdminUrl();
  const name = new URL(databaseUrl).pathname.slice(1);
  await queryDatabase(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  try {
    const sql = 'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1';
    await queryDatabase(adminUrl, sql, [name]);
    return await callback();
  } finally {
    await queryDatabase(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}
