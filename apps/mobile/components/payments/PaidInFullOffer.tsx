import { calculateItemForecast } from '@lintel/budget';
import type { ReactElement } from 'react';

import type { Item } from '../../lib/api/generated/client';
import { selectItemPayments } from '../../lib/store/paymentSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { Row, Text, TextButton } from '../ui';
import { getOutstandingLabel } from './paymentLabels';
import { useUndoableAction } from './useUndoableAction';

/** One line on a finished task that still has a balance. */
export function PaidInFullOffer({ item }: { item: Item }): ReactElement | null {
  const payments = useAppStore((state) => selectItemPayments(state, item.id));
  const { payItemInFull } = useActions();
  const money = useMoney();
  const runUndoableAction = useUndoableAction();
  const { outstandingMinor } = calculateItemForecast(item, payments);
  if (item.kind !== 'task' || item.status !== 'done' || outstandingMinor <= 0) return null;

  const amountText = money.formatAmount(outstandingMinor);
  return (
    <Row justify="space-between">
      <Text variant="caption" color="textSecondary">
        {`Finished, with ${amountText} ${getOutstandingLabel(item, outstandingMinor).toLowerCase()}`}
      </Text>
      <TextButton
        label="Paid in full"
        onPress={() => runUndoableAction(`${amountText} marked as paid`, () => payItemInFull(item.id))}
      />
    </Row>
  );
}
