import fc from 'fast-check';
import sum from 'lodash/sum';
import { describe, expect, it } from 'vitest';

import { buildItem, buildPayment, getPayments, itemLists, items, RUN_OPTIONS } from '../test/moneyFixtures';
import {
  calculateItemForecast,
  calculateProjectForecast,
  calculateUnscheduledBalance,
  sumForecasts,
} from './index';

describe('calculateItemForecast', () => {
  it.each([
    ['the budget without an actual', {}, 500],
    ['the entered actual', { actualMinor: 650 }, 650],
    ['an actual of 0', { actualMinor: 0 }, 0],
    ['quantity × unit price', { kind: 'material', quantity: 4, unitPriceMinor: 25 }, 100],
  ])('takes %s as the expected cost', (_description, fields, expectedCostMinor) => {
    const forecast = calculateItemForecast(buildItem({ budgetMinor: 500, ...fields }), []);

    expect(forecast).toMatchObject({ expectedCostMinor, forecastMinor: expectedCostMinor });
  });

  it('leaves a scheduled balance outstanding after a deposit', () => {
    const item = buildItem({ budgetMinor: 320_000, actualMinor: 385_000 });
    const payments = [buildPayment(150_000), buildPayment(235_000, { status: 'scheduled' })];

    expect(calculateItemForecast(item, payments)).toEqual({
      expectedCostMinor: 385_000,
      forecastMinor: 385_000,
      paidMinor: 150_000,
      outstandingMinor: 235_000,
    });
  });

  it('raises the forecast to the payments, scheduled ones included', () => {
    const payments = [buildPayment(400), buildPayment(300, { status: 'scheduled' })];

    expect(calculateItemForecast(buildItem({ actualMinor: 500 }), payments).forecastMinor).toBe(700);
  });

  it('subtracts a received refund from paid', () => {
    const payments = [buildPayment(500), buildPayment(100, { kind: 'refund' })];

    expect(calculateItemForecast(buildItem({ actualMinor: 400 }), payments).paidMinor).toBe(400);
  });

  it('reports a refund that is still due as a negative balance', () => {
    const payments = [buildPayment(500), buildPayment(100, { kind: 'refund', status: 'scheduled' })];

    expect(calculateItemForecast(buildItem({ actualMinor: 400 }), payments)).toMatchObject({
      forecastMinor: 400,
      paidMinor: 500,
      outstandingMinor: -100,
    });
  });

  it.each([
    ['a bought material without payments', 500, { kind: 'material', status: 'done' }, []],
    ['a bought material with a deposit', 200, { kind: 'material', status: 'done' }, [buildPayment(200)]],
    ['an ordered material', 0, { kind: 'material', status: 'in_progress' }, []],
    ['a finished task', 0, { status: 'done' }, []],
  ])('counts %s as %d paid of 500', (_description, paidMinor, fields, payments) => {
    expect(calculateItemForecast(buildItem({ actualMinor: 500, ...fields }), payments).paidMinor).toBe(
      paidMinor,
    );
  });
});

describe('calculateUnscheduledBalance', () => {
  it('leaves out what is already scheduled', () => {
    const payments = [buildPayment(100), buildPayment(150, { status: 'scheduled' })];

    expect(calculateUnscheduledBalance(buildItem({ actualMinor: 500 }), payments)).toBe(250);
  });

  it('is never negative', () => {
    fc.assert(
      fc.property(items, (item) => {
        expect(calculateUnscheduledBalance(item, item.payments)).toBeGreaterThanOrEqual(0);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('project and home forecasts', () => {
  it('counts a balance as owed with an actual, and as estimated without one', () => {
    const itemList = [
      buildItem({ actualMinor: 500 }),
      buildItem({ budgetMinor: 300, payments: [buildPayment(100)] }),
    ];

    expect(calculateProjectForecast(itemList, getPayments)).toMatchObject({
      owedMinor: 500,
      estimatedMinor: 200,
    });
  });

  it.each(['expectedCostMinor', 'forecastMinor', 'paidMinor', 'outstandingMinor'])(
    'sums %s over the items',
    (key) => {
      fc.assert(
        fc.property(itemLists, (itemList) => {
          const itemValues = itemList.map((item) => calculateItemForecast(item, item.payments)[key]);
          expect(calculateProjectForecast(itemList, getPayments)[key]).toBe(sum(itemValues));
        }),
        RUN_OPTIONS,
      );
    },
  );

  it('partitions the forecast into paid, owed and estimated', () => {
    fc.assert(
      fc.property(itemLists, (itemList) => {
        const totals = calculateProjectForecast(itemList, getPayments);
        expect(totals.paidMinor + totals.owedMinor + totals.estimatedMinor).toBe(totals.forecastMinor);
      }),
      RUN_OPTIONS,
    );
  });

  it('gives a home the same forecast however its items are split into projects', () => {
    fc.assert(
      fc.property(fc.array(itemLists, { maxLength: 4 }), (projects) => {
        const forecasts = projects.map((itemList) => calculateProjectForecast(itemList, getPayments));
        expect(sumForecasts(forecasts)).toEqual(calculateProjectForecast(projects.flat(), getPayments));
      }),
      RUN_OPTIONS,
    );
  });
});
