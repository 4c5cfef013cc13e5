async function submitPurchase({ api, billing }) {
  // If the store is unreachable, the purchase that the server already holds still applies.
  const { purchaseToken } = await billing.getEntitlement().catch(() => ({}));
  if (!purchaseToken) return;
  try {
    await api.account.submitPurchase(purchaseToken);
  } catch (error) {
    if (error.code !== 'purchase_rejected') throw error;
  }
}

/** Sends Billing's purchase, if any, and caches the server's account and entitlement. */
export async function syncAccount({ api, storage, billing }) {
  await submitPurchase({ api, billing });
  const { user, hasPhoneHash, entitlement } = await api.account.getAccount();
  await storage.deviceValues.setValue('user', { ...user, hasPhoneHash });
  await storage.deviceValues.setValue('entitlement', entitlement);
}

/** Caches the server's entitlement for `purchase`, or Billing's if the server gives no verdict. */
export async function applyPurchase({ api, storage }, purchase) {
  const { entitlement } = await api.account
    .submitPurchase(purchase.purchaseToken)
    .catch((error) => {
      if (error.code === 'purchase_rejected') throw error;
      return purchase;
    });
  await storage.deviceValues.setValue('entitlement', entitlement);
}
