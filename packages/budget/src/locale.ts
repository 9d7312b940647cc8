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

// Constructing a formatter is a slow native call on Hermes.
const formatterCache = new Map<string, Intl.NumberFormat>();
const separatorCache = new Map<string, LocaleSeparators>();

export function getCurrencyFormatter({ currency, locale }: MoneyFormat): Intl.NumberFormat {
  const cacheKey = `${locale} ${currency}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    const exponent = getCurrencyExponent(currency);
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/** Reads the separators from a formatted sample, because Hermes on iOS has no `formatToParts`. */
export function getLocaleSeparators(locale: string): LocaleSeparators {
  let separators = separatorCache.get(locale);
  if (!separators) {
    const sample = normalizeNumberText(getCurrencyFormatter({ currency: 'USD', locale }).format(1234567.89));
    separators = {
      decimalSeparator: sample.includes('7.89') ? '.' : ',',
      groupSeparator: /4(\D)567/.exec(sample)?.[1],
    };
    separatorCache.set(locale, separators);
  }
  return separators;
}
