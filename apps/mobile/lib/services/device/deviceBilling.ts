import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import {
  BillingError,
  type Billing,
  type BillingErrorCode,
  type BillingResult,
  type Buyer,
  type PremiumProduct,
} from '../billing';

const PREMIUM_PRODUCT_ID = 'lintel_premium';

const BILLING_ERROR_CODES: Partial<Record<ErrorCode, BillingErrorCode>> = {
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.NetworkError]: 'network',
  [ErrorCode.ServiceTimeout]: 'network',
  [ErrorCode.BillingUnavailable]: 'unavailable',
  [ErrorCode.IapNotAvailable]: 'unavailable',
  [ErrorCode.InitConnection]: 'unavailable',
  [ErrorCode.ItemUnavailable]: 'unavailable',
  [ErrorCode.SkuNotFound]: 'unavailable',
};

const DISCONNECTED_CODES = [ErrorCode.NotPrepared, ErrorCode.ServiceDisconnected, ErrorCode.ConnectionClosed];

type CheckoutResult = Purchase | 'canceled' | 'alreadyOwned';

interface Checkout {
  resolve(result: CheckoutResult): void;
  reject(error: unknown): void;
}

function getErrorCode(error: unknown): ErrorCode {
  return (error as { code?: ErrorCode } | null)?.code ?? ErrorCode.Unknown;
}

function toBillingError(error: unknown): BillingError {
  return new BillingError(BILLING_ERROR_CODES[getErrorCode(error)] ?? 'failed', error);
}

function isPremiumPurchase(purchase: Purchase): boolean {
  return purchase.productId === PREMIUM_PRODUCT_ID;
}

/** Uses the native module only from the first request on, since Expo Go lacks it. */
export class DeviceBilling implements Billing {
  private readonly purchaseListeners = new Set<() => void>();
  private readonly finishedPurchaseIds = new Set<string>();
  private hasStoreListeners = false;
  private connection: Promise<unknown> | null = null;
  private checkout: Checkout | null = null;

  async getProduct(): Promise<PremiumProduct> {
    const products = await this.callStore(() =>
      fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'in-app' }),
    );
    // The store omits a product that it does not know, without an error.
    const product = products?.[0];
    if (!product) throw new BillingError('unavailable');
    return { displayPrice: product.displayPrice };
  }

  async buy(buyer: Buyer): Promise<BillingResult> {
    const result = await this.callStore(() => this.runCheckout(buyer.userId));
    if (result === 'canceled') return { premium: false };
    const { premium } = await (result === 'alreadyOwned'
      ? this.restore(buyer)
      : this.completePurchases([result], buyer));
    if (!premium) throw new BillingError('failed');
    return { premium };
  }

  async restore(buyer: Buyer): Promise<BillingResult> {
    try {
      await this.callStore(restorePurchases);
    } catch (error) {
      // iOS rejects when its password prompt is dismissed, but may know of the purchase already.
      if ((await this.listPurchases()).length === 0) throw error;
    }
    return this.completePurchases(await this.listPurchases(), buyer);
  }

  async recoverPurchases(buyer: Buyer): Promise<BillingResult> {
    const purchases = await this.listPurchases();
    const openPurchases = purchases.filter((purchase) => !(buyer.isPremium && this.isFinished(purchase)));
    return this.completePurchases(openPurchases, buyer);
  }

  addPurchaseListener(listener: () => void): () => void {
    this.purchaseListeners.add(listener);
    return () => void this.purchaseListeners.delete(listener);
  }

  private openConnection(): Promise<unknown> {
    // The listeners come first, because connecting replays unfinished purchases as events.
    if (!this.hasStoreListeners) {
      purchaseUpdatedListener((purchase) => this.handlePurchaseEvent(purchase));
      purchaseErrorListener((error) => this.checkout?.reject(error));
      this.hasStoreListeners = true;
    }
    this.connection ??= initConnection().catch((error: unknown) => {
      this.connection = null;
      throw error;
    });
    return this.connection;
  }

  /** Rejects with a `BillingError`. After a lost connection, the next call connects again. */
  private async callStore<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      await this.openConnection();
      return await request();
    } catch (error) {
      if (DISCONNECTED_CODES.includes(getErrorCode(error))) this.connection = null;
      throw toBillingError(error);
    }
  }

  private handlePurchaseEvent(purchase: Purchase): void {
    if (!isPremiumPurchase(purchase)) return;
    if (this.checkout) this.checkout.resolve(purchase);
    else for (const listener of this.purchaseListeners) listener();
  }

  /**
   * The result can arrive as an event, through the request's promise, or both, and the first counts.
   * iOS sends no second event for a transaction that it has already reported.
   */
  private async runCheckout(userId: string): Promise<CheckoutResult> {
    // A checkout that the store never answered must not block this one.
    this.checkout?.resolve('canceled');
    let checkout: Checkout | null = null;
    try {
      return await new Promise<CheckoutResult>((resolve, reject) => {
        checkout = { resolve, reject };
        this.checkout = checkout;
        requestPurchase({
          type: 'in-app',
          request: {
            apple: { sku: PREMIUM_PRODUCT_ID, appAccountToken: userId },
            google: { skus: [PREMIUM_PRODUCT_ID], obfuscatedAccountId: userId },
          },
        }).then((result) => {
          const purchase = [result ?? []].flat().find(isPremiumPurchase);
          if (purchase) resolve(purchase);
        }, reject);
      });
    } catch (error) {
      const code = getErrorCode(error);
      if (code === ErrorCode.UserCancelled) return 'canceled';
      if (code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase) return 'alreadyOwned';
      throw error;
    } finally {
      if (this.checkout === checkout) this.checkout = null;
    }
  }

  /** Unlike `restorePurchases`, this never asks for the store's password. */
  private async listPurchases(): Promise<Purchase[]> {
    return (await this.callStore(getAvailablePurchases)).filter(isPremiumPurchase);
  }

  /** iOS does not say whether a purchase is finished, so there it is verified once per launch. */
  private isFinished(purchase: Purchase): boolean {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
    return isAcknowledged || this.finishedPurchaseIds.has(purchase.id);
  }

  /** One verified purchase is a success, whatever happens to the others. */
  private async completePurchases(purchases: Purchase[], buyer: Buyer): Promise<BillingResult> {
    const paidPurchases = purchases.filter((purchase) => purchase.purchaseState !== 'pending');
    const results = await Promise.allSettled(
      paidPurchases.map((purchase) => this.completePurchase(purchase, buyer)),
    );
    if (results.some((result) => result.status === 'fulfilled')) return { premium: true };
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    if (purchases.length > paidPurchases.length) throw new BillingError('pending');
    return { premium: false };
  }

  private async completePurchase(purchase: Purchase, buyer: Buyer): Promise<void> {
    const { purchaseToken } = purchase;
    if (!purchaseToken) throw new BillingError('unverified');
    await buyer.verifyPurchase({ platform: Platform.OS === 'ios' ? 'ios' : 'android', purchaseToken });
    if (this.isFinished(purchase)) return;
    try {
      await this.callStore(() => finishTransaction({ purchase, isConsumable: false }));
      this.finishedPurchaseIds.add(purchase.id);
    } catch {
      // The account is premium already, and the next `recoverPurchases` finishes the purchase.
    }
  }
}
