import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';

/** The account that each purchase unlocks. Deleting the account frees the purchase for another. */
export const purchases = pgTable(
  'purchases',
  {
    referenceHash: text('reference_hash').primaryKey(),
    userId: createUserIdColumn('user_id'),
    purchasedAt: timestamp('purchased_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('purchases_user_id_index').on(table.userId)],
);

/**
 * The latest refund and refund reversal of each purchase. A row may precede its `purchases` row and
 * outlives the account, so it has no foreign key and no user data.
 */
export const purchaseRefunds = pgTable('purchase_refunds', {
  referenceHash: text('reference_hash').primaryKey(),
  refundedAt: timestamp('refunded_at', { withTimezone: true }),
  reversedAt: timestamp('reversed_at', { withTimezone: true }),
});
