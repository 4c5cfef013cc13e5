import { Mutex } from 'async-mutex';
import { createEntitlementRepository } from './entitlements.js';
import {
  createMemberTokenRepository,
  createQuotaUsageRepository,
  createSignInCodeRepository,
  createTrainerTokenRepository,
} from './expiringRows.js';
import { createFriendshipRepository } from './friendships.js';
import { createMessageRepository } from './messages.js';
import { createSyncRecordRepository } from './syncRecords.js';
import { Table } from './table.js';
import { createAvatarRepository, createIdentityRepository, createUserRepository } from './users.js';

const TABLE_NAMES = [
  'entitlements',
  'friendships',
  'identities',
  'memberTokens',
  'messages',
  'quotaUsages',
  'signInCodes',
  'syncRecords',
  'trainerTokens',
  'users',
];

export function createTables() {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, new Table()]));
}

/**
 * Implements the interface of server/repositories in memory. All transactions share one lock.
 * There is no rollback, because the services finish their checks before their first write.
 */
export function createMemoryRepositories(tables = createTables()) {
  const mutex = new Mutex();
  const repositories = {
    avatars: createAvatarRepository(tables),
    entitlements: createEntitlementRepository(tables),
    friendships: createFriendshipRepository(tables),
    identities: createIdentityRepository(tables),
    memberTokens: createMemberTokenRepository(tables),
    messages: createMessageRepository(tables),
    quotaUsages: createQuotaUsageRepository(tables),
    signInCodes: createSignInCodeRepository(tables),
    syncRecords: createSyncRecordRepository(tables),
    trainerTokens: createTrainerTokenRepository(tables),
    users: createUserRepository(tables),
  };
  return {
    ...repositories,
    runTransaction: (lockKeys, callback) => mutex.runExclusive(() => callback(repositories)),
    checkConnection: async () => {},
  };
}
