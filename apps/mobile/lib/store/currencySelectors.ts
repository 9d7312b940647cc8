import { exceedsMaximumInCurrency } from '@lintel/budget';

import type { Item } from '../api/generated/client';
import type { AppState } from './appStore';
import { selectVisibleRecord } from './recordSelectors';

/** Returns a visible item whose price history has an amount above the maximum in `toCurrency`. */
export function selectItemWithOversizedHistory(
  state: AppState,
  fromCurrency: string,
  toCurrency: string,
): Item | undefined {
  const change = state.tables.priceChange
    .listRecords()
    .find(
      ({ id, previousMinor, amountMinor }) =>
        exceedsMaximumInCurrency(Math.max(previousMinor, amountMinor), fromCurrency, toCurrency) &&
        selectVisibleRecord(state, 'priceChange', id),
    );
  return change && state.tables.item.getRecord(change.itemId);
}
