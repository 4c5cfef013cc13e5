import { z } from 'zod';

const TOKEN_PREFIX = 'fake:';

const purchaseSchema = z.object({
  productId: z.string().regex(/^[\w.:-]+$/),
  expiresAt: z.iso.datetime(),
  inTrial: z.boolean(),
});

/** Accepts FakeBilling's `purchaseToken`: TOKEN_PREFIX followed by the purchase as JSON. */
export async function verifyFakePurchase({ purchaseToken }) {
  if (!purchaseToken.startsWith(TOKEN_PREFIX)) return null;
  try {
    return purchaseSchema.parse(JSON.parse(purchaseToken.slice(TOKEN_PREFIX.length)));
  } catch {
    return null;
  }
}
