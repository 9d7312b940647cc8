import type { ChecklistEntry } from '../src/checklistCell';
import type { ExportItem, ExportPayment, ExportSource } from '../src/export/exportSource';

type TestItem = ExportItem & { payments: ExportPayment[]; entries: ChecklistEntry[] };

export const USD = { currency: 'USD', locale: 'en-US' };

export function buildItem(fields: Partial<TestItem> = {}): TestItem {
  return {
    id: crypto.randomUUID(),
    kind: 'task',
    status: 'todo',
    title: 'Wiring',
    notes: '',
    supplier: '',
    unit: '',
    budgetMinor: 0,
    actualMinor: null,
    quantity: null,
    unitPriceMinor: null,
    dueAt: null,
    reminderOffsetMin: null,
    payments: [],
    entries: [],
    ...fields,
  };
}

export function buildPayment(amountMinor: number, fields: Partial<ExportPayment> = {}): ExportPayment {
  const createdAt = '2027-01-01T00:00:00.000Z';
  return { kind: 'payment', status: 'paid', date: '2027-01-04', note: '', amountMinor, createdAt, ...fields };
}

/** Returns the home "Main house" with `items` in its project "Kitchen". */
export function buildSource(items: TestItem[], fields: Partial<ExportSource> = {}): ExportSource {
  return {
    scope: 'home',
    home: { name: 'Main house', spendingLimitMinor: null, contingencyPercent: null },
    projects: [{ name: 'Kitchen', startDate: null, items }],
    getPayments: (item) => (item as TestItem).payments,
    getEntries: (item) => (item as TestItem).entries,
    ...fields,
  };
}
