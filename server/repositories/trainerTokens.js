export function createTrainerTokenRepository({ query, queryOne }) {
  return {
    findByHash: (tokenHash) =>
      queryOne(
        'SELECT email, expires_at AS "expiresAt" FROM trainer_tokens WHERE token_hash = $1',
        [tokenHash],
      ),

    insert: ({ tokenHash, email, expiresAt }) =>
      query('INSERT INTO trainer_tokens (token_hash, email, expires_at) VALUES ($1, $2, $3)', [
        tokenHash,
        email,
        expiresAt,
      ]),

    delete: (tokenHash) => query('DELETE FROM trainer_tokens WHERE token_hash = $1', [tokenHash]),

    deleteExpired: (now) => query('DELETE FROM trainer_tokens WHERE expires_at <= $1', [now]),
  };
}
