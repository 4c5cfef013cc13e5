export function createEntitlementRepository({ query }) {
  return {
    listByUser: (userId) =>
      query(
        `SELECT product_id AS "productId", expires_at AS "expiresAt", in_trial AS "inTrial"
         FROM entitlements WHERE user_id = $1`,
        [userId],
      ),

    upsert: ({ userId, source, productId, expiresAt, inTrial }) =>
      query(
        `INSERT INTO entitlements (user_id, source, product_id, expires_at, in_trial)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, source)
         DO UPDATE SET product_id = $3, expires_at = $4, in_trial = $5`,
        [userId, source, productId, expiresAt, inTrial],
      ),
  };
}
