import { causesExcessRefund } from '@lintel/budget';
import { weakMapMemoize } from 'reselect';

import type { Payment, Project } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectChildren, selectVisibleProjects } from './recordSelectors';
import type { Tables } from './tables';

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

const listScheduledRecords = weakMapMemoize((payments: Tables['payment']) =>
  payments.listRecords().filter(({ status, deletedAt }) => status === 'scheduled' && deletedAt === null),
);

const filterVisiblePayments = weakMapMemoize(
  (payments: readonly Payment[], items: Tables['item'], projects: readonly Project[]) => {
    const projectIds = new Set(projects.map(({ id }) => id));
    return payments.filter(({ itemId }) => {
      const item = items.getRecord(itemId);
      return item?.deletedAt === null && projectIds.has(item.projectId);
    });
  },
);

/** Returns the scheduled payments and expected refunds of every home, in no order. */
export function selectScheduledPayments(state: AppState): readonly Payment[] {
  const { payment, item } = state.tables;
  return filterVisiblePayments(listScheduledRecords(payment), item, selectVisibleProjects(state));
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
