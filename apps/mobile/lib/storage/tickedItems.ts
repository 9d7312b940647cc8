import { Mutex } from 'async-mutex';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services';
import { readJson } from './keyValueStorage';
import { getUserKeys } from './storageKeys';

/** Long enough to enter a weekend's receipts on Monday. */
const RECEIPT_OFFER_DURATION_MS = 3 * 24 * 60 * 60 * 1000;

/** When each material was ticked, in milliseconds since the epoch, by item id. */
export type TickTimes = Readonly<Record<string, number>>;

export interface TickedItemsState {
  tickTimes: TickTimes;
  loadTicks(): Promise<void>;
  addTicks(itemIds: readonly string[]): Promise<void>;
  removeTicks(itemIds: readonly string[]): Promise<void>;
}

export function omitExpiredTicks(tickTimes: TickTimes, now: number): TickTimes {
  return pickBy(tickTimes, (tickTime) => now - tickTime < RECEIPT_OFFER_DURATION_MS);
}

/**
 * The materials that were ticked on this device and are on no receipt yet. They are not synced, so two
 * people shopping at once are each offered their own.
 */
export function createTickedItemsStore(
  { storage, getTime }: Pick<Services, 'storage' | 'getTime'>,
  userId: string,
): StoreApi<TickedItemsState> {
  const { tickedItemsKey } = getUserKeys(userId);
  const mutex = new Mutex();

  return createStore<TickedItemsState>((setState, getState) => {
    function updateTicks(update: (tickTimes: TickTimes) => TickTimes): Promise<void> {
      return mutex.runExclusive(async () => {
        const tickTimes = update(omitExpiredTicks(getState().tickTimes, getTime()));
        await storage.setItem(tickedItemsKey, JSON.stringify(tickTimes));
        setState({ tickTimes });
      });
    }

    return {
      tickTimes: {},
      loadTicks: () =>
        mutex.runExclusive(async () => {
          const tickTimes = await readJson<TickTimes>(storage, tickedItemsKey);
          if (tickTimes) setState({ tickTimes });
        }),
      addTicks: (itemIds) =>
        updateTicks((tickTimes) => ({
          ...tickTimes,
          ...Object.fromEntries(itemIds.map((id) => [id, getTime()])),
        })),
      removeTicks: (itemIds) => updateTicks((tickTimes) => omit(tickTimes, itemIds)),
    };
  });
}
