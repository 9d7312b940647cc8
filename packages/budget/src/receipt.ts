import sumBy from 'lodash/sumBy';

import { allocateAmount } from './allocateAmount';
import { calculateExpectedCost, calculateItemActual, hasItemActual, type ItemCostFields } from './itemCost';

export interface ReceiptLine<Item> {
  item: Item;
  amountMinor: number;
}

/** Budgets are comparable only when every unpriced item has one; otherwise their weights are equal. */
function listUnpricedWeights(items: readonly ItemCostFields[]): number[] {
  const hasBudgets = items.every((item) => hasItemActual(item) || item.budgetMinor > 0);
  return items.map((item) => {
    if (hasItemActual(item)) return 0;
    return hasBudgets ? item.budgetMinor : 1;
  });
}

/**
 * Returns what each of `items` cost on a receipt; the amounts sum to `totalMinor` exactly. Tax or a
 * discount is spread in proportion to the expected costs. When some items have no price and the total
 * exceeds the known prices, those prices stand and the unpriced items share the excess.
 */
export function spreadReceiptTotal<Item extends ItemCostFields>(
  totalMinor: number,
  items: readonly Item[],
): ReceiptLine<Item>[] {
  const excessMinor = totalMinor - sumBy(items, calculateItemActual);
  if (excessMinor > 0 && !items.every(hasItemActual)) {
    const shares = allocateAmount(excessMinor, listUnpricedWeights(items));
    return items.map((item, index) => ({
      item,
      amountMinor: calculateItemActual(item) + (shares[index] ?? 0),
    }));
  }
  const shares = allocateAmount(totalMinor, items.map(calculateExpectedCost));
  return items.map((item, index) => ({ item, amountMinor: shares[index] ?? 0 }));
}
