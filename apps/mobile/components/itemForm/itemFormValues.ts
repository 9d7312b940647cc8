import { formatAmount, formatQuantity, type MoneyFormat } from '@lintel/budget';

import { pickChangedFields } from '../../lib/actions/changedFields';
import type { ItemInput } from '../../lib/actions/itemActions';
import { parseLineTotal, type ItemFormValues } from './itemFormSchema';

export function buildFormValues(input: ItemInput, format: MoneyFormat): ItemFormValues {
  const formatOptionalAmount = (amountMinor: number | null): string =>
    amountMinor === null ? '' : formatAmount(amountMinor, format);
  return {
    ...input,
    budgetMinor: input.budgetMinor === 0 ? '' : formatAmount(input.budgetMinor, format),
    quantity: input.quantity === null ? '' : formatQuantity(input.quantity, format),
    unitPriceMinor: formatOptionalAmount(input.unitPriceMinor),
    actualMinor: formatOptionalAmount(input.actualMinor),
    priceReason: '',
  };
}

/**
 * Returns the Actual cost text that keeps the item's cost when its kind changes. A task has no
 * quantity × unit price, so the product moves into the field, and out of it on a switch back.
 */
export function getActualTextForKind(
  kind: ItemInput['kind'],
  values: ItemFormValues,
  format: MoneyFormat,
): string {
  const lineTotal = parseLineTotal(values, format);
  if (lineTotal === null || kind === values.kind) return values.actualMinor;
  const lineTotalText = formatAmount(lineTotal.totalMinor, format);
  if (kind === 'task') return values.actualMinor.trim() || lineTotalText;
  return values.actualMinor === lineTotalText ? '' : values.actualMinor;
}

/** Takes quantity and unit price from the form as a pair, since a pull may have changed either in the record. */
export function pickItemChanges(initialInput: ItemInput, input: ItemInput): Partial<ItemInput> {
  const changes = pickChangedFields(initialInput, input);
  const changesPrice = 'quantity' in changes || 'unitPriceMinor' in changes;
  return changesPrice
    ? { ...changes, quantity: input.quantity, unitPriceMinor: input.unitPriceMinor }
    : changes;
}
