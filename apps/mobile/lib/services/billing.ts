import type { VerifyPurchaseRequest } from '../api/generated/client';

export interface PremiumProduct {
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
}

/** `premium: false` means that the call unlocked nothing, not that the account is free. */
export interface BillingResult {
  premium: boolean;
}

/** The account that a purchase is for. */
export interface Buyer {
  userId: string;
  isPremium: boolean;
  /** Rejects unless the server has recorded the purchase on this account. */
  verifyPurchase(request: VerifyPurchaseRequest): Promise<void>;
}

/** The store's billing. A purchase is finished only after `Buyer.verifyPurchase` has resolved. */
export interface Billing {
  getProduct(): Promise<PremiumProduct>;
  /** Resolves to `premium: false` when the user cancels. */
  buy(buyer: Buyer): Promise<BillingResult>;
  /** May ask for the store's password. Resolves to `premium: false` when the store has no purchase. */
  restore(buyer: Buyer): Promise<BillingResult>;
  /** Verifies and finishes what was paid but left unfinished, without any prompt. */
  recoverPurchases(buyer: Buyer): Promise<BillingResult>;
  /** `listener` runs when a payment completes outside `buy`. Returns the function that removes it. */
  addPurchaseListener(listener: () => void): () => void;
}

/** `pending` awaits payment or approval. `unverified` is paid, but the server has neither accepted nor refused it. */
export type BillingErrorCode = 'pending' | 'unverified' | 'network' | 'unavailable' | 'failed';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    cause?: unknown,
  ) {
    super(`Billing request ended with code "${code}"`, { cause });
  }
}
