import type { X509Certificate } from '@peculiar/x509';
import { z } from 'zod';
import { verifyAppleSignature } from './appleSignature';
import { BillingError } from './errors';
import { assertEnvironment, assertProductId } from './productChecks';
import type { AppStore, ProductConfig } from './types';

// REVOKE means that a purchase is no longer shared through Family Sharing.
const REFUND_NOTIFICATION_TYPES = ['REFUND', 'REVOKE', 'REFUND_REVERSED'];

const timestampSchema = z.number().transform((epochMs) => new Date(epochMs));

/** A subset of Apple's JWSTransactionDecodedPayload. */
const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string(),
  purchaseDate: timestampSchema,
  revocationDate: timestampSchema.optional(),
  appAccountToken: z.guid().optional().catch(undefined),
});

/** A subset of Apple's responseBodyV2DecodedPayload. */
const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: timestampSchema,
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

type AppleTransaction = z.output<typeof transactionSchema>;

function getReference({ environment, originalTransactionId }: AppleTransaction): string {
  return `ios:${environment}:${originalTransactionId}`;
}

/** Makes no network request: the certificate chain in each JWS is the proof. */
export function createAppStore(config: ProductConfig, trustedRoot: X509Certificate): AppStore {
  async function verifyTransaction(signedTransaction: string): Promise<AppleTransaction> {
    const transaction = await verifyAppleSignature(signedTransaction, trustedRoot, transactionSchema);
    if (transaction.bundleId !== config.applicationId) {
      throw new BillingError(
        'purchase_invalid',
        `bundleId is ${transaction.bundleId}, expected ${config.applicationId}.`,
      );
    }
    return transaction;
  }

  return {
    async verifyPurchase(purchaseToken) {
      const transaction = await verifyTransaction(purchaseToken);
      assertProductId(config, transaction.productId);
      assertEnvironment(config, transaction.environment === 'Production' ? 'production' : 'sandbox');
      return {
        reference: getReference(transaction),
        purchasedAt: transaction.purchaseDate,
        refundedAt: transaction.revocationDate,
        buyerId: transaction.appAccountToken,
      };
    },

    async verifyNotification(signedPayload) {
      const { notificationType, signedDate, data } = await verifyAppleSignature(
        signedPayload,
        trustedRoot,
        notificationSchema,
      );
      if (!REFUND_NOTIFICATION_TYPES.includes(notificationType) || !data?.signedTransactionInfo) return null;

      const transaction = await verifyTransaction(data.signedTransactionInfo);
      if (transaction.productId !== config.productId) return null;

      const reference = getReference(transaction);
      if (notificationType === 'REFUND_REVERSED') return { reference, reversedAt: signedDate };
      return { reference, refundedAt: transaction.revocationDate ?? signedDate };
    },
  };
}
