import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { AppState } from '../../lib/store/appStore';
import { isParentVisible } from '../../lib/store/recordSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { ItemForm } from '../itemForm/ItemForm';
import { pickItemChanges } from '../itemForm/itemFormValues';
import { useInitialRecord } from '../itemForm/useInitialRecord';
import { MissingRecordScreen } from './MissingRecordScreen';

function selectDeletionWarning(state: AppState, itemId: string): string | null {
  const item = state.tables.item.getRecord(itemId);
  if (item && !isParentVisible(state, 'item', item)) {
    return 'This item’s project was deleted on another device. To see what you save, restore it in Settings, under Recently deleted.';
  }
  return item?.deletedAt ? 'This item was deleted on another device. Saving brings it back.' : null;
}

export function EditItemScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const initialItem = useInitialRecord('item', itemId);
  const warning = useAppStore((state) => selectDeletionWarning(state, itemId));
  const { updateItem, restoreRecord } = useActions();

  if (!initialItem) return <MissingRecordScreen noun="item" />;
  return (
    <ItemForm
      key={itemId}
      isNew={false}
      initialInput={initialItem}
      warning={warning}
      onSave={(input, priceReason) => {
        const changes = pickItemChanges(initialItem, input);
        const isRestoreOnly = warning !== null && Object.keys(changes).length === 0;
        return isRestoreOnly ? restoreRecord('item', itemId) : updateItem(itemId, changes, priceReason);
      }}
    />
  );
}
