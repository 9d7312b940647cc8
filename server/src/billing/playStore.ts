import { z } from 'zod';
import { BillingError } from './errors';
import type { PlayApi } from './playApi';
import { assertEnvironment, assertProductId } from './productChecks';
import type { PlayStore, ProductConfig } from './types';

const PURCHASE_STATES = { purchased: 0, canceled: 1, pending: 2 } as const;
const TEST_PURCHASE_TYPE = 0;

const timestampSchema = z.coerce.number().transform((epochMs) => new Date(epochMs));

/** A subset of Google's ProductPurchase. */
const productPurchaseSchema = z.object({
  purchaseState: z.enum(PURCHASE_STATES),
  // Orders the purchase against refunds. Without a time, any refund is later.
  purchaseTimeMillis: timestampSchema.prefault(0),
  purchaseType: z.number().optional(),
  productId: z.string().optional(),
  obfuscatedExternalAccountId: z.guid().optional().catch(undefined),
});

/** A subset of Google's VoidedPurchasesListResponse, which omits empty fields. */
const voidedPurchasesPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: timestampSchema }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

// The token is the reference because a purchase made with a promo code has no order id.
function getReference(purchaseToken: string): string {
  return `android:${purchaseToken}`;
}

export function createPlayStore(config: ProductConfig, playApi: PlayApi): PlayStore {
  const purchasesPath = `applications/${config.applicationId}/purchases`;

  return {
    async verifyPurchase(purchaseToken) {
      const purchase = await playApi.getResource(
        `${purchasesPath}/products/${config.productId}/tokens/${encodeURIComponent(purchaseToken)}`,
        productPurchaseSchema,
      );
      // Google matches the token against the app and product in the path, and may omit productId.
      if (purchase.productId) assertProductId(config, purchase.productId);
      assertEnvironment(config, purchase.purchaseType === TEST_PURCHASE_TYPE ? 'sandbox' : 'production');
      if (purchase.purchaseState === PURCHASE_STATES.pending) {
        throw new BillingError('purchase_pending', 'Google Play has not received the payment yet.');
      }
      return {
        reference: getReference(purchaseToken),
        purchasedAt: purchase.purchaseTimeMillis,
        refundedAt: purchase.purchaseState === PURCHASE_STATES.canceled ? new Date() : undefined,
        buyerId: purchase.obfuscatedExternalAccountId,
      };
    },

    async *listRefunds() {
      let pageToken: string | undefined;
      do {
        const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : '';
        const page = await playApi.getResource(
          `${purchasesPath}/voidedpurchases${query}`,
          voidedPurchasesPageSchema,
        );
        for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases) {
          yield { reference: getReference(purchaseToken), refundedAt: voidedTimeMillis };
        }
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
    },
  };
}
