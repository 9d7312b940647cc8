import { allocateAmount } from './allocateAmount';
import { calculateItemForecast } from './forecast';
import { hasItemActual } from './itemCost';
import { comparePaymentDates, type DatedPayment } from './paymentSchedule';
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

/** `amountMinor` equals the amounts of `settledPayments` plus `newPaymentMinor`. */
export interface PaymentShare<Item, Payment> {
  item: Item;
  amountMinor: number;
  /** What is owed on the item after this share. */
  remainingMinor: number;
  /** Scheduled payments that the share covers in full. They become paid. */
  settledPayments: Payment[];
  /** A scheduled payment that the share covers in part, with the amount that stays scheduled. */
  reducedPayment: { payment: Payment; amountMinor: number } | null;
  /** The part of the share that needs a new payment record. */
  newPaymentMinor: number;
}

/** Returns the same key for names that differ only in letter case, spacing or Unicode form. */
export function getSupplierKey(name: string): string {
  // The iOS keyboard types a curly apostrophe where Android's types a straight one.
  return name.normalize('NFKC').replace(/\s/g, '').replace(/[‘’]/g, "'").toUpperCase();
}

/** Groups the items that have an actual and a balance. The supplier who is owed most comes first. */
export function calculateSupplierBalances<Item extends SupplierItem>(
  items: readonly Item[],
  getPayments: (item: Item) => readonly DatedPayment[],
): SupplierBalance<Item>[] {
  const suppliersByKey = new Map<string, SupplierBalance<Item>>();
  for (const item of items.filter(hasItemActual)) {
    const owedMinor = calculateItemForecast(item, getPayments(item)).outstandingMinor;
    if (owedMinor === 0) continue;
    const key = getSupplierKey(item.supplier);
    let supplier = suppliersByKey.get(key);
    if (!supplier) {
      supplier = { key, name: item.supplier.trim(), owedMinor: 0, payableMinor: 0, balances: [] };
      suppliersByKey.set(key, supplier);
    }
    supplier.owedMinor += owedMinor;
    supplier.payableMinor += Math.max(owedMinor, 0);
    supplier.balances.push({ item, owedMinor });
  }
  return Array.from(suppliersByKey.values()).sort((first, second) => second.owedMinor - first.owedMinor);
}

/** Applies `amountMinor` to scheduled payments first, earliest first, so that none can be paid a second time. */
function buildShare<Item, Payment extends DatedPayment>(
  { item, owedMinor }: ItemBalance<Item>,
  amountMinor: number,
  payments: readonly Payment[],
): PaymentShare<Item, Payment> {
  const share: PaymentShare<Item, Payment> = {
    item,
    amountMinor,
    remainingMinor: owedMinor - amountMinor,
    settledPayments: [],
    reducedPayment: null,
    newPaymentMinor: amountMinor,
  };
  const scheduledPayments = payments.filter(
    ({ kind, status }) => kind === 'payment' && status === 'scheduled',
  );
  for (const payment of scheduledPayments.sort(comparePaymentDates)) {
    if (share.newPaymentMinor === 0) break;
    if (payment.amountMinor > share.newPaymentMinor) {
      share.reducedPayment = { payment, amountMinor: payment.amountMinor - share.newPaymentMinor };
      break;
    }
    share.settledPayments.push(payment);
    share.newPaymentMinor -= payment.amountMinor;
  }
  return share;
}

/** Splits `amountMinor` over the supplier's items in proportion to their positive balances. */
export function splitSupplierPayment<Item, Payment extends DatedPayment>(
  supplier: SupplierBalance<Item>,
  amountMinor: number,
  getPayments: (item: Item) => readonly Payment[],
): PaymentShare<Item, Payment>[] {
  if (amountMinor > supplier.payableMinor) {
    throw new RangeError(`amountMinor must not exceed ${supplier.payableMinor}, received ${amountMinor}`);
  }
  const balances = supplier.balances.filter(({ owedMinor }) => owedMinor > 0);
  const weights = balances.map(({ owedMinor }) => owedMinor);
  const shareAmounts = allocateAmount(amountMinor, weights);
  return balances.map((balance, index) =>
    buildShare(balance, shareAmounts[index] ?? 0, getPayments(balance.item)),
  );
}
