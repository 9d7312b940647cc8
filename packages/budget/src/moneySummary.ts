import {
  calculateItemForecast,
  calculateProjectForecast,
  isImplicitlyPaid,
  type ForecastTotals,
} from './forecast';
import { groupDuePayments, listRecentPayments, type RecordedPayment, type DueMonth } from './paymentSchedule';
import {
  calculateContingency,
  calculateLimitVariance,
  type Contingency,
  type SpendingSettings,
} from './spendingLimit';
import { calculateSupplierBalances, type SupplierBalance, type SupplierItem } from './suppliers';

const RECENT_PAYMENT_COUNT = 20;

export interface Overrun<Item> {
  item: Item;
  forecastMinor: number;
  /** Forecast − budget. */
  overrunMinor: number;
}

export interface MoneySummary<Item, Payment> {
  totals: ForecastTotals;
  /** Forecast − spending limit, or null without a limit. */
  limitVarianceMinor: number | null;
  contingency: Contingency | null;
  /** The items whose forecast exceeds their budget, largest overrun first. */
  overruns: Overrun<Item>[];
  /** How far the other items are under budget. Σ overruns − `savingsMinor` is the forecast variance. */
  savingsMinor: number;
  dueMonths: DueMonth<Payment>[];
  suppliers: SupplierBalance<Item>[];
  recentPayments: Payment[];
  /** Bought materials without payment records. They count as paid, but have no date. */
  boughtMaterials: { itemCount: number; paidMinor: number };
}

/** Returns every figure of a money report on `items`, which are a home's or a project's. */
export function calculateMoneySummary<Item extends SupplierItem, Payment extends RecordedPayment>(
  { spendingLimitMinor, contingencyPercent }: SpendingSettings,
  items: readonly Item[],
  getPayments: (item: Item) => readonly Payment[],
): MoneySummary<Item, Payment> {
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

  const totals = calculateProjectForecast(items, getPayments);
  return {
    totals,
    limitVarianceMinor: calculateLimitVariance(totals, spendingLimitMinor),
    contingency: contingencyPercent === null ? null : calculateContingency(totals, contingencyPercent),
    overruns: overruns.sort((first, second) => second.overrunMinor - first.overrunMinor),
    savingsMinor,
    dueMonths: groupDuePayments(allPayments),
    suppliers: calculateSupplierBalances(items, getPayments),
    recentPayments: listRecentPayments(allPayments, RECENT_PAYMENT_COUNT),
    boughtMaterials,
  };
}
