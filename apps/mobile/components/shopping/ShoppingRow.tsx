import { describeQuantity } from '@lintel/budget';
import { memo, type ReactElement } from 'react';

import type { Item } from '../../lib/api/generated/client';
import { truncateText } from '../../lib/format/truncateText';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { describeDueDate } from '../items/itemLabels';
import { useSetItemDone } from '../items/useSetItemDone';
import { Badge, Checkbox, ListRow, useSheet } from '../ui';
import { MaterialPriceForm } from './MaterialPriceForm';
import { describeExpectedCost } from './shoppingText';

const MAX_NOTES_PREVIEW_LENGTH = 80;
const MAX_SHEET_TITLE_LENGTH = 40;

interface ShoppingRowProps {
  item: Item;
  now: number;
  onTick(itemId: string): void;
}

export const ShoppingRow = memo(function ShoppingRow({ item, now, onTick }: ShoppingRowProps): ReactElement {
  const money = useMoney();
  const formatDate = useFormatDate();
  const setItemDone = useSetItemDone();
  const showSheet = useSheet();
  const details = [describeQuantity(item, money), truncateText(item.notes, MAX_NOTES_PREVIEW_LENGTH)];

  function markBought(): void {
    onTick(item.id);
    void setItemDone(item, true);
  }

  return (
    <ListRow
      leading={<Checkbox label={`Mark ${item.title} as bought`} isChecked={false} onChange={markBought} />}
      title={item.title}
      captions={[details.filter(Boolean).join(' · '), describeDueDate(item, now, formatDate)]}
      value={describeExpectedCost(item, money) ?? undefined}
      trailing={item.status === 'in_progress' && <Badge label="Ordered" />}
      hasDivider={false}
      accessibilityHint="Changes the quantity or price"
      onPress={() =>
        showSheet((close) => <MaterialPriceForm item={item} onDone={close} />, {
          title: truncateText(item.title, MAX_SHEET_TITLE_LENGTH),
          isScrollable: false,
        })
      }
    />
  );
});
