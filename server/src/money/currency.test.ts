import { expect, it } from 'vitest';
import { currencySchema, getCurrencyExponent } from './currency';

it.each([
  ['USD', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['XOF', 0],
])('gives %s the exponent %i', (currency, expectedExponent) => {
  expect(getCurrencyExponent(currency)).toBe(expectedExponent);
});

it.each(['XAU', 'XXX', 'CLF', 'ABC', 'usd'])('refuses the code %s', (currency) => {
  expect(currencySchema.safeParse(currency).success).toBe(false);
});
