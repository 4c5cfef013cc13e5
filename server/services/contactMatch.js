import { MAX_DAILY_MATCH_HASH_COUNT, MS_PER_DAY } from '@quickfire/domain';
import { computeKeyedHash } from '../crypto.js';
import { consumeQuota } from './quotas.js';
import { runUserTransaction } from './transactions.js';
import { presentPublicUsers } from './userViews.js';

const MATCH_QUOTA = {
  limit: MAX_DAILY_MATCH_HASH_COUNT,
  windowMs: MS_PER_DAY,
  unit: 'hashes per user per day',
};

export const getMatchQuotaKey = (userId) => `match:${userId}`;

export function computeStoredPhoneHash(secretKey, phoneHash) {
  return computeKeyedHash(secretKey, `phone:${phoneHash}`);
}

export function createContactMatchService({ repositories, clock, config }) {
  /** Stores the number of `hashes`, and none of their values. */
  async function matchUsers(userId, hashes) {
    if (hashes.length === 0) return [];
    await runUserTransaction(repositories, { userId }, (transaction) =>
      consumeQuota(transaction, {
        quota: MATCH_QUOTA,
        key: getMatchQuotaKey(userId),
        amount: hashes.length,
        nowMs: clock.getNowMs(),
      }),
    );
    const users = await repositories.users.listByContactHashes({
      emailHashes: hashes,
      phoneHashes: hashes.map((hash) => computeStoredPhoneHash(config.secretKey, hash)),
    });
    const otherUsers = users.filter(({ id }) => id !== userId);
    return presentPublicUsers(otherUsers, config);
  }

  return { matchUsers };
}
