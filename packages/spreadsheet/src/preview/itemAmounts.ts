import {
  calculateExpectedCost,
  calculateLineTotal,
  MAX_AMOUNT_MINOR,
  QUANTITY_DECIMAL_PLACES,
  type BudgetItem,
  type ItemKind,
  type ItemStatus,
} from '@lintel/budget';
import type Big from 'big.js';

import { NO_PATTERN, PAID_PATTERN, YES_PATTERN } from '../vocabulary/cellPhrases';
import { normalizePhrase } from '../vocabulary/phrases';
import type { NumberRole } from './columnFormats';
import { isBlankValue } from './numberCell';
import type { RowReader, SheetLayout } from './rowReader';
import type { ImportedPayment, TotalRole } from './types';

/** A row's own cells in signed, unrounded minor units, which is what the sheet's formulas sum. 0 if blank. */
export type StatedAmounts = Record<TotalRole, number>;

/** Signed and unrounded, with amounts in minor units. Null where the cell is blank or unreadable. */
type ExactValues = Record<NumberRole, Big | null>;

interface ItemState {
  statedKind: ItemKind | null;
  status: ItemStatus;
}

interface ItemAmounts {
  costs: BudgetItem;
  payments: ImportedPayment[];
  paidDate: string | null;
  statedAmounts: StatedAmounts;
}

/** Reads a paid column that holds ticks or yes and no instead of amounts. */
function readPaidFlag(reader: RowReader): boolean | null {
  const text = String(reader.getCell('paid'));
  if (text === '' || /\d/.test(text)) return null;
  if (YES_PATTERN.test(normalizePhrase(text))) return true;
  return NO_PATTERN.test(normalizePhrase(text)) ? false : null;
}

function buildPayments(item: BudgetItem, paidMinor: number | null, date: string | null): ImportedPayment[] {
  if (paidMinor === null) return [];
  const costMinor = calculateExpectedCost(item);
  // A bought material without payment records counts as paid in full.
  if (item.kind === 'material' && item.status === 'done') {
    if (paidMinor === costMinor && date === null) return [];
    if (paidMinor === 0 && costMinor > 0)
      return [{ kind: 'payment', status: 'scheduled', amountMinor: costMinor, date }];
  }
  return paidMinor > 0 ? [{ kind: 'payment', status: 'paid', amountMinor: paidMinor, date }] : [];
}

function buildCosts(
  reader: RowReader,
  exact: ExactValues,
  { statedKind, status }: ItemState,
  isExport: boolean,
): BudgetItem {
  const quantity = reader.roundValue('quantity', exact.quantity, QUANTITY_DECIMAL_PLACES);
  let unitPriceMinor = reader.roundValue('unitPrice', exact.unitPrice);
  if (calculateLineTotal(quantity ?? 0, unitPriceMinor ?? 0) > MAX_AMOUNT_MINOR) {
    unitPriceMinor = reader.reportIssue('unitPrice', 'too_large');
  }
  const kind = statedKind ?? (quantity === null && unitPriceMinor === null ? 'task' : 'material');
  const budgetMinor =
    reader.roundValue('budget', exact.budget) ??
    reader.roundValue('unitBudget', exact.unitBudget?.times(exact.quantity ?? 1) ?? null) ??
    0;

  let actualMinor = reader.roundValue('actual', exact.actual);
  // In a typed sheet, 0 on an unfinished row means that the cost is not known yet.
  if (status !== 'done' && !isExport) {
    if (actualMinor === 0) actualMinor = null;
    if (exact.unitPrice?.eq(0)) unitPriceMinor = null;
  }
  if (exact.quantity && exact.unitPrice && quantity !== null && unitPriceMinor !== null) {
    const derivedMinor = kind === 'material' ? calculateLineTotal(quantity, unitPriceMinor) : null;
    if (isExport) {
      if (actualMinor === derivedMinor) actualMinor = null;
    } else if (actualMinor === null) {
      // The app derives no cost for a task, and a different one from a rounded unit price.
      const productMinor = reader.roundValue('unitPrice', exact.unitPrice.times(exact.quantity));
      if (productMinor !== derivedMinor) actualMinor = productMinor;
    }
  }
  return { kind, status, budgetMinor, actualMinor, quantity, unitPriceMinor };
}

export function readItemAmounts(
  reader: RowReader,
  state: ItemState,
  { isExport, isExpenseLog, columnIndexes }: SheetLayout,
): ItemAmounts {
  const paidFlag = readPaidFlag(reader);
  const exact: ExactValues = {
    quantity: reader.readSignedNumber('quantity'),
    unitPrice: reader.readExactAmount('unitPrice'),
    unitBudget: reader.readExactAmount('unitBudget'),
    budget: reader.readExactAmount('budget'),
    actual: reader.readExactAmount('actual'),
    paid: paidFlag === null ? reader.readExactAmount('paid') : null,
  };
  const costs = buildCosts(reader, exact, state, isExport);

  const paidDate = reader.readDate('paidDate');
  const statusCell = reader.getCell('status');
  // An expense log also dates its open invoices, which have a status such as "Unpaid" or "Pending".
  const isMarkedPaid = isExpenseLog
    ? isBlankValue(statusCell) || state.status !== 'todo'
    : paidDate !== null || PAID_PATTERN.test(normalizePhrase(String(statusCell)));
  const isPaidInFull = paidFlag ?? (isMarkedPaid && columnIndexes.paid === undefined ? true : null);
  let paidMinor = reader.roundValue('paid', exact.paid);
  if (isPaidInFull !== null) paidMinor = isPaidInFull ? calculateExpectedCost(costs) : 0;
  const payments = buildPayments(costs, paidMinor, paidDate);
  if (paidDate !== null && payments.length === 0)
    reader.addNoteLine(String(reader.getCell('paidDate')), columnIndexes.paidDate);
  return {
    costs,
    payments,
    paidDate: payments.length > 0 ? paidDate : null,
    statedAmounts: {
      budget: exact.budget?.toNumber() ?? 0,
      actual: exact.actual?.toNumber() ?? 0,
      paid: exact.paid?.toNumber() ?? 0,
    },
  };
}
