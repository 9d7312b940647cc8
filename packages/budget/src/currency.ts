import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
}

/** ISO 4217 also lists funds, units of account, metals and test codes, in which nobody pays. */
const NON_PAYMENT_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' '),
);

const paymentCurrencies = isoCurrencies.filter(({ code }) => !NON_PAYMENT_CODES.has(code));
const exponentsByCode = new Map(paymentCurrencies.map(({ code, digits }) => [code, digits]));

/** Returns the currencies that people pay in, ordered by code. */
export function listCurrencies(): Currency[] {
  return paymentCurrencies.map(({ code, currency }) => ({ code, name: currency.trim() }));
}

export function isCurrencyCode(code: string): boolean {
  return exponentsByCode.has(code);
}

/** Returns the ISO 4217 number of decimal places. `Intl` has its own, which differs between devices. */
export function getCurrencyExponent(currency: string): number {
  const exponent = exponentsByCode.get(currency);
  if (exponent === undefined) {
    throw new RangeError(`currency must be an ISO 4217 payment currency code, received "${currency}"`);
  }
  return exponent;
}
