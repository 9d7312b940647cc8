import Big from 'big.js';

import type { ParseErrorCode } from '../parseDecimal';
import { parseFeetAndInches, parseMeasurement } from './parseMeasurement';
import { UNIT_SCALES, type MeasurementUnit, type UnitSystem } from './units';

/** `min`, `max` and `defaultValue` are in `unit`. With a `min` of 0, blank text means 0. */
export interface MeasurementRule {
  unit: MeasurementUnit;
  min: number;
  max: number;
  defaultValue?: number;
}

const SHARED_RULES = {
  coatCount: { unit: 'count', min: 1, max: 10, defaultValue: 2 },
  paintWaste: { unit: '%', min: 0, max: 100, defaultValue: 10 },
  flooringWaste: { unit: '%', min: 0, max: 100, defaultValue: 10 },
  wallpaperWaste: { unit: '%', min: 0, max: 100, defaultValue: 0 },
} satisfies Record<string, MeasurementRule>;

// The ranges are narrow enough to reject most values typed in the wrong unit, such as a height of 240 m.
const METRIC_RULES = {
  ...SHARED_RULES,
  roomLength: { unit: 'm', min: 0.01, max: 99 },
  roomWidth: { unit: 'm', min: 0.01, max: 99 },
  wallLength: { unit: 'm', min: 0.01, max: 300 },
  wallHeight: { unit: 'm', min: 0.01, max: 15 },
  area: { unit: 'm²', min: 0.01, max: 10_000 },
  openingArea: { unit: 'm²', min: 0, max: 10_000 },
  paintCoverage: { unit: 'm²', min: 0.5, max: 50, defaultValue: 10 },
  canVolume: { unit: 'L', min: 0.1, max: 50, defaultValue: 2.5 },
  boxCoverage: { unit: 'm²', min: 0.01, max: 200, defaultValue: 2 },
  rollLength: { unit: 'm', min: 1, max: 100, defaultValue: 10 },
  rollWidth: { unit: 'mm', min: 150, max: 5000, defaultValue: 530 },
  trimLength: { unit: 'mm', min: 0, max: 1000, defaultValue: 100 },
  patternRepeat: { unit: 'mm', min: 0, max: 5000 },
} satisfies Record<string, MeasurementRule>;

export type MeasurementName = keyof typeof METRIC_RULES;

export const MEASUREMENT_RULES: Record<UnitSystem, Record<MeasurementName, MeasurementRule>> = {
  metric: METRIC_RULES,
  imperial: {
    ...SHARED_RULES,
    roomLength: { unit: 'ft', min: 0.05, max: 300 },
    roomWidth: { unit: 'ft', min: 0.05, max: 300 },
    wallLength: { unit: 'ft', min: 0.05, max: 1000 },
    wallHeight: { unit: 'ft', min: 0.05, max: 50 },
    area: { unit: 'ft²', min: 0.1, max: 100_000 },
    openingArea: { unit: 'ft²', min: 0, max: 100_000 },
    paintCoverage: { unit: 'ft²', min: 20, max: 2000, defaultValue: 350 },
    canVolume: { unit: 'gal', min: 0.05, max: 55, defaultValue: 1 },
    boxCoverage: { unit: 'ft²', min: 0.1, max: 2000, defaultValue: 20 },
    rollLength: { unit: 'ft', min: 3, max: 300, defaultValue: 33 },
    rollWidth: { unit: 'in', min: 6, max: 200, defaultValue: 20.5 },
    trimLength: { unit: 'in', min: 0, max: 40, defaultValue: 4 },
    patternRepeat: { unit: 'in', min: 0, max: 200 },
  },
};

export interface MeasurementInput {
  text: string;
  /** Read only for a measurement in feet. */
  inchesText?: string;
}

export type MeasurementErrorCode = ParseErrorCode | 'too_small' | 'not_an_integer';

/** Parses `input` into base units, and validates it against `rule`. */
export function readMeasurement(
  { text, inchesText = '' }: MeasurementInput,
  { unit, min, max }: MeasurementRule,
  locale: string,
): { ok: true; value: Big } | { ok: false; errorCode: MeasurementErrorCode } {
  const result =
    unit === 'ft' ? parseFeetAndInches(text, inchesText, locale) : parseMeasurement(text, unit, locale);
  if (!result.ok) return result.errorCode === 'empty' && min === 0 ? { ok: true, value: new Big(0) } : result;

  const valueInUnit = result.value.div(UNIT_SCALES[unit]);
  if (valueInUnit.lt(min)) return { ok: false, errorCode: 'too_small' };
  if (valueInUnit.gt(max)) return { ok: false, errorCode: 'too_large' };
  if (unit === 'count' && !valueInUnit.mod(1).eq(0)) return { ok: false, errorCode: 'not_an_integer' };
  return result;
}
