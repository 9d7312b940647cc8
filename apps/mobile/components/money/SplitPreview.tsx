import {
  reduceScheduledPayments,
  splitSupplierPayment,
  type PaymentShare,
  type SupplierBalance,
} from '@lintel/budget';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { ListRow, SectionHeader, Text } from '../ui';

/** A sheet is not virtualized, and the preview renders on every keystroke. */
const MAX_ROW_COUNT = 12;

function ShareRow({ share, hasDivider }: { share: PaymentShare<Item>; hasDivider: boolean }): ReactElement {
  const { item, amountMinor, overlapMinor, remainingMinor } = share;
  const payments = useAppStore((state) => selectChildren(state, 'payment', item.id));
  const money = useMoney();
  const formatDate = useFormatDate();
  const scheduleCaptions = reduceScheduledPayments(payments, overlapMinor).map((reduction) => {
    const paymentText = `the payment due ${formatDate(reduction.payment.date, 'date')}`;
    return reduction.remainingMinor === 0
      ? `Covers ${paymentText}`
      : `Lowers ${paymentText} to ${money.formatAmount(reduction.remainingMinor)}`;
  });
  return (
    <ListRow
      title={item.title}
      maxTitleLineCount={2}
      value={money.formatAmount(amountMinor)}
      hasDivider={hasDivider}
      captions={[
        remainingMinor === 0 ? 'Pays it in full' : `Leaves ${money.formatAmount(remainingMinor)} to pay`,
        ...scheduleCaptions,
      ]}
    />
  );
}

interface SplitPreviewProps {
  supplier: SupplierBalance<Item>;
  amountMinor: number;
}

export function SplitPreview({ supplier, amountMinor }: SplitPreviewProps): ReactElement {
  const payments = useAppStore((state) => state.tables.payment);
  const shares = splitSupplierPayment(supplier, amountMinor, (item) => payments.listChildren(item.id));
  const visibleShares = shares.slice(0, MAX_ROW_COUNT);
  return (
    <View>
      <SectionHeader title={shares.length === 1 ? 'Goes to' : 'Split by what you owe on each'} />
      {visibleShares.map((share, index) => (
        <ShareRow key={share.item.id} share={share} hasDivider={index < visibleShares.length - 1} />
      ))}
      {shares.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textSecondary">
          {`The rest goes to ${formatCount(shares.length - MAX_ROW_COUNT, 'more item')}.`}
        </Text>
      )}
    </View>
  );
}
