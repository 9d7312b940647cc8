import type { Quote } from '../api/generated/client';
import { buildCreateEdit, buildUpdateEdit } from '../store/edits';
import type { FieldsOf } from '../store/entities';
import type { ActionContext } from './actionContext';
import { getNextCreatedAt } from './creationTime';
import { buildPriceHistoryEdits } from './priceEdits';
import { saveReversibleEdits, type Undo } from './reversibleEdits';

/** The fields of a quote that the user enters. */
export type QuoteInput = Pick<FieldsOf<'quote'>, 'supplier' | 'amountMinor' | 'phone' | 'note'>;

export interface QuoteActions {
  createQuote(itemId: string, input: QuoteInput): Promise<void>;
  /** Sets the item's actual and supplier, and withdraws the acceptance of its other quotes. */
  acceptQuote(quote: Quote): Promise<Undo>;
}

export function createQuoteActions(context: ActionContext): QuoteActions {
  const { services, store, saveEdits, getTimestamp } = context;
  return {
    createQuote(itemId, input) {
      const createdAt = getNextCreatedAt(context, 'quote', itemId);
      return saveEdits([
        buildCreateEdit('quote', services.createId(), { ...input, itemId, acceptedAt: null, createdAt }),
      ]);
    },
    acceptQuote({ id, itemId, supplier, amountMinor }) {
      const { tables } = store.getState();
      const item = tables.item.getRecord(itemId);
      // One edit carries both fields, so that a merge never pairs one quote's price with another's supplier.
      const changes = { actualMinor: amountMinor, supplier };
      const replacedQuotes = tables.quote
        .listChildren(itemId)
        .filter((quote) => quote.id !== id && quote.acceptedAt !== null);
      return saveReversibleEdits(context, [
        ...replacedQuotes.map((quote) => buildUpdateEdit('quote', quote.id, { acceptedAt: null })),
        buildUpdateEdit('quote', id, { acceptedAt: getTimestamp() }),
        buildUpdateEdit('item', itemId, changes),
        ...(item ? buildPriceHistoryEdits(context, item, changes, `Quote from ${supplier}`) : []),
      ]);
    },
  };
}
