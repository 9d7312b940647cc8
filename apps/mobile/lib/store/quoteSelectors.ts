import maxBy from 'lodash/maxBy';

import type { Item, Quote } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectChildren } from './recordSelectors';

/** Two offline devices can each accept a quote. The later one wins, as its price does. */
export function selectAcceptedQuote(state: AppState, itemId: string): Quote | undefined {
  return maxBy(selectChildren(state, 'quote', itemId), (quote) => quote.acceptedAt);
}

/** Returns whether `amountMinor` is the item's price or an earlier one. An edited quote's amount is neither. */
export function selectHasHadPrice(state: AppState, item: Item, amountMinor: number): boolean {
  return (
    item.actualMinor === amountMinor ||
    selectChildren(state, 'priceChange', item.id).some((change) => change.previousMinor === amountMinor)
  );
}
