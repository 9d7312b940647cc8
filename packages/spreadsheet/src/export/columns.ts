import {
  calculateItemActual,
  calculateItemForecast,
  hasItemActual,
  isImplicitlyPaid,
  sumPayments,
  type ItemKind,
  type ItemStatus,
} from '@lintel/budget';

import { formatChecklistCell } from '../checklistCell';
import type { ExportRow } from './exportRows';
import type { ReminderOffsetMin } from './exportSource';

/**
 * In XLSX, numbers and dates are numeric cells, and text is written unchanged. In CSV:
 * - `text` passes through `escapeCsvText`.
 * - `amount` (minor units) and `quantity` have the locale's decimal separator, and no grouping or symbol.
 * - `date` (an ISO date) is `2027-01-15`; `dateTime` (an ISO timestamp) is `2027-01-15 09:00`, in local time.
 *
 * Null and the empty string give an empty cell.
 */
export type ExportColumn = { key: string; header: string; widthCharacters: number } & (
  | { type: 'text' | 'date' | 'dateTime'; getValue: (row: ExportRow) => string | null }
  | { type: 'amount' | 'quantity'; getValue: (row: ExportRow) => number | null }
);

// These labels are part of the file format: files exported earlier must still import.
const KIND_CELL_LABELS: Record<ItemKind, string> = { task: 'Task', material: 'Material' };

export const STATUS_CELL_LABELS: Record<ItemStatus, string> = {
  todo: 'To do',
  in_progress: 'In progress',
  done: 'Done',
};

export const REMINDER_CELL_LABELS: Record<ReminderOffsetMin, string> = {
  0: 'At due time',
  60: '1 hour before',
  1440: '1 day before',
  10080: '1 week before',
};

/**
 * Includes quantity × unit price, so that the column sums to the app's total. 0 is an entered cost of 0,
 * on an unfinished item too.
 */
function findActual({ item }: ExportRow): number | null {
  return hasItemActual(item) ? calculateItemActual(item) : null;
}

/**
 * Paid payments − received refunds. A bought material without payment records has its full cost here and
 * no date paid; with only scheduled payments it has 0.
 */
function findPaidAmount({ item, payments }: ExportRow): number | null {
  if (payments.length === 0 && !isImplicitlyPaid(item, payments)) return null;
  return calculateItemForecast(item, payments).paidMinor;
}

/** A fully refunded item has no date paid. */
function findLastPaidDate({ payments }: ExportRow): string | null {
  if (sumPayments(payments, 'paid') === 0) return null;
  const paidPayments = payments.filter(({ kind, status }) => kind === 'payment' && status === 'paid');
  const dates = paidPayments.map(({ date }) => date).sort();
  return dates.at(-1) ?? null;
}

function findReminderLabel({ item }: ExportRow): string | null {
  return item.reminderOffsetMin === null ? null : REMINDER_CELL_LABELS[item.reminderOffsetMin];
}

/** An exported sheet is this header row, then one row for each item. It has no title, section or total rows. */
// prettier-ignore
export const EXPORT_COLUMNS = [
  { key: 'home', header: 'Home', widthCharacters: 20, type: 'text', getValue: (row) => row.homeName },
  { key: 'project', header: 'Project', widthCharacters: 20, type: 'text', getValue: (row) => row.projectName },
  { key: 'title', header: 'Item', widthCharacters: 34, type: 'text', getValue: (row) => row.item.title },
  { key: 'kind', header: 'Type', widthCharacters: 11, type: 'text', getValue: (row) => KIND_CELL_LABELS[row.item.kind] },
  { key: 'status', header: 'Status', widthCharacters: 14, type: 'text', getValue: (row) => STATUS_CELL_LABELS[row.item.status] },
  { key: 'quantity', header: 'Quantity', widthCharacters: 14, type: 'quantity', getValue: (row) => row.item.quantity },
  { key: 'unit', header: 'Unit', widthCharacters: 11, type: 'text', getValue: (row) => row.item.unit },
  { key: 'unitPrice', header: 'Unit price', widthCharacters: 17, type: 'amount', getValue: (row) => row.item.unitPriceMinor },
  { key: 'budget', header: 'Budget', widthCharacters: 17, type: 'amount', getValue: (row) => row.item.budgetMinor },
  { key: 'actual', header: 'Actual', widthCharacters: 17, type: 'amount', getValue: findActual },
  { key: 'paid', header: 'Paid', widthCharacters: 17, type: 'amount', getValue: findPaidAmount },
  { key: 'paidDate', header: 'Date paid', widthCharacters: 14, type: 'date', getValue: findLastPaidDate },
  { key: 'supplier', header: 'Supplier', widthCharacters: 22, type: 'text', getValue: (row) => row.item.supplier },
  { key: 'dueDate', header: 'Due date', widthCharacters: 20, type: 'dateTime', getValue: (row) => row.item.dueAt },
  { key: 'reminder', header: 'Reminder', widthCharacters: 16, type: 'text', getValue: findReminderLabel },
  { key: 'checklist', header: 'Checklist', widthCharacters: 36, type: 'text', getValue: (row) => formatChecklistCell(row.entries) },
  { key: 'notes', header: 'Notes', widthCharacters: 48, type: 'text', getValue: (row) => row.item.notes },
] as const satisfies readonly ExportColumn[];
