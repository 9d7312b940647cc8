import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calculateExpectedCost,
  calculateItemActual,
  calculateItemVariance,
  calculateLineTotal,
  hasItemActual,
  isOverBudget,
  MAX_AMOUNT_MINOR,
  MAX_QUANTITY,
} from './index';

const MATERIAL = {
  kind: 'material',
  budgetMinor: 50_000,
  actualMinor: null,
  quantity: 4,
  unitPriceMinor: 2550,
};

describe('calculateLineTotal', () => {
  it.each([
    [4.1, 1995, 8180],
    [1.005, 100, 101],
    [0.499, 1, 0],
  ])('rounds %d × %i half up to %i', (quantity, unitPriceMinor, expected) => {
    expect(calculateLineTotal(quantity, unitPriceMinor)).toBe(expected);
  });

  it.each([
    [MAX_QUANTITY, 1_000_000],
    [1_000_000, MAX_AMOUNT_MINOR],
  ])('equals decimal arithmetic up to %i × %i', (maxQuantity, maxUnitPriceMinor) => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: maxQuantity * 1000 }),
        fc.nat(maxUnitPriceMinor),
        (thousandths, unitPriceMinor) => {
          const expected = new Big(thousandths).div(1000).times(unitPriceMinor).round(0, Big.roundHalfUp);
          expect(calculateLineTotal(thousandths / 1000, unitPriceMinor)).toBe(expected.toNumber());
        },
      ),
      { seed: 1, numRuns: 10_000 },
    );
  });
});

describe.each([
  ['a priced material', {}, true, 10_200, 10_200],
  ['an overridden material', { actualMinor: 9000 }, true, 9000, 9000],
  ['a material overridden with 0', { actualMinor: 0 }, true, 0, 0],
  ['a material without a quantity', { quantity: null }, false, 0, 50_000],
  ['a material without a unit price', { unitPriceMinor: null }, false, 0, 50_000],
  ['a material that omits actualMinor', { actualMinor: undefined }, true, 10_200, 10_200],
  ['a material that omits quantity', { quantity: undefined }, false, 0, 50_000],
  ['a material that omits unitPriceMinor', { unitPriceMinor: undefined }, false, 0, 50_000],
  ['a task with a quantity and unit price', { kind: 'task' }, false, 0, 50_000],
])('%s', (_description, overrides, hasActual, actualMinor, expectedCostMinor) => {
  const item = { ...MATERIAL, ...overrides };

  it(hasActual ? 'has a known cost' : 'has no known cost', () => {
    expect(hasItemActual(item)).toBe(hasActual);
  });

  it(`has an actual of ${actualMinor}`, () => {
    expect(calculateItemActual(item)).toBe(actualMinor);
  });

  it(`has an expected cost of ${expectedCostMinor}`, () => {
    expect(calculateExpectedCost(item)).toBe(expectedCostMinor);
  });
});

describe('variance', () => {
  it('is actual minus budget', () => {
    expect(calculateItemVariance({ ...MATERIAL, actualMinor: 65_000 })).toBe(15_000);
  });

  it('is over budget only above zero', () => {
    expect([-1, 0, 1].map(isOverBudget)).toEqual([false, false, true]);
  });
});
