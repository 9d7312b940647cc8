import { mapInSteps, type Steps } from '../slices';
import { findPlainHeadings, findSummingHeadings } from './headingRows';
import type { ParsedRow } from './parseRow';
import type { SheetLayout } from './rowReader';
import { toRowReference } from './sourceRow';
import { findTotalRows } from './totalRows';
import type { ColumnRole, SkipReason } from './types';

export interface ClassifiedRow extends ParsedRow {
  /** Null for an item. */
  skipReason: SkipReason | null;
}

const AMOUNT_ROLES: readonly ColumnRole[] = ['budget', 'actual', 'paid', 'unitPrice', 'unitBudget'];

/** `500-700`, `#REF!` and `=B2*C2` stand for an amount, unlike `TBD`. */
const MALFORMED_AMOUNT = /\d|^[#=]/;

function findAmountProblem({ issues }: ParsedRow): SkipReason | null {
  for (const { role, reason, text } of issues) {
    if (reason === 'negative') return 'negative_amount';
    if (reason === 'too_large') return 'amount_too_large';
    if (reason === 'not_a_number' && AMOUNT_ROLES.includes(role) && MALFORMED_AMOUNT.test(text))
      return 'unreadable_amount';
  }
  return null;
}

/** In `Tiles,1,200` an unquoted comma has split the number and moved every later cell. */
function hasShiftedCells(
  { source: { cells } }: ParsedRow,
  headerLabels: readonly string[],
  { columnIndexes }: SheetLayout,
): boolean {
  if (headerLabels.length === 0 || cells.length <= headerLabels.length) return false;
  return AMOUNT_ROLES.some((role) => {
    const index = columnIndexes[role];
    return (
      index !== undefined &&
      typeof cells[index] === 'string' &&
      /^\D*[\d.]+,\d{2,3}(?:\D|$)/.test(cells.slice(index, index + 2).join())
    );
  });
}

/** A header that is repeated above each section may have the section's name in place of "Item". */
function findRepeatedHeader(
  { source, label }: ParsedRow,
  lowerCaseLabels: readonly string[],
): SkipReason | null {
  const repeatedCells = source.cells.filter(
    (cell, index) => cell !== '' && String(cell).toLowerCase() === lowerCaseLabels[index],
  );
  if (repeatedCells.length < Math.max(2, lowerCaseLabels.filter(Boolean).length - 1)) return null;
  return repeatedCells.includes(label) ? 'header' : 'heading';
}

/** Decides which of the rows below the header are items. */
export function* classifyRows(
  rows: readonly ParsedRow[],
  headerLabels: readonly string[],
  layout: SheetLayout,
): Steps<ClassifiedRow[]> {
  const findProblem = (row: ParsedRow): SkipReason | null => {
    if (!row.hasTitle) return 'no_title';
    return hasShiftedCells(row, headerLabels, layout) ? 'shifted_cells' : findAmountProblem(row);
  };
  const summingHeadings = yield* findSummingHeadings(rows, [0.7, 0.75]);
  const totalTypes = yield* findTotalRows(rows, summingHeadings, [0.75, 0.82]);
  const isTotal = totalTypes.map((type) => type === 'total' || type === 'summary');
  const plainHeadings = yield* findPlainHeadings(
    rows,
    isTotal,
    'project' in layout.columnIndexes,
    [0.82, 0.85],
  );
  const lowerCaseLabels = headerLabels.map((label) => label.toLowerCase());

  return yield* mapInSteps(rows, [0.85, 0.9], (row, index): ClassifiedRow => {
    // Every exported item has a type and a status; a total row that the user added has neither.
    if (layout.isExport && row.hasItemDetails) return { ...row, skipReason: findProblem(row) };
    const totalType = totalTypes[index];
    if (totalType === 'total' || totalType === 'summary') return { ...row, skipReason: totalType };
    if (summingHeadings.has(row) || plainHeadings.has(row)) return { ...row, skipReason: 'heading' };

    const issues = [...row.issues];
    if (totalType === 'possible_total') {
      const columnIndex = layout.columnIndexes.title ?? null;
      issues.push({
        ...toRowReference(row.source),
        columnIndex,
        role: 'title',
        reason: totalType,
        text: row.label,
      });
    }
    return { ...row, issues, skipReason: findRepeatedHeader(row, lowerCaseLabels) ?? findProblem(row) };
  });
}
