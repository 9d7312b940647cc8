import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import { weakMapMemoize } from 'reselect';

import type { Item, Payment } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectVisibleBatches } from './batchSelectors';
import type { ItemBatch } from './itemBatches';
import { selectScheduledPayments } from './paymentSelectors';

export type DueItem = Item & { dueAt: string };

export interface DuePayment {
  id: string;
  /** The end of the payment's date in the device's time zone, after which it is overdue. */
  dueAt: string;
  payment: Payment;
}

export type UpcomingRow = DueItem | DuePayment;

const DUE_PERIODS = ['overdue', 'today', 'thisWeek', 'later'] as const;
export type DuePeriod = (typeof DUE_PERIODS)[number];

export interface DueSection<Row> {
  key: DuePeriod;
  data: Row[];
}

/** Timestamps are stored in UTC, so their text order is their time order. */
function compareDueTimes(first: UpcomingRow, second: UpcomingRow): number {
  if (first.dueAt === second.dueAt) return 0;
  return first.dueAt < second.dueAt ? -1 : 1;
}

const listBatchDueItems = weakMapMemoize(({ items }: ItemBatch) =>
  items
    .filter((item): item is DueItem => item.dueAt !== null && item.status !== 'done')
    .sort(compareDueTimes),
);

function listDuePayments(payments: readonly Payment[]): DuePayment[] {
  const getDayEnd = memoize((date: string) => endOfDay(parseISO(date)).toISOString());
  return payments.map((payment) => ({ id: payment.id, dueAt: getDayEnd(payment.date), payment }));
}

const listUpcomingRows = weakMapMemoize((batches: readonly ItemBatch[], payments: readonly Payment[]) =>
  [...batches.flatMap((batch) => listBatchDueItems(batch)), ...listDuePayments(payments)].sort(
    compareDueTimes,
  ),
);

/** Returns the open items with a due date and the scheduled payments of every home, earliest first. */
export function selectUpcomingRows(state: AppState): readonly UpcomingRow[] {
  return listUpcomingRows(selectVisibleBatches(state), selectScheduledPayments(state));
}

const listFirstDuePayment = weakMapMemoize((payments: readonly Payment[]) => {
  const payment = minBy(payments, ({ date }) => date);
  return payment ? listDuePayments([payment]) : [];
});

/** Returns the first of `selectUpcomingRows` without sorting them. */
export function selectNextUpcomingRow(state: AppState): UpcomingRow | undefined {
  const firstItems = selectVisibleBatches(state).flatMap((batch) => listBatchDueItems(batch).slice(0, 1));
  const firstPayments = listFirstDuePayment(selectScheduledPayments(state));
  return minBy([...firstItems, ...firstPayments], ({ dueAt }) => dueAt);
}

/**
 * Groups `rows` by local calendar day and omits empty periods. The week is the seven days from today,
 * so that on a Saturday the Monday's work is not under `later`.
 */
export function groupByDuePeriod<Row extends { dueAt: string }>(
  rows: readonly Row[],
  now: number,
): DueSection<Row>[] {
  const nowTimestamp = new Date(now).toISOString();
  const todayEndTimestamp = startOfDay(addDays(now, 1)).toISOString();
  const weekEndTimestamp = startOfDay(addDays(now, 7)).toISOString();

  function getPeriod(dueAt: string): DuePeriod {
    if (dueAt < nowTimestamp) return 'overdue';
    if (dueAt < todayEndTimestamp) return 'today';
    return dueAt < weekEndTimestamp ? 'thisWeek' : 'later';
  }

  const rowsByPeriod: Record<DuePeriod, Row[]> = { overdue: [], today: [], thisWeek: [], later: [] };
  for (const row of rows) rowsByPeriod[getPeriod(row.dueAt)].push(row);
  return DUE_PERIODS.map((key) => ({ key, data: rowsByPeriod[key] })).filter(({ data }) => data.length > 0);
}
