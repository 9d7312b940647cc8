import { calculateItemActual, calculateItemForecast } from '@lintel/budget';
import { mapInSteps, type ProgressRange, type Steps } from '@lintel/slices';

import { TOTAL_PATTERN } from '../vocabulary/cellPhrases';
import { normalizePhrase } from '../vocabulary/phrases';
import type { ClassifiedRow } from './classifyRows';
import { buildRowIssue } from './parseRow';
import { RowReader, type SheetLayout } from './rowReader';
import { getCell, listFilledCells, toRowReference } from './sourceRow';
import type { CellIssue, ImportedItem, ImportPreview, ImportTotals, SkipReason } from './types';

type Results = Pick<ImportPreview, 'items' | 'skippedRows' | 'cellIssues' | 'projectNames' | 'totals'>;

const CURRENCY_SYMBOL = /[$£¥\u20a0-\u20cf]/;

/** The project and home cells of such a row do not apply to the rows below it. */
const NON_ITEM_REASONS: readonly SkipReason[] = ['above_header', 'header', 'total', 'summary'];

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
function isPossibleItem({ skipReason, hasTitle, label }: ClassifiedRow): boolean {
  return skipReason === 'total' && hasTitle && !TOTAL_PATTERN.test(normalizePhrase(label));
}

/** In a typed sheet, "Kitchen" and "kitchen." are one project. */
function getProjectKey(projectName: string, { isExport }: SheetLayout): string {
  return isExport ? projectName : normalizePhrase(projectName) || projectName;
}

export function* collectResults(
  rows: readonly ClassifiedRow[],
  layout: SheetLayout,
  progressRange: ProgressRange,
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
    } else if (row.skipReason === null || !NON_ITEM_REASONS.includes(row.skipReason)) {
      projectName = row.item.projectName ?? projectName;
      homeName = row.item.homeName ?? homeName;
    }
    if (row.skipReason !== null) {
      const text = listFilledCells(row.source).join(' · ');
      results.skippedRows.push({ ...toRowReference(row.source), reason: row.skipReason, text });
      if (isPossibleItem(row)) results.cellIssues.push(buildRowIssue(row, 'possible_item', layout));
      return;
    }
    if (projectName !== null) {
      const key = getProjectKey(projectName, layout);
      projectName = projectNamesByKey.get(key) ?? projectName;
      projectNamesByKey.set(key, projectName);
    }
    results.items.push({ ...row.item, projectName, homeName });
    results.cellIssues.push(...row.issues, ...listCurrencyIssues(row));
    addToTotals(totals, row.item);
  });
  return { ...results, projectNames: [...projectNamesByKey.values()] };
}
