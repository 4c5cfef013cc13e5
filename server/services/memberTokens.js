import { MS_PER_DAY } from '@quickfire/domain';
import { computeSha256, generateToken } from '../crypto.js';
import { ApiError } from '../errors.js';
import { assertAccountExists, runUserTransaction } from './transactions.js';

const IDLE_TIMEOUT_MS = 365 * MS_PER_DAY;
const RENEWAL_INTERVAL_MS = MS_PER_DAY;

export function createMemberTokenService({ repositories, clock }) {
  const calculateExpiry = () => new Date(clock.getNowMs() + IDLE_TIMEOUT_MS);

  async function issueToken(userId) {
    const token = generateToken();
    await runUserTransaction(repositories, { userId }, ({ memberTokens }) =>
      memberTokens.insert({
        tokenHash: computeSha256(token),
        userId,
        expiresAt: calculateExpiry(),
      }),
    );
    return token;
  }

  /** Returns the user of `token`, and extends the token's expiry. */
  async function authenticateToken(token) {
    const tokenHash = computeSha256(token);
    const storedToken = await repositories.memberTokens.findByHash(tokenHash);
    if (!storedToken || storedToken.expiresAt.getTime() <= clock.getNowMs()) {
      throw new ApiError('unauthorized', 'The bearer token is unknown, expired or revoked');
    }
    assertAccountExists(storedToken.user);
    const expiresAt = calculateExpiry();
    if (expiresAt - storedToken.expiresAt >= RENEWAL_INTERVAL_MS) {
      await repositories.memberTokens.updateExpiry(tokenHash, expiresAt);
    }
    return storedToken.user;
  }

  async function revokeToken(token) {
    await repositories.memberTokens.delete(computeSha256(token));
  }

  return { issueToken, authenticateToken, revokeToken };
}
