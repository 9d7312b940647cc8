import type { ItemInput } from '../../lib/actions/itemActions';

/** A unit price without a quantity means one unit; otherwise the expected cost would ignore the price. */
export function applyDefaultQuantity(input: ItemInput): ItemInput {
  return input.unitPriceMinor === null ? input : { ...input, quantity: input.quantity ?? 1 };
}
