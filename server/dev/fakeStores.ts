import { z } from 'zod';
import { BillingError } from '../src/billing/errors';
import type { AppStore, Stores } from '../src/billing/types';

const fakeReceiptSchema = z.templateLiteral(['fake-receipt:', z.guid()]);

const fakeStore: AppStore = {
  verifyPurchase(purchaseToken) {
    if (!fakeReceiptSchema.safeParse(purchaseToken).success) {
      return Promise.reject(
        new BillingError('purchase_invalid', 'purchaseToken: expected fake-receipt:<uuid>'),
      );
    }
    // A receipt carries no date. A constant one keeps a replay from counting as a repurchase.
    return Promise.resolve({ reference: purchaseToken.toLowerCase(), purchasedAt: new Date(0) });
  },
  verifyNotification: () => Promise.resolve(null),
};

/** Accepts the receipts of the app's fake Billing on both platforms. */
export const fakeStores: Stores = { ios: fakeStore, android: fakeStore };
