import { calculateItemActual, isAgreedPriceChange, type PriceChangeKind } from '@lintel/budget';

import type { Item } from '../api/generated/client';
import { buildCreateEdit, buildUpdateEdit, type EditDraft } from '../store/edits';
import type { ActionContext } from './actionContext';
import { getNextCreatedAt } from './creationTime';

/** Returns the edit that adds to the price history, or none unless `changes` alters an agreed price. */
export function buildPriceHistoryEdits(
  context: ActionContext,
  item: Item,
  changes: Partial<Item>,
  reason: string,
  kind: PriceChangeKind = 'adjustment',
): EditDraft[] {
  const changedItem = { ...item, ...changes };
  if (!isAgreedPriceChange(item, changedItem)) return [];
  return [
    buildCreateEdit('priceChange', context.services.createId(), {
      itemId: item.id,
      kind,
      previousMinor: calculateItemActual(item),
      amountMinor: calculateItemActual(changedItem),
      reason,
      createdAt: getNextCreatedAt(context, 'priceChange', item.id),
    }),
  ];
}

/** Returns the edits that set the item's actual and record the change of an agreed price. */
export function buildPriceEdits(
  context: ActionContext,
  item: Item,
  actualMinor: number,
  reason: string,
  kind?: PriceChangeKind,
): EditDraft[] {
  if (actualMinor === item.actualMinor) return [];
  return [
    buildUpdateEdit('item', item.id, { actualMinor }),
    ...buildPriceHistoryEdits(context, item, { actualMinor }, reason, kind),
  ];
}
