import { formatAmount } from '@lintel/budget';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { weakMapMemoize } from 'reselect';

import type { Item } from '../api/generated/client';
import type { Reminder } from '../services/notifier';
import type { AppState } from '../store/appStore';
import { selectScheduledPayments } from '../store/paymentSelectors';
import { selectChildren, selectVisibleProjects } from '../store/recordSelectors';

/** In the device's time zone, on the payment's date. */
const PAYMENT_REMINDER_HOUR = 9;

const DUE_TEXT_BY_OFFSET: Record<NonNullable<Item['reminderOffsetMin']>, string> = {
  0: 'Due now',
  60: 'Due in 1 hour',
  1440: 'Due in 1 day',
  10080: 'Due in 1 week',
};

/** The offset is elapsed time: 1,440 minutes is 24 hours, also across a daylight saving change. */
export function calculateReminderTime(dueAt: string, offsetMin: number): number {
  return Date.parse(dueAt) - minutesToMilliseconds(offsetMin);
}

const listItemReminders = weakMapMemoize((items: readonly Item[], projectName: string): Reminder[] =>
  items.flatMap(({ id, title, status, dueAt, reminderOffsetMin }) => {
    if (status === 'done' || dueAt === null || reminderOffsetMin === null) return [];
    return {
      id,
      itemId: id,
      title,
      body: `${DUE_TEXT_BY_OFFSET[reminderOffsetMin]} · ${projectName}`,
      fireAt: calculateReminderTime(dueAt, reminderOffsetMin),
    };
  }),
);

function listPaymentReminders(state: AppState, locale: string): Reminder[] {
  if (state.account === null) return [];
  const { currency } = state.account.user;
  return selectScheduledPayments(state).flatMap(({ id, itemId, kind, amountMinor, date, note }) => {
    const item = state.tables.item.getRecord(itemId);
    if (!item) return [];
    const amountText = formatAmount(amountMinor, { currency, locale });
    const dueText = kind === 'refund' ? `${amountText} refund expected today` : `${amountText} due today`;
    return {
      id,
      itemId,
      title: item.title,
      body: [dueText, item.supplier, note].filter(Boolean).join(' · '),
      fireAt: setHours(parseISO(date), PAYMENT_REMINDER_HOUR).getTime(),
    };
  });
}

/** Returns every reminder that the visible records define, past ones too, in no order. */
export function listExpectedReminders(state: AppState, locale: string): Reminder[] {
  const itemReminders = selectVisibleProjects(state).flatMap((project) =>
    listItemReminders(selectChildren(state, 'item', project.id), project.name),
  );
  return [...itemReminders, ...listPaymentReminders(state, locale)];
}
