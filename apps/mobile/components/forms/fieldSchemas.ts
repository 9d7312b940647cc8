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

import { removeUnstorableCharacters } from '../../lib/format/text';

/** A schema that turns a field's text into its value. */
export type FieldSchema<Value> = z.ZodType<Value, string>;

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
    .overwrite(removeUnstorableCharacters)
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** An amount in minor units, or null for an empty field. */
export function createAmountSchema(format: MoneyFormat): FieldSchema<number | null> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const result = parseAmount(text, format);
    if (result.ok) return result.amountMinor;
    const maximum = formatAmount(MAX_AMOUNT_MINOR, format);
    context.addIssue(describeParseError(result.errorCode, getCurrencyExponent(format.currency), maximum));
    return z.NEVER;
  });
}

export function createRequiredAmountSchema(format: MoneyFormat): FieldSchema<number> {
  return createAmountSchema(format).pipe(z.number('Enter an amount.'));
}

/** A quantity, or null for an empty field. */
export function createQuantitySchema(locale: string): FieldSchema<number | null> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const result = parseQuantity(text, { locale });
    if (result.ok) return result.quantity;
    const maximum = formatQuantity(MAX_QUANTITY, { locale });
    context.addIssue(describeParseError(result.errorCode, QUANTITY_DECIMAL_PLACES, maximum));
    return z.NEVER;
  });
}
