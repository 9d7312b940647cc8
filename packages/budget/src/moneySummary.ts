import sumBy from 'lodash/sumBy';

import {
  calculateItemForecast,
  calculateProjectForecast,
  isImplicitlyPaid,
  sumForecasts,
  type ForecastTotals,
} from './forecast';
import { groupDuePayments, listRecentPayments, type RecordedPayment, type DueMonth } from './paymentSchedule';
import {
  calculateContingency,
  calculateLimitVariance,
  type Contingency,
  type SpendingSettings,
} from './spendingLimit';
import {
  calculateSupplierBalances,
  mergeSupplierBalances,
  type SupplierBalance,
  type SupplierItem,
} from './suppliers';

const RECENT_PAYMENT_COUNT = 20;

export interface Overrun<Item> {
  item: Item;
  forecastMinor: number;
  /** Forecast − budget. */
  overrunMinor: number;
}

/** The figures that can be calculated for parts of a list of items and then combined. */
export interface MoneyFigures<Item, Payment> {
  totals: ForecastTotals;
  /** The items whose forecast exceeds their budget, largest overrun first. */
  overruns: Overrun<Item>[];
  /** How far the other items are under budget. Σ overruns − `savingsMinor` is the forecast variance. */
  savingsMinor: number;
  scheduledPayments: Payment[];
  suppliers: SupplierBalance<Item>[];
  recentPayments: Payment[];
  /** Bought materials without payment records. They count as paid, but have no date. */
  boughtMaterials: { itemCount: number; paidMinor: number };
}

export interface MoneySummary<Item, Payment> extends Omit<MoneyFigures<Item, Payment>, 'scheduledPayments'> {
  /** Forecast − spending limit, or null without a limit. */
  limitVarianceMinor: number | null;
  contingency: Contingency | null;
  dueMonths: DueMonth<Payment>[];
}

function compareOverruns(first: Overrun<unknown>, second: Overrun<unknown>): number {
  return second.overrunMinor - first.overrunMinor;
}

export function calculateMoneyFigures<Item extends SupplierItem, Payment extends RecordedPayment>(
  items: readonly Item[],
  getPayments: (item: Item) => readonly Payment[],
): MoneyFigures<Item, Payment> {
  const allPayments: Payment[] = [];
  const overruns: Overrun<Item>[] = [];
  const boughtMaterials = { itemCount: 0, paidMinor: 0 };
  let savingsMinor = 0;
  for (const item of items) {
    const payments = getPayments(item);
    const { forecastMinor, paidMinor } = calculateItemForecast(item, payments);
    const overrunMinor = forecastMinor - item.budgetMinor;
    allPayments.push(...payments);
    if (overrunMinor > 0) overruns.push({ item, forecastMinor, overrunMinor });
    else savingsMinor -= overrunMinor;
    if (isImplicitlyPaid(item, payments)) {
      boughtMaterials.itemCount += 1;
      boughtMaterials.paidMinor += paidMinor;
    }
  }

  return {
    totals: calculateProjectForecast(items, getPayments),
    overruns: overruns.sort(compareOverruns),
    savingsMinor,
    scheduledPayments: allPayments.filter(({ status }) => status === 'scheduled'),
    suppliers: calculateSupplierBalances(items, getPayments),
    recentPayments: listRecentPayments(allPayments, RECENT_PAYMENT_COUNT),
    boughtMaterials,
  };
}

/** The result equals `calculateMoneySummary` over the items of all `parts`. */
export function combineMoneyFigures<Item, Payment extends RecordedPayment>(
  { spendingLimitMinor, contingencyPercent }: SpendingSettings,
  parts: readonly MoneyFigures<Item, Payment>[],
): MoneySummary<Item, Payment> {
  const totals = sumForecasts(parts.map((part) => part.totals));
  return {
    totals,
    limitVarianceMinor: calculateLimitVariance(totals, spendingLimitMinor),
    contingency: contingencyPercent === null ? null : calculateContingency(totals, contingencyPercent),
    overruns: parts.flatMap((part) => part.overruns).sort(compareOverruns),
    savingsMinor: sumBy(parts, (part) => part.savingsMinor),
    dueMonths: groupDuePayments(parts.flatMap((part) => part.scheduledPayments)),
    suppliers: mergeSupplierBalances(parts.flatMap((part) => part.suppliers)),
    recentPayments: listRecentPayments(
      parts.flatMap((part) => part.recentPayments),
      RECENT_PAYMENT_COUNT,
    ),
    boughtMaterials: {
      itemCount: sumBy(parts, (part) => part.boughtMaterials.itemCount),
      paidMinor: sumBy(parts, (part) => part.boughtMaterials.paidMinor),
    },
  };
}

/** Returns every figure of a money report on `items`, which are a home's or a project's. */
export function calculateMoneySummary<Item extends SupplierItem, Payment extends RecordedPayment>(
  settings: SpendingSettings,
  items: readonly Item[],
  getPayments: (item: Item) => readonly Payment[],
): MoneySummary<Item, Payment> {
  return combineMoneyFigures(settings, [calculateMoneyFigures(items, getPayments)]);
}
