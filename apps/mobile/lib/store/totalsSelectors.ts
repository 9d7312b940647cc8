import { calculateProjectTotals, sumTotals, type Totals } from '@lintel/budget';
import { weakMapMemoize } from 'reselect';

import type { AppState } from './appStore';
import { selectHomeBatches, selectProjectBatches } from './batchSelectors';
import type { ItemBatch } from './itemBatches';

const getBatchTotals = weakMapMemoize(({ items, getEntries }: ItemBatch) =>
  calculateProjectTotals(items, getEntries),
);

const getTotals = weakMapMemoize((batches: readonly ItemBatch[]) =>
  sumTotals(batches.map((batch) => getBatchTotals(batch))),
);

export function selectProjectTotals(state: AppState, projectId: string): Totals {
  return getTotals(selectProjectBatches(state, projectId));
}

export function selectHomeTotals(state: AppState, homeId: string): Totals {
  return getTotals(selectHomeBatches(state, homeId));
}
