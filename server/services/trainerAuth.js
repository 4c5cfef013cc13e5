import { MS_PER_HOUR } from '@quickfire/domain';
import { computeSha256, generateToken } from '../crypto.js';
import { createSignInCodeService } from './signInCodes.js';

export const TRAINER_TOKEN_LIFETIME_MS = 12 * MS_PER_HOUR;

export function createTrainerAuthService(dependencies) {
  const { repositories, clock, config } = dependencies;
  const signInCodes = createSignInCodeService(dependencies, 'trainer');
  const isTrainer = (email) => config.trainerEmails.includes(email);

  async function sendCode(email) {
    if (isTrainer(email)) await signInCodes.sendCode(email);
  }

  /** Returns a token for the console's cookie. */
  async function signInWithCode({ email, code }) {
    await signInCodes.redeemCode({ email, code });
    const token = generateToken();
    const expiresAt = new Date(clock.getNowMs() + TRAINER_TOKEN_LIFETIME_MS);
    await repositories.trainerTokens.insert({ tokenHash: computeSha256(token), email, expiresAt });
    return token;
  }

  /** Returns null if `token` is unknown or expired, or its owner is no longer a trainer. */
  async function findTrainerEmail(token) {
    const storedToken = await repositories.trainerTokens.findByHash(computeSha256(token));
    if (!storedToken || storedToken.expiresAt.getTime() <= clock.getNowMs()) return null;
    return isTrainer(storedToken.email) ? storedToken.email : null;
  }

  async function revokeToken(token) {
    await repositories.trainerTokens.delete(computeSha256(token));
  }

  return { sendCode, signInWithCode, findTrainerEmail, revokeToken };
}
