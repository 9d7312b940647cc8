import { isOverBudget } from '@lintel/budget';
import type { ReactElement } from 'react';

import { Badge } from '../ui';
import { useMoney, type Money } from './useMoney';

export function getVarianceTone(varianceMinor: number): 'danger' | 'success' {
  return isOverBudget(varianceMinor) ? 'danger' : 'success';
}

export function describeVariance(varianceMinor: number, money: Money): string {
  if (varianceMinor === 0) return 'On budget';
  return `${money.formatAmount(Math.abs(varianceMinor))} ${isOverBudget(varianceMinor) ? 'over' : 'under'} budget`;
}

export function VarianceBadge({ varianceMinor }: { varianceMinor: number }): ReactElement {
  const money = useMoney();
  return (
    <Badge
      label={money.formatVariance(varianceMinor)}
      tone={getVarianceTone(varianceMinor)}
      aria-label={describeVariance(varianceMinor, money)}
    />
  );
}
