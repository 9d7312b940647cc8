import memoize from 'lodash/memoize';

import { allocateAmount } from './allocateAmount';
import { calculateItemForecast, type PaymentFields } from './forecast';
import { hasItemActual } from './itemCost';
import { calculateScheduledOverlap } from './payments';
import type { BudgetItem } from './totals';

export interface SupplierItem extends BudgetItem {
  supplier: string;
}

export interface ItemBalance<Item> {
  item: Item;
  /** Negative while a refund is due. */
  owedMinor: number;
}

export interface SupplierBalance<Item> {
  /** Empty for the items that have no supplier. */
  key: string;
  /** As spelled on the supplier's first item with a balance. */
  name: string;
  owedMinor: number;
  /** The sum of the positive balances, which is the maximum of one payment. */
  payableMinor: number;
  balances: ItemBalance<Item>[];
}

export interface PaymentShare<Item> {
  item: Item;
  amountMinor: number;
  /** The part of `amountMinor` that replaces scheduled payments. */
  overlapMinor: number;
  /** What is owed on the item after this share. */
  remainingMinor: number;
}

/** Returns the same key for names that differ only in letter case, spacing or Unicode form. */
export function getSupplierKey(name: string): string {
  // The iOS keyboard types a curly apostrophe where Android's types a straight one.
  return name.normalize('NFKC').replace(/\s/g, '').replace(/[‘’]/g, "'").toUpperCase();
}

/** Merges the entries that share a key. The supplier who is owed most comes first; the key breaks ties. */
export function mergeSupplierBalances<Item>(
  entries: readonly SupplierBalance<Item>[],
): SupplierBalance<Item>[] {
  const suppliersByKey = new Map<string, SupplierBalance<Item>>();
  for (const { key, name, owedMinor, payableMinor, balances } of entries) {
    const supplier = suppliersByKey.get(key) ?? { key, name, owedMinor: 0, payableMinor: 0, balances: [] };
    supplier.owedMinor += owedMinor;
    supplier.payableMinor += payableMinor;
    for (const balance of balances) supplier.balances.push(balance);
    suppliersByKey.set(key, supplier);
  }
  return Array.from(suppliersByKey.values()).sort(
    (first, second) => second.owedMinor - first.owedMinor || (first.key < second.key ? -1 : 1),
  );
}

/** Groups the items that have an actual and a balance by supplier. */
export function calculateSupplierBalances<Item extends SupplierItem>(
  items: readonly Item[],
  getPayments: (item: Item) => readonly PaymentFields[],
): SupplierBalance<Item>[] {
  const getCachedKey = memoize(getSupplierKey);
  const entries = items.filter(hasItemActual).map((item) => {
    const owedMinor = calculateItemForecast(item, getPayments(item)).outstandingMinor;
    return {
      key: getCachedKey(item.supplier),
      name: item.supplier.trim(),
      owedMinor,
      payableMinor: Math.max(owedMinor, 0),
      balances: [{ item, owedMinor }],
    };
  });
  return mergeSupplierBalances(entries.filter(({ owedMinor }) => owedMinor !== 0));
}

/** Splits `totalMinor` over the supplier's items in proportion to their positive balances. */
export function splitSupplierPayment<Item extends BudgetItem>(
  supplier: SupplierBalance<Item>,
  totalMinor: number,
  getPayments: (item: Item) => readonly PaymentFields[],
): PaymentShare<Item>[] {
  if (totalMinor > supplier.payableMinor) {
    throw new RangeError(`totalMinor must not exceed ${supplier.payableMinor}, received ${totalMinor}`);
  }
  const weights = supplier.balances.map(({ owedMinor }) => Math.max(owedMinor, 0));
  const shareAmounts = allocateAmount(totalMinor, weights);
  return supplier.balances.flatMap(({ item, owedMinor }, index) => {
    const amountMinor = shareAmounts[index];
    if (!amountMinor) return [];
    const overlapMinor = calculateScheduledOverlap(item, getPayments(item), amountMinor);
    return { item, amountMinor, overlapMinor, remainingMinor: owedMinor - amountMinor };
  });
}
