import { NO_ENTITLEMENT } from '@quickfire/domain';

/**
 * The Billing interface. All methods are async.
 *
 * - `getOffer()` resolves to `{ productId, price, period, trialDays }`, or to null when nothing is
 *   on sale. `price` is the store's display string, and `period` is 'month' or 'year'.
 * - `purchase(productId)` and `restore()` resolve to `{ status, entitlement?, purchaseToken? }`.
 *   `status` is 'purchased', 'cancelled', 'pending', 'failed' or 'none' (nothing to restore). The
 *   server verifies `purchaseToken`.
 * - `getEntitlement()` resolves to `{ active, productId, expiresAt, inTrial, purchaseToken? }`.
 *
 * This implementation is connected to no store, so it has no offer and grants nothing.
 */
export function createBilling() {
  return {
    getOffer: async () => null,
    purchase: async () => ({ status: 'failed' }),
    restore: async () => ({ status: 'none' }),
    getEntitlement: async () => NO_ENTITLEMENT,
  };
}
