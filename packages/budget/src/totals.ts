import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { calculateItemActual, type ItemCostFields } from './itemCost';
import {
  calculateItemProgress,
  MAX_INCOMPLETE_PERCENT,
  toProgressPercent,
  type ChecklistEntryState,
  type ItemStatus,
} from './progress';

export interface BudgetItem extends ItemCostFields {
  status: ItemStatus;
}

/** Every sum is an integer, so totals do not depend on how the items are ordered or split into projects. */
interface Sums {
  budgetMinor: number;
  actualMinor: number;
  itemCount: number;
  /** Items whose progress is 100%: done, or with every checklist entry ticked. */
  completeItemCount: number;
  /** Σ progress, in billionths. */
  progressBillionths: number;
  /** Σ of the whole minor units of budget × progress. */
  weightedProgressMinor: number;
  /** Σ of the remainders of budget × progress, in billionths of a minor unit. */
  weightedProgressBillionths: number;
}

export interface Totals extends Sums {
  varianceMinor: number;
  /** An integer from 0 to 100. */
  percentDone: number;
}

const BILLION = 1e9;

function createEmptySums(): Sums {
  return {
    budgetMinor: 0,
    actualMinor: 0,
    itemCount: 0,
    completeItemCount: 0,
    progressBillionths: 0,
    weightedProgressMinor: 0,
    weightedProgressBillionths: 0,
  };
}

function calculatePercentDone(sums: Sums): number {
  if (sums.itemCount === 0) return 0;
  if (sums.completeItemCount === sums.itemCount) return 100;
  const meanProgress =
    sums.budgetMinor > 0
      ? (sums.weightedProgressMinor + sums.weightedProgressBillionths / BILLION) / sums.budgetMinor
      : sums.progressBillionths / BILLION / sums.itemCount;
  // An incomplete item with a zero budget has no weight, so the mean alone can reach 1.
  return Math.min(toProgressPercent(meanProgress), MAX_INCOMPLETE_PERCENT);
}

function toTotals(sums: Sums): Totals {
  return {
    ...sums,
    varianceMinor: sums.actualMinor - sums.budgetMinor,
    percentDone: calculatePercentDone(sums),
  };
}

export function calculateProjectTotals<Item extends BudgetItem>(
  items: readonly Item[],
  getEntries: (item: Item) => readonly ChecklistEntryState[],
): Totals {
  const sums = createEmptySums();
  for (const item of items) {
    const progress = calculateItemProgress(item.status, getEntries(item));
    const weightedProgress = item.budgetMinor * progress;
    sums.budgetMinor += item.budgetMinor;
    sums.actualMinor += calculateItemActual(item);
    sums.itemCount += 1;
    if (progress === 1) sums.completeItemCount += 1;
    sums.progressBillionths += Math.round(progress * BILLION);
    sums.weightedProgressMinor += Math.floor(weightedProgress);
    sums.weightedProgressBillionths += Math.round((weightedProgress % 1) * BILLION);
  }
  return toTotals(sums);
}

/** Returns a home's totals, which equal `calculateProjectTotals` over all of its items. */
export function sumTotals(totalsList: readonly Totals[]): Totals {
  return toTotals(mapValues(createEmptySums(), (_zero, key) => sumBy(totalsList, key)));
}
