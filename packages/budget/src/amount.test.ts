import { describe, expect, it } from 'vitest';

import { formatAmount, formatAmountInput, formatVariance, parseAmount } from './index';

const USD = { currency: 'USD', locale: 'en-US' };

describe.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG'])('parseAmount in %s', (locale) => {
  it.each([
    ['86,40', 8640],
    ['86.40', 8640],
    ['80.60', 8060],
    ['0', 0],
    ['-0', 0],
    ['.5', 50],
    ['$.50', 50],
    ['12.', 1200],
    ['12.3400', 1234],
    [' +12\n', 1200],
    ['9999999.99', 999_999_999],
    ['$1,659.84', 165_984],
    ['1.659,84 €', 165_984],
    ['1 659,84', 165_984],
    ['1\u202f659,84\u00a0$US', 165_984],
    ['$1,659.84 usd', 165_984],
    ['R$ 1.659,84', 165_984],
    ['CHF 1’234.50', 123_450],
    ['kr. 50', 5000],
    ['50 kr.', 5000],
    ['Rs.500/-', 50_000],
    ['₹12,34,567.89', 123_456_789],
    ['12,-', 1200],
    ['Fr. 12.–', 1200],
    ['1.500,- €', 150_000],
    ['12:-', 1200],
    ['\u200f86.40\u00a0\u200f₪', 8640],
    ['١٬٦٥٩٫٨٤', 165_984],
    ['۸۶٫۴۰', 8640],
    ['८६.४०', 8640],
    ['￥１，６５９．８４', 165_984],
  ])('reads %j as %i', (text, amountMinor) => {
    expect(parseAmount(text, { currency: 'USD', locale })).toEqual({ ok: true, amountMinor });
  });

  describe.each([
    ['blank text', 'empty', ['', ' \u00a0\u200f']],
    ['a negative value', 'negative', ['-5', '−$5', '$-5', '5-', '($5.00)', '-.5']],
    [
      'other text',
      'not_a_number',
      ['1e3', '12abc34', '0x10', 'Infinity', '$', '.', '5%', '5²', '1/2', '10-20', '500+', '(5'],
    ],
    ['a multiplier', 'not_a_number', ['5k', '5K', '$5k', '5k€', '5 T€', '5M$', '5L', '5 Mio. €', '50¢']],
    [
      'malformed groups',
      'not_a_number',
      ['1,23,4', '1.2.3', '1,,000', '12 34', '1,234 567.00', '1..5', '..5', '1.12.2027'],
    ],
    ['a fraction of a cent', 'too_many_decimals', ['0.001', '0,125', '1234.567']],
    ['a value past the maximum', 'too_large', ['10000000.00', '9'.repeat(40)]],
  ])('refuses %s as %s', (_description, errorCode, texts) => {
    it.each(texts)('%j', (text) => {
      expect(parseAmount(text, { currency: 'USD', locale })).toEqual({ ok: false, errorCode });
    });
  });
});

describe('parseAmount by currency and locale', () => {
  it.each([
    ['1,500', 'USD', 'en-US', 150_000],
    ['1.500', 'EUR', 'de-DE', 150_000],
    ['1.500', 'EUR', 'fr-FR', 150_000],
    ['1500', 'JPY', 'en-US', 1500],
    ['1500.00', 'JPY', 'en-US', 1500],
    ['463.872', 'KWD', 'en-US', 463_872],
    ['1,500', 'KWD', 'en-US', 1_500_000],
    ['١٫٥٠٠', 'KWD', 'de-DE', 1500],
  ])('reads %j in %s, %s as %i', (text, currency, locale, amountMinor) => {
    expect(parseAmount(text, { currency, locale })).toEqual({ ok: true, amountMinor });
  });

  it.each([
    ['1.234', 'USD', 'en-US', 'too_many_decimals'],
    ['1.500', 'USD', 'en-US', 'too_many_decimals'],
    ['1,500', 'EUR', 'de-DE', 'too_many_decimals'],
    ['1.000', 'JPY', 'en-US', 'too_many_decimals'],
    ['15.5', 'JPY', 'en-US', 'too_many_decimals'],
    ['1.500', 'KWD', 'fr-FR', 'ambiguous'],
  ])('refuses %j in %s, %s as %s', (text, currency, locale, errorCode) => {
    expect(parseAmount(text, { currency, locale })).toEqual({ ok: false, errorCode });
  });
});

describe('formatAmount', () => {
  it.each([
    ['USD', '$1,000.00'],
    ['JPY', '¥100,000'],
    ['IQD', 'IQD\u00a0100.000'],
  ])('uses the ISO exponent of %s', (currency, expected) => {
    expect(formatAmount(100_000, { currency, locale: 'en-US' })).toBe(expected);
  });
});

describe('formatVariance', () => {
  it.each([
    [15_000, '+$150.00'],
    [-15_000, '−$150.00'],
    [0, '$0.00'],
  ])('formats %i as %s', (varianceMinor, expected) => {
    expect(formatVariance(varianceMinor, USD)).toBe(expected);
  });
});

describe('formatAmountInput', () => {
  it('prints only digits and the decimal separator of the locale', () => {
    expect(formatAmountInput(165_980, { currency: 'EUR', locale: 'de-DE' })).toBe('1659,80');
  });
});
