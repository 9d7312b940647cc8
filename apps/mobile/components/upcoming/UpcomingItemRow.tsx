import { memo, type ReactElement } from 'react';

import { selectProjectPath } from '../../lib/store/projectPathSelectors';
import { selectChildren } from '../../lib/store/recordSelectors';
import type { DueItem } from '../../lib/store/upcomingSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { describeChecklist, KIND_ICONS } from '../items/itemLabels';
import { openItem } from '../navigation/routes';
import { ListRow } from '../ui';
import { describeDueTime } from './describeDueTime';

interface UpcomingItemRowProps {
  item: DueItem;
  now: number;
}

export const UpcomingItemRow = memo(function UpcomingItemRow({
  item,
  now,
}: UpcomingItemRowProps): ReactElement {
  const projectPath = useAppStore((state) => selectProjectPath(state, item.projectId));
  const checklistText = useAppStore((state) =>
    describeChecklist(selectChildren(state, 'checklistEntry', item.id)),
  );
  const formatDate = useFormatDate();
  return (
    <ListRow
      icon={KIND_ICONS[item.kind]}
      title={item.title}
      captions={[
        describeDueTime(item.dueAt, now, formatDate),
        [projectPath, checklistText].filter(Boolean).join(' · '),
      ]}
      hasChevron
      hasDivider={false}
      onPress={() => openItem(item.id)}
    />
  );
});
