import type { ReactElement } from 'react';

import { pickChangedFields } from '../../lib/actions/changedFields';
import type { Quote } from '../../lib/api/generated/client';
import { useActions } from '../app/runtimeContext';
import { useDeleteRecord } from '../common/useDeleteRecord';
import { MenuButton, type MenuOption, useSheet } from '../ui';
import { QuoteForm } from './QuoteForm';

export function QuoteMenuButton({ quote }: { quote: Quote }): ReactElement {
  const { updateRecord } = useActions();
  const deleteRecord = useDeleteRecord();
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

  const options: MenuOption[] = [
    { label: 'Edit quote', icon: 'create-outline', onPress: editQuote },
    { label: 'Delete quote', icon: 'trash-outline', isDestructive: true, onPress: deleteQuote },
  ];

  return (
    <MenuButton
      variant="plain"
      label={`Edit or delete quote from ${quote.supplier}`}
      title={quote.supplier}
      options={options}
    />
  );
}
