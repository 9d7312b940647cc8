import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calculateCancelledActual,
  calculateExpectedCost,
  calculateItemForecast,
  calculateOfferedAmount,
  calculateRefundableAmount,
  calculateRetainedAmount,
  calculateReturn,
  calculateScheduledOverlap,
  causesExcessRefund,
  findRaisedActual,
  listScheduledPayments,
  MAX_AMOUNT_MINOR,
  reduceScheduledPayments,
  sumPayments,
} from './index';

const RUN_OPTIONS = { seed: 1, numRuns: 1000 };
const TASK = {
  kind: 'task',
  status: 'todo',
  budgetMinor: 3200,
  actualMinor: 3850,
  quantity: null,
  unitPriceMinor: null,
};

function buildPayment(amountMinor, status = 'paid', date = '2027-01-10') {
  return { kind: 'payment', amountMinor, status, date };
}

function buildRefund(amountMinor, status = 'paid') {
  return { ...buildPayment(amountMinor, status), kind: 'refund' };
}

function applyScheduleReduction(payments, reductionMinor) {
  const changes = reduceScheduledPayments(payments, reductionMinor);
  return payments.map((payment) => ({
    ...payment,
    amountMinor: changes.find((change) => change.payment === payment)?.remainingMinor ?? payment.amountMinor,
  }));
}

function applyReturn(item, payments, valueMinor) {
  const { actualMinor, refundMinor, scheduleReductionMinor } = calculateReturn(item, payments, valueMinor);
  const refunds = refundMinor > 0 ? [buildRefund(refundMinor)] : [];
  const nextPayments = [...applyScheduleReduction(payments, scheduleReductionMinor), ...refunds];
  return calculateItemForecast({ ...item, actualMinor }, nextPayments);
}

const amounts = fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 10_000_000 }));
const items = fc.record({
  kind: fc.constantFrom('task', 'material'),
  status: fc.constantFrom('todo', 'done'),
  budgetMinor: amounts,
  actualMinor: fc.option(amounts),
  quantity: fc.option(fc.nat(9)),
  unitPriceMinor: fc.option(amounts),
});
const paymentLists = fc
  .array(
    fc.record({
      kind: fc.constantFrom('payment', 'payment', 'refund'),
      status: fc.constantFrom('paid', 'scheduled'),
      amountMinor: amounts,
      date: fc.constantFrom('2027-01-01', '2027-02-01', '2027-03-01'),
    }),
    { maxLength: 6 },
  )
  .filter((payments) => calculateRetainedAmount(payments) >= 0);

function assertProperty(predicate) {
  fc.assert(fc.property(items, paymentLists, amounts, predicate), RUN_OPTIONS);
}

describe('calculateOfferedAmount', () => {
  it.each([
    ['the balance', [buildPayment(1500)], 2350],
    ['only what is not yet scheduled', [buildPayment(1500), buildPayment(1000, 'scheduled')], 1350],
    ['the balance once all of it is scheduled', [buildPayment(1500), buildPayment(2350, 'scheduled')], 2350],
    ['nothing while a refund is due', [buildPayment(4000), buildRefund(150, 'scheduled')], 0],
  ])('offers %s', (_, payments, expectedMinor) => {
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
  ])('finds the overlap of %s', (_, amountMinor, expectedMinor) => {
    expect(calculateScheduledOverlap(TASK, [buildPayment(3000, 'scheduled')], amountMinor)).toBe(
      expectedMinor,
    );
  });

  it('reduces the earliest scheduled payment first', () => {
    const payments = [buildPayment(500, 'scheduled', '2027-03-01'), buildPayment(400, 'scheduled')];

    expect(applyScheduleReduction(payments, 450).map(({ amountMinor }) => amountMinor)).toEqual([450, 0]);
  });

  it('splits a reduction into parts that sum to it', () => {
    assertProperty((item, payments, amountMinor) => {
      const overlapMinor = calculateScheduledOverlap(item, payments, amountMinor);

      expect(sumPayments(payments) - sumPayments(applyScheduleReduction(payments, overlapMinor))).toBe(
        overlapMinor,
      );
    });
  });

  it('keeps the forecast for any payment within the outstanding amount', () => {
    assertProperty((item, payments, amountMinor) => {
      const { forecastMinor, outstandingMinor } = calculateItemForecast(item, payments);
      fc.pre(amountMinor <= outstandingMinor);
      const overlapMinor = calculateScheduledOverlap(item, payments, amountMinor);
      const nextPayments = [...applyScheduleReduction(payments, overlapMinor), buildPayment(amountMinor)];

      expect(calculateItemForecast(item, nextPayments).forecastMinor).toBe(forecastMinor);
    });
  });
});

describe('refunds', () => {
  it('counts an expected refund against the refundable amount', () => {
    const payments = [buildPayment(1500), buildPayment(2350, 'scheduled'), buildRefund(200, 'scheduled')];

    expect(calculateRefundableAmount(TASK, payments)).toBe(1300);
  });

  it('detects a change that leaves refunds above the payments', () => {
    expect(causesExcessRefund([buildPayment(100), buildRefund(50)], [buildRefund(50)])).toBe(true);
  });

  it('allows a change that lessens an existing excess', () => {
    expect(causesExcessRefund([buildRefund(50), buildRefund(50)], [buildRefund(50)])).toBe(false);
  });
});

describe('calculateReturn', () => {
  it.each([
    ['refunds a paid item', [buildPayment(3850)], 850, 0],
    ['lowers the balance of a partly paid item', [buildPayment(1500)], 0, 0],
    ['empties the schedule before refunding', [buildPayment(3350), buildPayment(500, 'scheduled')], 350, 500],
  ])('%s', (_, payments, refundMinor, scheduleReductionMinor) => {
    expect(calculateReturn(TASK, payments, 850)).toEqual({
      actualMinor: 3000,
      refundMinor,
      scheduleReductionMinor,
    });
  });

  it('never makes paid negative', () => {
    assertProperty((item, payments, valueMinor) => {
      expect(applyReturn(item, payments, valueMinor).paidMinor).toBeGreaterThanOrEqual(0);
    });
  });

  it('lowers the forecast by exactly the returned value', () => {
    assertProperty((item, payments, valueMinor) => {
      const returnedMinor = Math.min(valueMinor, calculateExpectedCost(item));

      expect(applyReturn(item, payments, valueMinor).forecastMinor).toBe(
        calculateItemForecast(item, payments).forecastMinor - returnedMinor,
      );
    });
  });
});

describe('calculateCancelledActual', () => {
  it('leaves only the expected refunds outstanding', () => {
    assertProperty((item, payments) => {
      const cancelledItem = {
        ...item,
        status: 'done',
        actualMinor: calculateCancelledActual(item, payments),
      };
      const keptPayments = payments.filter((payment) => !listScheduledPayments(payments).includes(payment));

      expect(calculateItemForecast(cancelledItem, keptPayments).outstandingMinor).toBe(
        sumPayments(keptPayments, 'scheduled'),
      );
    });
  });
});

describe('findRaisedActual', () => {
  it.each([
    ['payments that equal the actual', 3850, [buildPayment(3850)], null],
    ['payments past the actual', 3850, [buildPayment(1500), buildPayment(2500, 'scheduled')], 4000],
    ['a deposit on an estimate', null, [buildPayment(1500)], null],
    ['payments that reach an estimate', null, [buildPayment(3200)], 3200],
    [
      'payments past the money maximum',
      1,
      [buildPayment(MAX_AMOUNT_MINOR), buildPayment(1)],
      MAX_AMOUNT_MINOR,
    ],
  ])('handles %s', (_, actualMinor, payments, expectedMinor) => {
    expect(findRaisedActual({ ...TASK, actualMinor }, payments)).toBe(expectedMinor);
  });
});
