import { normalizeTypedText } from './normalize.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const USERNAME_LENGTH = { min: 3, max: 20 };
const MAX_EMAIL_LENGTH = 254;

// One dot-separated part of an address. It excludes the delimiters of a mail header.
const ATOM = String.raw`[^\s\p{C}.@<>()[\],;:"\\]+`;
const EMAIL_PATTERN = new RegExp(String.raw`^${ATOM}(\.${ATOM})*@${ATOM}(\.${ATOM})+$`, 'u');

/** Returns `{ email }`, in lower case, or `{ error }`. */
export function parseEmail(text) {
  const email = normalizeTypedText(text).toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    return { error: 'Enter an e-mail address like name@example.com.' };
  }
  return { email };
}

export function extractDigits(text) {
  return normalizeTypedText(text).replace(/\D/g, '');
}

/** Returns `{ code }` or `{ error }`. */
export function parseSignInCode(text) {
  const code = extractDigits(text);
  if (code.length !== SIGN_IN_CODE_LENGTH) {
    return { error: `The code has ${SIGN_IN_CODE_LENGTH} digits.` };
  }
  return { code };
}

/** Returns `{ username }`, in lower case and without a leading "@", or `{ error }`. */
export function parseUsername(text) {
  const username = normalizeTypedText(text).replace(/^@/, '').toLowerCase();
  const { min, max } = USERNAME_LENGTH;
  if (/[^a-z0-9_]/.test(username)) {
    return { error: 'A username has only the letters a to z, digits and underscores.' };
  }
  if (username.length < min || username.length > max) {
    return { error: `A username has ${min} to ${max} characters.` };
  }
  return { username };
}
