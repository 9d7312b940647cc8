import { describe, expect, it } from 'vitest';

import { parseDecimal } from './index';

describe('parseDecimal with an explicit separator', () => {
  it.each([
    ['3.000', ',', '3000'],
    ['3.000', '.', '3'],
    ['1.111,11 €', ',', '1111.11'],
    ['($1,200.50)', '.', '-1200.5'],
    ['0.30000000000000004441', '.', '0.30000000000000004441'],
  ])('reads %j with %j as exactly %s', (text, decimalSeparator, expected) => {
    expect(parseDecimal(text, { decimalSeparator }).value.toFixed()).toBe(expected);
  });

  it('refuses the other separator as decimal', () => {
    expect(parseDecimal('86.40', { decimalSeparator: ',' })).toEqual({
      ok: false,
      errorCode: 'not_a_number',
    });
  });
});
