import fc from 'fast-check';

import type { Entity } from '../../apps/mobile/lib/store/entities';

const text = fc.nat(9_999).map((number) => `Text ${number} é😀`);
const amount = fc.nat(100_000);
const timestamp = fc.nat(1_000).map((hours) => new Date(Date.UTC(2027, 0, 1, hours)).toISOString());
const date = timestamp.map((value) => value.slice(0, 10));
const dimension = fc.integer({ min: 1, max: 2_048 });
const sortIndex = fc.nat(3);
const kind = fc.constantFrom('task', 'material');

/** Generators for every field of an entity except its parent id. A new entity needs only an entry here. */
export const FIELD_ARBITRARIES: Record<Entity, Record<string, fc.Arbitrary<unknown>>> = {
  home: {
    name: text,
    spendingLimitMinor: fc.option(amount),
    contingencyPercent: fc.option(fc.nat(100)),
    sortIndex,
    createdAt: timestamp,
  },
  project: {
    name: text,
    startDate: fc.option(date),
    sortIndex,
    createdAt: timestamp,
  },
  item: {
    kind,
    title: text,
    notes: text,
    supplier: text,
    budgetMinor: amount,
    actualMinor: fc.option(amount),
    quantity: fc.option(fc.nat(9_999).map((thousandths) => thousandths / 1_000)),
    unit: text,
    unitPriceMinor: fc.option(amount),
    status: fc.constantFrom('todo', 'in_progress', 'done'),
    dueAt: fc.option(timestamp),
    reminderOffsetMin: fc.constantFrom(null, 0, 60, 1_440, 10_080),
    sortIndex,
  },
  checklistEntry: { text, done: fc.boolean(), sortIndex },
  payment: {
    kind: fc.constantFrom('payment', 'refund'),
    amountMinor: amount,
    date,
    status: fc.constantFrom('paid', 'scheduled'),
    note: text,
    createdAt: timestamp,
  },
  quote: {
    supplier: text,
    amountMinor: amount,
    phone: text,
    note: text,
    acceptedAt: fc.option(timestamp),
    createdAt: timestamp,
  },
  priceChange: {
    kind: fc.constantFrom('adjustment', 'return'),
    previousMinor: amount,
    amountMinor: amount,
    reason: text,
    createdAt: timestamp,
  },
  photo: {
    kind: fc.constantFrom('receipt', 'progress'),
    width: dimension,
    height: dimension,
    createdAt: timestamp,
  },
  chatThread: { createdAt: timestamp },
  chatMessage: {
    role: fc.constantFrom('user', 'assistant'),
    text,
    suggestedTasks: fc.option(
      fc.array(fc.record({ title: text, kind, budgetMinor: amount }), { maxLength: 2 }),
    ),
    createdAt: timestamp,
  },
};
