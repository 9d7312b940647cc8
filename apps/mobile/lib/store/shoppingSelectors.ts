import {
  calculateItemActual,
  calculateShoppingTotals,
  isImplicitlyPaid,
  sumLatestReturns,
  type ShoppingTotals,
} from '@lintel/budget';
import { weakMapMemoize } from 'reselect';

import type { Item, PriceChange, Project } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectChildren, selectVisibleRecord } from './recordSelectors';
import type { Tables } from './tables';

export interface ShoppingSection {
  key: string;
  project: Project;
  data: readonly Item[];
}

export interface ShoppingList extends ShoppingTotals {
  /** One for each project that has open materials. */
  sections: readonly ShoppingSection[];
}

const listOpenMaterials = weakMapMemoize((items: readonly Item[]) =>
  items.filter((item) => item.kind === 'material' && item.status !== 'done'),
);

const buildShoppingList = weakMapMemoize(
  (projects: readonly Project[], items: Tables['item']): ShoppingList => {
    const sections = projects
      .map((project) => ({
        key: project.id,
        project,
        data: listOpenMaterials(items.listChildren(project.id)),
      }))
      .filter((section) => section.data.length > 0);
    return { sections, ...calculateShoppingTotals(sections.flatMap((section) => section.data)) };
  },
);

export function selectShoppingList({ tables }: AppState, homeId: string): ShoppingList {
  return buildShoppingList(tables.project.listChildren(homeId), tables.item);
}

/** A material at the price on its receipt, which includes what has been returned since. */
export interface BoughtMaterial extends Item {
  returnedMinor: number;
}

const toBoughtMaterial = weakMapMemoize((item: Item, changes: readonly PriceChange[]): BoughtMaterial => {
  const actualMinor = calculateItemActual(item);
  const returnedMinor = sumLatestReturns(actualMinor, changes);
  return {
    ...item,
    returnedMinor,
    actualMinor: returnedMinor > 0 ? actualMinor + returnedMinor : item.actualMinor,
  };
});

/**
 * Returns those of `itemIds` that are visible, bought materials without payment records. After a
 * deposit, a share of a receipt is not the material's full price.
 */
export function selectBoughtMaterials(state: AppState, itemIds: readonly string[]): BoughtMaterial[] {
  return itemIds
    .flatMap((id) => selectVisibleRecord(state, 'item', id) ?? [])
    .filter((item) => isImplicitlyPaid(item, selectChildren(state, 'payment', item.id)))
    .map((item) => toBoughtMaterial(item, selectChildren(state, 'priceChange', item.id)));
}
