import { createAvatarRepository } from './avatars.js';
import { createEntitlementRepository } from './entitlements.js';
import { createFriendshipRepository } from './friendships.js';
import { createIdentityRepository } from './identities.js';
import { createMemberTokenRepository } from './memberTokens.js';
import { createMessageRepository } from './messages.js';
import { createQuotaUsageRepository } from './quotaUsages.js';
import { createSignInCodeRepository } from './signInCodes.js';
import { createSyncRecordRepository } from './syncRecords.js';
import { createTrainerTokenRepository } from './trainerTokens.js';
import { createUserRepository } from './users.js';

/** `connection` is the pool, or the client of one transaction. */
function bindRepositories(connection) {
  const query = async (sql, values) => (await connection.query(sql, values)).rows;
  const queryOne = async (sql, values) => (await query(sql, values))[0] ?? null;
  const database = { query, queryOne };
  return {
    avatars: createAvatarRepository(database),
    entitlements: createEntitlementRepository(database),
    friendships: createFriendshipRepository(database),
    identities: createIdentityRepository(database),
    memberTokens: createMemberTokenRepository(database),
    messages: createMessageRepository(database),
    quotaUsages: createQuotaUsageRepository(database),
    signInCodes: createSignInCodeRepository(database),
    syncRecords: createSyncRecordRepository(database),
    trainerTokens: createTrainerTokenRepository(database),
    users: createUserRepository(database),
  };
}

export function createPostgresRepositories(pool) {
  /**
   * Calls `callback` with the repositories of one transaction. Transactions that share one of
   * `lockKeys` run serially, across instances. `callback` must use only the repositories that it
   * receives: waiting for a second connection can exhaust the pool.
   */
  async function runTransaction(lockKeys, callback) {
    const client = await pool.connect();
    let isConnectionBroken = false;
    try {
      await client.query('BEGIN');
      // A fixed lock order prevents deadlocks.
      for (const lockKey of lockKeys.toSorted()) {
        await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [lockKey]);
      }
      const result = await callback(bindRepositories(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  async function checkConnection() {
    await pool.query('SELECT 1');
  }

  return { ...bindRepositories(pool), runTransaction, checkConnection };
}
