import {
  calculateMoneySummary,
  calculateProjectForecast,
  sumForecasts,
  type ForecastTotals,
  type MoneySummary,
  type SupplierBalance,
} from '@lintel/budget';
import { weakMapMemoize } from 'reselect';

import type { Home, Item, Payment, Project } from '../api/generated/client';
import type { AppState } from './appStore';
import type { Tables } from './tables';

export type HomeMoneySummary = MoneySummary<Item, Payment>;

const getProjectForecast = weakMapMemoize((items: readonly Item[], payments: Tables['payment']) =>
  calculateProjectForecast(items, (item) => payments.listChildren(item.id)),
);

const getHomeForecast = weakMapMemoize(
  (projects: readonly Project[], items: Tables['item'], payments: Tables['payment']) =>
    sumForecasts(projects.map((project) => getProjectForecast(items.listChildren(project.id), payments))),
);

const listHomeItems = weakMapMemoize((projects: readonly Project[], items: Tables['item']) =>
  projects.flatMap((project) => items.listChildren(project.id)),
);

const getMoneySummary = weakMapMemoize((home: Home, items: readonly Item[], payments: Tables['payment']) =>
  calculateMoneySummary(home, items, (item) => payments.listChildren(item.id)),
);

export function selectProjectForecast({ tables }: AppState, projectId: string): ForecastTotals {
  return getProjectForecast(tables.item.listChildren(projectId), tables.payment);
}

export function selectHomeForecast({ tables }: AppState, homeId: string): ForecastTotals {
  return getHomeForecast(tables.project.listChildren(homeId), tables.item, tables.payment);
}

/** Reads every item of the home after each edit, so a hidden screen must not subscribe to it. */
export function selectMoneySummary({ tables }: AppState, home: Home): HomeMoneySummary {
  return getMoneySummary(
    home,
    listHomeItems(tables.project.listChildren(home.id), tables.item),
    tables.payment,
  );
}

/** Returns undefined once none of the supplier's items has a balance. */
export function selectSupplierBalance(
  state: AppState,
  home: Home,
  supplierKey: string,
): SupplierBalance<Item> | undefined {
  return selectMoneySummary(state, home).suppliers.find(({ key }) => key === supplierKey);
}
