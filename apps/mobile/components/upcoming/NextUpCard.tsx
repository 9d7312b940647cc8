import type { ReactElement } from 'react';

import type { Item, Payment } from '../../lib/api/generated/client';
import { toIsoDate } from '../../lib/format/dates';
import { selectProjectPath } from '../../lib/store/projectPathSelectors';
import { selectChildren } from '../../lib/store/recordSelectors';
import type { DueItem, UpcomingRow } from '../../lib/store/upcomingSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { useNow } from '../common/useNow';
import { describeChecklist, KIND_LABELS } from '../items/itemLabels';
import { openItem } from '../navigation/routes';
import { describePaymentDate } from '../payments/paymentLabels';
import { Button, Card, Stack, Text } from '../ui';
import { describeDueTime } from './describeDueTime';

function DueCard({ item, caption, tone }: { item: Item; caption: string; tone?: 'warning' }): ReactElement {
  const projectPath = useAppStore((state) => selectProjectPath(state, item.projectId));
  return (
    <Card tone="info" hasAccentEdge>
      <Stack gap="xs">
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {`Next up · ${projectPath}`}
        </Text>
        <Text variant="title" numberOfLines={3}>
          {item.title}
        </Text>
        <Text variant={tone ? 'captionStrong' : 'caption'} color={tone ?? 'textSecondary'}>
          {caption}
        </Text>
      </Stack>
      <Button label={`Open ${KIND_LABELS[item.kind].toLowerCase()}`} onPress={() => openItem(item.id)} />
    </Card>
  );
}

function DueItemCard({ item }: { item: DueItem }): ReactElement {
  const checklistText = useAppStore((state) =>
    describeChecklist(selectChildren(state, 'checklistEntry', item.id)),
  );
  const { text, tone } = describeDueTime(item.dueAt, useNow(), useFormatDate());
  return (
    <DueCard item={item} caption={checklistText ? `${text} · ${checklistText} done` : text} tone={tone} />
  );
}

function DuePaymentCard({ payment }: { payment: Payment }): ReactElement | null {
  const item = useAppStore((state) => state.tables.item.getRecord(payment.itemId));
  const amountText = useMoney().formatAmount(payment.amountMinor);
  const { text, tone } = describePaymentDate(payment, toIsoDate(useNow()), useFormatDate());
  const caption = `${text} · ${payment.kind === 'refund' ? amountText : `${amountText} to pay`}`;
  return item ? <DueCard item={item} caption={caption} tone={tone} /> : null;
}

export function NextUpCard({ row }: { row: UpcomingRow }): ReactElement {
  return 'payment' in row ? <DuePaymentCard payment={row.payment} /> : <DueItemCard item={row} />;
}
