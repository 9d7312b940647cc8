import { describe, expect, it } from 'vitest';

import { formatQuantity, MAX_QUANTITY, parseQuantity } from './index';

describe('parseQuantity', () => {
  it.each([
    ['4,1', 'en-US', 4.1],
    ['4.1', 'de-DE', 4.1],
    ['1.125', 'en-US', 1.125],
    ['1.125', 'de-DE', 1125],
    ['0.125', 'de-DE', 0.125],
    ['0', 'en-US', 0],
  ])('reads %j in %s as %d', (text, locale, quantity) => {
    expect(parseQuantity(text, { locale })).toEqual({ ok: true, quantity });
  });

  it.each([
    ['', 'empty'],
    ['25,50 €', 'not_a_number'],
    ['-1', 'negative'],
    ['1,2345', 'too_many_decimals'],
    ['1.125', 'ambiguous'],
    [String(MAX_QUANTITY + 1), 'too_large'],
  ])('refuses %j in fr-FR as %s', (text, errorCode) => {
    expect(parseQuantity(text, { locale: 'fr-FR' })).toEqual({ ok: false, errorCode });
  });
});

describe('formatQuantity', () => {
  it('prints no grouping or trailing zeros', () => {
    expect(formatQuantity(1200.5, { locale: 'de-DE' })).toBe('1200,5');
  });
});
