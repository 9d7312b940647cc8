import {
  addWaste,
  calculateWallLength,
  describeRounding,
  divideRoundingDown,
  divideRoundingUp,
  type CalculationContext,
  type DerivedValue,
  type EstimateResult,
} from './calculation';

/** A patterned strip is cut to a whole number of repeats, so that adjacent strips match. */
function calculateStripLength(context: CalculationContext): DerivedValue {
  const { getValue, formatLength, formatShortLength, formatNumber } = context;
  const wallHeight = getValue('wallHeight');
  const trimLength = getValue('trimLength');
  const patternRepeat = getValue('patternRepeat');
  const plainLength = wallHeight.plus(trimLength);
  const plainStep = {
    label: 'Strip length',
    formula: `${formatLength(wallHeight)} + ${formatShortLength(trimLength)} = ${formatLength(plainLength)}`,
  };
  if (patternRepeat.eq(0)) return { value: plainLength, steps: [plainStep] };

  const repeatCount = divideRoundingUp(plainLength, patternRepeat);
  const value = repeatCount.times(patternRepeat);
  const formula = `${formatNumber(repeatCount)} × ${formatShortLength(patternRepeat)} = ${formatLength(value)}`;
  return { value, steps: [plainStep, { label: 'In whole repeats', formula }] };
}

/** Counts full-height strips instead of area, because the offcut of a roll cannot be hung. */
export function calculateWallpaper(context: CalculationContext): EstimateResult {
  const { getValue, formatLength, formatShortLength, formatNumber } = context;
  const rollLength = getValue('rollLength');
  const rollWidth = getValue('rollWidth');
  const stripLength = calculateStripLength(context);
  const stripsPerRoll = divideRoundingDown(rollLength, stripLength.value);
  if (stripsPerRoll.eq(0)) return { ok: false, errorCode: 'strip_exceeds_roll' };

  const wallLength = calculateWallLength(context);
  const stripCount = divideRoundingUp(wallLength.value, rollWidth);
  const grossStripCount = addWaste(context, stripCount, getValue('wallpaperWaste'), formatNumber);
  const rollCount = divideRoundingUp(grossStripCount.value, stripsPerRoll);

  const stripRounding = describeRounding(context, wallLength.value.div(rollWidth), stripCount);
  const perRollRounding = describeRounding(context, rollLength.div(stripLength.value), stripsPerRoll);
  const rollRounding = describeRounding(context, grossStripCount.value.div(stripsPerRoll), rollCount);
  return {
    ok: true,
    packCount: rollCount.toNumber(),
    packKind: 'roll',
    steps: [
      ...wallLength.steps,
      {
        label: 'Strips',
        formula: `${formatLength(wallLength.value)} ÷ ${formatShortLength(rollWidth)} = ${stripRounding}`,
      },
      ...grossStripCount.steps,
      ...stripLength.steps,
      {
        label: 'Strips from a roll',
        formula: `${formatLength(rollLength)} ÷ ${formatLength(stripLength.value)} = ${perRollRounding}`,
      },
      {
        label: 'Rolls',
        formula: `${formatNumber(grossStripCount.value)} ÷ ${formatNumber(stripsPerRoll)} = ${rollRounding}`,
      },
    ],
  };
}
