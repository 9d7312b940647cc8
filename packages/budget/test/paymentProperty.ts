import fc from 'fast-check';

import { listScheduledPayments, sumPayments, type BudgetItem, type DatedPayment } from '../src';

const RUN_OPTIONS = { seed: 1, numRuns: 1000 };

const amounts = fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 10_000_000 }));
const items = fc.record({
  kind: fc.constantFrom('task', 'material'),
  status: fc.constantFrom('todo', 'done'),
  budgetMinor: amounts,
  actualMinor: fc.option(amounts),
  quantity: fc.option(fc.nat(9)),
  unitPriceMinor: fc.option(amounts),
});
const paymentLists = fc
  .array(
    fc.record({
      kind: fc.constantFrom('payment', 'payment', 'refund'),
      status: fc.constantFrom('paid', 'scheduled'),
      amountMinor: amounts,
      date: fc.constantFrom('2027-01-01', '2027-02-01', '2027-03-01'),
    }),
    { maxLength: 6 },
  )
  .filter((payments) => sumPayments(payments) >= sumPayments(listScheduledPayments(payments)));

/** Runs `predicate` on generated items whose refunds do not exceed their paid payments. */
export function assertPaymentProperty(
  predicate: (item: BudgetItem, payments: DatedPayment[], amountMinor: number) => void,
): void {
  fc.assert(fc.property(items, paymentLists, amounts, predicate), RUN_OPTIONS);
}
