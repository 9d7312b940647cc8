import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { applyScheduleReduction, buildItem, buildPayment, buildRefund } from '../test/moneyFixtures';
import { assertPaymentProperty } from '../test/paymentProperty';
import {
  calculateFinalBalance,
  calculateItemForecast,
  calculateOfferedAmount,
  calculateScheduledOverlap,
  findRaisedActual,
  MAX_AMOUNT_MINOR,
  sumPayments,
} from './index';

const TASK = buildItem({ budgetMinor: 3200, actualMinor: 3850 });
const SCHEDULED = { status: 'scheduled' };

describe('calculateOfferedAmount', () => {
  it.each([
    ['the balance', [buildPayment(1500)], 2350],
    ['only what is not yet scheduled', [buildPayment(1500), buildPayment(1000, SCHEDULED)], 1350],
    ['the balance once all of it is scheduled', [buildPayment(1500), buildPayment(2350, SCHEDULED)], 2350],
    ['nothing while a refund is due', [buildPayment(4000), buildRefund(150, SCHEDULED)], 0],
  ])('offers %s', (_description, payments, expectedMinor) => {
    expect(calculateOfferedAmount(TASK, payments)).toBe(expectedMinor);
  });

  it('offers the full cost of a bought material that has no records', () => {
    expect(calculateOfferedAmount({ ...TASK, kind: 'material', status: 'done' }, [])).toBe(3850);
  });
});

describe('paying what is scheduled', () => {
  it.each([
    ['a deposit that fits beside the schedule', 850, 0],
    ['the scheduled amount', 3000, 3000],
    ['more than the unscheduled balance', 1000, 150],
    ['more than the whole cost', 5000, 3000],
  ])('finds the overlap of %s', (_description, amountMinor, expectedMinor) => {
    expect(calculateScheduledOverlap(TASK, [buildPayment(3000, SCHEDULED)], amountMinor)).toBe(expectedMinor);
  });

  it('reduces the earliest scheduled payment first', () => {
    const payments = [buildPayment(500, { ...SCHEDULED, date: '2027-03-01' }), buildPayment(400, SCHEDULED)];

    expect(applyScheduleReduction(payments, 450).map(({ amountMinor }) => amountMinor)).toEqual([450, 0]);
  });

  it('splits a reduction into parts that sum to it', () => {
    assertPaymentProperty((item, payments, amountMinor) => {
      const overlapMinor = calculateScheduledOverlap(item, payments, amountMinor);

      expect(sumPayments(payments) - sumPayments(applyScheduleReduction(payments, overlapMinor))).toBe(
        overlapMinor,
      );
    });
  });

  it('keeps the forecast for any payment within the outstanding amount', () => {
    assertPaymentProperty((item, payments, amountMinor) => {
      const { forecastMinor, outstandingMinor } = calculateItemForecast(item, payments);
      fc.pre(amountMinor <= outstandingMinor);
      const overlapMinor = calculateScheduledOverlap(item, payments, amountMinor);
      const nextPayments = [...applyScheduleReduction(payments, overlapMinor), buildPayment(amountMinor)];

      expect(calculateItemForecast(item, nextPayments).forecastMinor).toBe(forecastMinor);
    });
  });
});

describe('calculateFinalBalance', () => {
  it.each([
    ['the balance of a done item', 'done', [buildPayment(1500)], 2350],
    ['0 for an unfinished item', 'todo', [buildPayment(1500)], 0],
    ['0 while a refund is expected', 'done', [buildPayment(1500), buildRefund(100, SCHEDULED)], 0],
  ])('returns %s', (_description, status, payments, expectedMinor) => {
    expect(calculateFinalBalance({ ...TASK, status }, payments)).toBe(expectedMinor);
  });
});

describe('findRaisedActual', () => {
  it.each([
    ['null for payments that equal the actual', 3850, [buildPayment(3850)], null],
    [
      'the total of payments past the actual',
      3850,
      [buildPayment(1500), buildPayment(2500, SCHEDULED)],
      4000,
    ],
    ['null for a deposit on an estimate', null, [buildPayment(1500)], null],
    ['the total of payments that reach an estimate', null, [buildPayment(3200)], 3200],
    ['at most the maximum amount', 1, [buildPayment(MAX_AMOUNT_MINOR), buildPayment(1)], MAX_AMOUNT_MINOR],
  ])('returns %s', (_description, actualMinor, payments, expectedMinor) => {
    expect(findRaisedActual({ ...TASK, actualMinor }, payments)).toBe(expectedMinor);
  });
});
