export function createQuotaUsageRepository({ query, queryOne }) {
  return {
    sumUnexpired: (key, now) =>
      queryOne(
        `SELECT coalesce(sum(amount), 0) AS "usedAmount", min(expires_at) AS "earliestExpiresAt"
         FROM quota_usages WHERE key = $1 AND expires_at > $2`,
        [key, now],
      ),

    insert: ({ id, key, amount, expiresAt }) =>
      query('INSERT INTO quota_usages (id, key, amount, expires_at) VALUES ($1, $2, $3, $4)', [
        id,
        key,
        amount,
        expiresAt,
      ]),

    delete: (id) => query('DELETE FROM quota_usages WHERE id = $1', [id]),

    deleteByKeys: (keys) => query('DELETE FROM quota_usages WHERE key = ANY($1)', [keys]),

    deleteExpired: (now) => query('DELETE FROM quota_usages WHERE expires_at <= $1', [now]),
  };
}
