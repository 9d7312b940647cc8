import Big from 'big.js';

import { getLocaleSeparators, type DecimalSeparator } from './locale';
import { ARABIC_DECIMAL_SEPARATOR, normalizeNumberText } from './normalizeNumberText';
import { tokenizeNumber } from './tokenizeNumber';

type DecimalErrorCode = 'empty' | 'not_a_number' | 'too_many_decimals' | 'ambiguous';

/** Includes the range errors of amounts and quantities. */
export type ParseErrorCode = DecimalErrorCode | 'negative' | 'too_large';

type DecimalResult = { ok: true; value: Big } | { ok: false; errorCode: DecimalErrorCode };

/**
 * With `locale`, either separator is accepted as decimal and the locale only decides `1,500` and `1.500`.
 * With `decimalSeparator`, the other separator can only group digits.
 */
type DecimalOptions = ({ locale: string } | { decimalSeparator: DecimalSeparator }) & {
  /** Unlimited by default. */
  maxDecimalPlaces?: number;
  /** True by default. */
  allowCurrencyLabel?: boolean;
};

const UNGROUPED_INTEGER = /^\d*$/;
const THOUSANDS_GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPED_INTEGER = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;
const INTEGER_PATTERNS = [UNGROUPED_INTEGER, THOUSANDS_GROUPED_INTEGER, INDIAN_GROUPED_INTEGER];

const GROUP_SIZE = 3;

/** Returns null if `numeral` is malformed when read with `decimalSeparator`. */
function readNumeral(numeral: string, decimalSeparator: DecimalSeparator): Big | null {
  const [integer = '', fraction = '', ...extraParts] = numeral.split(decimalSeparator);
  if (extraParts.length > 0 || /\D/.test(fraction)) return null;
  if (!INTEGER_PATTERNS.some((pattern) => pattern.test(integer))) return null;
  return new Big(`${integer.replace(/\D/g, '')}.${fraction}`);
}

function toDecimalResult(value: Big | null): DecimalResult {
  return value ? { ok: true, value } : { ok: false, errorCode: 'not_a_number' };
}

function readLocaleNumeral(numeral: string, locale: string, maxDecimalPlaces = Infinity): DecimalResult {
  const dotValue = readNumeral(numeral, '.');
  const commaValue = readNumeral(numeral, ',');
  if (!dotValue || !commaValue || dotValue.eq(commaValue)) return toDecimalResult(dotValue ?? commaValue);

  // Only one separator before exactly three digits has two readings.
  const separator = numeral.replace(/\d/g, '');
  const { decimalSeparator, groupSeparator } = getLocaleSeparators(locale);
  const canBeFraction = maxDecimalPlaces >= GROUP_SIZE;
  // USD 1.500 equals 1.50, but its author more likely meant 1,500.
  if (separator === decimalSeparator && !canBeFraction) return { ok: false, errorCode: 'too_many_decimals' };
  if (separator !== decimalSeparator && separator !== groupSeparator && canBeFraction) {
    return { ok: false, errorCode: 'ambiguous' };
  }
  return { ok: true, value: decimalSeparator === '.' ? dotValue : commaValue };
}

function readMagnitude(numeral: string, options: DecimalOptions): DecimalResult {
  return 'decimalSeparator' in options
    ? toDecimalResult(readNumeral(numeral, options.decimalSeparator))
    : readLocaleNumeral(numeral, options.locale, options.maxDecimalPlaces);
}

/** Parses typed or pasted text into an exact, signed decimal. It never rounds. */
export function parseDecimal(text: string, options: DecimalOptions): DecimalResult {
  const { maxDecimalPlaces, allowCurrencyLabel = true } = options;
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, errorCode: 'empty' };

  const tokens = tokenizeNumber(normalizedText);
  if (!tokens || (tokens.hasCurrencyLabel && !allowCurrencyLabel)) {
    return { ok: false, errorCode: 'not_a_number' };
  }

  // The Arabic decimal separator, normalized to a dot, never groups digits in any locale.
  const hasArabicSeparator = text.includes(ARABIC_DECIMAL_SEPARATOR);
  const magnitude = readMagnitude(tokens.numeral, hasArabicSeparator ? { decimalSeparator: '.' } : options);
  if (!magnitude.ok) return magnitude;

  const { value } = magnitude;
  if (maxDecimalPlaces !== undefined && !value.round(maxDecimalPlaces).eq(value)) {
    return { ok: false, errorCode: 'too_many_decimals' };
  }
  return { ok: true, value: tokens.isNegative && !value.eq(0) ? value.neg() : value };
}
