import { BillingError, type Billing, type BillingResult, type Buyer } from '../lib/services/billing';

interface FakeBilling extends Billing {
  /** How the next checkouts end. */
  checkoutOutcome: 'success' | 'cancel' | 'failure' | 'pending';
  /** Null makes `getProduct` fail. */
  displayPrice: string | null;
  /** What the store account owns. */
  purchase: { token: string; state: 'pending' | 'paid' | 'finished' } | null;
  completePendingPurchase(): void;
}

/** A store in memory. The server's dev entry accepts its receipts. `createId` must return a UUID. */
export function createFakeBilling(createId: () => string): FakeBilling {
  const listeners = new Set<() => void>();

  async function completePurchase(buyer: Buyer): Promise<BillingResult> {
    const { purchase } = billing;
    if (!purchase) return { premium: false };
    if (purchase.state === 'pending') throw new BillingError('pending');
    await buyer.verifyPurchase({ platform: 'android', purchaseToken: purchase.token });
    purchase.state = 'finished';
    return { premium: true };
  }

  const billing: FakeBilling = {
    checkoutOutcome: 'success',
    displayPrice: '$9.99',
    purchase: null,
    async getProduct() {
      if (billing.displayPrice === null) throw new BillingError('unavailable');
      return { displayPrice: billing.displayPrice };
    },
    async buy(buyer) {
      if (billing.checkoutOutcome === 'cancel') return { premium: false };
      if (billing.checkoutOutcome === 'failure') throw new BillingError('failed');
      const state = billing.checkoutOutcome === 'pending' ? 'pending' : 'paid';
      billing.purchase ??= { token: `fake-receipt:${createId()}`, state };
      return completePurchase(buyer);
    },
    restore: completePurchase,
    async recoverPurchases(buyer) {
      return billing.purchase?.state === 'paid' ? completePurchase(buyer) : { premium: false };
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    completePendingPurchase() {
      if (billing.purchase?.state !== 'pending') throw new Error('No purchase has the state "pending"');
      billing.purchase.state = 'paid';
      for (const listener of listeners) listener();
    },
  };
  return billing;
}
