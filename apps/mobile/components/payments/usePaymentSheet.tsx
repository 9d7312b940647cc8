import { causesExcessRefund } from '@lintel/budget';

import { pickChangedFields } from '../../lib/actions/changedFields';
import type { PaymentInput } from '../../lib/actions/paymentEdits';
import type { Item, Payment } from '../../lib/api/generated/client';
import { selectItemPayments } from '../../lib/store/paymentSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useDeleteRecord } from '../common/useDeleteRecord';
import { useMoney } from '../common/useMoney';
import { useRunAction } from '../common/useRunAction';
import { useUndoToast } from '../common/useUndoToast';
import { useSheet, useToast } from '../ui';
import { PaymentForm } from './PaymentForm';
import { EXCESS_REFUND_MESSAGE, PAYMENT_KIND_LABELS } from './paymentLabels';

interface PaymentSheet {
  addPayment(item: Item): Promise<void>;
  editPayment(item: Item, payment: Payment): Promise<void>;
}

export function usePaymentSheet(): PaymentSheet {
  const { store, actions } = useRuntime();
  const deleteRecord = useDeleteRecord();
  const money = useMoney();
  const runAction = useRunAction();
  const showSheet = useSheet();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  function requestReminderPermission({ status }: PaymentInput): void {
    if (status === 'scheduled') void runAction(actions.requestNotificationPermission);
  }

  async function createPayment(
    item: Item,
    input: PaymentInput,
    options: { keepsSchedule: boolean },
  ): Promise<void> {
    const undoEdits = await actions.createPayment(item.id, input, options);
    const subject = `${PAYMENT_KIND_LABELS[input.kind]} of ${money.formatAmount(input.amountMinor)}`;
    showUndoToast(`${subject} ${input.status === 'paid' ? 'recorded' : 'scheduled'}`, undoEdits);
    requestReminderPermission(input);
  }

  async function updatePayment(payment: Payment, input: PaymentInput): Promise<void> {
    await actions.updateRecord('payment', payment.id, pickChangedFields(payment, input));
    // This also replaces an earlier toast, whose Undo would overwrite the edit.
    showToast(`${PAYMENT_KIND_LABELS[input.kind]} saved`);
    requestReminderPermission(input);
  }

  async function deletePayment(
    { id, itemId, kind, amountMinor }: Payment,
    onDeleted: () => void,
  ): Promise<void> {
    const payments = selectItemPayments(store.getState(), itemId);
    const otherPayments = payments.filter((payment) => payment.id !== id);
    if (causesExcessRefund(payments, otherPayments)) return showToast(EXCESS_REFUND_MESSAGE);
    const message = `This ${kind} of ${money.formatAmount(amountMinor)} will be taken out of your totals.`;
    if (await deleteRecord({ entity: 'payment', id, noun: kind, message })) onDeleted();
  }

  return {
    addPayment: (item) =>
      showSheet(
        (close) => (
          <PaymentForm
            item={item}
            onSubmit={(input, options) => createPayment(item, input, options)}
            onDone={close}
          />
        ),
        { title: 'New payment', isScrollable: false },
      ),
    editPayment: (item, payment) =>
      showSheet(
        (close) => (
          <PaymentForm
            item={item}
            payment={payment}
            onSubmit={(input) => updatePayment(payment, input)}
            onDelete={() => deletePayment(payment, close)}
            onDone={close}
          />
        ),
        { title: `Edit ${payment.kind}`, isScrollable: false },
      ),
  };
}
