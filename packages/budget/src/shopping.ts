import sumBy from 'lodash/sumBy';

import { calculateExpectedCost } from './itemCost';
import type { BudgetItem } from './totals';

export interface ShoppingTotals {
  toBuyCount: number;
  orderedCount: number;
  expectedCostMinor: number;
}

/** An in-progress material is already ordered, so it is left out of `expectedCostMinor`. */
export function calculateShoppingTotals(materials: readonly BudgetItem[]): ShoppingTotals {
  const materialsToBuy = materials.filter((material) => material.status === 'todo');
  return {
    toBuyCount: materialsToBuy.length,
    orderedCount: materials.filter((material) => material.status === 'in_progress').length,
    expectedCostMinor: sumBy(materialsToBuy, calculateExpectedCost),
  };
}
