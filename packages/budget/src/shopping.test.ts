import { expect, it } from 'vitest';

import { buildItem } from '../test/moneyFixtures';
import { calculateShoppingTotals } from './index';

const buildMaterial = (fields) => buildItem({ kind: 'material', ...fields });

it('sums prices, and the budget of a material that has no price', () => {
  const totals = calculateShoppingTotals([
    buildMaterial({ budgetMinor: 15_000, quantity: 4, unitPriceMinor: 2_550 }),
    buildMaterial({ budgetMinor: 3_000 }),
  ]);

  expect(totals.expectedCostMinor).toBe(13_200);
});

it('counts an ordered material separately and omits its cost', () => {
  const totals = calculateShoppingTotals([
    buildMaterial({ actualMinor: 500 }),
    buildMaterial({ actualMinor: 90_000, status: 'in_progress' }),
  ]);

  expect(totals).toEqual({ toBuyCount: 1, orderedCount: 1, expectedCostMinor: 500 });
});
