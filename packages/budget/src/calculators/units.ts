export type UnitSystem = 'metric' | 'imperial';

export type MeasurementUnit = 'm' | 'cm' | 'mm' | 'm²' | 'L' | 'ft' | 'in' | 'ft²' | 'gal' | '%' | 'count';

/**
 * The size of each unit in its system's base unit: millimetres or inches, and their squares.
 * Feet cannot be the base unit, because an inch is not a terminating decimal of a foot.
 */
export const UNIT_SCALES: Record<MeasurementUnit, number> = {
  m: 1000,
  cm: 10,
  mm: 1,
  'm²': 1_000_000,
  L: 1,
  ft: 12,
  in: 1,
  'ft²': 144,
  gal: 1,
  '%': 1,
  count: 1,
};

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

/** `locale` is a BCP 47 tag, whose region decides. Hermes has no `Intl.Locale`. */
export function getDefaultUnitSystem(locale: string): UnitSystem {
  return locale.split('-').some((subtag) => IMPERIAL_REGIONS.includes(subtag)) ? 'imperial' : 'metric';
}
