import Big from 'big.js';

import { getCurrencyExponent } from './currency';
import { getCurrencyFormatter, getDecimalSeparator, type MoneyFormat } from './locale';
import { parseDecimal, type ParseErrorCode } from './parseDecimal';

/** The limit for one amount or line total. Project and home totals may exceed it. */
export const MAX_AMOUNT_MINOR = 999_999_999;

type AmountResult = { ok: true; amountMinor: number } | { ok: false; errorCode: ParseErrorCode };

const MINUS_SIGN = '\u2212';

export function parseAmount(text: string, { currency, locale }: MoneyFormat): AmountResult {
  const exponent = getCurrencyExponent(currency);
  const result = parseDecimal(text, { locale, maxDecimalPlaces: exponent });
  if (!result.ok) return result;

  const amountMinor = result.value.times(10 ** exponent);
  if (amountMinor.lt(0)) return { ok: false, errorCode: 'negative' };
  if (amountMinor.gt(MAX_AMOUNT_MINOR)) return { ok: false, errorCode: 'too_large' };
  return { ok: true, amountMinor: amountMinor.toNumber() };
}

/** Exact below 10^15 minor units (a million maximum amounts), since a double preserves 15 decimal digits. */
export function formatAmount(amountMinor: number, format: MoneyFormat): string {
  return getCurrencyFormatter(format).format(amountMinor / 10 ** getCurrencyExponent(format.currency));
}

/** Prepends the sign itself, because Hermes on iOS has no `signDisplay`. Zero is unsigned. */
export function formatVariance(varianceMinor: number, format: MoneyFormat): string {
  const magnitude = formatAmount(Math.abs(varianceMinor), format);
  if (varianceMinor === 0) return magnitude;
  return (varianceMinor > 0 ? '+' : MINUS_SIGN) + magnitude;
}

/** Returns text for an editable field: no symbol or grouping, and the locale's decimal separator. */
export function formatAmountInput(amountMinor: number, { currency, locale }: MoneyFormat): string {
  const exponent = getCurrencyExponent(currency);
  return new Big(amountMinor)
    .div(10 ** exponent)
    .toFixed(exponent)
    .replace('.', getDecimalSeparator(locale));
}
