async function findPurchaseToken({ storage, billing }) {
  try {
    return (await billing.getEntitlement()).purchaseToken;
  } catch {
    // The store is unreachable. The server holds every purchase except one that is still unsent.
    return storage.deviceValues.getValue('unsentPurchaseToken');
  }
}

async function submitPurchase({ api, storage, billing }) {
  const purchaseToken = await findPurchaseToken({ storage, billing });
  if (!purchaseToken) return;
  try {
    await api.account.submitPurchase(purchaseToken);
  } catch (error) {
    if (error.code !== 'purchase_rejected') throw error;
  }
  await storage.deviceValues.setValue('unsentPurchaseToken', null);
}

/** Sends Billing's purchase, if any, and caches the server's account and entitlement. */
export async function syncAccount({ api, storage, billing }) {
  await submitPurchase({ api, storage, billing });
  const { user, hasPhoneHash, entitlement } = await api.account.getAccount();
  await storage.deviceValues.setValue('user', { ...user, hasPhoneHash });
  await storage.deviceValues.setValue('entitlement', entitlement);
}

/** Caches the server's entitlement for `purchase`, or Billing's if the server does not respond. */
export async function applyPurchase({ api, storage }, purchase) {
  const { entitlement } = await api.account
    .submitPurchase(purchase.purchaseToken)
    .catch(async (error) => {
      if (error.code === 'purchase_rejected') throw error;
      await storage.deviceValues.setValue('unsentPurchaseToken', purchase.purchaseToken);
      return purchase;
    });
  await storage.deviceValues.setValue('entitlement', entitlement);
}
