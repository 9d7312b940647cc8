import {
  calculateItemActual,
  calculateItemProgress,
  calculateItemVariance,
  describeQuantity,
  hasItemActual,
  toProgressPercent,
} from '@lintel/budget';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../constants/theme';
import type { Item } from '../../lib/api/generated/client';
import { selectChildren, selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { useNow } from '../common/useNow';
import { VarianceBadge } from '../common/VarianceBadge';
import { BalanceTiles } from '../payments/BalanceTiles';
import { PaidInFullOffer } from '../payments/PaidInFullOffer';
import { Badge, Card, Icon, ProgressBar, Row, StatGrid, StatTile, Text, type IconName } from '../ui';
import { isItemOverdue, KIND_LABELS, REMINDER_LABELS, STATUS_LABELS } from './itemLabels';

/** The screen header can cut a longer title short on a small phone, so the card repeats it in full. */
const MAX_HEADER_TITLE_LENGTH = 28;

function DetailLine({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size="sm" color={tone} />
      <Text variant={tone ? 'captionStrong' : 'caption'} color={tone ?? 'textSecondary'}>
        {text}
      </Text>
    </Row>
  );
}

function DueDateLine({ item }: { item: Item }): ReactElement | null {
  const formatDate = useFormatDate();
  const isOverdue = isItemOverdue(item, useNow());
  if (item.dueAt === null) return null;

  const dueText = `${isOverdue ? 'Overdue since' : 'Due'} ${formatDate(item.dueAt, 'weekdayDateTime')}`;
  const reminderLabel = item.reminderOffsetMin === null ? null : REMINDER_LABELS[item.reminderOffsetMin];
  return (
    <DetailLine
      icon={reminderLabel ? 'notifications-outline' : 'calendar-outline'}
      text={reminderLabel ? `${dueText} · reminder ${reminderLabel.toLowerCase()}` : dueText}
      tone={isOverdue ? 'warning' : undefined}
    />
  );
}

export function ItemSummaryCard({ item }: { item: Item }): ReactElement {
  const entries = useAppStore((state) => selectChildren(state, 'checklistEntry', item.id));
  const projectName = useAppStore((state) => selectVisibleRecord(state, 'project', item.projectId)?.name);
  const money = useMoney();
  const progress = calculateItemProgress(item.status, entries);
  const quantityText = describeQuantity(item, money);
  const isEstimate = item.budgetMinor > 0 && item.status !== 'done' && !hasItemActual(item);

  return (
    <Card>
      {item.title.length > MAX_HEADER_TITLE_LENGTH && <Text variant="cardTitle">{item.title}</Text>}
      <Row wrap>
        <Badge label={STATUS_LABELS[item.status]} tone={item.status === 'done' ? 'success' : 'info'} />
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.kind}>
          {KIND_LABELS[item.kind]} · {projectName}
        </Text>
        <VarianceBadge varianceMinor={calculateItemVariance(item)} />
      </Row>
      <StatGrid>
        <StatTile label="Budget" value={money.formatAmount(item.budgetMinor)} />
        <StatTile label="Actual" value={money.formatAmount(calculateItemActual(item))} />
        <BalanceTiles item={item} />
      </StatGrid>
      <Row>
        <ProgressBar fill label="Item progress" progress={progress} />
        <Text variant="caption" color="textSecondary">
          {toProgressPercent(progress)}%
        </Text>
      </Row>
      {isEstimate && (
        <DetailLine icon="calculator-outline" text="No cost yet, so the budget is an estimate" />
      )}
      {quantityText !== null && <DetailLine icon="pricetag-outline" text={quantityText} />}
      {item.supplier !== '' && <DetailLine icon="storefront-outline" text={item.supplier} />}
      <DueDateLine item={item} />
      <PaidInFullOffer item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({ kind: { flexGrow: 1, flexBasis: '30%' } });
