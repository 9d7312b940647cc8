import type Big from 'big.js';

import type { MeasurementName } from './measurements';
import type { UnitSystem } from './units';
import type { WorkingFormatter, WorkingStep } from './working';

/** What was measured: the sides of a rectangular room, a total length of wall, or an area. */
export type MeasurementMode = 'room' | 'walls' | 'area';

export interface CalculationContext extends WorkingFormatter {
  mode: MeasurementMode;
  unitSystem: UnitSystem;
  /** Returns a validated measurement in base units. */
  getValue(name: MeasurementName): Big;
}

export interface PackEstimate {
  packCount: number;
  packKind: 'gallon' | 'can' | 'box' | 'roll';
  /** The volume of a can, such as "2.5 L". */
  packSize?: string;
  steps: WorkingStep[];
}

export type EstimateErrorCode = 'invalid_measurement' | 'openings_exceed_walls' | 'strip_exceeds_roll';

export type EstimateResult = ({ ok: true } & PackEstimate) | { ok: false; errorCode: EstimateErrorCode };

/** An intermediate value and the steps that derive it. */
export interface DerivedValue {
  value: Big;
  steps: WorkingStep[];
}

/** Uses the remainder, which is exact, whereas `div` rounds to 20 decimal places. */
export function divideRoundingDown(dividend: Big, divisor: Big): Big {
  return dividend.minus(dividend.mod(divisor)).div(divisor);
}

export function divideRoundingUp(dividend: Big, divisor: Big): Big {
  return divideRoundingDown(dividend, divisor).plus(dividend.mod(divisor).eq(0) ? 0 : 1);
}

/** Returns "11" when `integer` equals `quotient`, and otherwise "2.686, rounded up to 3". */
export function describeRounding({ formatNumber }: CalculationContext, quotient: Big, integer: Big): string {
  if (quotient.eq(integer)) return formatNumber(integer);
  return `${formatNumber(quotient)}, rounded ${integer.gt(quotient) ? 'up' : 'down'} to ${formatNumber(integer)}`;
}

export function calculateWallLength({ mode, getValue, formatLength }: CalculationContext): DerivedValue {
  if (mode !== 'room') return { value: getValue('wallLength'), steps: [] };
  const length = getValue('roomLength');
  const width = getValue('roomWidth');
  const value = length.plus(width).times(2);
  const formula = `2 × (${formatLength(length)} + ${formatLength(width)}) = ${formatLength(value)}`;
  return { value, steps: [{ label: 'Around the room', formula }] };
}

export function addWaste(
  { formatNumber }: CalculationContext,
  netValue: Big,
  wastePercent: Big,
  formatValue: (value: Big) => string,
): DerivedValue {
  if (wastePercent.eq(0)) return { value: netValue, steps: [] };
  const value = netValue.times(wastePercent.plus(100).div(100));
  const formula = `${formatValue(netValue)} + ${formatNumber(wastePercent)}% = ${formatValue(value)}`;
  return { value, steps: [{ label: 'With waste', formula }] };
}
