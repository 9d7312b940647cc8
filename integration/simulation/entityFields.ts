import fc from 'fast-check';

import type { Entity } from '../../apps/mobile/lib/store/entities';

const text = fc.nat(9_999).map((number) => `Text ${number} é😀`);
const amount = fc.nat(100_000);
const timestamp = fc.nat(1_000).map((hours) => new Date(Date.UTC(2027, 0, 1, hours)).toISOString());
const sortIndex = fc.nat(3);
const kind = fc.constantFrom('task', 'material');

/** Generators for every field of an entity except its parent id. A new entity needs only an entry here. */
export const FIELD_ARBITRARIES: Record<Entity, Record<string, fc.Arbitrary<unknown>>> = {
  home: { name: text, sortIndex, createdAt: timestamp },
  project: {
    name: text,
    startDate: fc.option(timestamp.map((value) => value.slice(0, 10))),
    sortIndex,
    createdAt: timestamp,
  },
  item: {
    kind,
    title: text,
    notes: text,
    budgetMinor: amount,
    actualMinor: fc.option(amount),
    quantity: fc.option(fc.nat(9_999).map((thousandths) => thousandths / 1_000)),
    unitPriceMinor: fc.option(amount),
    status: fc.constantFrom('todo', 'in_progress', 'done'),
    dueAt: fc.option(timestamp),
    reminderOffsetMin: fc.constantFrom(null, 0, 60, 1_440, 10_080),
    sortIndex,
  },
  checklistEntry: { text, done: fc.boolean(), sortIndex },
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
