import type { ItemBalance, Overrun, SupplierBalance } from '@lintel/budget';

import type { Item, Payment } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import type { HomeMoneySummary } from '../../lib/store/forecastSelectors';
import type { FormatDate } from '../common/useFormatDate';
import type { Money } from '../common/useMoney';

/** Keeps a long section from pushing the later ones out of reach. */
const COLLAPSED_ROW_COUNT = 4;

export type MoneyRowData = { id: string } & (
  | { type: 'overrun'; overrun: Overrun<Item> }
  | { type: 'payment'; payment: Payment }
  | { type: 'supplier'; supplier: SupplierBalance<Item> }
  | { type: 'balance'; balance: ItemBalance<Item> }
  | { type: 'subtotal'; title: string; value: string }
  | { type: 'expand'; sectionKey: string; hiddenRowCount: number }
);

interface MoneySection {
  key: string;
  title: string;
  data: MoneyRowData[];
  /** Accounts for the part of the summary card's figure that the rows leave out. */
  subtotal?: { title: string; value: string } | false;
}

function toPaymentRow(payment: Payment): MoneyRowData {
  return { id: payment.id, type: 'payment', payment };
}

export function buildMoneySections(
  summary: HomeMoneySummary,
  money: Money,
  formatDate: FormatDate,
): MoneySection[] {
  const { overruns, savingsMinor, dueMonths, suppliers, recentPayments, boughtMaterials } = summary;
  const namedSuppliers = suppliers.filter(({ key }) => key !== '');
  const balancesWithoutSupplier = suppliers.find(({ key }) => key === '')?.balances ?? [];
  return [
    {
      key: 'overruns',
      title: 'Over budget',
      data: overruns.map((overrun) => ({ id: overrun.item.id, type: 'overrun', overrun })),
      subtotal: overruns.length > 0 &&
        savingsMinor > 0 && { title: 'Saved on other items', value: money.formatVariance(-savingsMinor) },
    },
    ...dueMonths.map(({ month, totalMinor, payments }) => ({
      key: month,
      title: `Due in ${formatDate(month, 'month')} · ${money.formatAmount(totalMinor)}`,
      data: payments.map(toPaymentRow),
    })),
    {
      key: 'suppliers',
      title: 'Owed by supplier',
      data: namedSuppliers.map((supplier) => ({ id: supplier.key, type: 'supplier', supplier })),
    },
    {
      key: 'balances',
      title: namedSuppliers.length > 0 ? 'Owed on items without a supplier' : 'Owed by item',
      data: [...balancesWithoutSupplier]
        .sort((first, second) => second.owedMinor - first.owedMinor)
        .map((balance) => ({ id: balance.item.id, type: 'balance', balance })),
    },
    {
      key: 'recent',
      title: 'Recent spending',
      data: recentPayments.map(toPaymentRow),
      subtotal: boughtMaterials.paidMinor > 0 && {
        title: `${formatCount(boughtMaterials.itemCount, 'material')} marked as bought`,
        value: money.formatAmount(boughtMaterials.paidMinor),
      },
    },
  ];
}

function listVisibleRows({ key, data, subtotal }: MoneySection, isExpanded: boolean): MoneyRowData[] {
  // A single hidden row would take no more room than the button that reveals it.
  const isCollapsed = !isExpanded && data.length > COLLAPSED_ROW_COUNT + 1;
  const rows = isCollapsed ? data.slice(0, COLLAPSED_ROW_COUNT) : [...data];
  if (isCollapsed)
    rows.push({
      id: 'expand',
      type: 'expand',
      sectionKey: key,
      hiddenRowCount: data.length - COLLAPSED_ROW_COUNT,
    });
  if (subtotal) rows.push({ id: 'subtotal', type: 'subtotal', ...subtotal });
  return rows;
}

/** Shortens each long section whose key is not in `expandedKeys`, and drops the empty ones. */
export function collapseSections(
  sections: readonly MoneySection[],
  expandedKeys: readonly string[],
): MoneySection[] {
  return sections
    .map((section) => ({ ...section, data: listVisibleRows(section, expandedKeys.includes(section.key)) }))
    .filter(({ data }) => data.length > 0);
}
