import { calculateProjectTotals, sumTotals, type Totals } from '@lintel/budget';
import { weakMapMemoize } from 'reselect';

import type { Item, Project } from '../api/generated/client';
import type { AppState } from './appStore';
import type { Tables } from './tables';

const getProjectTotals = weakMapMemoize((items: readonly Item[], entries: Tables['checklistEntry']) =>
  calculateProjectTotals(items, (item) => entries.listChildren(item.id)),
);

const getHomeTotals = weakMapMemoize(
  (projects: readonly Project[], items: Tables['item'], entries: Tables['checklistEntry']) =>
    sumTotals(projects.map((project) => getProjectTotals(items.listChildren(project.id), entries))),
);

export function selectProjectTotals({ tables }: AppState, projectId: string): Totals {
  return getProjectTotals(tables.item.listChildren(projectId), tables.checklistEntry);
}

export function selectHomeTotals({ tables }: AppState, homeId: string): Totals {
  return getHomeTotals(tables.project.listChildren(homeId), tables.item, tables.checklistEntry);
}
