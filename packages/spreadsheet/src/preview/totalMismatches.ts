import { mapInSteps, type ProgressRange, type Steps } from '@lintel/slices';
import minBy from 'lodash/minBy';

import type { ClassifiedRow } from './classifyRows';
import { listStatedRoles, RunningSums } from './runningSums';
import { toRowReference } from './sourceRow';
import type { TotalMismatch } from './types';

/** Returns the amounts on total rows that equal neither a run of items above them nor the whole sheet. */
export function* findTotalMismatches(
  rows: readonly ClassifiedRow[],
  progressRange: ProgressRange,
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
      const calculatedMinor =
        minBy(candidates, (amountMinor) => Math.abs(amountMinor - statedMinor)) ??
        sums.sheet.itemAmounts[role];
      return { ...toRowReference(row.source), role, text: row.label, statedMinor, calculatedMinor };
    });
}
