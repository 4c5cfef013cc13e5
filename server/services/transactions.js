import { ApiError } from '../errors.js';

export const getUserLockKey = (userId) => `user:${userId}`;

/** `email` is null for an account that has no verified address. */
export const listEmailLockKeys = (email) => (email ? [`email:${email}`] : []);

export function assertAccountExists(user) {
  if (!user) throw new ApiError('account_deleted', 'The account of this token was deleted');
}

/**
 * Calls `callback(transaction, user)` under the lock of `userId` and any further `lockKeys`.
 * Account deletion takes the same lock, so a request in flight cannot write after it.
 */
export function runUserTransaction(repositories, { userId, lockKeys = [] }, callback) {
  return repositories.runTransaction([getUserLockKey(userId), ...lockKeys], async (transaction) => {
    const user = await transaction.users.findById(userId);
    assertAccountExists(user);
    return callback(transaction, user);
  });
}
