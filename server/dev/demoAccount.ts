import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { signUp } from '../src/auth/credentials';
import { users } from '../src/db/accounts';
import type { Database } from '../src/db/client';
import { pushEdits } from '../src/sync/push';
import type { Edit } from '../src/sync/schemas';
import { DEMO_HOMES, type DemoHome, type DemoItem, type DemoPayment, type DemoProject } from './demoHomes';

export const DEMO_CREDENTIALS = { email: 'demo@example.com', password: 'lintel-demo' };
const DEMO_CURRENCY = 'USD';
const DUE_HOUR = 9;

function formatDueTimestamp(dayOffset: number | undefined): string | null {
  if (dayOffset === undefined) return null;
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, DUE_HOUR).toISOString();
}

function formatOffsetDate(dayOffset: number): string {
  const today = new Date();
  const date = new Date(Date.UTC(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset));
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Payments and quotes are sorted by `createdAt`, so it increases with `index`. */
function formatCreationTimestamp(index: number): string {
  return new Date(Date.now() + index).toISOString();
}

function buildCreateEdit(entity: Edit['entity'], fields: Edit['fields']): Edit {
  return {
    id: randomUUID(),
    entity,
    operation: 'create',
    recordId: randomUUID(),
    fields,
    currency: DEMO_CURRENCY,
    updatedAt: new Date().toISOString(),
  };
}

function buildPaymentEdit({ dayOffset, ...fields }: DemoPayment, index: number, itemId: string): Edit {
  return buildCreateEdit('payment', {
    ...fields,
    itemId,
    kind: 'payment',
    date: formatOffsetDate(dayOffset),
    status: dayOffset > 0 ? 'scheduled' : 'paid',
    createdAt: formatCreationTimestamp(index),
  });
}

function buildItemEdits(item: DemoItem, sortIndex: number, projectId: string): Edit[] {
  const { checklist = [], payments = [], quotes = [], dueDayOffset, ...fields } = item;
  const itemEdit = buildCreateEdit('item', {
    projectId,
    sortIndex,
    notes: '',
    actualMinor: null,
    quantity: null,
    unitPriceMinor: null,
    status: 'todo',
    dueAt: formatDueTimestamp(dueDayOffset),
    reminderOffsetMin: null,
    ...fields,
  });
  const entryEdits = checklist.map((entry, index) =>
    buildCreateEdit('checklistEntry', { ...entry, itemId: itemEdit.recordId, sortIndex: index }),
  );
  const paymentEdits = payments.map((payment, index) => buildPaymentEdit(payment, index, itemEdit.recordId));
  const quoteEdits = quotes.map((quote, index) =>
    buildCreateEdit('quote', {
      ...quote,
      itemId: itemEdit.recordId,
      acceptedAt: null,
      createdAt: formatCreationTimestamp(index),
    }),
  );
  return [itemEdit, ...entryEdits, ...paymentEdits, ...quoteEdits];
}

function buildProjectEdits(project: DemoProject, sortIndex: number, homeId: string): Edit[] {
  const projectEdit = buildCreateEdit('project', {
    homeId,
    sortIndex,
    name: project.name,
    startDate: project.startDayOffset === undefined ? null : formatOffsetDate(project.startDayOffset),
    createdAt: new Date().toISOString(),
  });
  const itemEdits = project.items.flatMap((item, index) => buildItemEdits(item, index, projectEdit.recordId));
  return [projectEdit, ...itemEdits];
}

function buildHomeEdits({ name, projects }: DemoHome, sortIndex: number): Edit[] {
  const homeEdit = buildCreateEdit('home', { name, sortIndex, createdAt: new Date().toISOString() });
  const projectEdits = projects.flatMap((project, index) =>
    buildProjectEdits(project, index, homeEdit.recordId),
  );
  return [homeEdit, ...projectEdits];
}

/** Creates the premium demo account, replacing an earlier one. */
export async function createDemoAccount(database: Database): Promise<void> {
  await database.delete(users).where(eq(users.email, DEMO_CREDENTIALS.email));
  const { user } = await signUp(database, { ...DEMO_CREDENTIALS, currency: DEMO_CURRENCY });
  await database.update(users).set({ premium: true }).where(eq(users.id, user.id));

  const rejectedEdits = await pushEdits(database, user.id, DEMO_HOMES.flatMap(buildHomeEdits));
  if (rejectedEdits.length > 0) throw new Error(`Demo edits were rejected: ${JSON.stringify(rejectedEdits)}`);
}
