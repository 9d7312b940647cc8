import Big from 'big.js';

import { formatQuantity, QUANTITY_DECIMAL_PLACES } from '../quantity';
import { UNIT_SCALES, type MeasurementUnit, type UnitSystem } from './units';

/** One line of the working, such as "Floor area" and "10 ft × 20 ft = 200 ft²". */
export interface WorkingStep {
  label: string;
  formula: string;
}

/** Each function takes a value in base units, and rounds it for display only. */
export type WorkingFormatter = Record<
  'formatNumber' | 'formatLength' | 'formatShortLength' | 'formatArea' | 'formatVolume',
  (value: Big) => string
>;

export function createWorkingFormatter(unitSystem: UnitSystem, locale: string): WorkingFormatter {
  // Rounds up, so that 3.0001 packs never reads as 3 beside a result of 4.
  const formatNumber = (value: Big): string =>
    formatQuantity(value.round(QUANTITY_DECIMAL_PLACES, Big.roundUp).toNumber(), { locale });
  const createUnitFormatter =
    (unit: MeasurementUnit) =>
    (value: Big): string =>
      `${formatNumber(value.div(UNIT_SCALES[unit]))} ${unit}`;

  if (unitSystem === 'metric') {
    return {
      formatNumber,
      formatLength: createUnitFormatter('m'),
      formatShortLength: createUnitFormatter('mm'),
      formatArea: createUnitFormatter('m²'),
      formatVolume: createUnitFormatter('L'),
    };
  }

  const formatFeet = createUnitFormatter('ft');
  const formatInches = createUnitFormatter('in');
  return {
    formatNumber,
    formatLength(length) {
      const inches = length.mod(UNIT_SCALES.ft);
      return inches.eq(0)
        ? formatFeet(length)
        : `${formatFeet(length.minus(inches))} ${formatInches(inches)}`;
    },
    formatShortLength: formatInches,
    formatArea: createUnitFormatter('ft²'),
    formatVolume: createUnitFormatter('gal'),
  };
}
