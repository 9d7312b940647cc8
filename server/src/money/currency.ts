import { z } from '@hono/zod-openapi';
import currencyCodes from 'currency-codes';

const EXPONENT_BY_CURRENCY = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export const currencySchema = z
  .string()
  .refine((currency) => EXPONENT_BY_CURRENCY.has(currency), 'Expected an ISO 4217 code such as USD')
  .openapi({ description: 'ISO 4217 code.', example: 'USD' });

/** Returns the ISO 4217 number of decimal digits: 2 for USD, 0 for JPY, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENT_BY_CURRENCY.get(currency);
  if (exponent === undefined) throw new RangeError(`currency "${currency}" is not an ISO 4217 code`);
  return exponent;
}
