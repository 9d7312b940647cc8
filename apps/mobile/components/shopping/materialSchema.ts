import {
  calculateLineTotal,
  formatAmount,
  formatAmountInput,
  formatQuantity,
  MAX_AMOUNT_MINOR,
  type MoneyFormat,
} from '@lintel/budget';
import * as z from 'zod';

import { MAX_ITEM_TITLE_LENGTH } from '../../lib/api/fieldLimits';
import type { Item } from '../../lib/api/generated/client';
import { createAmountSchema, createQuantitySchema, createTextSchema } from '../forms/fieldSchemas';

export type MaterialInput = Pick<Item, 'title' | 'quantity' | 'unitPriceMinor' | 'actualMinor'>;
export type MaterialFormValues = Record<keyof MaterialInput, string>;

/** A unit price without a quantity means one unit; otherwise the price would count for nothing. */
export function createMaterialSchema(format: MoneyFormat): z.ZodType<MaterialInput, MaterialFormValues> {
  return z
    .object({
      title: createTextSchema(MAX_ITEM_TITLE_LENGTH, 'Enter a title.'),
      quantity: createQuantitySchema(format.locale),
      unitPriceMinor: createAmountSchema(format),
      actualMinor: createAmountSchema(format),
    })
    .transform((input, context) => {
      if (input.unitPriceMinor === null) return input;
      const quantity = input.quantity ?? 1;
      if (calculateLineTotal(quantity, input.unitPriceMinor) > MAX_AMOUNT_MINOR) {
        const message = `Quantity × unit price can’t be more than ${formatAmount(MAX_AMOUNT_MINOR, format)}.`;
        context.addIssue({ code: 'custom', path: ['unitPriceMinor'], message });
      }
      return { ...input, quantity };
    });
}

export function toMaterialFormValues(item: MaterialInput, format: MoneyFormat): MaterialFormValues {
  return {
    title: item.title,
    quantity: item.quantity === null ? '' : formatQuantity(item.quantity, format),
    unitPriceMinor: item.unitPriceMinor === null ? '' : formatAmountInput(item.unitPriceMinor, format),
    actualMinor: item.actualMinor === null ? '' : formatAmountInput(item.actualMinor, format),
  };
}
