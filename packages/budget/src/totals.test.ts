import Big from 'big.js';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { describe, expect, it } from 'vitest';

import { amounts, buildItem } from '../test/moneyFixtures';
import { calculateProjectTotals, sumTotals } from './index';

const RUN_OPTIONS = { seed: 1, numRuns: 500 };

const itemLists = fc.array(
  fc
    .record({
      status: fc.constantFrom('todo', 'in_progress', 'done'),
      budgetMinor: amounts,
      actualMinor: fc.option(amounts),
      entries: fc.array(fc.record({ done: fc.boolean() }), { maxLength: 7 }),
    })
    .map(buildItem),
);

function calculateTotals(items) {
  return calculateProjectTotals(items, (item) => item.entries);
}

function calculateDecimalProgress({ status, entries }) {
  if (status === 'done') return new Big(1);
  if (entries.length === 0) return new Big(status === 'todo' ? 0 : 0.5);
  return new Big(entries.filter(({ done }) => done).length).div(entries.length);
}

function calculateDecimalPercent(items) {
  const budgetMinor = sumBy(items, (item) => item.budgetMinor);
  const weightedSum = items.reduce(
    (sum, item) => sum.plus(calculateDecimalProgress(item).times(budgetMinor > 0 ? item.budgetMinor : 1)),
    new Big(0),
  );
  // The first rounding restores exact halves that 20-digit thirds and sevenths fall just short of.
  return weightedSum
    .times(100)
    .div(budgetMinor || items.length)
    .round(15)
    .round(0)
    .toNumber();
}

describe('calculateProjectTotals', () => {
  it('is zero without items', () => {
    expect(calculateTotals([])).toMatchObject({ budgetMinor: 0, varianceMinor: 0, percentDone: 0 });
  });

  it('sums budgets and actuals', () => {
    const items = [
      buildItem({ budgetMinor: 50_000, actualMinor: 65_000 }),
      buildItem({ kind: 'material', budgetMinor: 12_000, quantity: 4, unitPriceMinor: 2550 }),
    ];
    expect(calculateTotals(items)).toMatchObject({
      budgetMinor: 62_000,
      actualMinor: 75_200,
      varianceMinor: 13_200,
      itemCount: 2,
    });
  });

  it('weights progress by budget', () => {
    const items = [buildItem({ budgetMinor: 300, status: 'done' }), buildItem({ budgetMinor: 100 })];
    expect(calculateTotals(items).percentDone).toBe(75);
  });

  it('takes the plain mean when the total budget is 0', () => {
    expect(calculateTotals([buildItem({ status: 'in_progress' }), buildItem()]).percentDone).toBe(25);
  });

  it('stays at 99% while a zero-budget item is incomplete', () => {
    const items = [buildItem({ budgetMinor: 300, status: 'done' }), buildItem()];
    expect(calculateTotals(items).percentDone).toBe(99);
  });

  it('reaches 100% when every item is complete', () => {
    const items = [buildItem({ status: 'done' }), buildItem({ entries: [{ done: true }] })];
    expect(calculateTotals(items).percentDone).toBe(100);
  });

  it('gives the same percentage as decimal arithmetic', () => {
    fc.assert(
      fc.property(itemLists, (generatedItems) => {
        const items = [...generatedItems, buildItem()];
        expect(calculateTotals(items).percentDone).toBe(Math.min(calculateDecimalPercent(items), 99));
      }),
      RUN_OPTIONS,
    );
  });
});

describe('sumTotals', () => {
  it('equals the project formula over all items of the home', () => {
    fc.assert(
      fc.property(fc.array(itemLists, { maxLength: 4 }), (projects) => {
        expect(sumTotals(projects.map(calculateTotals))).toEqual(calculateTotals(projects.flat()));
      }),
      RUN_OPTIONS,
    );
  });
});
