import type Big from 'big.js';

import { formatQuantity } from '../quantity';
import type { CalculationContext, EstimateResult, MeasurementMode } from './calculation';
import { calculateFlooring } from './flooring';
import {
  MEASUREMENT_RULES,
  readMeasurement,
  type MeasurementInput,
  type MeasurementName,
  type MeasurementRule,
} from './measurements';
import { calculatePaint } from './paint';
import type { UnitSystem } from './units';
import { calculateWallpaper } from './wallpaper';
import { createWorkingFormatter } from './working';

export type CalculatorId = 'paint' | 'flooring' | 'wallpaper';

export interface CalculatorSettings {
  calculatorId: CalculatorId;
  mode: MeasurementMode;
  unitSystem: UnitSystem;
  locale: string;
}

/** An omitted measurement takes its default. */
type MeasurementInputs = Partial<Record<MeasurementName, MeasurementInput>>;

interface Calculator {
  surfaceNamesByMode: Partial<Record<MeasurementMode, MeasurementName[]>>;
  productNames: MeasurementName[];
  calculatePacks(context: CalculationContext): EstimateResult;
}

const CALCULATORS: Record<CalculatorId, Calculator> = {
  paint: {
    surfaceNamesByMode: {
      room: ['roomLength', 'roomWidth', 'wallHeight', 'openingArea'],
      walls: ['wallLength', 'wallHeight', 'openingArea'],
      area: ['area'],
    },
    productNames: ['coatCount', 'paintCoverage', 'canVolume', 'paintWaste'],
    calculatePacks: calculatePaint,
  },
  flooring: {
    surfaceNamesByMode: { room: ['roomLength', 'roomWidth'], area: ['area'] },
    productNames: ['boxCoverage', 'flooringWaste'],
    calculatePacks: calculateFlooring,
  },
  wallpaper: {
    surfaceNamesByMode: {
      room: ['roomLength', 'roomWidth', 'wallHeight'],
      walls: ['wallLength', 'wallHeight'],
    },
    productNames: ['rollLength', 'rollWidth', 'trimLength', 'patternRepeat', 'wallpaperWaste'],
    calculatePacks: calculateWallpaper,
  },
};

export function isModeSupported(calculatorId: CalculatorId, mode: MeasurementMode): boolean {
  return mode in CALCULATORS[calculatorId].surfaceNamesByMode;
}

/** Returns the measurements that the calculator reads, in display order. */
export function listMeasurementNames(calculatorId: CalculatorId, mode: MeasurementMode): MeasurementName[] {
  const { surfaceNamesByMode, productNames } = CALCULATORS[calculatorId];
  const surfaceNames = surfaceNamesByMode[mode];
  if (!surfaceNames) throw new RangeError(`calculatorId "${calculatorId}" does not support mode "${mode}"`);
  return [...surfaceNames, ...productNames];
}

export function getDefaultInput({ defaultValue }: MeasurementRule, locale: string): MeasurementInput {
  return { text: defaultValue === undefined ? '' : formatQuantity(defaultValue, { locale }) };
}

/** Returns the number of whole packs to buy, with the working. */
export function estimatePacks(
  { calculatorId, mode, unitSystem, locale }: CalculatorSettings,
  inputs: MeasurementInputs,
): EstimateResult {
  const values = new Map<MeasurementName, Big>();
  for (const name of listMeasurementNames(calculatorId, mode)) {
    const rule = MEASUREMENT_RULES[unitSystem][name];
    const result = readMeasurement(inputs[name] ?? getDefaultInput(rule, locale), rule, locale);
    if (!result.ok) return { ok: false, errorCode: 'invalid_measurement' };
    values.set(name, result.value);
  }

  function getValue(name: MeasurementName): Big {
    const value = values.get(name);
    if (!value) throw new RangeError(`calculatorId "${calculatorId}" has no "${name}" in mode "${mode}"`);
    return value;
  }

  const formatter = createWorkingFormatter(unitSystem, locale);
  return CALCULATORS[calculatorId].calculatePacks({ ...formatter, mode, unitSystem, getValue });
}
