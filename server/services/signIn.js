import { randomUUID } from 'node:crypto';
import { computeSha256 } from '../crypto.js';
import { ApiError } from '../errors.js';
import { createSignInCodeService } from './signInCodes.js';
import { listEmailLockKeys } from './transactions.js';
import { generateUsername } from './usernames.js';
import { presentOwnUser } from './userViews.js';

/** A null `email` always creates a user. */
async function findOrCreateUser({ users }, email) {
  let user = email && (await users.findByEmail(email));
  // Repeats only when the random username is taken.
  while (!user) {
    user = await users.insert({
      id: randomUUID(),
      email,
      emailHash: email && computeSha256(email),
      username: generateUsername(),
    });
  }
  return user;
}

export function createSignInService(dependencies) {
  const { repositories, verifyIdentityToken, memberTokens, config } = dependencies;
  const { sendCode, redeemCode } = createSignInCodeService(dependencies, 'member');

  async function completeSignIn(user) {
    return {
      token: await memberTokens.issueToken(user.id),
      user: presentOwnUser(user, config),
      isOnboarded: (await repositories.syncRecords.findProfile(user.id)) !== null,
    };
  }

  async function signInWithVerifiedEmail(email) {
    const user = await repositories.runTransaction(listEmailLockKeys(email), (transaction) =>
      findOrCreateUser(transaction, email),
    );
    return completeSignIn(user);
  }

  async function signInWithCode({ email, code }) {
    await redeemCode({ email, code });
    return signInWithVerifiedEmail(email);
  }

  async function signInWithIdentityToken({ provider, identityToken }) {
    const identity = await verifyIdentityToken({ provider, identityToken });
    if (!identity)
      throw new ApiError('invalid_identity_token', 'identityToken: Verification failed');
    const { subject, verifiedEmail } = identity;
    const lockKeys = [`identity:${provider}:${subject}`, ...listEmailLockKeys(verifiedEmail)];
    const user = await repositories.runTransaction(lockKeys, async (transaction) => {
      const linkedUser = await transaction.identities.findUser({ provider, subject });
      if (linkedUser) return linkedUser;
      const userToLink = await findOrCreateUser(transaction, verifiedEmail);
      await transaction.identities.insert({ provider, subject, userId: userToLink.id });
      return userToLink;
    });
    return completeSignIn(user);
  }

  return { sendCode, signInWithCode, signInWithIdentityToken, signInWithVerifiedEmail };
}
