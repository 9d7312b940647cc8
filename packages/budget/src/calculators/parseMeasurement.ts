import Big from 'big.js';

import { normalizeNumberText } from '../normalizeNumberText';
import type { ParseErrorCode } from '../parseDecimal';
import { parseQuantity } from '../quantity';
import { UNIT_SCALES, type MeasurementUnit } from './units';

/** `value` is in base units. */
type MeasurementResult = { ok: true; value: Big } | { ok: false; errorCode: ParseErrorCode };

const UNIT_SUFFIXES: Partial<Record<MeasurementUnit, RegExp>> = {
  mm: /mm$/i,
  cm: /cm$/i,
  m: /m$/i,
  'm²': /(m[²2]|sq ?m)$/i,
  L: /l$/i,
  in: /("|in\.?|inch(es)?)$/i,
  ft: /('|ft\.?|feet|foot)$/i,
  'ft²': /(ft[²2]|sq\.? ?ft\.?)$/i,
  gal: /gal(lons?)?$/i,
  '%': /%$/,
};

/** `mm` and `cm` precede `m`, whose suffix also matches them. */
const CONVERTIBLE_UNITS: MeasurementUnit[][] = [
  ['mm', 'cm', 'm'],
  ['in', 'ft'],
];

const FEET_AND_INCHES = /^(\d+) ?(?:'|ft\.?|feet|foot)[ -]*(\d.*)$/i;

/** The denominators of a tape measure, all of which give terminating decimals. */
const MIXED_FRACTION = /^(?:(\d+)[ -]+)?(\d+)\/(2|4|8|16|32)$/;

function normalizeMeasurementText(text: string): string {
  const expandedText = text.replace(/[¼½¾⅛⅜⅝⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`);
  return normalizeNumberText(expandedText)
    .replace(/\u2044/g, '/')
    .replace(/′/g, "'")
    .replace(/[“”″]|''/g, '"');
}

function parseNumeral(numeral: string, unit: MeasurementUnit, locale: string): MeasurementResult {
  const [, integer = '0', numerator, denominator] = MIXED_FRACTION.exec(numeral) ?? [];
  // An improper fraction is rejected, because `61/2` is more likely 6 1/2 than 30.5.
  if (numerator && denominator && Number(numerator) < Number(denominator)) {
    return { ok: true, value: new Big(numerator).div(denominator).plus(integer).times(UNIT_SCALES[unit]) };
  }
  const result = parseQuantity(numeral, { locale });
  return result.ok ? { ok: true, value: new Big(result.quantity).times(UNIT_SCALES[unit]) } : result;
}

/** Returns the sum in inches. One of the two texts may be blank. */
export function parseFeetAndInches(feetText: string, inchesText: string, locale: string): MeasurementResult {
  if (inchesText.trim() === '') return parseMeasurement(feetText, 'ft', locale);
  const feet = parseMeasurement(feetText.trim() || '0', 'ft', locale);
  if (!feet.ok) return feet;
  const inches = parseMeasurement(inchesText, 'in', locale);
  return inches.ok ? { ok: true, value: feet.value.plus(inches.value) } : inches;
}

/** Parses text such as `2,4`, `53 cm`, `6 1/2` or `12' 6"`. A number without a suffix is in `defaultUnit`. */
export function parseMeasurement(
  text: string,
  defaultUnit: MeasurementUnit,
  locale: string,
): MeasurementResult {
  const normalizedText = normalizeMeasurementText(text);
  const acceptedUnits = CONVERTIBLE_UNITS.find((units) => units.includes(defaultUnit)) ?? [defaultUnit];

  const [, feetText, inchesText] = FEET_AND_INCHES.exec(normalizedText) ?? [];
  if (defaultUnit === 'ft' && feetText && inchesText) return parseFeetAndInches(feetText, inchesText, locale);

  for (const unit of acceptedUnits) {
    const suffix = UNIT_SUFFIXES[unit]?.exec(normalizedText);
    if (suffix) return parseNumeral(normalizedText.slice(0, suffix.index).trim(), unit, locale);
  }
  return parseNumeral(normalizedText, defaultUnit, locale);
}
