import {
  calculateMoneyFigures,
  calculateProjectForecast,
  combineMoneyFigures,
  sumForecasts,
  type ForecastTotals,
  type MoneySummary,
  type SupplierBalance,
} from '@lintel/budget';
import { weakMapMemoize } from 'reselect';

import type { Home, Item, Payment } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectHomeBatches, selectProjectBatches } from './batchSelectors';
import type { ItemBatch } from './itemBatches';

export type HomeMoneySummary = MoneySummary<Item, Payment>;

const getBatchForecast = weakMapMemoize(({ items, getPayments }: ItemBatch) =>
  calculateProjectForecast(items, getPayments),
);

const getForecast = weakMapMemoize((batches: readonly ItemBatch[]) =>
  sumForecasts(batches.map((batch) => getBatchForecast(batch))),
);

const getBatchMoneyFigures = weakMapMemoize(({ items, getPayments }: ItemBatch) =>
  calculateMoneyFigures(items, getPayments),
);

const getMoneySummary = weakMapMemoize((batches: readonly ItemBatch[], home: Home) =>
  combineMoneyFigures(
    home,
    batches.map((batch) => getBatchMoneyFigures(batch)),
  ),
);

export function selectProjectForecast(state: AppState, projectId: string): ForecastTotals {
  return getForecast(selectProjectBatches(state, projectId));
}

export function selectHomeForecast(state: AppState, homeId: string): ForecastTotals {
  return getForecast(selectHomeBatches(state, homeId));
}

/** Sorts lists of the whole home after each edit, so a hidden screen must not subscribe to it. */
export function selectMoneySummary(state: AppState, home: Home): HomeMoneySummary {
  return getMoneySummary(selectHomeBatches(state, home.id), home);
}

/** Returns undefined once none of the supplier's items has a balance. */
export function selectSupplierBalance(
  state: AppState,
  home: Home,
  supplierKey: string,
): SupplierBalance<Item> | undefined {
  return selectMoneySummary(state, home).suppliers.find(({ key }) => key === supplierKey);
}
