import { formatAmount, formatQuantity, type MoneyFormat } from '@lintel/budget';

import type { Item } from '../../lib/api/generated/client';

/** Returns "4 × $25.50", "Quantity 4" or "$25.50 each", or null unless it is a material with either value. */
export function describeQuantity(
  { kind, quantity, unitPriceMinor }: Item,
  format: MoneyFormat,
): string | null {
  if (kind !== 'material') return null;
  const unitPriceText = unitPriceMinor === null ? null : formatAmount(unitPriceMinor, format);
  if (quantity === null) return unitPriceText && `${unitPriceText} each`;
  const quantityText = formatQuantity(quantity, format);
  return unitPriceText ? `${quantityText} × ${unitPriceText}` : `Quantity ${quantityText}`;
}
