import { calculateFinalBalance } from '@lintel/budget';
import type { ReactElement } from 'react';

import type { Item } from '../../lib/api/generated/client';
import { selectItemPayments } from '../../lib/store/paymentSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { useUndoableAction } from '../common/useUndoableAction';
import { Row, Text, TextButton } from '../ui';
import { getOutstandingLabel } from './paymentLabels';

const DONE_LABELS: Record<Item['kind'], string> = { task: 'Finished', material: 'Bought' };

/** One line on a done item that still has a balance. */
export function PaidInFullOffer({ item }: { item: Item }): ReactElement | null {
  const payments = useAppStore((state) => selectItemPayments(state, item.id));
  const { payItemInFull } = useActions();
  const money = useMoney();
  const runUndoableAction = useUndoableAction();
  const balanceMinor = calculateFinalBalance(item, payments);
  if (balanceMinor === 0) return null;

  const amountText = money.formatAmount(balanceMinor);
  return (
    <Row justify="space-between">
      <Text variant="caption" color="textSecondary">
        {`${DONE_LABELS[item.kind]}, with ${amountText} ${getOutstandingLabel(item, balanceMinor).toLowerCase()}`}
      </Text>
      <TextButton
        label="Paid in full"
        onPress={() => runUndoableAction(`${amountText} marked as paid`, () => payItemInFull(item.id))}
      />
    </Row>
  );
}
