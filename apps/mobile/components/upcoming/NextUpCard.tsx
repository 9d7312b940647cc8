import type { ReactElement } from 'react';

import { selectProjectPath } from '../../lib/store/projectPathSelectors';
import { selectChildren } from '../../lib/store/recordSelectors';
import type { DueItem } from '../../lib/store/upcomingSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { useNow } from '../common/useNow';
import { describeChecklist, KIND_LABELS } from '../items/itemLabels';
import { openItem } from '../navigation/routes';
import { Button, Card, Stack, Text } from '../ui';
import { describeDueTime } from './describeDueTime';

export function NextUpCard({ item }: { item: DueItem }): ReactElement {
  const projectPath = useAppStore((state) => selectProjectPath(state, item.projectId));
  const checklistText = useAppStore((state) =>
    describeChecklist(selectChildren(state, 'checklistEntry', item.id)),
  );
  const dueTime = describeDueTime(item.dueAt, useNow(), useFormatDate());
  return (
    <Card tone="info" hasAccentEdge>
      <Stack gap="xs">
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {`Next up · ${projectPath}`}
        </Text>
        <Text variant="title" numberOfLines={3}>
          {item.title}
        </Text>
        <Text variant={dueTime.tone ? 'captionStrong' : 'caption'} color={dueTime.tone ?? 'textSecondary'}>
          {checklistText ? `${dueTime.text} · ${checklistText} done` : dueTime.text}
        </Text>
      </Stack>
      <Button label={`Open ${KIND_LABELS[item.kind].toLowerCase()}`} onPress={() => openItem(item.id)} />
    </Card>
  );
}
