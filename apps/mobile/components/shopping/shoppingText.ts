import {
  calculateExpectedCost,
  calculateReceiptDifference,
  describeQuantity,
  formatAmount,
  hasItemActual,
  type MoneyFormat,
  type ReceiptLine,
} from '@lintel/budget';

import type { Item } from '../../lib/api/generated/client';
import { truncateText } from '../../lib/format/truncateText';
import type { ShoppingList } from '../../lib/store/shoppingSelectors';

const MAX_SHARED_NOTES_LENGTH = 200;

/** Returns the cost, the budget as "est. $150.00" while there is no cost, or null when there is neither. */
export function describeExpectedCost(item: Item, format: MoneyFormat): string | null {
  const amountText = formatAmount(calculateExpectedCost(item), format);
  if (hasItemActual(item)) return amountText;
  return item.budgetMinor > 0 ? `est. ${amountText}` : null;
}

function formatMaterialLine(item: Item, format: MoneyFormat): string {
  const parts = [
    item.status === 'in_progress' ? `${item.title} (ordered)` : item.title,
    describeQuantity(item, format),
    describeExpectedCost(item, format),
    truncateText(item.notes, MAX_SHARED_NOTES_LENGTH),
  ];
  return `• ${parts.filter(Boolean).join(' · ')}`;
}

/** Returns the list as plain text for a message. */
export function formatShoppingList(homeName: string, list: ShoppingList, format: MoneyFormat): string {
  return [
    `Shopping list for ${homeName}`,
    ...list.sections.map(({ project, data }) =>
      [project.name, ...data.map((item) => formatMaterialLine(item, format))].join('\n'),
    ),
    `Expected cost: ${formatAmount(list.expectedCostMinor, format)}`,
  ].join('\n\n');
}

/** Says how a receipt's total is spread. `lines` is empty until there is a total. */
export function describeReceipt(lines: readonly ReceiptLine<Item>[], format: MoneyFormat): string {
  if (lines.length === 0) return 'What you paid, after tax and discounts.';
  if (!lines.every(({ item }) => hasItemActual(item)))
    return 'Items without a price get theirs from this total.';
  const differenceMinor = calculateReceiptDifference(lines);
  if (differenceMinor === 0) return 'That matches the prices below.';
  const differenceText = formatAmount(Math.abs(differenceMinor), format);
  return differenceMinor > 0
    ? `${differenceText} of tax or fees, shared out by price.`
    : `${differenceText} off, shared out by price.`;
}
