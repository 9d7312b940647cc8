import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  createTickedItemsStore,
  omitExpiredTicks,
  type TickedItemsState,
} from '../../lib/storage/tickedItems';
import { selectBoughtMaterials, type BoughtMaterial } from '../../lib/store/shoppingSelectors';
import { useAppStore, useServices } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';

export interface JustBought extends Pick<TickedItemsState, 'addTicks' | 'removeTicks'> {
  /** In the order in which they were ticked. One receipt can cover several homes. */
  items: readonly BoughtMaterial[];
}

/** Returns the bought materials that a receipt total can be spread over. */
export function useJustBought(now: number): JustBought {
  const services = useServices();
  const userId = useAppStore((state) => state.account?.user.id ?? '');
  const [store] = useState(() => createTickedItemsStore(services, userId));
  const { tickTimes, loadTicks, addTicks, removeTicks } = useStore(store);
  const itemIds = Object.keys(omitExpiredTicks(tickTimes, now));
  const items = useAppStore(useShallow((state) => selectBoughtMaterials(state, itemIds)));
  const runAction = useRunAction();

  useEffect(() => void runAction(loadTicks), [runAction, loadTicks]);

  return { items, addTicks, removeTicks };
}
