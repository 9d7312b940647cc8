import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MAX_AMOUNT_MINOR } from './amount';
import type { ItemCostFields } from './itemCost';
import { spreadReceiptTotal } from './receipt';

const amountArbitrary = fc.nat(MAX_AMOUNT_MINOR);

function listAmounts(totalMinor: number, materials: Partial<ItemCostFields>[]) {
  const items = materials.map((fields) => ({
    kind: 'material' as const,
    budgetMinor: 0,
    actualMinor: null,
    quantity: null,
    unitPriceMinor: null,
    ...fields,
  }));
  return spreadReceiptTotal(totalMinor, items).map((line) => line.amountMinor);
}

function sumAmounts(amounts: number[]) {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

it('spreads tax in proportion to the prices', () => {
  expect(listAmounts(16_200, [{ quantity: 4, unitPriceMinor: 2_500 }, { actualMinor: 5_000 }])).toEqual([
    10_800, 5_400,
  ]);
});

it('spreads a discount in proportion to the prices', () => {
  expect(listAmounts(13_500, [{ actualMinor: 10_000 }, { actualMinor: 5_000 }])).toEqual([9_000, 4_500]);
});

it('leaves a free item free', () => {
  expect(listAmounts(1_080, [{ actualMinor: 0, budgetMinor: 500 }, { actualMinor: 1_000 }])).toEqual([
    0, 1_080,
  ]);
});

it('splits the excess over unpriced items by their budgets', () => {
  const materials = [{ actualMinor: 1_000 }, { budgetMinor: 300 }, { budgetMinor: 100 }];

  expect(listAmounts(1_800, materials)).toEqual([1_000, 600, 200]);
});

it('splits the excess equally when an unpriced item has no budget', () => {
  expect(listAmounts(1_800, [{ actualMinor: 1_000 }, { budgetMinor: 300 }, {}])).toEqual([1_000, 400, 400]);
});

it('weighs an unpriced item by its budget when the total is below the known prices', () => {
  expect(listAmounts(900, [{ actualMinor: 1_000 }, { budgetMinor: 500 }])).toEqual([600, 300]);
});

it('returns non-negative integers that sum to the total', () => {
  const materialArbitrary = fc.record({
    budgetMinor: fc.oneof(fc.constant(0), amountArbitrary),
    actualMinor: fc.option(amountArbitrary),
  });
  fc.assert(
    fc.property(amountArbitrary, fc.array(materialArbitrary, { minLength: 1 }), (totalMinor, materials) => {
      const amounts = listAmounts(totalMinor, materials);

      expect(amounts.filter((amount) => !Number.isInteger(amount) || amount < 0)).toEqual([]);
      expect(sumAmounts(amounts)).toBe(totalMinor);
    }),
  );
});

it('changes no price when the total is the sum of the prices', () => {
  fc.assert(
    fc.property(fc.array(amountArbitrary), (prices) => {
      const materials = prices.map((actualMinor) => ({ actualMinor }));

      expect(listAmounts(sumAmounts(prices), materials)).toEqual(prices);
    }),
  );
});
