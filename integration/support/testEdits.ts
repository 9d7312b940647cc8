import { randomUUID } from 'node:crypto';

import type { TestEdit } from './testAccount';

type Fields = TestEdit['fields'];

// Records are listed in the order in which a test builds them.
let nextSortIndex = 0;

function buildCreateEdit(entity: string, fields: Fields): TestEdit {
  return {
    entity,
    operation: 'create',
    recordId: randomUUID(),
    fields: { sortIndex: nextSortIndex++, ...fields },
  };
}

export function buildHomeEdit(fields: Fields = {}) {
  return buildCreateEdit('home', { name: 'Maple Street', createdAt: new Date().toISOString(), ...fields });
}

export function buildProjectEdit(home: TestEdit, fields: Fields = {}) {
  return buildCreateEdit('project', {
    homeId: home.recordId,
    name: 'Kitchen',
    startDate: null,
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

export function buildItemEdit(project: TestEdit, fields: Fields = {}) {
  return buildCreateEdit('item', {
    projectId: project.recordId,
    kind: 'task',
    title: 'Install cabinets',
    notes: '',
    budgetMinor: 0,
    actualMinor: null,
    quantity: null,
    unitPriceMinor: null,
    status: 'todo',
    dueAt: null,
    reminderOffsetMin: null,
    ...fields,
  });
}

export function buildChecklistEntryEdit(item: TestEdit, fields: Fields = {}) {
  return buildCreateEdit('checklistEntry', {
    itemId: item.recordId,
    text: 'Measure',
    done: false,
    ...fields,
  });
}

export function buildUpdateEdit({ entity, recordId }: TestEdit, fields: Fields): TestEdit {
  return { entity, operation: 'update', recordId, fields };
}
