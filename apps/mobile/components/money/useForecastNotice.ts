import { calculateLimitVariance, isForecastInformative, type ForecastTotals } from '@lintel/budget';

import type { Home } from '../../lib/api/generated/client';
import { selectHomeForecast, selectProjectForecast } from '../../lib/store/forecastSelectors';
import { selectHomeTotals, selectProjectTotals } from '../../lib/store/totalsSelectors';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useMoney, type Money } from '../common/useMoney';
import { describeForecastStatus, describeOutstanding, type ForecastStatus } from './forecastLabels';

export interface ForecastNotice {
  title: string;
  status: ForecastStatus;
  outstandingText: string;
}

/** Returns null while the forecast would only repeat the budget or the actual. */
function buildNotice(
  forecast: ForecastTotals,
  actualMinor: number,
  spendingLimitMinor: number | null,
  money: Money,
): ForecastNotice | null {
  const limitVarianceMinor = calculateLimitVariance(forecast, spendingLimitMinor);
  if (!isForecastInformative(forecast, actualMinor, limitVarianceMinor)) return null;
  return {
    title: `Heading for ${money.formatAmount(forecast.forecastMinor)}`,
    status: describeForecastStatus(forecast, limitVarianceMinor, money),
    outstandingText: describeOutstanding(forecast.outstandingMinor, money),
  };
}

export function useHomeForecastNotice(home: Home): ForecastNotice | null {
  const forecast = useFocusedAppStore((state) => selectHomeForecast(state, home.id));
  const actualMinor = useFocusedAppStore((state) => selectHomeTotals(state, home.id).actualMinor);
  return buildNotice(forecast, actualMinor, home.spendingLimitMinor, useMoney());
}

export function useProjectForecastNotice(projectId: string): ForecastNotice | null {
  const forecast = useFocusedAppStore((state) => selectProjectForecast(state, projectId));
  const actualMinor = useFocusedAppStore((state) => selectProjectTotals(state, projectId).actualMinor);
  return buildNotice(forecast, actualMinor, null, useMoney());
}
