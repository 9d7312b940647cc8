import {
  getDefaultInput,
  MEASUREMENT_RULES,
  type CalculatorId,
  type MeasurementInput,
  type MeasurementName,
  type UnitSystem,
} from '@lintel/budget';
import mapValues from 'lodash/mapValues';

/** Each unit system has its own inputs, so that switching never reads 12 ft as 12 m. */
export type CalculatorValues = Record<UnitSystem, Record<MeasurementName, MeasurementInput>>;

export function buildCalculatorValues(locale: string): CalculatorValues {
  return mapValues(MEASUREMENT_RULES, (rules) => mapValues(rules, (rule) => getDefaultInput(rule, locale)));
}

/** Returns the calculator to open for a material called `title`. */
export function inferCalculatorId(title: string): CalculatorId {
  if (/paint|primer/i.test(title)) return 'paint';
  if (/wall ?paper/i.test(title)) return 'wallpaper';
  return /\btil(e|ing)|floor|laminate|vinyl|parquet|hardwood/i.test(title) ? 'flooring' : 'paint';
}
