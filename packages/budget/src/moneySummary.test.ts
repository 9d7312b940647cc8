import fc from 'fast-check';
import sum from 'lodash/sum';
import { describe, expect, it } from 'vitest';

import { buildItem, buildPayment, getPayments, itemLists, RUN_OPTIONS } from '../test/moneyFixtures';
import { calculateItemActual, calculateMoneySummary, isForecastInformative, sumPayments } from './index';

function calculateSummary(items, settings = {}) {
  return calculateMoneySummary(
    { spendingLimitMinor: null, contingencyPercent: null, ...settings },
    items,
    getPayments,
  );
}

function assertSummaryProperty(assertSummary) {
  fc.assert(
    fc.property(itemLists, (items) => assertSummary(calculateSummary(items), items.flatMap(getPayments))),
    RUN_OPTIONS,
  );
}

describe('limit and contingency', () => {
  it.each([
    [900, 100],
    [1_040, 60],
    [1_500, 0],
  ])(
    'with a forecast of %d on a budget of 1,000, leaves %d of a contingency of 100',
    (actualMinor, remainingMinor) => {
      const summary = calculateSummary([buildItem({ budgetMinor: 1_000, actualMinor })], {
        contingencyPercent: 10,
      });

      expect(summary.contingency).toEqual({ totalMinor: 100, remainingMinor });
    },
  );

  it('rounds the contingency half up', () => {
    const summary = calculateSummary([buildItem({ budgetMinor: 1_005 })], { contingencyPercent: 10 });

    expect(summary.contingency.totalMinor).toBe(101);
  });

  it('treats a limit of 0 as a limit', () => {
    expect(
      calculateSummary([buildItem({ budgetMinor: 300 })], { spendingLimitMinor: 0 }).limitVarianceMinor,
    ).toBe(300);
  });
});

describe('sort order', () => {
  it('lists the largest overrun first', () => {
    const items = [110, 100, 150].map((actualMinor) => buildItem({ budgetMinor: 100, actualMinor }));

    expect(calculateSummary(items).overruns.map(({ overrunMinor }) => overrunMinor)).toEqual([50, 10]);
  });

  it('groups scheduled payments by year and month, earliest first', () => {
    const payments = ['2028-01-05', '2027-01-31', '2027-01-01'].map((date) =>
      buildPayment(100, { status: 'scheduled', date }),
    );

    expect(calculateSummary([buildItem({ payments })]).dueMonths).toMatchObject([
      { month: '2027-01', totalMinor: 200, payments: [{ date: '2027-01-01' }, { date: '2027-01-31' }] },
      { month: '2028-01', totalMinor: 100 },
    ]);
  });

  it('lists the 20 latest paid payments', () => {
    assertSummaryProperty(({ recentPayments }, payments) => {
      const paidDates = payments.filter(({ status }) => status === 'paid').map(({ date }) => date);
      expect(recentPayments.map(({ date }) => date)).toEqual(paidDates.sort().reverse().slice(0, 20));
    });
  });
});

describe('sums', () => {
  it('sums overruns less savings to the forecast variance', () => {
    assertSummaryProperty(({ totals, overruns, savingsMinor }) => {
      const overrunMinor = sum(overruns.map((overrun) => overrun.overrunMinor));
      expect(overrunMinor - savingsMinor).toBe(totals.forecastVarianceMinor);
    });
  });

  it('sums the suppliers to the amount owed', () => {
    assertSummaryProperty(({ totals, suppliers }) => {
      expect(sum(suppliers.map(({ owedMinor }) => owedMinor))).toBe(totals.owedMinor);
    });
  });

  it('sums the item balances to their supplier', () => {
    assertSummaryProperty(({ suppliers }) => {
      for (const { balances, owedMinor } of suppliers) {
        expect(sum(balances.map((balance) => balance.owedMinor))).toBe(owedMinor);
      }
    });
  });

  it('sums the months to the scheduled payments', () => {
    assertSummaryProperty(({ dueMonths }, payments) => {
      expect(sum(dueMonths.map(({ totalMinor }) => totalMinor))).toBe(sumPayments(payments, 'scheduled'));
    });
  });

  it('sums paid payments and bought materials to the amount paid', () => {
    assertSummaryProperty(({ totals, boughtMaterials }, payments) => {
      expect(sumPayments(payments, 'paid') + boughtMaterials.paidMinor).toBe(totals.paidMinor);
    });
  });
});

describe('isForecastInformative', () => {
  const estimatedItem = buildItem({ budgetMinor: 500 });
  const pricedItem = buildItem({ budgetMinor: 500, actualMinor: 650 });

  it.each([
    [false, 'there are no items', [], null],
    [false, 'every item is an estimate', [estimatedItem], null],
    [false, 'every item has its actual', [pricedItem], null],
    [true, 'one item is an estimate and another is over budget', [estimatedItem, pricedItem], null],
    [true, 'a deposit is paid', [{ ...pricedItem, payments: [buildPayment(100)] }], null],
    [true, 'the forecast exceeds the limit', [estimatedItem], 499],
  ])('is %s when %s', (expected, _description, items, spendingLimitMinor) => {
    const { totals, limitVarianceMinor } = calculateSummary(items, { spendingLimitMinor });
    const actualMinor = sum(items.map(calculateItemActual));

    expect(isForecastInformative(totals, actualMinor, limitVarianceMinor)).toBe(expected);
  });
});
