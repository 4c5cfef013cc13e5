export function createSignInCodeRepository({ query, queryOne }) {
  return {
    findByRecipient: (recipientHash) =>
      queryOne(
        `SELECT recipient_hash AS "recipientHash", code_hash AS "codeHash",
           attempt_count AS "attemptCount", expires_at AS "expiresAt"
         FROM sign_in_codes WHERE recipient_hash = $1`,
        [recipientHash],
      ),

    upsert: ({ recipientHash, codeHash, attemptCount, expiresAt }) =>
      query(
        `INSERT INTO sign_in_codes (recipient_hash, code_hash, attempt_count, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (recipient_hash)
         DO UPDATE SET code_hash = $2, attempt_count = $3, expires_at = $4`,
        [recipientHash, codeHash, attemptCount, expiresAt],
      ),

    delete: (recipientHash) =>
      query('DELETE FROM sign_in_codes WHERE recipient_hash = $1', [recipientHash]),

    deleteExpired: (now) => query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]),
  };
}
