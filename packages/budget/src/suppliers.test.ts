import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  amounts,
  createItem,
  createPayment,
  getPayments,
  itemLists,
  RUN_OPTIONS,
  sumValues,
} from '../test/moneyFixtures';
import {
  calculateItemForecast,
  calculateSupplierBalances,
  getSupplierKey,
  reduceScheduledPayments,
  splitSupplierPayment,
} from './index';

function splitPayment(items, amountMinor) {
  const [supplier] = calculateSupplierBalances(items, getPayments);
  return splitSupplierPayment(supplier, amountMinor, getPayments);
}

function calculateForecastAfterShare({ item, amountMinor, overlapMinor }) {
  const reductions = reduceScheduledPayments(item.payments, overlapMinor);
  const payments = item.payments.map((payment) => {
    const reduction = reductions.find((candidate) => candidate.payment === payment);
    return reduction ? { ...payment, amountMinor: reduction.remainingMinor } : payment;
  });
  return calculateItemForecast(item, [...payments, createPayment(amountMinor)]);
}

function assertSplitProperty(assertShares) {
  fc.assert(
    fc.property(itemLists, amounts, (items, maxAmountMinor) => {
      for (const supplier of calculateSupplierBalances(items, getPayments)) {
        const amountMinor = Math.min(maxAmountMinor, supplier.payableMinor);
        assertShares(splitSupplierPayment(supplier, amountMinor, getPayments), amountMinor);
      }
    }),
    RUN_OPTIONS,
  );
}

describe('supplier balances', () => {
  it.each([
    ['Volt Electric', ' volt  ELECTRIC '],
    ['B&Q', 'B\u00a0& Q'],
    ['Müller', 'Mu\u0308ller'],
    ['Joe’s', "joe's"],
  ])('matches %j with %j', (firstName, secondName) => {
    expect(getSupplierKey(firstName)).toBe(getSupplierKey(secondName));
  });

  it('groups spellings under the first one, largest balance first', () => {
    const items = [
      createItem({ supplier: 'Tile Barn', actualMinor: 250 }),
      createItem({ supplier: 'Volt', actualMinor: 100 }),
      createItem({ supplier: 'VOLT', actualMinor: 200 }),
    ];

    expect(calculateSupplierBalances(items, getPayments)).toMatchObject([
      { name: 'Volt', owedMinor: 300 },
      { name: 'Tile Barn', owedMinor: 250 },
    ]);
  });

  it('leaves out estimates and settled items', () => {
    const items = [
      createItem({ supplier: 'Volt', budgetMinor: 100 }),
      createItem({ supplier: 'Volt', actualMinor: 100, payments: [createPayment(100)] }),
    ];

    expect(calculateSupplierBalances(items, getPayments)).toEqual([]);
  });
});

describe('splitSupplierPayment', () => {
  it('splits by balance rather than by price', () => {
    const items = [
      createItem({ actualMinor: 1_000, payments: [createPayment(900)] }),
      createItem({ actualMinor: 300 }),
    ];

    expect(splitPayment(items, 200).map(({ amountMinor }) => amountMinor)).toEqual([50, 150]);
  });

  it('gives no share to an item whose refund is due', () => {
    const payments = [createPayment(100), createPayment(100, { kind: 'refund', status: 'scheduled' })];
    const unpaidItem = createItem({ actualMinor: 300 });

    expect(splitPayment([createItem({ actualMinor: 0, payments }), unpaidItem], 300)).toMatchObject([
      { item: unpaidItem, amountMinor: 300 },
    ]);
  });

  it('rejects an overpayment', () => {
    expect(() => splitPayment([createItem({ actualMinor: 100 })], 101)).toThrow(RangeError);
  });

  it('returns shares that sum to the payment', () => {
    assertSplitProperty((shares, amountMinor) => {
      expect(sumValues(shares.map((share) => share.amountMinor))).toBe(amountMinor);
    });
  });

  it('never pays an item more than its balance', () => {
    assertSplitProperty((shares) => {
      for (const share of shares) expect(share.remainingMinor).toBeGreaterThanOrEqual(0);
    });
  });

  it('moves each share from outstanding to paid, and leaves the forecast unchanged', () => {
    assertSplitProperty((shares) => {
      for (const share of shares) {
        const initialForecast = calculateItemForecast(share.item, share.item.payments);
        expect(calculateForecastAfterShare(share)).toEqual({
          ...initialForecast,
          paidMinor: initialForecast.paidMinor + share.amountMinor,
          outstandingMinor: share.remainingMinor,
        });
      }
    });
  });
});
