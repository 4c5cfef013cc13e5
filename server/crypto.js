import { createHash, createHmac, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function computeSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** For values that are few enough to enumerate, such as sign-in codes and phone numbers. */
export function computeKeyedHash(secretKey, text) {
  return createHmac('sha256', secretKey).update(text).digest('hex');
}
