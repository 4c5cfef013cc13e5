import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@quickfire/domain';
import { computeKeyedHash } from '../crypto.js';
import { ApiError } from '../errors.js';
import { consumeQuota } from './quotas.js';

const MAX_ATTEMPT_COUNT = 5;
const CODE_QUOTA = { limit: 5, windowMs: MS_PER_HOUR, unit: 'codes per email per hour' };

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** The key of a recipient's code, quota and lock. It keeps unverified addresses out of storage. */
export function computeRecipientHash({ secretKey, role, email }) {
  return computeKeyedHash(secretKey, `recipient:${role}:${email}`);
}

/** `role` is 'member' or 'trainer'. A code is valid only for the role that it was sent for. */
export function createSignInCodeService({ repositories, mailer, clock, config }, role) {
  const { secretKey } = config;

  function computeCodeHash(recipientHash, code) {
    return computeKeyedHash(secretKey, `code:${recipientHash}:${code}`);
  }

  /** A failed delivery uses no quota and leaves the previous code valid. */
  async function sendCode(email) {
    const recipientHash = computeRecipientHash({ secretKey, role, email });
    const usageId = await repositories.runTransaction([recipientHash], (transaction) =>
      consumeQuota(transaction, {
        quota: CODE_QUOTA,
        key: recipientHash,
        amount: 1,
        nowMs: clock.getNowMs(),
      }),
    );
    const code = generateCode();
    try {
      await mailer.sendSignInCode({ email, code });
    } catch (cause) {
      await repositories.quotaUsages.delete(usageId);
      throw new ApiError('mail_unavailable', 'The code could not be sent', { cause });
    }
    await repositories.runTransaction([recipientHash], ({ signInCodes }) =>
      signInCodes.upsert({
        recipientHash,
        codeHash: computeCodeHash(recipientHash, code),
        attemptCount: 0,
        expiresAt: new Date(clock.getNowMs() + SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
      }),
    );
  }

  /** Returns false instead of throwing, so that the transaction commits the failed attempt. */
  async function attemptCode({ signInCodes }, { recipientHash, code }) {
    const storedCode = await signInCodes.findByRecipient(recipientHash);
    if (!storedCode || storedCode.expiresAt.getTime() <= clock.getNowMs()) return false;
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) return false;
    const codeHash = computeCodeHash(recipientHash, code);
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
      await signInCodes.upsert({ ...storedCode, attemptCount: storedCode.attemptCount + 1 });
      return false;
    }
    await signInCodes.delete(recipientHash);
    return true;
  }

  async function redeemCode({ email, code }) {
    const recipientHash = computeRecipientHash({ secretKey, role, email });
    const isAccepted = await repositories.runTransaction([recipientHash], (transaction) =>
      attemptCode(transaction, { recipientHash, code }),
    );
    if (!isAccepted) {
      throw new ApiError(
        'invalid_code',
        `code: Wrong, expired, used, or past ${MAX_ATTEMPT_COUNT} attempts`,
      );
    }
  }

  return { sendCode, redeemCode };
}
