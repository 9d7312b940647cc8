import { causesExcessRefund } from '@lintel/budget';
import { weakMapMemoize } from 'reselect';

import type { Payment } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectVisibleBatches } from './batchSelectors';
import type { ItemBatch } from './itemBatches';
import { selectChildren } from './recordSelectors';

/** Within a day, a payment precedes a refund: the two can be created at the same instant. */
function comparePayments(first: Payment, second: Payment): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return Number(first.kind === 'refund') - Number(second.kind === 'refund');
}

const sortPayments = weakMapMemoize((payments: readonly Payment[]) => [...payments].sort(comparePayments));

/** Returns an item's payments and refunds, earliest date first. */
export function selectItemPayments(state: AppState, itemId: string): readonly Payment[] {
  return sortPayments(selectChildren(state, 'payment', itemId));
}

const listBatchScheduledPayments = weakMapMemoize(({ items, getPayments }: ItemBatch) =>
  items.flatMap(getPayments).filter(({ status }) => status === 'scheduled'),
);

const listScheduledPayments = weakMapMemoize((batches: readonly ItemBatch[]) =>
  batches.flatMap((batch) => listBatchScheduledPayments(batch)),
);

/** Returns the scheduled payments and expected refunds of every home, in the order of their items. */
export function selectScheduledPayments(state: AppState): readonly Payment[] {
  return listScheduledPayments(selectVisibleBatches(state));
}

/** Returns whether restoring the deleted record `paymentId` would take refunds past what was paid. */
export function selectRestoresExcessRefund(state: AppState, paymentId: string): boolean {
  const payment = state.tables.payment.getRecord(paymentId);
  if (!payment) return false;
  const payments = selectItemPayments(state, payment.itemId);
  return causesExcessRefund(payments, [...payments, payment]);
}

export function selectHasRecordedPayments(state: AppState): boolean {
  return state.tables.payment.listRecords().some(({ deletedAt }) => deletedAt === null);
}
