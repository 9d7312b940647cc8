import { calculateItemActual, calculateItemVariance, hasItemActual } from '@lintel/budget';
import { useState, type ReactElement } from 'react';

import type { Item } from '../../lib/api/generated/client';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { buildAccessibilityActionProps } from '../common/accessibilityActions';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { useReorderableRow } from '../common/useReorderableRow';
import { describeVariance, VarianceBadge } from '../common/VarianceBadge';
import { openItem } from '../navigation/routes';
import { Icon, ListRow } from '../ui';
import { describeChecklist, describeDueDate, KIND_ICONS, KIND_LABELS, STATUS_LABELS } from './itemLabels';
import { SwipeableRow } from './SwipeableRow';
import { useItemCommands } from './useItemCommands';

interface ItemRowProps {
  item: Item;
  /** The time in milliseconds, against which the item may be overdue. */
  now: number;
}

export function ItemRow({ item, now }: ItemRowProps): ReactElement {
  const entries = useAppStore((state) => selectChildren(state, 'checklistEntry', item.id));
  // The release that ends a swipe must not also open the item.
  const [isSwiping, setIsSwiping] = useState(false);
  const money = useMoney();
  const formatDate = useFormatDate();
  const { startDrag, moveOptions, isLast } = useReorderableRow();
  const buildCommands = useItemCommands();
  const { statusOption, deleteOption, menuOptions } = buildCommands(item, moveOptions);

  const varianceMinor = calculateItemVariance(item);
  const hasAmounts = item.budgetMinor > 0 || hasItemActual(item);
  const costText = hasAmounts
    ? `${money.formatAmount(calculateItemActual(item))} of ${money.formatAmount(item.budgetMinor)}`
    : 'No budget or cost yet';
  const dueDate = describeDueDate(item, now, formatDate);
  const checklistText = describeChecklist(entries);
  const progressText = checklistText ?? (item.status === 'in_progress' && STATUS_LABELS.in_progress);
  const scheduleText = [dueDate?.text, progressText].filter(Boolean).join(' · ');
  const labelParts = [
    item.title,
    KIND_LABELS[item.kind],
    STATUS_LABELS[item.status],
    costText,
    hasAmounts && describeVariance(varianceMinor, money),
    dueDate?.text,
    checklistText,
  ];

  return (
    <SwipeableRow
      swipeRightOption={statusOption}
      swipeLeftOption={deleteOption}
      onSwipingChange={setIsSwiping}
    >
      <ListRow
        aria-label={labelParts.filter(Boolean).join(', ')}
        icon={KIND_ICONS[item.kind]}
        title={item.title}
        titleAccessory={item.status === 'done' && <Icon name="checkmark-circle" size="sm" color="success" />}
        captions={[costText, scheduleText && { text: scheduleText, tone: dueDate?.tone }]}
        trailing={hasAmounts && <VarianceBadge varianceMinor={varianceMinor} />}
        hasDivider={!isLast}
        onPress={isSwiping ? undefined : () => openItem(item.id)}
        onLongPress={startDrag}
        {...buildAccessibilityActionProps(menuOptions)}
      />
    </SwipeableRow>
  );
}
