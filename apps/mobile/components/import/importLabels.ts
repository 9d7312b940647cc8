import type {
  CellIssue,
  ColumnRole,
  ImportColumn,
  ImportPreview,
  SkippedRow,
  SkipReason,
  TotalMismatch,
} from '@lintel/spreadsheet';

import { formatInteger } from '../../lib/format/counts';
import { truncateText } from '../../lib/format/truncateText';

const MAX_QUOTED_LENGTH = 40;
const MAX_NAMED_COLUMN_COUNT = 3;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const ROLE_LABELS: Record<ColumnRole, string> = {
  title: 'Title',
  project: 'Project',
  budget: 'Budget',
  actual: 'Actual cost',
  quantity: 'Quantity',
  unit: 'Unit',
  unitPrice: 'Unit price',
  unitBudget: 'Budget per unit',
  paid: 'Paid',
  paidDate: 'Date paid',
  supplier: 'Supplier',
  kind: 'Task or material',
  status: 'Status',
  dueDate: 'Due date',
  reminder: 'Reminder',
  checklist: 'Checklist',
  notes: 'Notes',
  home: 'Home',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  above_header: 'Text above the column names',
  header: 'The column names',
  heading: 'A heading for the rows below it',
  total: 'A total, which would count costs twice',
  summary: 'A figure worked out from the totals',
  no_title: 'It has no title',
  unreadable_amount: 'An amount can’t be read',
  negative_amount: 'An amount is below zero',
  amount_too_large: 'An amount is larger than Lintel can hold',
  shifted_cells: 'Its cells don’t line up with the columns',
  other_table: 'It belongs to another table with different columns',
  skipped_by_user: 'You left it out',
};

const UNREADABLE_REASONS: readonly SkipReason[] = [
  'no_title',
  'unreadable_amount',
  'negative_amount',
  'amount_too_large',
  'shifted_cells',
  'other_table',
];

/** Whether the row seems to be a cost that the totals lack, unlike a heading or a subtotal. */
export function isUnreadableRow({ reason }: SkippedRow): boolean {
  return UNREADABLE_REASONS.includes(reason);
}

export function quoteCell(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}

/** Returns "A, B and 2 more" for four `names` and a `maxCount` of 2. */
export function formatNameList(names: readonly string[], maxCount: number): string {
  const listText = names.slice(0, maxCount).join(', ');
  return names.length > maxCount
    ? `${listText} and ${formatInteger(names.length - maxCount)} more`
    : listText;
}

/** Returns the header, or else the column's letters, from "Column A" to "Column ZZ". */
export function getColumnName({ header, columnIndex }: ImportColumn): string {
  const cycleCount = Math.floor(columnIndex / ALPHABET.length);
  const prefix = cycleCount === 0 ? '' : ALPHABET.charAt(cycleCount - 1);
  const letter = ALPHABET.charAt(columnIndex % ALPHABET.length);
  return truncateText(header, MAX_QUOTED_LENGTH) || `Column ${prefix}${letter}`;
}

export function describeUnmappedColumn({ isDerived }: ImportColumn): string {
  return isDerived ? 'Not needed: Lintel works this out' : 'Goes in each item’s notes';
}

/** Names the unmapped number columns after the title, which may be costs. Returns null if there are none. */
export function describeUncountedColumns({ columns, columnIndexes }: ImportPreview): string | null {
  const names = columns
    .filter(({ role, isDerived, contentType }) => role === null && !isDerived && contentType === 'number')
    .filter(({ columnIndex }) => columnIndex > (columnIndexes.title ?? -1))
    .map((column) => `“${getColumnName(column)}”`);
  if (names.length === 0) return null;
  const nameList = formatNameList(names, MAX_NAMED_COLUMN_COUNT);
  return `The numbers under ${nameList} go in the notes and aren’t counted. Check columns to change that.`;
}

export function describeCellIssue({ role, reason, text }: CellIssue): string {
  const cell = `${ROLE_LABELS[role]} ${quoteCell(text)}`;
  switch (reason) {
    case 'not_a_number':
      return `${cell} isn’t a number, so it goes in the notes.`;
    case 'negative':
      return `${cell} is below zero, so it goes in the notes.`;
    case 'too_large':
      return `${cell} is too large, so it goes in the notes.`;
    case 'not_a_date':
      return `${cell} isn’t a date, so it goes in the notes.`;
    case 'unknown_value':
      return `${cell} isn’t one of Lintel’s choices, so it goes in the notes.`;
    case 'too_long':
      return `${ROLE_LABELS[role]} is shortened. The full text goes in the notes.`;
    case 'notes_too_long':
      return `The notes are too long. Everything from ${quoteCell(text)} on is left out.`;
    case 'other_currency':
      return `${cell} is in another currency. The number isn’t converted.`;
    case 'possible_total':
      return 'This may be a total of the rows above. If so, leave it out.';
    case 'possible_item':
      return 'It equals the sum of the rows above. If it’s a cost of its own, import it as an item.';
  }
}

export function describeMismatch(
  { role, statedMinor, calculatedMinor }: TotalMismatch,
  formatAmount: (amountMinor: number) => string,
): string {
  return `The sheet’s ${ROLE_LABELS[role].toLowerCase()} total is ${formatAmount(statedMinor)}, but its rows add up to ${formatAmount(calculatedMinor)}.`;
}
