import fc from 'fast-check';
import sum from 'lodash/sum';
import { describe, expect, it } from 'vitest';

import {
  amounts,
  applyScheduleReduction,
  buildItem,
  buildPayment,
  getPayments,
  itemLists,
  RUN_OPTIONS,
} from '../test/moneyFixtures';
import {
  calculateItemForecast,
  calculateSupplierBalances,
  getSupplierKey,
  splitSupplierPayment,
} from './index';

function splitPayment(items, amountMinor) {
  const [supplier] = calculateSupplierBalances(items, getPayments);
  return splitSupplierPayment(supplier, amountMinor, getPayments);
}

function calculateForecastAfterShare({ item, amountMinor, overlapMinor }) {
  const payments = applyScheduleReduction(item.payments, overlapMinor);
  return calculateItemForecast(item, [...payments, buildPayment(amountMinor)]);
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
    ['Küchenbau', 'Ku\u0308chenbau'],
    ['Builder’s Yard', "builder's yard"],
  ])('matches %j with %j', (firstName, secondName) => {
    expect(getSupplierKey(firstName)).toBe(getSupplierKey(secondName));
  });

  it('groups spellings under the first one, largest balance first', () => {
    const items = [
      buildItem({ supplier: 'Tile Barn', actualMinor: 250 }),
      buildItem({ supplier: 'Volt', actualMinor: 100 }),
      buildItem({ supplier: 'VOLT', actualMinor: 200 }),
    ];

    expect(calculateSupplierBalances(items, getPayments)).toMatchObject([
      { name: 'Volt', owedMinor: 300 },
      { name: 'Tile Barn', owedMinor: 250 },
    ]);
  });

  it('leaves out estimates and settled items', () => {
    const items = [
      buildItem({ supplier: 'Volt', budgetMinor: 100 }),
      buildItem({ supplier: 'Volt', actualMinor: 100, payments: [buildPayment(100)] }),
    ];

    expect(calculateSupplierBalances(items, getPayments)).toEqual([]);
  });
});

describe('splitSupplierPayment', () => {
  it('splits by balance rather than by price', () => {
    const items = [
      buildItem({ actualMinor: 1_000, payments: [buildPayment(900)] }),
      buildItem({ actualMinor: 300 }),
    ];

    expect(splitPayment(items, 200).map(({ amountMinor }) => amountMinor)).toEqual([50, 150]);
  });

  it('gives no share to an item whose refund is due', () => {
    const payments = [buildPayment(100), buildPayment(100, { kind: 'refund', status: 'scheduled' })];
    const unpaidItem = buildItem({ actualMinor: 300 });

    expect(splitPayment([buildItem({ actualMinor: 0, payments }), unpaidItem], 300)).toMatchObject([
      { item: unpaidItem, amountMinor: 300 },
    ]);
  });

  it('rejects an overpayment', () => {
    expect(() => splitPayment([buildItem({ actualMinor: 100 })], 101)).toThrow(RangeError);
  });

  it('returns shares that sum to the payment', () => {
    assertSplitProperty((shares, amountMinor) => {
      expect(sum(shares.map((share) => share.amountMinor))).toBe(amountMinor);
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
