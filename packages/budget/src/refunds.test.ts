import { describe, expect, it } from 'vitest';

import { applyScheduleReduction, buildItem, buildPayment, buildRefund } from '../test/moneyFixtures';
import { assertPaymentProperty } from '../test/paymentProperty';
import {
  calculateCancelledActual,
  calculateExpectedCost,
  calculateItemForecast,
  calculateRefundableAmount,
  calculateReturn,
  causesExcessRefund,
  listScheduledPayments,
  sumPayments,
} from './index';

const TASK = buildItem({ budgetMinor: 3200, actualMinor: 3850 });
const SCHEDULED = { status: 'scheduled' };

function applyReturn(item, payments, valueMinor) {
  const { actualMinor, refundMinor, scheduleReductionMinor } = calculateReturn(item, payments, valueMinor);
  const refunds = refundMinor > 0 ? [buildRefund(refundMinor)] : [];
  const nextPayments = [...applyScheduleReduction(payments, scheduleReductionMinor), ...refunds];
  return calculateItemForecast({ ...item, actualMinor }, nextPayments);
}

describe('refunds', () => {
  it('counts an expected refund against the refundable amount', () => {
    const payments = [buildPayment(1500), buildPayment(2350, SCHEDULED), buildRefund(200, SCHEDULED)];

    expect(calculateRefundableAmount(TASK, payments)).toBe(1300);
  });

  it('detects a change that leaves refunds above the payments', () => {
    expect(causesExcessRefund([buildPayment(100), buildRefund(50)], [buildRefund(50)])).toBe(true);
  });

  it('allows a change that reduces an existing excess', () => {
    expect(causesExcessRefund([buildRefund(50), buildRefund(50)], [buildRefund(50)])).toBe(false);
  });
});

describe('calculateReturn', () => {
  it.each([
    ['refunds a paid item', [buildPayment(3850)], 850, 0],
    ['lowers the balance of a partly paid item', [buildPayment(1500)], 0, 0],
    ['empties the schedule before refunding', [buildPayment(3350), buildPayment(500, SCHEDULED)], 350, 500],
  ])('%s', (_description, payments, refundMinor, scheduleReductionMinor) => {
    expect(calculateReturn(TASK, payments, 850)).toEqual({
      actualMinor: 3000,
      refundMinor,
      scheduleReductionMinor,
    });
  });

  it('never makes paid negative', () => {
    assertPaymentProperty((item, payments, valueMinor) => {
      expect(applyReturn(item, payments, valueMinor).paidMinor).toBeGreaterThanOrEqual(0);
    });
  });

  it('lowers the forecast by exactly the returned value', () => {
    assertPaymentProperty((item, payments, valueMinor) => {
      const returnedMinor = Math.min(valueMinor, calculateExpectedCost(item));

      expect(applyReturn(item, payments, valueMinor).forecastMinor).toBe(
        calculateItemForecast(item, payments).forecastMinor - returnedMinor,
      );
    });
  });
});

describe('calculateCancelledActual', () => {
  it('leaves only the expected refunds outstanding', () => {
    assertPaymentProperty((item, payments) => {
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
