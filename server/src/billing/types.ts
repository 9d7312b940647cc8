export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** `sandbox` covers Apple's sandbox and Play's test purchases. Neither charges money. */
export const PURCHASE_ENVIRONMENTS = ['production', 'sandbox'] as const;
export type PurchaseEnvironment = (typeof PURCHASE_ENVIRONMENTS)[number];

/** The purchases that unlock premium. */
export interface ProductConfig {
  /** The iOS bundle id and the Android package name. */
  applicationId: string;
  productId: string;
  acceptedEnvironments: readonly PurchaseEnvironment[];
}

export interface VerifiedPurchase {
  /** Identifies the purchase across stores, and stays the same when it is restored. */
  reference: string;
  purchasedAt: Date;
  refundedAt?: Date;
  /** The user id that the app gave the store at checkout. */
  buyerId?: string;
}

export type RefundEvent = { reference: string } & ({ refundedAt: Date } | { reversedAt: Date });

interface PurchaseVerifier {
  /** Throws a `BillingError` unless the store confirms a completed or refunded purchase of the product. */
  verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase>;
}

export interface AppStore extends PurchaseVerifier {
  /** Returns null for an authentic notification that does not affect premium. */
  verifyNotification(signedPayload: string): Promise<RefundEvent | null>;
}

export interface PlayStore extends PurchaseVerifier {
  /** Yields the purchases voided in the last 30 days, which is all that Google keeps. */
  listRefunds(): AsyncIterable<RefundEvent>;
}

/** A store that the deployment has not configured is undefined. */
export interface Stores {
  ios?: AppStore;
  android?: PurchaseVerifier;
}
