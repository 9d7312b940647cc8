import { calculateItemForecast, type ItemKind, type ItemStatus } from '@lintel/budget';

import { parseChecklistCell } from '../checklistCell';
import { REMINDER_CELL_LABELS } from '../export/columns';
import { KIND_PATTERNS, NO_PATTERN, STATUS_PATTERNS, YES_PATTERN } from '../vocabulary/cellPhrases';
import { createExactPattern, normalizePhrase } from '../vocabulary/phrases';
import { getContentType } from './columnProfiles';
import { toTimestamp } from './dateCell';
import { readItemAmounts, type StatedAmounts } from './itemAmounts';
import { isBlankValue, splitUnit } from './numberCell';
import { RowReader, type SheetLayout } from './rowReader';
import { toRowReference, type SourceRow } from './sourceRow';
import type { CellIssue, CellIssueReason, ColumnRole, ImportedItem } from './types';

/** A row read as an item, before it is known whether it is one. */
export interface ParsedRow {
  source: SourceRow;
  /** The title, or else the row's first text. */
  label: string;
  hasTitle: boolean;
  /** Whether the row has a value that only an item would have, such as a supplier. */
  hasItemDetails: boolean;
  statedAmounts: StatedAmounts;
  item: ImportedItem;
  issues: CellIssue[];
}

type ValuePatterns<Value> = readonly (readonly [Value, RegExp])[];

const KIND_VALUES: ValuePatterns<ItemKind> = [
  ['task', KIND_PATTERNS.task],
  ['material', KIND_PATTERNS.material],
];
const STATUS_VALUES: ValuePatterns<ItemStatus> = [
  ['todo', STATUS_PATTERNS.todo],
  ['in_progress', STATUS_PATTERNS.in_progress],
  ['done', STATUS_PATTERNS.done],
  ['todo', NO_PATTERN],
  ['done', YES_PATTERN],
];
const REMINDER_VALUES = ([0, 60, 1440, 10080] as const).map(
  (offset) => [offset, createExactPattern(REMINDER_CELL_LABELS[offset])] as const,
);

const DETAIL_ROLES = [
  'kind',
  'status',
  'unit',
  'unitPrice',
  'unitBudget',
  'supplier',
  'dueDate',
  'paidDate',
] as const;

function readEnumValue<Value>(
  reader: RowReader,
  role: ColumnRole,
  patterns: ValuePatterns<Value>,
): Value | null {
  const cell = reader.getCell(role);
  if (isBlankValue(cell)) return null;
  const phrase = normalizePhrase(String(cell));
  return (
    patterns.find(([, pattern]) => pattern.test(phrase))?.[0] ?? reader.reportIssue(role, 'unknown_value')
  );
}

function findUnit(reader: RowReader): string {
  const typedUnits = (['quantity', 'unitPrice'] as const).map(
    (role) => splitUnit(reader.getCell(role), role).unit,
  );
  return String(reader.getCell('unit')) || (typedUnits.find((unit) => !/^[x×]?$/i.test(unit)) ?? '');
}

export function parseRow(source: SourceRow, layout: SheetLayout): ParsedRow {
  const reader = new RowReader(source, layout);
  const limits = layout.fieldLimits;
  const reference = toRowReference(source);
  // A row of dashes is a horizontal rule.
  const hasTitle = reader.getCell('title') !== '' && !source.cells.every(isBlankValue);
  const label = String(
    hasTitle ? reader.getCell('title') : (source.cells.find((cell) => getContentType(cell) === 'text') ?? ''),
  );
  const title = reader.readText('title', limits.title, label || `Row ${reference.rowNumber}`);

  const statedKind = readEnumValue(reader, 'kind', KIND_VALUES);
  const status = readEnumValue(reader, 'status', STATUS_VALUES) ?? 'todo';
  const { costs, payments, paidDate, statedAmounts } = readItemAmounts(
    reader,
    { statedKind, status },
    layout,
  );
  const dueDate = reader.readDate('dueDate');
  const item: ImportedItem = {
    ...reference,
    ...costs,
    title,
    homeName: reader.readText('home', limits.homeName) || null,
    projectName: reader.readText('project', limits.projectName) || null,
    supplier: reader.readText('supplier', limits.supplier),
    unit: reader.readText('unit', limits.unit, findUnit(reader)),
    dueAt: dueDate && toTimestamp(dueDate, reader.getCell('dueDate')),
    reminderOffsetMin: readEnumValue(reader, 'reminder', REMINDER_VALUES),
    checklist: parseChecklistCell(String(reader.getCell('checklist'))).map(({ text, done }) => ({
      text: reader.readText('checklist', limits.checklistEntry, text),
      done,
    })),
    paidMinor: calculateItemForecast(costs, payments).paidMinor,
    paidDate,
    payments,
    notes: reader.readNotes(),
  };
  const hasItemDetails = DETAIL_ROLES.some(
    (role) => !isBlankValue(reader.getCell(role)) && reader.getCell(role) !== label,
  );
  return { source, label, hasTitle, hasItemDetails, statedAmounts, item, issues: reader.issues };
}

/** Returns an issue that concerns the whole row, which is reported on its title. */
export function buildRowIssue(row: ParsedRow, reason: CellIssueReason, layout: SheetLayout): CellIssue {
  const columnIndex = layout.columnIndexes.title ?? null;
  return { ...toRowReference(row.source), columnIndex, role: 'title', reason, text: row.label };
}
