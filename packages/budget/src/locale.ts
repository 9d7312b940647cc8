import memoize from 'lodash/memoize';

import { getCurrencyExponent } from './currency';
import { normalizeNumberText } from './normalizeNumberText';

export type DecimalSeparator = '.' | ',';

export interface MoneyFormat {
  /** ISO 4217 code. */
  currency: string;
  /** BCP 47 language tag. */
  locale: string;
}

interface LocaleSeparators {
  decimalSeparator: DecimalSeparator;
  groupSeparator: string | undefined;
}

function createCurrencyFormatter({ currency, locale }: MoneyFormat): Intl.NumberFormat {
  const exponent = getCurrencyExponent(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  });
}

/** Memoized, because constructing a formatter is a slow native call on Hermes. */
export const getCurrencyFormatter = memoize(
  createCurrencyFormatter,
  ({ currency, locale }) => `${locale} ${currency}`,
);

/** Reads the separators from a formatted sample, because Hermes on iOS has no `formatToParts`. */
export const getLocaleSeparators = memoize((locale: string): LocaleSeparators => {
  const sample = normalizeNumberText(getCurrencyFormatter({ currency: 'USD', locale }).format(1234567.89));
  return {
    decimalSeparator: sample.includes('7.89') ? '.' : ',',
    groupSeparator: /4(\D)567/.exec(sample)?.[1],
  };
});

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return getLocaleSeparators(locale).decimalSeparator;
}
