import { searchCurrencies } from './currencySearch';
import { describeCurrencyChange } from './currencyText';

describe('searchCurrencies', () => {
  it('lists the selected currency first', () => {
    expect(searchCurrencies('', 'SEK')[0].code).toBe('SEK');
  });

  it.each([
    [' kwd ', ['KWD']],
    ['sterling', ['GBP']],
    ['us dollar', ['USD']],
    ['Japanese yen', ['JPY']],
    ['bolivar', ['VED', 'VES']],
    ['zzz', []],
    ['?', []],
  ])('matches the query %j to %j', (query, expectedCodes) => {
    expect(searchCurrencies(query, 'USD').map(({ code }) => code)).toEqual(expectedCodes);
  });
});

describe('describeCurrencyChange', () => {
  it('omits the rounding warning for equal exponents', () => {
    expect(describeCurrencyChange('USD', 'EUR', 'en-US')).toBe(
      'No exchange rate is applied: $1,000.00 becomes €1,000.00.',
    );
  });

  it.each([
    ['USD', 'JPY', 'rounded to whole numbers'],
    ['KWD', 'USD', 'rounded to 2 decimal places'],
    ['JPY', 'KWD', 'rounded if you switch back'],
  ])('warns of rounding from %s to %s', (oldCurrency, newCurrency, expectedText) => {
    expect(describeCurrencyChange(oldCurrency, newCurrency, 'en-US')).toContain(expectedText);
  });
});
