import { formatAmount } from './amount';
import type { ItemKind } from './itemCost';
import type { MoneyFormat } from './locale';
import { formatQuantity } from './quantity';

interface QuantityFields {
  kind: ItemKind;
  quantity: number | null;
  unit: string;
  unitPriceMinor: number | null;
}

/** Returns "4 boxes", or "4" when `unit` is blank. */
export function formatQuantityWithUnit(quantity: number, unit: string, format: MoneyFormat): string {
  return `${formatQuantity(quantity, format)} ${unit}`.trim();
}

/** Returns "4 boxes × $25.50", "4 boxes", "Quantity 4" or "$25.50 each", or null when none applies. */
export function describeQuantity(
  { kind, quantity, unit, unitPriceMinor }: QuantityFields,
  format: MoneyFormat,
): string | null {
  if (kind !== 'material') return null;
  const unitPriceText = unitPriceMinor === null ? null : formatAmount(unitPriceMinor, format);
  if (quantity === null)
    return unitPriceText && (unit ? `${unitPriceText} each (${unit})` : `${unitPriceText} each`);
  const quantityText = formatQuantityWithUnit(quantity, unit, format);
  if (unitPriceText) return `${quantityText} × ${unitPriceText}`;
  return unit ? quantityText : `Quantity ${quantityText}`;
}
