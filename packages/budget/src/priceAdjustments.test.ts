import { expect, it } from 'vitest';

import { buildItem } from '../test/moneyFixtures';
import {
  applyPriceOperation,
  calculateCostIncrease,
  calculatePriceAfterReturns,
  calculateReceiptDifference,
} from './priceAdjustments';

it.each([
  ['add', 12_500],
  ['subtract', 7_500],
  ['replace', 2_500],
])('applies "%s" with 2,500 to a price of 10,000', (operation, expectedMinor) => {
  expect(applyPriceOperation(10_000, operation, 2_500)).toBe(expectedMinor);
});

it.each([
  ['actual', 9_000, 1_000],
  ['budget without an actual', null, 2_000],
])('measures a cost increase from the %s', (_, actualMinor, expectedMinor) => {
  expect(calculateCostIncrease(buildItem({ budgetMinor: 8_000, actualMinor }), 10_000)).toBe(expectedMinor);
});

it('returns a negative difference for a discounted receipt', () => {
  const lines = [
    { item: buildItem({ actualMinor: 10_000 }), amountMinor: 9_000 },
    { item: buildItem({ actualMinor: 5_000 }), amountMinor: 4_500 },
  ];

  expect(calculateReceiptDifference(lines)).toBe(-1_500);
});

it.each([
  [2_500, 7_500],
  [12_000, 0],
])('lowers a price of 10,000 by returns of %i to %i', (returnedMinor, expectedMinor) => {
  expect(calculatePriceAfterReturns(10_000, returnedMinor)).toBe(expectedMinor);
});
