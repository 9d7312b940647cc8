import {
  calculateCancelledActual,
  calculateExpectedCost,
  hasItemActual,
  listScheduledPayments,
} from '@lintel/budget';

import type { Item } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { selectItemPayments } from '../../lib/store/paymentSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { useUndoableAction } from '../common/useUndoableAction';
import { useConfirm, useSheet, type MenuOption } from '../ui';
import { ReturnForm } from './ReturnForm';

/** Returns "Record a return" and "Cancel job", each where it applies to `item`. */
export function usePaymentMenuOptions(item: Item): MenuOption[] {
  const payments = useAppStore((state) => selectItemPayments(state, item.id));
  const { cancelJob } = useActions();
  const confirm = useConfirm();
  const money = useMoney();
  const runUndoableAction = useUndoableAction();
  const showSheet = useSheet();
  const noun = item.kind === 'task' ? 'job' : 'order';

  function openReturnForm(): void {
    void showSheet((close) => <ReturnForm item={item} onDone={close} />, {
      title: 'Record a return',
      isScrollable: false,
    });
  }

  async function confirmCancellation(): Promise<void> {
    const actualText = money.formatAmount(calculateCancelledActual(item, payments));
    const scheduledCount = listScheduledPayments(payments).length;
    const scheduleText =
      scheduledCount > 0 ? ` ${formatCount(scheduledCount, 'scheduled payment')} will be removed.` : '';
    const isConfirmed = await confirm({
      title: `Cancel this ${noun}?`,
      message: `“${item.title}” will be closed, and its actual cost becomes the ${actualText} you’ve paid.${scheduleText}`,
      confirmLabel: `Cancel ${noun}`,
      cancelLabel: `Keep ${noun}`,
      isDestructive: true,
    });
    if (isConfirmed)
      await runUndoableAction(`Cancelled at a cost of ${actualText}`, () => cancelJob(item.id));
  }

  const isDone = item.status === 'done';
  const isOrdered = item.status !== 'todo' || payments.length > 0;
  const isReturnable = isDone || (isOrdered && hasItemActual(item));
  const options: MenuOption[] = [];
  if (item.kind === 'material' && isReturnable && calculateExpectedCost(item) > 0)
    options.push({ label: 'Record a return', icon: 'return-down-back-outline', onPress: openReturnForm });
  if (!isDone && (item.kind === 'task' || isOrdered))
    options.push({ label: `Cancel ${noun}`, icon: 'close-circle-outline', onPress: confirmCancellation });
  return options;
}
