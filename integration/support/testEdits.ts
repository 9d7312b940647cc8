import { randomUUID } from 'node:crypto';

import type { TestEdit } from './testAccount';

type Fields = TestEdit['fields'];

// Records are listed in the order in which a test builds them.
let nextSortIndex = 0;
let lastCreationTime = 0;

function buildCreateEdit(entity: string, fields: Fields): TestEdit {
  return { entity, operation: 'create', recordId: randomUUID(), fields };
}

function buildOrderedEdit(entity: string, fields: Fields): TestEdit {
  return buildCreateEdit(entity, { sortIndex: nextSortIndex++, ...fields });
}

function buildItemChildEdit(entity: string, item: TestEdit, fields: Fields): TestEdit {
  lastCreationTime = Math.max(Date.now(), lastCreationTime + 1);
  const createdAt = new Date(lastCreationTime).toISOString();
  return buildCreateEdit(entity, { itemId: item.recordId, createdAt, ...fields });
}

export function buildHomeEdit(fields: Fields = {}) {
  return buildOrderedEdit('home', {
    name: 'Maple Street',
    spendingLimitMinor: null,
    contingencyPercent: null,
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

export function buildProjectEdit(home: TestEdit, fields: Fields = {}) {
  return buildOrderedEdit('project', {
    homeId: home.recordId,
    name: 'Kitchen',
    startDate: null,
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

export function buildItemEdit(project: TestEdit, fields: Fields = {}) {
  return buildOrderedEdit('item', {
    projectId: project.recordId,
    kind: 'task',
    title: 'Install cabinets',
    notes: '',
    supplier: '',
    budgetMinor: 0,
    actualMinor: null,
    quantity: null,
    unit: '',
    unitPriceMinor: null,
    status: 'todo',
    dueAt: null,
    reminderOffsetMin: null,
    ...fields,
  });
}

export function buildChecklistEntryEdit(item: TestEdit, fields: Fields = {}) {
  return buildOrderedEdit('checklistEntry', {
    itemId: item.recordId,
    text: 'Measure',
    done: false,
    ...fields,
  });
}

export function buildPaymentEdit(item: TestEdit, fields: Fields = {}) {
  return buildItemChildEdit('payment', item, {
    kind: 'payment',
    amountMinor: 10_000,
    date: '2027-01-04',
    status: 'paid',
    note: '',
    ...fields,
  });
}

export function buildQuoteEdit(item: TestEdit, fields: Fields = {}) {
  return buildItemChildEdit('quote', item, {
    supplier: 'Bright Electric',
    amountMinor: 10_000,
    phone: '',
    note: '',
    acceptedAt: null,
    ...fields,
  });
}

export function buildPriceChangeEdit(item: TestEdit, fields: Fields = {}) {
  return buildItemChildEdit('priceChange', item, {
    kind: 'adjustment',
    previousMinor: 10_000,
    amountMinor: 12_000,
    reason: '',
    ...fields,
  });
}

export function buildPhotoEdit(item: TestEdit, fields: Fields = {}) {
  return buildItemChildEdit('photo', item, { kind: 'receipt', width: 1_200, height: 1_600, ...fields });
}

export function buildUpdateEdit({ entity, recordId }: TestEdit, fields: Fields): TestEdit {
  return { entity, operation: 'update', recordId, fields };
}

/** Supplies the optional properties that `edit` lacks. */
export function completeEdit(edit: TestEdit): Required<TestEdit> {
  return { id: randomUUID(), currency: 'USD', updatedAt: new Date().toISOString(), ...edit };
}
