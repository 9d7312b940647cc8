import type { ActionContext } from './actionContext';
import { buildPriceEdits } from './priceEdits';
import { saveReversibleEdits, type Undo } from './reversibleEdits';

export interface ItemPrice {
  itemId: string;
  actualMinor: number;
}

export interface PriceActions {
  /** `reason` goes into the history of each item whose agreed price changes. */
  setItemPrices(prices: readonly ItemPrice[], reason: string): Promise<Undo>;
}

export function createPriceActions(context: ActionContext): PriceActions {
  return {
    setItemPrices(prices, reason) {
      const { tables } = context.store.getState();
      const drafts = prices.flatMap(({ itemId, actualMinor }) => {
        const item = tables.item.getRecord(itemId);
        return item ? buildPriceEdits(context, item, actualMinor, reason) : [];
      });
      return saveReversibleEdits(context, drafts);
    },
  };
}
