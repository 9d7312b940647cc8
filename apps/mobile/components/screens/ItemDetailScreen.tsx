import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { Checklist } from '../checklist/Checklist';
import { AppScreen } from '../common/AppScreen';
import { ItemMenuButton } from '../items/ItemMenuButton';
import { ItemNotes } from '../items/ItemNotes';
import { ItemQuickActions } from '../items/ItemQuickActions';
import { openEditItemForm } from '../items/itemRoutes';
import { ItemSummaryCard } from '../items/ItemSummaryCard';
import { useSetItemDone } from '../items/useSetItemDone';
import { goBack } from '../navigation/routes';
import { PaymentsSection } from '../payments/PaymentsSection';
import { PhotosSection } from '../photos/PhotosSection';
import { PriceHistorySection } from '../prices/PriceHistorySection';
import { QuotesSection } from '../quotes/QuotesSection';
import { Button, IconButton, Stack } from '../ui';
import { MissingRecordScreen } from './MissingRecordScreen';

export function ItemDetailScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const item = useAppStore((state) => selectVisibleRecord(state, 'item', itemId));
  const setItemDone = useSetItemDone();
  if (!item) return <MissingRecordScreen noun="item" />;

  const isDone = item.status === 'done';
  return (
    <AppScreen
      title={item.title}
      onBack={goBack}
      actions={
        <>
          <IconButton icon="create-outline" label="Edit item" onPress={() => openEditItemForm(itemId)} />
          <ItemMenuButton item={item} />
        </>
      }
      footer={
        <Button
          label={isDone ? 'Reopen' : 'Mark done'}
          variant={isDone ? 'outline' : 'primary'}
          onPress={() => setItemDone(item, !isDone)}
        />
      }
    >
      <Checklist
        itemId={itemId}
        header={
          <Stack gap="sm">
            <ItemSummaryCard item={item} />
            <ItemQuickActions item={item} />
          </Stack>
        }
        footer={
          <>
            <PaymentsSection item={item} />
            <ItemNotes notes={item.notes} />
            <PhotosSection item={item} />
            <QuotesSection item={item} />
            <PriceHistorySection item={item} />
          </>
        }
      />
    </AppScreen>
  );
}
