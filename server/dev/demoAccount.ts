import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { signUp } from '../src/auth/credentials';
import { users } from '../src/db/accounts';
import type { Database } from '../src/db/client';
import { pushEdits } from '../src/sync/push';
import type { Edit } from '../src/sync/schemas';
import { DEMO_HOMES, type DemoHome, type DemoItem, type DemoProject } from './demoHomes';

export const DEMO_CREDENTIALS = { email: 'demo@example.com', password: 'lintel-demo' };
const DEMO_CURRENCY = 'USD';
const DUE_HOUR = 9;

function formatOffsetDate(dayOffset: number | undefined): string | null {
  if (dayOffset === undefined) return null;
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, DUE_HOUR).toISOString();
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

function buildItemEdits(item: DemoItem, sortIndex: number, projectId: string): Edit[] {
  const { checklist = [], dueDayOffset, ...fields } = item;
  const itemEdit = buildCreateEdit('item', {
    projectId,
    sortIndex,
    notes: '',
    actualMinor: null,
    quantity: null,
    unitPriceMinor: null,
    status: 'todo',
    dueAt: formatOffsetDate(dueDayOffset),
    reminderOffsetMin: null,
    ...fields,
  });
  const entryEdits = checklist.map((entry, index) =>
    buildCreateEdit('checklistEntry', { ...entry, itemId: itemEdit.recordId, sortIndex: index }),
  );
  return [itemEdit, ...entryEdits];
}

function buildProjectEdits(project: DemoProject, sortIndex: number, homeId: string): Edit[] {
  const projectEdit = buildCreateEdit('project', {
    homeId,
    sortIndex,
    name: project.name,
    startDate: formatOffsetDate(project.startDayOffset)?.slice(0, 'YYYY-MM-DD'.length) ?? null,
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
