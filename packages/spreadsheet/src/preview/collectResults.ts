import { calculateItemActual, calculateItemForecast } from '@lintel/budget';
import { mapInSteps, type Steps } from '@lintel/slices';

import { TOTAL_PATTERN } from '../vocabulary/cellPhrases';
import { normalizePhrase } from '../vocabulary/phrases';
import type { ClassifiedRow } from './classifyRows';
import { RowReader, type SheetLayout } from './rowReader';
import { listStatedRoles, RunningSums } from './runningSums';
import { getCell, listFilledCells, toRowReference } from './sourceRow';
import type { CellIssue, ImportedItem, ImportPreview, ImportTotals, TotalMismatch } from './types';

type Results = Pick<ImportPreview, 'items' | 'skippedRows' | 'cellIssues' | 'projectNames' | 'totals'>;

const CURRENCY_SYMBOL = /[$£¥\u20a0-\u20cf]/;

function addToTotals(totals: ImportTotals, item: ImportedItem): void {
  totals.itemCount += 1;
  totals.budgetMinor += item.budgetMinor;
  totals.actualMinor += calculateItemActual(item);
  totals.paidMinor += item.paidMinor;
  totals.forecastMinor += calculateItemForecast(item, item.payments).forecastMinor;
}

/** Returns a function that lists a row's amounts whose currency symbol differs from the sheet's first one. */
function createCurrencyCheck({ columnIndexes }: SheetLayout): (row: ClassifiedRow) => CellIssue[] {
  let sheetSymbol: string | undefined;
  return ({ source }) =>
    (['unitPrice', 'unitBudget', 'budget', 'actual', 'paid'] as const).flatMap((role): CellIssue[] => {
      const text = String(getCell(source, columnIndexes[role]));
      const symbol = CURRENCY_SYMBOL.exec(text)?.[0];
      sheetSymbol ??= symbol;
      if (symbol === undefined || symbol === sheetSymbol) return [];
      return [
        {
          ...toRowReference(source),
          columnIndex: columnIndexes[role] ?? null,
          role,
          reason: 'other_currency',
          text,
        },
      ];
    });
}

/** A titled row that is known as a total only by its amounts may be an item that equals their sum by chance. */
function listSkippedRowIssues(row: ClassifiedRow, { columnIndexes }: SheetLayout): CellIssue[] {
  if (row.skipReason !== 'total' || !row.hasTitle || TOTAL_PATTERN.test(normalizePhrase(row.label)))
    return [];
  const columnIndex = columnIndexes.title ?? null;
  return [
    { ...toRowReference(row.source), columnIndex, role: 'title', reason: 'possible_item', text: row.label },
  ];
}

export function* collectResults(
  rows: readonly ClassifiedRow[],
  layout: SheetLayout,
  progressRange: readonly [number, number],
): Steps<Results> {
  const totals = { itemCount: 0, budgetMinor: 0, actualMinor: 0, paidMinor: 0, forecastMinor: 0 };
  const results: Omit<Results, 'projectNames'> = { items: [], skippedRows: [], cellIssues: [], totals };
  const projectNamesByKey = new Map<string, string>();
  const listCurrencyIssues = createCurrencyCheck(layout);
  // A merged cell, or a name typed once, also applies to the rows below it.
  let projectName: string | null = null;
  let homeName: string | null = null;

  yield* mapInSteps(rows, progressRange, (row) => {
    if (row.skipReason === 'heading') {
      const reader = new RowReader(row.source, layout);
      projectName =
        reader.readText('project', layout.fieldLimits.projectName, row.label.replace(/ ?:$/, '')) || null;
      results.cellIssues.push(...reader.issues);
    } else if (!['above_header', 'header', 'total', 'summary'].includes(row.skipReason ?? '')) {
      projectName = row.item.projectName ?? projectName;
      homeName = row.item.homeName ?? homeName;
    }
    if (row.skipReason !== null) {
      const text = listFilledCells(row.source).join(' · ');
      results.skippedRows.push({ ...toRowReference(row.source), reason: row.skipReason, text });
      results.cellIssues.push(...listSkippedRowIssues(row, layout));
      return;
    }
    if (projectName !== null) {
      // In a typed sheet, "Kitchen" and "kitchen." are one project.
      const key: string = (!layout.isExport && normalizePhrase(projectName)) || projectName;
      projectName = projectNamesByKey.get(key) ?? projectName;
      projectNamesByKey.set(key, projectName);
    }
    results.items.push({ ...row.item, projectName, homeName });
    results.cellIssues.push(...row.issues, ...listCurrencyIssues(row));
    addToTotals(totals, row.item);
  });
  return { ...results, projectNames: [...projectNamesByKey.values()] };
}

/** Returns the amounts on total rows that equal neither a run of items above them nor the whole sheet. */
export function* findTotalMismatches(
  rows: readonly ClassifiedRow[],
  progressRange: readonly [number, number],
): Steps<TotalMismatch[]> {
  const sums = new RunningSums();
  const unmatchedAmounts = yield* mapInSteps(rows, progressRange, (row) => {
    if (row.skipReason === null || row.skipReason === 'skipped_by_user') sums.addRow(row);
    if (row.skipReason === 'heading') sums.startSection();
    if (row.skipReason !== 'total') return [];
    const runs = sums.listSums().filter(({ rowCount }) => rowCount > 0);
    sums.endSubtotal();
    return listStatedRoles(row)
      .filter((role) => !runs.some((sum) => sum.matchesAmount(row, role)))
      .map((role) => ({ row, role, runAmounts: runs.map((sum) => sum.itemAmounts[role]) }));
  });

  // A lone total is the grand total. Among several, each most likely sums the run that is closest to it.
  const hasSubtotals = rows.filter(({ skipReason }) => skipReason === 'total').length > 1;
  return unmatchedAmounts
    .flat()
    .filter(({ row, role }) => !sums.sheet.matchesAmount(row, role))
    .map(({ row, role, runAmounts }) => {
      const statedMinor = Math.round(row.statedAmounts[role]);
      const candidates = hasSubtotals ? runAmounts : runAmounts.slice(-1);
      const [calculatedMinor = sums.sheet.itemAmounts[role]] = candidates.sort(
        (first, second) => Math.abs(first - statedMinor) - Math.abs(second - statedMinor),
      );
      return { ...toRowReference(row.source), role, text: row.label, statedMinor, calculatedMinor };
    });
}
