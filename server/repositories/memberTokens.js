import { USER_COLUMNS } from './users.js';

export function createMemberTokenRepository({ query, queryOne }) {
  return {
    /** Returns `{ expiresAt, user }` or null. `user` is null for a deleted account. */
    async findByHash(tokenHash) {
      const row = await queryOne(
        `SELECT expires_at AS "expiresAt", ${USER_COLUMNS}
         FROM member_tokens LEFT JOIN users ON users.id = user_id WHERE token_hash = $1`,
        [tokenHash],
      );
      if (!row) return null;
      const { expiresAt, ...user } = row;
      return { expiresAt, user: user.id ? user : null };
    },

    insert: ({ tokenHash, userId, expiresAt }) =>
      query('INSERT INTO member_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
        tokenHash,
        userId,
        expiresAt,
      ]),

    updateExpiry: (tokenHash, expiresAt) =>
      query('UPDATE member_tokens SET expires_at = $2 WHERE token_hash = $1', [
        tokenHash,
        expiresAt,
      ]),

    delete: (tokenHash) => query('DELETE FROM member_tokens WHERE token_hash = $1', [tokenHash]),

    deleteExpired: (now) => query('DELETE FROM member_tokens WHERE expires_at <= $1', [now]),
  };
}
