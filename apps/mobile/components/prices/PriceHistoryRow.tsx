import type { PriceHistoryEntry } from '@lintel/budget';
import type { ReactElement } from 'react';

import { useDeleteRecord } from '../common/useDeleteRecord';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { ListRow, useMenu } from '../ui';

export function PriceHistoryRow({ entry }: { entry: PriceHistoryEntry }): ReactElement {
  const deleteRecord = useDeleteRecord();
  const formatDate = useFormatDate();
  const money = useMoney();
  const showMenu = useMenu();
  const { change, isSuperseded } = entry;
  const differenceText = money.formatVariance(entry.differenceMinor);
  const resultText = money.formatAmount(entry.resultMinor);
  if (!change) return <ListRow title="Other edits" captions={[`To ${resultText}`]} value={differenceText} />;

  const { id } = change;
  const title = change.reason || (entry.differenceMinor > 0 ? 'Price raised' : 'Price lowered');
  const dateText = formatDate(change.createdAt, 'date');

  function deleteChange(): void {
    void deleteRecord({
      entity: 'priceChange',
      id,
      noun: 'price change',
      message: 'It leaves the history. The item’s price stays as it is.',
    });
  }

  return (
    <ListRow
      title={title}
      titleColor={isSuperseded ? 'textSecondary' : undefined}
      captions={[
        `${dateText} · to ${resultText}`,
        isSuperseded && { text: `${differenceText} not counted: another edit replaced it`, tone: 'warning' },
      ]}
      value={isSuperseded ? undefined : differenceText}
      onPress={() =>
        showMenu({
          title,
          options: [
            {
              label: 'Delete from history',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: deleteChange,
            },
          ],
        })
      }
    />
  );
}
