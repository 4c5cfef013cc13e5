import { ApiError } from '../errors.js';
import { computeStoredPhoneHash, getMatchQuotaKey } from './contactMatch.js';
import { computeRecipientHash } from './signInCodes.js';
import { listEmailLockKeys, runUserTransaction } from './transactions.js';
import { presentOwnUser } from './userViews.js';

export function createAccountService({ repositories, config }) {
  const { secretKey } = config;

  function presentAccount(user) {
    return { user: presentOwnUser(user, config), hasPhoneHash: user.phoneHash !== null };
  }

  /** An undefined field is left unchanged, and a null `phoneHash` removes it. */
  function updateAccount(userId, { username, phoneHash }) {
    const lockKeys = username ? [`username:${username}`] : [];
    return runUserTransaction(repositories, { userId, lockKeys }, async ({ users }, user) => {
      const updatedUser = { ...user };
      if (username !== undefined) {
        const owner = await users.findByUsername(username);
        if (owner && owner.id !== userId) {
          throw new ApiError('username_taken', 'username: Belongs to another user');
        }
        updatedUser.username = username;
      }
      if (phoneHash !== undefined) {
        updatedUser.phoneHash = phoneHash && computeStoredPhoneHash(secretKey, phoneHash);
      }
      await users.update(updatedUser);
      return presentAccount(updatedUser);
    });
  }

  function deleteAccount({ id: userId, email }) {
    const lockKeys = listEmailLockKeys(email);
    const recipientHash = computeRecipientHash({ secretKey, role: 'member', email });
    return runUserTransaction(repositories, { userId, lockKeys }, async (transaction) => {
      await transaction.signInCodes.delete(recipientHash);
      await transaction.quotaUsages.deleteByKeys([recipientHash, getMatchQuotaKey(userId)]);
      await transaction.users.delete(userId);
    });
  }

  return { presentAccount, updateAccount, deleteAccount };
}
