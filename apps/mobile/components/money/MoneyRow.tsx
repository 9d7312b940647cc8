import type { ItemBalance, Overrun } from '@lintel/budget';
import type { ReactElement } from 'react';

import type { Home, Item } from '../../lib/api/generated/client';
import { formatInteger } from '../../lib/format/counts';
import { useAppStore } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { VarianceBadge } from '../common/VarianceBadge';
import { openItem } from '../navigation/routes';
import { PaymentRow } from '../payments/PaymentRow';
import { ListRow, TextButton } from '../ui';
import type { MoneyRowData } from './moneySections';
import { SupplierRow } from './SupplierRow';

function useProjectName({ projectId }: Item): string | undefined {
  return useAppStore((state) => state.tables.project.getRecord(projectId)?.name);
}

function OverrunRow({ item, forecastMinor, overrunMinor }: Overrun<Item>): ReactElement {
  const projectName = useProjectName(item);
  const money = useMoney();
  return (
    <ListRow
      title={item.title}
      maxTitleLineCount={2}
      captions={[
        `${money.formatAmount(forecastMinor)} of ${money.formatAmount(item.budgetMinor)} · ${projectName}`,
      ]}
      trailing={<VarianceBadge varianceMinor={overrunMinor} />}
      hasDivider={false}
      onPress={() => openItem(item.id)}
    />
  );
}

function BalanceRow({ item, owedMinor }: ItemBalance<Item>): ReactElement {
  const projectName = useProjectName(item);
  const money = useMoney();
  return (
    <ListRow
      title={item.title}
      maxTitleLineCount={2}
      captions={[projectName, owedMinor < 0 && 'Refund due to you']}
      value={money.formatAmount(owedMinor)}
      hasDivider={false}
      onPress={() => openItem(item.id)}
    />
  );
}

interface MoneyRowProps {
  home: Home;
  row: MoneyRowData;
  onExpand(sectionKey: string): void;
}

export function MoneyRow({ home, row, onExpand }: MoneyRowProps): ReactElement {
  switch (row.type) {
    case 'overrun':
      return <OverrunRow {...row.overrun} />;
    case 'payment':
      return <PaymentRow payment={row.payment} />;
    case 'supplier':
      return <SupplierRow home={home} supplier={row.supplier} />;
    case 'balance':
      return <BalanceRow {...row.balance} />;
    case 'subtotal':
      return (
        <ListRow
          title={row.title}
          titleVariant="body"
          titleColor="textSecondary"
          value={row.value}
          hasDivider={false}
        />
      );
    case 'expand':
      return (
        <TextButton
          label={`Show ${formatInteger(row.hiddenRowCount)} more`}
          onPress={() => onExpand(row.sectionKey)}
        />
      );
  }
}
