import sumBy from 'lodash/sumBy';

import { calculateExpectedCost, calculateItemActual, type ItemCostFields } from './itemCost';
import type { ReceiptLine } from './receipt';

export type PriceOperation = 'add' | 'subtract' | 'replace';

/** The result can be negative or above the maximum amount; the caller validates it. */
export function applyPriceOperation(
  currentMinor: number,
  operation: PriceOperation,
  amountMinor: number,
): number {
  if (operation === 'replace') return amountMinor;
  return operation === 'add' ? currentMinor + amountMinor : currentMinor - amountMinor;
}

/** Returns how much `actualMinor` exceeds the item's expected cost. */
export function calculateCostIncrease(item: ItemCostFields, actualMinor: number): number {
  return actualMinor - calculateExpectedCost(item);
}

/** Returns a receipt's total minus its items' prices: positive for tax or fees, negative for a discount. */
export function calculateReceiptDifference(lines: readonly ReceiptLine<ItemCostFields>[]): number {
  return sumBy(lines, ({ item, amountMinor }) => amountMinor - calculateItemActual(item));
}

export function calculatePriceAfterReturns(priceMinor: number, returnedMinor: number): number {
  return Math.max(0, priceMinor - returnedMinor);
}
