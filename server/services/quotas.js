import { randomUUID } from 'node:crypto';
import { ApiError } from '../errors.js';

/**
 * Counts `amount` against the sliding window of `key` and returns the id of that usage, or throws
 * rate_limited. `transaction` must hold a lock that covers `key`.
 */
export async function consumeQuota(transaction, { quota, key, amount, nowMs }) {
  const { quotaUsages } = transaction;
  const { usedAmount, earliestExpiresAt } = await quotaUsages.sumUnexpired(key, new Date(nowMs));
  if (usedAmount + amount > quota.limit) {
    throw new ApiError('rate_limited', `The limit is ${quota.limit} ${quota.unit}`, {
      retryAfterSec: Math.ceil((earliestExpiresAt.getTime() - nowMs) / 1000),
    });
  }
  const id = randomUUID();
  await quotaUsages.insert({ id, key, amount, expiresAt: new Date(nowMs + quota.windowMs) });
  return id;
}
