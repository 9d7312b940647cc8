import fc from 'fast-check';
import sum from 'lodash/sum';
import { expect, it } from 'vitest';

import { amounts, buildItem, RUN_OPTIONS } from '../test/moneyFixtures';
import { spreadReceiptTotal } from './index';

function listAmounts(totalMinor, materials) {
  const items = materials.map((fields) => buildItem({ kind: 'material', ...fields }));
  return spreadReceiptTotal(totalMinor, items).map((line) => line.amountMinor);
}

it('spreads tax in proportion to the prices', () => {
  expect(listAmounts(16_200, [{ quantity: 4, unitPriceMinor: 2_500 }, { actualMinor: 5_000 }])).toEqual([
    10_800, 5_400,
  ]);
});

it('spreads a discount in proportion to the prices', () => {
  expect(listAmounts(13_500, [{ actualMinor: 10_000 }, { actualMinor: 5_000 }])).toEqual([9_000, 4_500]);
});

it('gives no share to an item with an actual of 0', () => {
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

it('weights an unpriced item by its budget when the total is below the known prices', () => {
  expect(listAmounts(900, [{ actualMinor: 1_000 }, { budgetMinor: 500 }])).toEqual([600, 300]);
});

it('returns non-negative integers that sum to the total', () => {
  const materialArbitrary = fc.record({
    budgetMinor: fc.oneof(fc.constant(0), amounts),
    actualMinor: fc.option(amounts),
  });
  fc.assert(
    fc.property(amounts, fc.array(materialArbitrary, { minLength: 1 }), (totalMinor, materials) => {
      const lineAmounts = listAmounts(totalMinor, materials);

      expect(lineAmounts.filter((amount) => !Number.isInteger(amount) || amount < 0)).toEqual([]);
      expect(sum(lineAmounts)).toBe(totalMinor);
    }),
    RUN_OPTIONS,
  );
});

it('changes no price when the total is the sum of the prices', () => {
  fc.assert(
    fc.property(fc.array(amounts), (prices) => {
      const materials = prices.map((actualMinor) => ({ actualMinor }));

      expect(listAmounts(sum(prices), materials)).toEqual(prices);
    }),
    RUN_OPTIONS,
  );
});
