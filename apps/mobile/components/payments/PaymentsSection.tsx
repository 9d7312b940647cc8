import {
  calculateCostIncrease,
  calculateExcessRefund,
  calculateItemForecast,
  findRaisedActual,
  hasItemActual,
} from '@lintel/budget';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '../../lib/api/generated/client';
import { selectItemPayments } from '../../lib/store/paymentSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { useUndoableAction } from '../common/useUndoableAction';
import { Banner, SectionHeader } from '../ui';
import { PaymentRow } from './PaymentRow';
import { usePaymentSheet } from './usePaymentSheet';

function RaiseActualOffer({ item, actualMinor }: { item: Item; actualMinor: number }): ReactElement {
  const { raiseActual } = useActions();
  const money = useMoney();
  const runUndoableAction = useUndoableAction();
  const actualText = money.formatAmount(actualMinor);
  const excessText = money.formatAmount(calculateCostIncrease(item, actualMinor));
  const hasActual = hasItemActual(item);
  const comparison = hasActual
    ? `which is ${excessText} more than the actual cost`
    : 'and there’s no actual cost yet';
  return (
    <Banner
      isInline
      tone={hasActual ? 'warning' : 'info'}
      message={`Payments come to ${actualText}, ${comparison}.`}
      actionLabel={hasActual ? 'Raise actual' : 'Use as actual'}
      onAction={() =>
        runUndoableAction(`Actual cost is now ${actualText}`, () => raiseActual(item.id, actualMinor))
      }
    />
  );
}

export function PaymentsSection({ item }: { item: Item }): ReactElement | null {
  const payments = useAppStore((state) => selectItemPayments(state, item.id));
  const money = useMoney();
  const { addPayment, editPayment } = usePaymentSheet();
  if (payments.length === 0) return null;

  const { outstandingMinor } = calculateItemForecast(item, payments);
  const raisedActualMinor = findRaisedActual(item, payments);
  const excessRefundMinor = calculateExcessRefund(payments);
  return (
    <View>
      <SectionHeader
        title={
          outstandingMinor > 0 ? `Payments · ${money.formatAmount(outstandingMinor)} to pay` : 'Payments'
        }
        actionLabel="Add another"
        actionAriaLabel="Add another payment"
        onAction={() => addPayment(item)}
      />
      {raisedActualMinor !== null && <RaiseActualOffer item={item} actualMinor={raisedActualMinor} />}
      {excessRefundMinor > 0 && (
        <Banner
          isInline
          tone="warning"
          message={`Refunds come to ${money.formatAmount(excessRefundMinor)} more than you paid. Open the wrong one to change or delete it.`}
        />
      )}
      {payments.map((payment, index) => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          hasDivider={index < payments.length - 1}
          onEdit={() => editPayment(item, payment)}
        />
      ))}
    </View>
  );
}
