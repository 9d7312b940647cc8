import { QUANTITY_DECIMAL_PLACES } from './quantity';

export type ItemKind = 'task' | 'material';

/** An omitted field is read as null. */
interface ItemActualFields {
  kind: ItemKind;
  actualMinor?: number | null;
  quantity?: number | null;
  unitPriceMinor?: number | null;
}

export interface ItemCostFields extends Required<ItemActualFields> {
  budgetMinor: number;
}

const QUANTITY_SCALE = 10 ** QUANTITY_DECIMAL_PLACES;

/**
 * Returns `quantity` (up to 3 decimals) × `unitPriceMinor`, exact and then rounded half up.
 * The result may exceed `MAX_AMOUNT_MINOR`; callers that accept input must check it.
 */
export function calculateLineTotal(quantity: number, unitPriceMinor: number): number {
  // The whole and fractional parts are multiplied separately so that scaling cannot overflow 2^53.
  const scaledQuantity = Math.round(quantity * QUANTITY_SCALE);
  const wholeUnits = Math.floor(scaledQuantity / QUANTITY_SCALE);
  const scaledFraction = scaledQuantity % QUANTITY_SCALE;
  return wholeUnits * unitPriceMinor + Math.round((scaledFraction * unitPriceMinor) / QUANTITY_SCALE);
}

function findItemActual(item: ItemActualFields): number | null {
  const { kind, actualMinor = null, quantity = null, unitPriceMinor = null } = item;
  if (actualMinor !== null) return actualMinor;
  if (kind !== 'material' || quantity === null || unitPriceMinor === null) return null;
  return calculateLineTotal(quantity, unitPriceMinor);
}

/** Returns whether a cost is known: entered (0 counts), or a material's quantity × unit price. */
export function hasItemActual(item: ItemActualFields): boolean {
  return findItemActual(item) !== null;
}

export function calculateItemActual(item: ItemActualFields): number {
  return findItemActual(item) ?? 0;
}

/** Returns the item's actual if it has one, otherwise its budget. */
export function calculateExpectedCost(item: ItemCostFields): number {
  return findItemActual(item) ?? item.budgetMinor;
}

export function calculateItemVariance(item: ItemCostFields): number {
  return calculateItemActual(item) - item.budgetMinor;
}

export function isOverBudget(varianceMinor: number): boolean {
  return varianceMinor > 0;
}
