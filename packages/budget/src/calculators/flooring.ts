import {
  addWaste,
  describeRounding,
  divideRoundingUp,
  type CalculationContext,
  type DerivedValue,
  type EstimateResult,
} from './calculation';

function calculateFloorArea({ mode, getValue, formatLength, formatArea }: CalculationContext): DerivedValue {
  if (mode === 'area') return { value: getValue('area'), steps: [] };
  const length = getValue('roomLength');
  const width = getValue('roomWidth');
  const value = length.times(width);
  const formula = `${formatLength(length)} × ${formatLength(width)} = ${formatArea(value)}`;
  return { value, steps: [{ label: 'Floor area', formula }] };
}

export function calculateFlooring(context: CalculationContext): EstimateResult {
  const { getValue, formatArea } = context;
  const area = calculateFloorArea(context);
  const grossArea = addWaste(context, area.value, getValue('flooringWaste'), formatArea);
  const coverage = getValue('boxCoverage');
  const boxCount = divideRoundingUp(grossArea.value, coverage);
  const rounding = describeRounding(context, grossArea.value.div(coverage), boxCount);

  return {
    ok: true,
    packCount: boxCount.toNumber(),
    packKind: 'box',
    steps: [
      ...area.steps,
      ...grossArea.steps,
      { label: 'Boxes', formula: `${formatArea(grossArea.value)} ÷ ${formatArea(coverage)} = ${rounding}` },
    ],
  };
}
