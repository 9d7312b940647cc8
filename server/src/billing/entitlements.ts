import { createHash } from 'node:crypto';
import { and, eq, exists, notExists, sql, type SQL } from 'drizzle-orm';
import { lockUser } from '../account/user';
import { users } from '../db/accounts';
import type { Database, Transaction } from '../db/client';
import { purchaseRefunds, purchases } from '../db/purchases';
import { BillingError } from './errors';
import type { RefundEvent, VerifiedPurchase } from './types';

/** A store can trace a reference to its customer, so only the hash is stored. */
function hashReference(reference: string): string {
  return createHash('sha256').update(reference).digest('hex');
}

/** Serializes the claims and refunds of a purchase, which may have no row yet. Precedes the user lock. */
async function lockPurchase(transaction: Transaction, referenceHash: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${referenceHash}, 0))`);
}

/** A purchase is active unless the latest of its payment, refund and refund reversal is the refund. */
function selectActivePurchases(transaction: Transaction, condition: SQL) {
  const effectiveRefunds = transaction
    .select()
    .from(purchaseRefunds)
    .where(
      and(
        eq(purchaseRefunds.referenceHash, purchases.referenceHash),
        sql`${purchaseRefunds.refundedAt} >= greatest(${purchases.purchasedAt}, ${purchaseRefunds.reversedAt})`,
      ),
    );
  return transaction
    .select({ userId: purchases.userId })
    .from(purchases)
    .where(and(condition, notExists(effectiveRefunds)));
}

async function findActiveOwnerId(
  transaction: Transaction,
  referenceHash: string,
): Promise<string | undefined> {
  const [purchase] = await selectActivePurchases(transaction, eq(purchases.referenceHash, referenceHash));
  return purchase?.userId;
}

async function findExistingBuyerId(
  transaction: Transaction,
  { buyerId }: VerifiedPurchase,
): Promise<string | undefined> {
  if (!buyerId) return undefined;
  const [buyer] = await transaction.select({ id: users.id }).from(users).where(eq(users.id, buyerId));
  return buyer?.id;
}

async function recalculatePremium(transaction: Transaction, userId: string): Promise<void> {
  // Locking in a separate statement lets the update see what the previous lock holder committed.
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  await transaction
    .update(users)
    .set({ premium: exists(selectActivePurchases(transaction, eq(purchases.userId, userId))) })
    .where(eq(users.id, userId));
}

/** Keeps the latest time of each kind of event, so repeated and reordered events give the same result. */
export function applyRefundEvent(
  database: Database,
  { reference, ...eventTime }: RefundEvent,
): Promise<void> {
  const referenceHash = hashReference(reference);
  return database.transaction(async (transaction) => {
    await lockPurchase(transaction, referenceHash);
    await transaction
      .insert(purchaseRefunds)
      .values({ referenceHash, ...eventTime })
      .onConflictDoUpdate({
        target: purchaseRefunds.referenceHash,
        set: {
          refundedAt: sql`greatest(${purchaseRefunds.refundedAt}, excluded.refunded_at)`,
          reversedAt: sql`greatest(${purchaseRefunds.reversedAt}, excluded.reversed_at)`,
        },
      });

    const [purchase] = await transaction
      .select()
      .from(purchases)
      .where(eq(purchases.referenceHash, referenceHash));
    if (purchase) await recalculatePremium(transaction, purchase.userId);
  });
}

function createRefundedError(): BillingError {
  return new BillingError('purchase_refunded', 'The purchase was refunded, revoked or canceled.');
}

/** Makes `userId` premium, or throws `purchase_refunded` or `purchase_owned_by_another_account`. */
export async function claimPurchase(
  database: Database,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<void> {
  const { reference, purchasedAt, refundedAt } = purchase;
  if (refundedAt) {
    await applyRefundEvent(database, { reference, refundedAt });
    throw createRefundedError();
  }

  const referenceHash = hashReference(reference);
  await database.transaction(async (transaction) => {
    await lockPurchase(transaction, referenceHash);
    await lockUser(transaction, userId);
    // An unclaimed purchase is reserved for its buyer, in case another account signs in on that phone.
    const ownerId =
      (await findActiveOwnerId(transaction, referenceHash)) ??
      (await findExistingBuyerId(transaction, purchase));
    if (ownerId && ownerId !== userId) {
      throw new BillingError('purchase_owned_by_another_account', 'The purchase belongs to another account.');
    }

    await transaction
      .insert(purchases)
      .values({ referenceHash, userId, purchasedAt })
      .onConflictDoUpdate({
        target: purchases.referenceHash,
        set: { userId, purchasedAt: sql`greatest(${purchases.purchasedAt}, excluded.purchased_at)` },
      });
    // A token signed before its refund does not show the refund. Throwing rolls the claim back.
    if (!(await findActiveOwnerId(transaction, referenceHash))) throw createRefundedError();

    await transaction.update(users).set({ premium: true }).where(eq(users.id, userId));
  });
}
