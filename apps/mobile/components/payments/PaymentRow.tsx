import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Payment } from '../../lib/api/generated/client';
import { toIsoDate } from '../../lib/format/dates';
import { selectProjectPath } from '../../lib/store/projectPathSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { useUndoableAction } from '../common/useUndoableAction';
import { useNow } from '../common/useNow';
import { openItem } from '../navigation/routes';
import { ListRow, Text, Touchable, useIsLargeText } from '../ui';
import { describePaymentDate, PAYMENT_KIND_LABELS, PAYMENT_STATUS_LABELS } from './paymentLabels';

interface MarkPaidButtonProps {
  payment: Payment;
  title: string;
  amountText: string;
}

function MarkPaidButton({ payment, title, amountText }: MarkPaidButtonProps): ReactElement {
  const { markPaymentPaid } = useActions();
  const money = useMoney();
  const runUndoableAction = useUndoableAction();
  const statusText = PAYMENT_STATUS_LABELS[payment.kind].paid.toLowerCase();
  const message = `${money.formatAmount(payment.amountMinor)} marked as ${statusText}`;
  return (
    <Touchable
      aria-label={`Mark ${statusText}: ${title}, ${amountText}`}
      haptic="light"
      onPress={() => runUndoableAction(message, () => markPaymentPaid(payment.id))}
      style={styles.markPaidButton}
    >
      <Text variant="rowAmount" numberOfLines={1} adjustsFontSizeToFit>
        {amountText}
      </Text>
      <Text variant="section" color="accent">
        Mark {statusText}
      </Text>
    </Touchable>
  );
}

interface PaymentRowProps {
  payment: Payment;
  hasDivider?: boolean;
  /** Given on the item's own screen. Without it, the row names the item and opens it. */
  onEdit?(): void;
}

export function PaymentRow({ payment, hasDivider = false, onEdit }: PaymentRowProps): ReactElement {
  const item = useAppStore((state) => state.tables.item.getRecord(payment.itemId));
  const projectPath = useAppStore((state) => item && selectProjectPath(state, item.projectId));
  const money = useMoney();
  const isLargeText = useIsLargeText();
  const dateCaption = describePaymentDate(payment, toIsoDate(useNow()), useFormatDate());

  const isScheduled = payment.status === 'scheduled';
  const paymentName = payment.note || PAYMENT_KIND_LABELS[payment.kind];
  const title = onEdit || !item ? paymentName : item.title;
  const contextText = !onEdit && [paymentName, item?.supplier, projectPath].filter(Boolean).join(' · ');
  const amountText =
    payment.kind === 'refund'
      ? money.formatVariance(-payment.amountMinor)
      : money.formatAmount(payment.amountMinor);

  return (
    <ListRow
      aria-label={[title, amountText, dateCaption.text, contextText].filter(Boolean).join(', ')}
      icon={onEdit ? undefined : 'cash-outline'}
      title={title}
      maxTitleLineCount={onEdit ? undefined : 3}
      captions={[dateCaption, contextText && { text: contextText, maxLineCount: 3 }]}
      value={isScheduled ? undefined : amountText}
      trailingAction={
        isScheduled && <MarkPaidButton payment={payment} title={title} amountText={amountText} />
      }
      isActionBelow={isLargeText}
      hasDivider={hasDivider}
      onPress={onEdit ?? (() => openItem(payment.itemId))}
    />
  );
}

const styles = StyleSheet.create({
  markPaidButton: { alignItems: 'flex-end', justifyContent: 'center', gap: spacing.xxs },
});
