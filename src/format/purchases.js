/** Keyed by the `status` that Billing reports. */
export const PURCHASE_MESSAGES = {
  purchased: 'Welcome to Quickfire Plus',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  pending: 'Your purchase is waiting for approval. Plus unlocks once the store confirms it.',
  failed: 'The store couldn’t complete that. Please try again.',
  none: 'We found no membership to restore.',
};
