import { mapInSteps, type Steps } from '@lintel/slices';

import { findPlainHeadings, findSummingHeadings, isLabelOnly } from './headingRows';
import { findRepeatedHeader, isLaterHeader, renamesColumn } from './laterHeaders';
import { buildRowIssue, type ParsedRow } from './parseRow';
import type { SheetLayout } from './rowReader';
import { findTotalRows } from './totalRows';
import type { ColumnRole, SkipReason } from './types';

export interface ClassifiedRow extends ParsedRow {
  /** Null for an item. */
  skipReason: SkipReason | null;
}

const AMOUNT_ROLES: readonly ColumnRole[] = ['budget', 'actual', 'paid', 'unitPrice', 'unitBudget'];

/** `500-700`, `#REF!` and `=B2*C2` stand for an amount, unlike `TBD`. */
const MALFORMED_AMOUNT = /\d|^[#=]/;

function findAmountSkipReason({ issues, item, statedAmounts }: ParsedRow): SkipReason | null {
  const hasPerUnitBudget = item.budgetMinor > 0 && statedAmounts.budget === 0;
  for (const { role, reason, text } of issues) {
    if (reason === 'negative') return 'negative_amount';
    if (reason === 'too_large') return 'amount_too_large';
    if (role === 'quantity' && hasPerUnitBudget) return 'unreadable_amount';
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

/** Returns how many leading rows of a sheet without a header are its title. A list with other bare labels has none. */
function countTitleRows(rows: readonly ParsedRow[], headings: ReadonlySet<ParsedRow>): number {
  const firstItemIndex = rows.findIndex((row) => !isLabelOnly(row));
  const hasBareItem = rows.slice(firstItemIndex).some((row) => isLabelOnly(row) && !headings.has(row));
  return hasBareItem ? 0 : firstItemIndex;
}

/** Decides which of the rows below the header are items. */
export function* classifyRows(
  rows: readonly ParsedRow[],
  headerLabels: readonly string[],
  layout: SheetLayout,
): Steps<ClassifiedRow[]> {
  const findItemSkipReason = (row: ParsedRow): SkipReason | null => {
    if (!row.hasTitle) return 'no_title';
    return hasShiftedCells(row, headerLabels, layout) ? 'shifted_cells' : findAmountSkipReason(row);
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
  const titleRowCount = headerLabels.length === 0 ? countTitleRows(rows, plainHeadings) : 0;
  let isInOtherTable = false;

  return yield* mapInSteps(rows, [0.85, 0.9], (row, index): ClassifiedRow => {
    // Every exported item has a type and a status; a total row that the user added has neither.
    if (layout.isExport && row.hasItemDetails) return { ...row, skipReason: findItemSkipReason(row) };
    const repeatedHeaderReason = findRepeatedHeader(row, lowerCaseLabels);
    if (repeatedHeaderReason !== null || isLaterHeader(row)) {
      isInOtherTable = row.issues.some((issue) => renamesColumn(issue, headerLabels));
      return { ...row, skipReason: isInOtherTable ? 'header' : (repeatedHeaderReason ?? 'header') };
    }
    if (isInOtherTable) return { ...row, skipReason: 'other_table' };

    const totalType = totalTypes[index];
    if (totalType === 'total' || totalType === 'summary') return { ...row, skipReason: totalType };
    if (summingHeadings.has(row) || plainHeadings.has(row)) return { ...row, skipReason: 'heading' };
    if (index < titleRowCount) return { ...row, skipReason: 'above_header' };

    const issues = [...row.issues];
    if (totalType === 'possible_total') issues.push(buildRowIssue(row, totalType, layout));
    return { ...row, issues, skipReason: findItemSkipReason(row) };
  });
}
