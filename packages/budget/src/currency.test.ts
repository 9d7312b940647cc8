import { expect, it } from 'vitest';

import { getCurrencyExponent, isCurrencyCode, listCurrencies } from './index';

it.each([
  ['JPY', 0],
  ['HUF', 2],
  ['KWD', 3],
])('gives %s the ISO exponent %i', (currency, exponent) => {
  expect(getCurrencyExponent(currency)).toBe(exponent);
});

it('names an unknown currency in the error', () => {
  expect(() => getCurrencyExponent('ZZZ')).toThrow('"ZZZ"');
});

it('lists currencies with their names', () => {
  expect(listCurrencies()).toContainEqual({ code: 'XOF', name: 'CFA Franc BCEAO' });
});

it.each(['XAU', 'XTS', 'XXX', 'USN', 'CLF', 'usd', ''])('does not accept %j as a currency code', (code) => {
  expect(isCurrencyCode(code)).toBe(false);
});
