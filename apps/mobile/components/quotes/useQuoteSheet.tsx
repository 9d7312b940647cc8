import type { Item } from '../../lib/api/generated/client';
import { useActions } from '../app/runtimeContext';
import { useSheet } from '../ui';
import { QuoteForm } from './QuoteForm';

/** The returned function opens the sheet that adds a quote to an item. */
export function useQuoteSheet(): (item: Item) => Promise<void> {
  const { createQuote } = useActions();
  const showSheet = useSheet();
  return (item) =>
    showSheet((close) => <QuoteForm onSubmit={(input) => createQuote(item.id, input)} onDone={close} />, {
      title: 'New quote',
      isScrollable: false,
    });
}
