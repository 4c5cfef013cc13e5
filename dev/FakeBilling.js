import { MS_PER_DAY, NO_ENTITLEMENT } from '@quickfire/domain';
import { formatFakePurchaseToken } from './server/fakePurchases.js';

const OFFER = { productId: 'plus.monthly', price: '$9.99', period: 'month', trialDays: 7 };

/** A store that lives in memory. A purchase ends with `outcome`, and grants a trial if that is 'purchased'. */
export class FakeBilling {
  static OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed'];

  outcome = 'purchased';
  #purchase = null;

  async getOffer() {
    return OFFER;
  }

  async purchase(productId) {
    if (this.outcome !== 'purchased') return { status: this.outcome };
    this.#storePurchase(productId, Date.now() + OFFER.trialDays * MS_PER_DAY);
    return this.restore();
  }

  async restore() {
    if (this.outcome === 'failed') return { status: 'failed' };
    const { purchaseToken, ...entitlement } = await this.getEntitlement();
    return entitlement.active
      ? { status: 'purchased', entitlement, purchaseToken }
      : { status: 'none' };
  }

  async getEntitlement() {
    if (!this.#purchase) return NO_ENTITLEMENT;
    return {
      ...this.#purchase,
      active: Date.parse(this.#purchase.expiresAt) > Date.now(),
      purchaseToken: formatFakePurchaseToken(this.#purchase),
    };
  }

  setOutcome(outcome) {
    this.outcome = outcome;
  }

  expirePurchase() {
    this.#storePurchase(OFFER.productId, Date.now() - MS_PER_DAY);
  }

  #storePurchase(productId, expiresAtMs) {
    this.#purchase = { productId, expiresAt: new Date(expiresAtMs).toISOString(), inTrial: true };
  }
}
