import type { ForecastTotals } from './forecast';

export interface SpendingSettings {
  spendingLimitMinor: number | null;
  /** An integer percentage of the budget. */
  contingencyPercent: number | null;
}

export interface Contingency {
  totalMinor: number;
  /** What the forecast overrun leaves of `totalMinor`, from 0 to `totalMinor`. */
  remainingMinor: number;
}

export function calculateLimitVariance(
  totals: ForecastTotals,
  spendingLimitMinor: number | null,
): number | null {
  return spendingLimitMinor === null ? null : totals.forecastMinor - spendingLimitMinor;
}

/** The contingency is a reserve on top of the budget, rounded half up. */
export function calculateContingency(totals: ForecastTotals, contingencyPercent: number): Contingency {
  const totalMinor = Math.round((totals.budgetMinor * contingencyPercent) / 100);
  const overrunMinor = Math.max(totals.forecastVarianceMinor, 0);
  return { totalMinor, remainingMinor: Math.max(totalMinor - overrunMinor, 0) };
}
