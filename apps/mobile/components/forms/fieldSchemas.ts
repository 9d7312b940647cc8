import {
  formatAmount,
  formatQuantity,
  getCurrencyExponent,
  MAX_AMOUNT_MINOR,
  MAX_QUANTITY,
  parseAmount,
  parseQuantity,
  QUANTITY_DECIMAL_PLACES,
  type MoneyFormat,
  type ParseErrorCode,
} from '@lintel/budget';
import * as z from 'zod';

import { formatInteger } from '../../lib/format/counts';
import { removeUnstorableCharacters } from '../../lib/format/unstorableCharacters';

// The app stays on Zod 3: Metro bundles Zod 4 whole, with every locale, which adds 0.6 MB.
export type FormSchema<Output, Input> = z.ZodType<Output, z.ZodTypeDef, Input>;

/** A schema that turns a field's text into its value. */
export type FieldSchema<Value> = FormSchema<Value, string>;

/** The server's length limits count code points, whereas Zod 3's `min` and `max` count UTF-16 units. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

function addFieldIssue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message, fatal: true });
  return z.NEVER;
}

function describeParseError(errorCode: ParseErrorCode, decimalPlaces: number, maximum: string): string {
  switch (errorCode) {
    case 'empty':
    case 'not_a_number':
      return 'Enter a number, using digits only.';
    case 'negative':
      return 'This can’t be negative.';
    case 'too_many_decimals':
      return decimalPlaces === 0 ? 'Use a whole number.' : `Use at most ${decimalPlaces} decimal places.`;
    case 'too_large':
      return `This can’t be more than ${maximum}.`;
    case 'ambiguous':
      return 'This could be read two ways. Leave out the thousands separator.';
  }
}

/** Trimmed text. With `requiredMessage`, it may not be empty. */
export function createTextSchema(maxLength: number, requiredMessage?: string): FieldSchema<string> {
  return z
    .string()
    .transform((text) => removeUnstorableCharacters(text).trim())
    .refine((text) => !requiredMessage || text !== '', requiredMessage)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Use ${formatInteger(maxLength)} characters or fewer.`,
    );
}

/** An amount in minor units, or null for an empty field. */
export function createAmountSchema(format: MoneyFormat): FieldSchema<number | null> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const result = parseAmount(text, format);
    if (result.ok) return result.amountMinor;
    const maximum = formatAmount(MAX_AMOUNT_MINOR, format);
    const decimalPlaces = getCurrencyExponent(format.currency);
    return addFieldIssue(context, describeParseError(result.errorCode, decimalPlaces, maximum));
  });
}

export function createRequiredAmountSchema(format: MoneyFormat): FieldSchema<number> {
  return createAmountSchema(format).pipe(z.number({ message: 'Enter an amount.' }));
}

/** A quantity, or null for an empty field. */
export function createQuantitySchema(locale: string): FieldSchema<number | null> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const result = parseQuantity(text, { locale });
    if (result.ok) return result.quantity;
    const maximum = formatQuantity(MAX_QUANTITY, { locale });
    return addFieldIssue(context, describeParseError(result.errorCode, QUANTITY_DECIMAL_PLACES, maximum));
  });
}
