import { isOverBudget, type Contingency, type ForecastTotals } from '@lintel/budget';

import type { Tone } from '../../constants/theme';
import type { Money } from '../common/useMoney';
import { describeVariance } from '../common/VarianceBadge';

export interface ForecastStatus {
  text: string;
  tone: Tone;
}

/** Compares the forecast with the spending limit if it exceeds that, and otherwise with the budget. */
export function describeForecastStatus(
  { forecastVarianceMinor }: ForecastTotals,
  limitVarianceMinor: number | null,
  money: Money,
): ForecastStatus {
  if (limitVarianceMinor !== null && limitVarianceMinor > 0) {
    return { text: `${money.formatAmount(limitVarianceMinor)} over your limit`, tone: 'danger' };
  }
  return {
    text: describeVariance(forecastVarianceMinor, money),
    tone: isOverBudget(forecastVarianceMinor) ? 'warning' : 'success',
  };
}

export function describeOutstanding(outstandingMinor: number, money: Money): string {
  if (outstandingMinor === 0) return 'all paid';
  return `${money.formatAmount(Math.abs(outstandingMinor))} ${outstandingMinor > 0 ? 'to pay' : 'refund due'}`;
}

/** Returns "$150.00 over your $500.00 budget". */
export function describeComparison(
  varianceMinor: number,
  referenceMinor: number,
  noun: 'budget' | 'limit',
  money: Money,
): string {
  const referenceText = `your ${money.formatAmount(referenceMinor)} ${noun}`;
  if (varianceMinor === 0) return `Right on ${referenceText}`;
  return `${money.formatAmount(Math.abs(varianceMinor))} ${varianceMinor > 0 ? 'over' : 'under'} ${referenceText}`;
}

export function describeContingency(
  { totalMinor, remainingMinor }: Contingency,
  money: Money,
): ForecastStatus {
  const totalText = `${money.formatAmount(totalMinor)} contingency`;
  return remainingMinor === 0 && totalMinor > 0
    ? { text: `Your ${totalText} is used up`, tone: 'warning' }
    : { text: `${money.formatAmount(remainingMinor)} left of your ${totalText}`, tone: 'success' };
}
