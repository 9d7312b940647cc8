import {
  formatQuantity,
  QUANTITY_DECIMAL_PLACES,
  type EstimateErrorCode,
  type MeasurementErrorCode,
  type MeasurementName,
  type MeasurementRule,
  type PackEstimate,
  type UnitSystem,
} from '@lintel/budget';

const METRIC_LABELS: Record<MeasurementName, string> = {
  roomLength: 'Length',
  roomWidth: 'Width',
  wallLength: 'Total wall length',
  wallHeight: 'Wall height',
  area: 'Area',
  openingArea: 'Doors, windows',
  coatCount: 'Coats',
  paintCoverage: 'A litre covers',
  canVolume: 'Can size',
  paintWaste: 'Waste',
  boxCoverage: 'A box covers',
  flooringWaste: 'Waste',
  rollLength: 'Roll length',
  rollWidth: 'Roll width',
  trimLength: 'Trim per strip',
  patternRepeat: 'Pattern repeat',
  wallpaperWaste: 'Extra waste',
};

export const MEASUREMENT_LABELS: Record<UnitSystem, Record<MeasurementName, string>> = {
  metric: METRIC_LABELS,
  imperial: { ...METRIC_LABELS, paintCoverage: 'A gallon covers' },
};

/** An invalid measurement has its message under its own field. */
export const ESTIMATE_ERROR_MESSAGES: Partial<Record<EstimateErrorCode, string>> = {
  openings_exceed_walls: 'The doors and windows must add up to less than the walls.',
  strip_exceeds_roll: 'One strip is longer than the roll. Check the wall height and the roll length.',
};

const PLURAL_PACK_NAMES: Record<PackEstimate['packKind'], string> = {
  gallon: 'gallons',
  can: 'cans',
  box: 'boxes',
  roll: 'rolls',
};

/** Returns the item's unit, such as "boxes" or "cans (2.5 L)". */
export function describePackUnit({ packCount, packKind, packSize }: PackEstimate): string {
  const packName = packCount === 1 ? packKind : PLURAL_PACK_NAMES[packKind];
  return packSize ? `${packName} (${packSize})` : packName;
}

export function describeMeasurementError(
  errorCode: MeasurementErrorCode,
  { unit, min, max }: MeasurementRule,
  locale: string,
): string {
  switch (errorCode) {
    case 'empty':
    case 'not_a_number':
      return 'Enter a number.';
    case 'not_an_integer':
      return 'Use a whole number.';
    case 'too_many_decimals':
      return `Use at most ${QUANTITY_DECIMAL_PLACES} decimal places.`;
    case 'ambiguous':
      return `This could be read two ways. Write it like ${formatQuantity(2.5, { locale })} or 2500.`;
    case 'negative':
    case 'too_small':
    case 'too_large': {
      const range = `${formatQuantity(min, { locale })} to ${formatQuantity(max, { locale })}`;
      return unit === 'count' ? `Enter ${range}.` : `Enter ${range} ${unit}.`;
    }
  }
}
