import { formatAmount, type MoneyFormat } from '@lintel/budget';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import memoize from 'lodash/memoize';
import { weakMapMemoize } from 'reselect';

import type { Item, Payment } from '../api/generated/client';
import type { Reminder } from '../services/notifier';
import type { AppState } from '../store/appStore';
import { selectProjectBatches, selectVisibleBatches } from '../store/batchSelectors';
import type { ItemBatch } from '../store/itemBatches';
import { selectVisibleProjects } from '../store/recordSelectors';

/** In the device's time zone, on the payment's date. */
const PAYMENT_REMINDER_HOUR = 9;

type ReminderOffset = NonNullable<Item['reminderOffsetMin']>;

const DUE_TEXT_BY_OFFSET: Record<ReminderOffset, string> = {
  0: 'Due now',
  60: 'Due in 1 hour',
  1440: 'Due in 1 day',
  10080: 'Due in 1 week',
};

/** The offset is elapsed time: 1,440 minutes is 24 hours, also across a daylight saving change. */
export function calculateReminderTime(dueAt: string, offsetMin: number): number {
  return Date.parse(dueAt) - minutesToMilliseconds(offsetMin);
}

function hasReminder(item: Item): item is Item & { dueAt: string; reminderOffsetMin: ReminderOffset } {
  return item.status !== 'done' && item.dueAt !== null && item.reminderOffsetMin !== null;
}

const listItemReminders = weakMapMemoize(({ items }: ItemBatch, projectName: string): Reminder[] =>
  items.filter(hasReminder).map(({ id, title, dueAt, reminderOffsetMin }) => ({
    id,
    itemId: id,
    title,
    body: `${DUE_TEXT_BY_OFFSET[reminderOffsetMin]} · ${projectName}`,
    fireAt: calculateReminderTime(dueAt, reminderOffsetMin),
  })),
);

function describePayment(
  { kind, amountMinor, note }: Payment,
  supplier: string,
  format: MoneyFormat,
): string {
  const amountText = formatAmount(amountMinor, format);
  const dueText = kind === 'refund' ? `${amountText} refund expected today` : `${amountText} due today`;
  return [dueText, supplier, note].filter(Boolean).join(' · ');
}

/** Has a `date` instead of `fireAt`, which depends on the time zone and so cannot be memoized. */
const listUntimedPaymentReminders = weakMapMemoize(
  ({ items, getPayments }: ItemBatch, currency: string, locale: string) =>
    items.flatMap((item) =>
      getPayments(item)
        .filter(({ status }) => status === 'scheduled')
        .map((payment) => ({
          id: payment.id,
          itemId: item.id,
          title: item.title,
          body: describePayment(payment, item.supplier, { currency, locale }),
          date: payment.date,
        })),
    ),
);

function listPaymentReminders(state: AppState, locale: string): Reminder[] {
  if (state.account === null) return [];
  const { currency } = state.account.user;
  const getFireTime = memoize((date: string) => setHours(parseISO(date), PAYMENT_REMINDER_HOUR).getTime());
  return selectVisibleBatches(state)
    .flatMap((batch) => listUntimedPaymentReminders(batch, currency, locale))
    .map(({ id, itemId, title, body, date }) => ({ id, itemId, title, body, fireAt: getFireTime(date) }));
}

/** Returns every reminder that the visible records define, past ones too, in no order. */
export function listExpectedReminders(state: AppState, locale: string): Reminder[] {
  const itemReminders = selectVisibleProjects(state).flatMap(({ id, name }) =>
    selectProjectBatches(state, id).flatMap((batch) => listItemReminders(batch, name)),
  );
  return [...itemReminders, ...listPaymentReminders(state, locale)];
}
