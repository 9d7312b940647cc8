import {
  calculateLineTotal,
  formatAmount,
  MAX_AMOUNT_MINOR,
  parseAmount,
  parseQuantity,
  type MoneyFormat,
} from '@lintel/budget';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import type { ItemInput } from '../../lib/actions/itemActions';
import {
  MAX_ITEM_NOTES_LENGTH,
  MAX_ITEM_TITLE_LENGTH,
  MAX_PRICE_REASON_LENGTH,
  MAX_SUPPLIER_LENGTH,
  MAX_UNIT_LENGTH,
} from '../../lib/api/fieldLimits';
import {
  createAmountSchema,
  createQuantitySchema,
  createTextSchema,
  type FieldSchema,
  type FormSchema,
} from '../forms/fieldSchemas';

/** The fields that are typed, in the order in which the form shows them. */
export const TEXT_FIELD_NAMES = [
  'title',
  'budgetMinor',
  'quantity',
  'unitPriceMinor',
  'unit',
  'actualMinor',
  'priceReason',
  'supplier',
  'notes',
] as const;

export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** An item as the form holds it: numbers are still the text that was typed. */
export type ItemFormValues = Omit<ItemInput, TextFieldName> & Record<TextFieldName, string>;

export interface ItemFormResult {
  input: ItemInput;
  /** Why an agreed price changed; may be empty. */
  priceReason: string;
}

export type ItemFormMethods = UseFormReturn<ItemFormValues, unknown, ItemFormResult>;

export interface LineTotal {
  quantity: number;
  unitPriceMinor: number;
  totalMinor: number;
}

/** Returns quantity × unit price, or null unless both texts are valid. */
export function parseLineTotal(
  values: Pick<ItemFormValues, 'quantity' | 'unitPriceMinor'>,
  format: MoneyFormat,
): LineTotal | null {
  const quantityResult = parseQuantity(values.quantity, format);
  const unitPriceResult = parseAmount(values.unitPriceMinor, format);
  if (!quantityResult.ok || !unitPriceResult.ok) return null;
  const { quantity } = quantityResult;
  const unitPriceMinor = unitPriceResult.amountMinor;
  return { quantity, unitPriceMinor, totalMinor: calculateLineTotal(quantity, unitPriceMinor) };
}

/** A task's hidden fields keep their text for a switch back to material, but are neither checked nor saved. */
function clearHiddenFields(values: ItemFormValues): ItemFormValues {
  return values.kind === 'task' ? { ...values, quantity: '', unitPriceMinor: '', unit: '' } : values;
}

type CostSchema = z.ZodObject<
  Record<'quantity' | 'unitPriceMinor' | 'actualMinor', FieldSchema<number | null>>
>;

export function createCostSchema(format: MoneyFormat): CostSchema {
  return z.object({
    quantity: createQuantitySchema(format.locale),
    unitPriceMinor: createAmountSchema(format),
    actualMinor: createAmountSchema(format),
  });
}

export function createItemSchema(format: MoneyFormat): FormSchema<ItemFormResult, ItemFormValues> {
  const fieldsSchema = createCostSchema(format)
    .extend({
      kind: z.custom<ItemInput['kind']>(),
      title: createTextSchema(MAX_ITEM_TITLE_LENGTH, 'Enter a title.'),
      budgetMinor: createAmountSchema(format).transform((amountMinor) => amountMinor ?? 0),
      unit: createTextSchema(MAX_UNIT_LENGTH),
      priceReason: createTextSchema(MAX_PRICE_REASON_LENGTH),
      supplier: createTextSchema(MAX_SUPPLIER_LENGTH),
      dueAt: z.string().nullable(),
      reminderOffsetMin: z.custom<ItemInput['reminderOffsetMin']>(),
      status: z.custom<ItemInput['status']>(),
      notes: createTextSchema(MAX_ITEM_NOTES_LENGTH),
    })
    .refine(
      ({ quantity, unitPriceMinor }) =>
        calculateLineTotal(quantity ?? 0, unitPriceMinor ?? 0) <= MAX_AMOUNT_MINOR,
      {
        path: ['unitPriceMinor'],
        message: `Quantity × unit price can’t be more than ${formatAmount(MAX_AMOUNT_MINOR, format)}.`,
      },
    )
    .transform((input) => (input.dueAt === null ? { ...input, reminderOffsetMin: null } : input));

  return z
    .custom<ItemFormValues>()
    .transform(clearHiddenFields)
    .pipe(fieldsSchema)
    .transform(({ priceReason, ...input }) => ({ input, priceReason }));
}
