import { z } from 'zod';

const TOKEN_PREFIX = 'fake:';

const purchaseSchema = z.object({
  productId: z.string().regex(/^[\w.:-]+$/),
  expiresAt: z.iso.datetime(),
  inTrial: z.boolean(),
});

export function formatFakePurchaseToken(purchase) {
  return TOKEN_PREFIX + JSON.stringify(purchase);
}

/** Returns the purchase in a token of formatFakePurchaseToken, or null for any other token. */
export async function verifyFakePurchase({ purchaseToken }) {
  if (!purchaseToken.startsWith(TOKEN_PREFIX)) return null;
  try {
    return purchaseSchema.parse(JSON.parse(purchaseToken.slice(TOKEN_PREFIX.length)));
  } catch {
    return null;
  }
}
