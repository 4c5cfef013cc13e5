import { MS_PER_DAY, NO_ENTITLEMENT, isEntitlementActive } from '@quickfire/domain';
import { ApiError } from '../errors.js';
import { runUserTransaction } from './transactions.js';

const GRANT_PRODUCT_ID = 'operator_grant';

/** Returns the user's purchase or operator grant, whichever expires later. */
export async function readEntitlement(repositories, { userId, nowMs }) {
  const rows = await repositories.entitlements.listByUser(userId);
  if (rows.length === 0) return NO_ENTITLEMENT;
  const [{ productId, expiresAt, inTrial }] = rows.toSorted((a, b) => b.expiresAt - a.expiresAt);
  const entitlement = { active: true, productId, expiresAt: expiresAt.toISOString(), inTrial };
  return { ...entitlement, active: isEntitlementActive(entitlement, nowMs) };
}

export function createEntitlementService({ repositories, verifyPurchase, clock }) {
  function getEntitlement(userId) {
    return readEntitlement(repositories, { userId, nowMs: clock.getNowMs() });
  }

  async function replaceEntitlement(userId, fields) {
    await runUserTransaction(repositories, { userId }, ({ entitlements }) =>
      entitlements.upsert({ userId, ...fields }),
    );
    return getEntitlement(userId);
  }

  async function recordPurchase(userId, purchaseToken) {
    const purchase = await verifyPurchase({ userId, purchaseToken });
    if (!purchase) throw new ApiError('purchase_rejected', 'purchaseToken: Verification failed');
    return replaceEntitlement(userId, {
      source: 'purchase',
      productId: purchase.productId,
      expiresAt: new Date(purchase.expiresAt),
      inTrial: purchase.inTrial,
    });
  }

  /** Replaces any earlier grant, so a `dayCount` of 0 ends it. */
  async function grantMembership({ email, dayCount }) {
    const user = await repositories.users.findByEmail(email);
    if (!user) throw new ApiError('user_not_found', 'email: No such user');
    return replaceEntitlement(user.id, {
      source: 'grant',
      productId: GRANT_PRODUCT_ID,
      expiresAt: new Date(clock.getNowMs() + dayCount * MS_PER_DAY),
      inTrial: false,
    });
  }

  return { getEntitlement, recordPurchase, grantMembership };
}
