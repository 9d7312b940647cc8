import type { ReactElement } from 'react';

import { pickChangedFields } from '../../lib/actions/changedFields';
import type { Quote } from '../../lib/api/generated/client';
import { useActions } from '../app/runtimeContext';
import { useDeleteRecord } from '../common/useDeleteRecord';
import { IconButton, useMenu, useSheet } from '../ui';
import { QuoteForm } from './QuoteForm';

export function QuoteMenuButton({ quote }: { quote: Quote }): ReactElement {
  const { updateRecord } = useActions();
  const deleteRecord = useDeleteRecord();
  const showMenu = useMenu();
  const showSheet = useSheet();

  function editQuote(): void {
    void showSheet(
      (close) => (
        <QuoteForm
          initialInput={quote}
          onSubmit={(input) => updateRecord('quote', quote.id, pickChangedFields(quote, input))}
          onDone={close}
        />
      ),
      { title: 'Edit quote', isScrollable: false },
    );
  }

  function deleteQuote(): void {
    void deleteRecord({
      entity: 'quote',
      id: quote.id,
      noun: 'quote',
      message: `The quote from ${quote.supplier} will be deleted. The item’s price and supplier stay as they are.`,
    });
  }

  function openMenu(): void {
    showMenu({
      title: quote.supplier,
      options: [
        { label: 'Edit quote', icon: 'create-outline', onPress: editQuote },
        { label: 'Delete quote', icon: 'trash-outline', isDestructive: true, onPress: deleteQuote },
      ],
    });
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`Edit or delete quote from ${quote.supplier}`}
      variant="plain"
      onPress={openMenu}
    />
  );
}
