import { weakMapMemoize } from 'reselect';

import type { AppState } from './appStore';
import { selectChildren } from './recordSelectors';
import { selectProjectTotals } from './totalsSelectors';

/** More bars would push the project list off the screen. */
const MAX_CHART_ROW_COUNT = 6;

export type ChartRow = { id: string; name: string; budgetMinor: number; actualMinor: number };

function getLargerAmount(row: ChartRow): number {
  return Math.max(row.budgetMinor, row.actualMinor);
}

/** Returns the largest projects of a home in list order, or none while every amount is 0. */
export const selectChartRows = weakMapMemoize((state: AppState, homeId: string): ChartRow[] => {
  const rows = selectChildren(state, 'project', homeId).map(({ id, name }) => {
    const { budgetMinor, actualMinor } = selectProjectTotals(state, id);
    return { id, name, budgetMinor, actualMinor };
  });
  if (rows.every((row) => getLargerAmount(row) === 0)) return [];

  const largestRows = [...rows]
    .sort((first, second) => getLargerAmount(second) - getLargerAmount(first))
    .slice(0, MAX_CHART_ROW_COUNT);
  return rows.filter((row) => largestRows.includes(row));
});
