import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { calculateExpectedCost, hasItemActual } from './itemCost';
import type { BudgetItem } from './totals';

export interface PaymentFields {
  kind: 'payment' | 'refund';
  /** A `paid` refund has been received. */
  status: 'paid' | 'scheduled';
  amountMinor: number;
}

export interface ItemForecast {
  expectedCostMinor: number;
  forecastMinor: number;
  paidMinor: number;
  /** Negative while a scheduled refund exceeds what is left to pay. */
  outstandingMinor: number;
}

/** `paidMinor` + `owedMinor` + `estimatedMinor` equals `forecastMinor`. */
export interface ForecastTotals extends ItemForecast {
  budgetMinor: number;
  /** Forecast − budget. */
  forecastVarianceMinor: number;
  /** Outstanding on the items that have an actual. */
  owedMinor: number;
  /** Outstanding on the items that have no actual. */
  estimatedMinor: number;
}

/** Returns the amount, negative for a refund. */
export function getSignedAmount({ kind, amountMinor }: PaymentFields): number {
  return kind === 'refund' ? -amountMinor : amountMinor;
}

/** Returns payments − refunds, of one `status` or of both. */
export function sumPayments(payments: readonly PaymentFields[], status?: PaymentFields['status']): number {
  let sumMinor = 0;
  for (const payment of payments) {
    if (status === undefined || payment.status === status) sumMinor += getSignedAmount(payment);
  }
  return sumMinor;
}

/** Returns whether `item` is a bought material without payment records, which counts as paid in full. */
export function isImplicitlyPaid(item: BudgetItem, payments: readonly PaymentFields[]): boolean {
  return item.kind === 'material' && item.status === 'done' && payments.length === 0;
}

export function calculateItemForecast(item: BudgetItem, payments: readonly PaymentFields[]): ItemForecast {
  const expectedCostMinor = calculateExpectedCost(item);
  const forecastMinor = Math.max(expectedCostMinor, sumPayments(payments));
  const paidMinor = isImplicitlyPaid(item, payments) ? forecastMinor : sumPayments(payments, 'paid');
  return { expectedCostMinor, forecastMinor, paidMinor, outstandingMinor: forecastMinor - paidMinor };
}

/** Returns the outstanding amount that no scheduled payment covers. Never negative. */
export function calculateUnscheduledBalance(item: BudgetItem, payments: readonly PaymentFields[]): number {
  return calculateItemForecast(item, payments).outstandingMinor - sumPayments(payments, 'scheduled');
}

function createEmptyTotals(): ForecastTotals {
  return {
    budgetMinor: 0,
    expectedCostMinor: 0,
    forecastMinor: 0,
    forecastVarianceMinor: 0,
    paidMinor: 0,
    outstandingMinor: 0,
    owedMinor: 0,
    estimatedMinor: 0,
  };
}

export function calculateProjectForecast<Item extends BudgetItem>(
  items: readonly Item[],
  getPayments: (item: Item) => readonly PaymentFields[],
): ForecastTotals {
  const totals = createEmptyTotals();
  for (const item of items) {
    const forecast = calculateItemForecast(item, getPayments(item));
    totals.budgetMinor += item.budgetMinor;
    totals.expectedCostMinor += forecast.expectedCostMinor;
    totals.forecastMinor += forecast.forecastMinor;
    totals.forecastVarianceMinor += forecast.forecastMinor - item.budgetMinor;
    totals.paidMinor += forecast.paidMinor;
    totals.outstandingMinor += forecast.outstandingMinor;
    if (hasItemActual(item)) totals.owedMinor += forecast.outstandingMinor;
    else totals.estimatedMinor += forecast.outstandingMinor;
  }
  return totals;
}

/** Returns a home's forecast, which equals `calculateProjectForecast` over all of its items. */
export function sumForecasts(forecasts: readonly ForecastTotals[]): ForecastTotals {
  return mapValues(createEmptyTotals(), (_zero, key) => sumBy(forecasts, key));
}

/** Returns whether the forecast holds a figure that the budget and `actualMinor` do not already show. */
export function isForecastInformative(
  totals: ForecastTotals,
  actualMinor: number,
  limitVarianceMinor: number | null,
): boolean {
  const isNewTotal = totals.forecastMinor !== totals.budgetMinor && totals.forecastMinor !== actualMinor;
  const isPartlyPaid = totals.paidMinor !== 0 && totals.outstandingMinor !== 0;
  const isOverLimit = limitVarianceMinor !== null && limitVarianceMinor > 0;
  return isNewTotal || isPartlyPaid || isOverLimit;
}
