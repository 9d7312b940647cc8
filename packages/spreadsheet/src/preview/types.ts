import type { DecimalSeparator, ItemKind, ItemStatus, MoneyFormat, PaymentFields } from '@lintel/budget';

import type { ChecklistEntry } from '../checklistCell';
import type { ReminderOffsetMin } from '../export/exportSource';

export const COLUMN_ROLES = [
  'title',
  'project',
  'budget',
  'actual',
  'quantity',
  'unit',
  'unitPrice',
  'unitBudget',
  'paid',
  'paidDate',
  'supplier',
  'kind',
  'status',
  'dueDate',
  'reminder',
  'checklist',
  'notes',
  'home',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Zero-based. */
export type ColumnIndexes = Partial<Record<ColumnRole, number>>;

export type DateOrder = 'day_first' | 'month_first';

export type FormatAnswer = DecimalSeparator | DateOrder;

export type AmountAnswer = 'planned' | 'spent';

/** If `columnIndexes` overrides any of these roles, there is no `amountQuestion`. */
export const AMOUNT_QUESTION_ROLES: readonly ColumnRole[] = [
  'budget',
  'actual',
  'unitPrice',
  'unitBudget',
  'paid',
  'dueDate',
  'paidDate',
];

export type RowOverride = 'item' | 'skip' | 'heading';

/** Maximum lengths, in UTF-16 code units. */
export type FieldLimits = Partial<
  Record<'title' | 'notes' | 'supplier' | 'unit' | 'projectName' | 'homeName' | 'checklistEntry', number>
>;

export interface ImportOptions extends MoneyFormat {
  /** Overrides the guess for each role given; null means that no column has the role. Several amount columns are summed. */
  columnIndexes?: Partial<Record<ColumnRole, number | readonly number[] | null>>;
  /** Overrides the guess; null means that the sheet has no header row. */
  headerRowIndex?: number | null;
  /** Answers to `formatQuestions`, by column index. */
  formatAnswers?: Readonly<Record<number, FormatAnswer>>;
  /** The answer to `amountQuestion`; ignored if the sheet raises none. */
  amountAnswer?: AmountAnswer;
  /** By zero-based row index. */
  rowOverrides?: Readonly<Record<number, RowOverride>>;
  /** A field without a limit is unlimited. */
  fieldLimits?: FieldLimits;
}

export interface RowReference {
  /** The index in `rows`. */
  rowIndex: number;
  /** `rowIndex` + 1, as a spreadsheet program shows it. */
  rowNumber: number;
}

export interface ImportedPayment extends PaymentFields {
  /** An ISO date, or null if the sheet gives none. */
  date: string | null;
}

export interface ImportedItem extends RowReference {
  homeName: string | null;
  /** From the project column or the section heading; null if the sheet names none. */
  projectName: string | null;
  kind: ItemKind;
  title: string;
  notes: string;
  supplier: string;
  budgetMinor: number;
  actualMinor: number | null;
  quantity: number | null;
  unit: string;
  unitPriceMinor: number | null;
  status: ItemStatus;
  dueAt: string | null;
  reminderOffsetMin: ReminderOffsetMin | null;
  checklist: ChecklistEntry[];
  /** What the app shows as paid once `payments` are saved with the item. */
  paidMinor: number;
  paidDate: string | null;
  /** The payment records to create. */
  payments: ImportedPayment[];
}

export type SkipReason =
  | 'above_header'
  | 'header'
  | 'heading'
  | 'total'
  /** A figure derived from the totals, such as "Remaining". */
  | 'summary'
  /** The row is below a second header whose columns differ. `headerRowIndex` selects that table. */
  | 'other_table'
  | 'no_title'
  | 'unreadable_amount'
  | 'negative_amount'
  | 'amount_too_large'
  /** The row has more cells than the header, and an unquoted separator seems to have split a number. */
  | 'shifted_cells'
  | 'skipped_by_user';

export interface SkippedRow extends RowReference {
  reason: SkipReason;
  /** The row's non-empty cells, joined for display. */
  text: string;
}

export type CellIssueReason =
  // The field stays empty and the cell's text goes to the notes.
  | 'not_a_number'
  | 'negative'
  | 'too_large'
  | 'not_a_date'
  | 'unknown_value'
  // The field is shortened and the full text goes to the notes.
  | 'too_long'
  // The notes are shortened; `text` is the part that is left out.
  | 'notes_too_long'
  // The value is imported as it stands.
  | 'other_currency'
  | 'possible_total'
  // The row is skipped as a total because of its amounts, although its label does not say so.
  | 'possible_item';

/** A cell that the user should check. */
export interface CellIssue extends RowReference {
  /** Null if the text comes from no single column. */
  columnIndex: number | null;
  role: ColumnRole;
  reason: CellIssueReason;
  text: string;
}

export type ContentType = 'text' | 'number' | 'date' | 'empty';

export interface ImportColumn {
  columnIndex: number;
  /** Empty without a header. */
  header: string;
  /** Columns that share a role are summed. One without a role goes to the notes, unless `isDerived`. */
  role: ColumnRole | null;
  /** An unmapped column that the app calculates itself, such as a balance or a variance. It is left out. */
  isDerived: boolean;
  contentType: ContentType;
  /** 1, or the factor that the header states: 1,000 for "Budget (k€)". */
  multiplier: number;
  /** Up to three distinct values. */
  samples: string[];
}

export interface FormatQuestion {
  type: 'decimal_separator' | 'date_order';
  columnIndex: number;
  role: ColumnRole;
  /** A cell that has two readings. */
  sample: string;
  /** `value` is `sample` under that answer: a plain decimal such as `1500` or `1.5`, or an ISO date. */
  choices: { answer: FormatAnswer; value: string }[];
  /** The answer that this preview used: the one in `formatAnswers`, or else the likelier one. */
  answer: FormatAnswer;
  isAnswered: boolean;
}

/** Asks whether a sheet's only amount is planned or spent, because neither its header nor the date's says so. */
export interface AmountQuestion {
  /** Several if the amount is a sum, such as of labour and materials. */
  amountColumnIndexes: number[];
  dateColumnIndex: number;
  /** Null without an `amountAnswer`, in which case the preview reads the amounts as planned. */
  answer: AmountAnswer | null;
}

export type TotalRole = 'budget' | 'actual' | 'paid';

export interface TotalMismatch extends RowReference {
  role: TotalRole;
  /** The total row's label. */
  text: string;
  statedMinor: number;
  calculatedMinor: number;
}

export interface ImportTotals {
  itemCount: number;
  budgetMinor: number;
  actualMinor: number;
  paidMinor: number;
  forecastMinor: number;
}

/** Every non-empty row is in exactly one of `items` and `skippedRows`. */
export interface ImportPreview {
  items: ImportedItem[];
  skippedRows: SkippedRow[];
  cellIssues: CellIssue[];
  headerRowIndex: number | null;
  columnIndexes: ColumnIndexes;
  /** The columns that have a header or a value. */
  columns: ImportColumn[];
  /** A question stays listed after it is answered. */
  formatQuestions: FormatQuestion[];
  /** Stays set after it is answered. */
  amountQuestion: AmountQuestion | null;
  /** The items' distinct project names, in order of appearance. */
  projectNames: string[];
  totals: ImportTotals;
  totalMismatches: TotalMismatch[];
}
