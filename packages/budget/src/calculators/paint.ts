import {
  addWaste,
  calculateWallLength,
  describeRounding,
  divideRoundingUp,
  type CalculationContext,
  type DerivedValue,
  type EstimateResult,
} from './calculation';

function calculatePaintedArea(context: CalculationContext): DerivedValue {
  const { mode, getValue, formatLength, formatArea } = context;
  if (mode === 'area') return { value: getValue('area'), steps: [] };
  const wallLength = calculateWallLength(context);
  const wallHeight = getValue('wallHeight');
  const openingArea = getValue('openingArea');
  const value = wallLength.value.times(wallHeight).minus(openingArea);
  const deduction = openingArea.eq(0) ? '' : ` − ${formatArea(openingArea)}`;
  const formula = `${formatLength(wallLength.value)} × ${formatLength(wallHeight)}${deduction} = ${formatArea(value)}`;
  return { value, steps: [...wallLength.steps, { label: 'Wall area', formula }] };
}

export function calculatePaint(context: CalculationContext): EstimateResult {
  const { unitSystem, getValue, formatArea, formatNumber, formatVolume } = context;
  const area = calculatePaintedArea(context);
  if (area.value.lte(0)) return { ok: false, errorCode: 'openings_exceed_walls' };

  const coatCount = getValue('coatCount');
  const coverage = getValue('paintCoverage');
  const canVolume = getValue('canVolume');
  const coatedArea = area.value.times(coatCount);
  const grossArea = addWaste(context, coatedArea, getValue('paintWaste'), formatArea);
  const volume = grossArea.value.div(coverage);
  const canCount = divideRoundingUp(grossArea.value, coverage.times(canVolume));
  const rounding = describeRounding(context, volume.div(canVolume), canCount);
  const isGallonCan = unitSystem === 'imperial' && canVolume.eq(1);

  return {
    ok: true,
    packCount: canCount.toNumber(),
    packKind: isGallonCan ? 'gallon' : 'can',
    packSize: isGallonCan ? undefined : formatVolume(canVolume),
    steps: [
      ...area.steps,
      {
        label: 'All coats',
        formula: `${formatArea(area.value)} × ${formatNumber(coatCount)} = ${formatArea(coatedArea)}`,
      },
      ...grossArea.steps,
      {
        label: 'Paint needed',
        formula: `${formatArea(grossArea.value)} ÷ ${formatArea(coverage)} = ${formatVolume(volume)}`,
      },
      { label: 'Cans', formula: `${formatVolume(volume)} ÷ ${formatVolume(canVolume)} = ${rounding}` },
    ],
  };
}
