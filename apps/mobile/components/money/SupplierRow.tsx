import type { SupplierBalance } from '@lintel/budget';
import type { ReactElement } from 'react';

import type { Home, Item } from '../../lib/api/generated/client';
import { formatInteger } from '../../lib/format/counts';
import { truncateText } from '../../lib/format/truncateText';
import { useMoney } from '../common/useMoney';
import { ListRow, Text, useSheet } from '../ui';
import { SupplierPaymentForm } from './SupplierPaymentForm';

const MAX_TITLE_LENGTH = 32;

/** Returns "Wiring", or "Wiring and 2 more". */
function describeItems({ balances }: SupplierBalance<Item>): string {
  const firstTitle = truncateText(balances[0]?.item.title ?? '', MAX_TITLE_LENGTH);
  return balances.length > 1 ? `${firstTitle} and ${formatInteger(balances.length - 1)} more` : firstTitle;
}

export function SupplierRow({
  home,
  supplier,
}: {
  home: Home;
  supplier: SupplierBalance<Item>;
}): ReactElement {
  const money = useMoney();
  const showSheet = useSheet();
  const isPayable = supplier.payableMinor > 0;
  const hasRefundDue = supplier.owedMinor < supplier.payableMinor;

  function openPaymentForm(): void {
    void showSheet((close) => <SupplierPaymentForm home={home} initialSupplier={supplier} onDone={close} />, {
      title: `Payment to ${supplier.name}`,
      isScrollable: false,
    });
  }

  return (
    <ListRow
      title={supplier.name}
      captions={[describeItems(supplier), hasRefundDue && 'Counts a refund due to you']}
      value={money.formatAmount(supplier.owedMinor)}
      trailing={
        isPayable && (
          <Text variant="section" color="accent">
            Add payment
          </Text>
        )
      }
      hasDivider={false}
      onPress={isPayable ? openPaymentForm : undefined}
    />
  );
}
