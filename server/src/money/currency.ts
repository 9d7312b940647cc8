import { z } from '@hono/zod-openapi';
import currencyCodes from 'currency-codes';

// Funds, units of account, metals and test codes, which the app cannot display.
// Keep equal to the list in packages/budget/src/currency.ts.
const NON_PAYMENT_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' '),
);

const EXPONENT_BY_CURRENCY = new Map(
  currencyCodes.data
    .filter(({ code }) => !NON_PAYMENT_CODES.has(code))
    .map(({ code, digits }) => [code, digits]),
);

export const currencySchema = z
  .string()
  .refine(
    (currency) => EXPONENT_BY_CURRENCY.has(currency),
    'Expected an ISO 4217 payment currency such as USD',
  )
  .openapi({ description: 'ISO 4217 code.', example: 'USD' });

/** Returns the ISO 4217 number of decimal digits: 2 for USD, 0 for JPY, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENT_BY_CURRENCY.get(currency);
  if (exponent === undefined) {
    throw new RangeError(`currency "${currency}" is not an ISO 4217 payment currency`);
  }
  return exponent;
}
