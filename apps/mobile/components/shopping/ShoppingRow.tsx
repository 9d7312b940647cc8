import { memo, type ReactElement } from 'react';

import type { Item } from '../../lib/api/generated/client';
import { truncateText } from '../../lib/format/truncateText';
import { useActions } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { useRunAction } from '../common/useRunAction';
import { describeDueDate } from '../items/itemLabels';
import { Badge, Checkbox, ListRow, useSheet, useToast } from '../ui';
import { MaterialPriceForm } from './MaterialPriceForm';
import { describeExpectedCost, describeQuantity } from './shoppingText';

const MAX_NOTES_PREVIEW_LENGTH = 80;
const MAX_SHORT_TITLE_LENGTH = 40;

interface ShoppingRowProps {
  item: Item;
  now: number;
}

export const ShoppingRow = memo(function ShoppingRow({ item, now }: ShoppingRowProps): ReactElement {
  const { updateItem } = useActions();
  const money = useMoney();
  const formatDate = useFormatDate();
  const runAction = useRunAction();
  const showSheet = useSheet();
  const showToast = useToast();
  const shortTitle = truncateText(item.title, MAX_SHORT_TITLE_LENGTH);
  const details = [describeQuantity(item, money), truncateText(item.notes, MAX_NOTES_PREVIEW_LENGTH)];

  async function markBought(): Promise<void> {
    if (!(await runAction(() => updateItem(item.id, { status: 'done' })))) return;
    showToast(`${shortTitle} marked as bought`, {
      actionLabel: 'Undo',
      onAction: () => runAction(() => updateItem(item.id, { status: item.status })),
    });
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
        showSheet((close) => <MaterialPriceForm item={item} onDone={close} />, { title: shortTitle })
      }
    />
  );
});
