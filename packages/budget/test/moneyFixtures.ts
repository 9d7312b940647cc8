import fc from 'fast-check';

import { MAX_AMOUNT_MINOR, reduceScheduledPayments, type RecordedPayment, type SupplierItem } from '../src';

type TestItem = SupplierItem & { payments: RecordedPayment[]; entries: { done: boolean }[] };

export const RUN_OPTIONS = { seed: 1, numRuns: 300 };

export function buildItem(overrides: Partial<TestItem> = {}): TestItem {
  return {
    kind: 'task',
    status: 'todo',
    budgetMinor: 0,
    actualMinor: null,
    quantity: null,
    unitPriceMinor: null,
    supplier: '',
    payments: [],
    entries: [],
    ...overrides,
  };
}

export function buildPayment(amountMinor: number, overrides: Partial<RecordedPayment> = {}): RecordedPayment {
  return {
    kind: 'payment',
    status: 'paid',
    amountMinor,
    date: '2027-01-15',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function getPayments(item: TestItem): RecordedPayment[] {
  return item.payments;
}

export function buildRefund(amountMinor: number, overrides: Partial<RecordedPayment> = {}): RecordedPayment {
  return buildPayment(amountMinor, { kind: 'refund', ...overrides });
}

export function applyScheduleReduction(
  payments: RecordedPayment[],
  reductionMinor: number,
): RecordedPayment[] {
  const reductions = reduceScheduledPayments(payments, reductionMinor);
  return payments.map((payment) => {
    const reduction = reductions.find((candidate) => candidate.payment === payment);
    return reduction ? { ...payment, amountMinor: reduction.remainingMinor } : payment;
  });
}

export const amounts = fc.oneof(fc.nat(5), fc.nat(MAX_AMOUNT_MINOR));

const payments = fc
  .record({
    amountMinor: amounts,
    kind: fc.constantFrom('payment', 'payment', 'refund'),
    status: fc.constantFrom('paid', 'scheduled'),
    date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-31', '2028-01-01'),
  })
  .map((fields) => buildPayment(fields.amountMinor, fields));

export const items = fc
  .record({
    kind: fc.constantFrom('task', 'material'),
    status: fc.constantFrom('todo', 'in_progress', 'done'),
    budgetMinor: amounts,
    actualMinor: fc.option(amounts),
    supplier: fc.constantFrom('', 'Volt', 'VOLT ', 'Tile Barn'),
    payments: fc.array(payments, { maxLength: 4 }),
  })
  .map(buildItem);

export const itemLists = fc.array(items, { maxLength: 40, size: 'max' });
