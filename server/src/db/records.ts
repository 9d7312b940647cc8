import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import pg from 'pg';
import { createUserIdColumn } from './accounts';

const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ) as (value: string) => Date;

/**
 * A `timestamptz` that is an ISO string in code, as it is in the API. Drizzle's own timestamp
 * column reads years below 100 as 19xx or 20xx, so this one uses the parser of `pg`.
 */
const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => parseTimestamp(value).toISOString(),
});

/** Exported for drizzle-kit, which generates migrations from this directory's exports. */
export const revisionSequence = pgSequence('record_revision');
export const NEXT_REVISION = sql`nextval('record_revision')`;

function createRecordColumns() {
  return {
    ownerId: createUserIdColumn('owner_id'),
    id: uuid('id').notNull(),
    revision: bigint('revision', { mode: 'number' }).notNull().default(NEXT_REVISION),
    /** For each field, the `updatedAt` of the edit that set it, in epoch milliseconds. */
    fieldTimestamps: jsonb('field_timestamps').$type<Record<string, number>>().notNull(),
    updatedAt: isoTimestamp('updated_at').notNull(),
    deletedAt: isoTimestamp('deleted_at'),
  };
}

/**
 * Devices choose the ids, so every key includes the owner: an id means nothing in another account.
 *
 * Parent ids have no foreign key. A push checks them under the owner's lock, and rows are erased
 * only with their account. PostgreSQL can plan such a key's check on the revision index, which
 * scans the account's parents once for each inserted child.
 */
function createRecordKeys(table: Record<'ownerId' | 'id' | 'revision', ExtraConfigColumn>) {
  return [primaryKey({ columns: [table.ownerId, table.id] }), index().on(table.ownerId, table.revision)];
}

export const homes = pgTable(
  'homes',
  {
    ...createRecordColumns(),
    name: text('name').notNull(),
    spendingLimitMinor: integer('spending_limit_minor'),
    contingencyPercent: integer('contingency_percent'),
    createdAt: isoTimestamp('created_at').notNull(),
    sortIndex: doublePrecision('sort_index').notNull(),
  },
  createRecordKeys,
);

export const projects = pgTable(
  'projects',
  {
    ...createRecordColumns(),
    homeId: uuid('home_id').notNull(),
    name: text('name').notNull(),
    startDate: date('start_date'),
    sortIndex: doublePrecision('sort_index').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  createRecordKeys,
);

export const items = pgTable(
  'items',
  {
    ...createRecordColumns(),
    projectId: uuid('project_id').notNull(),
    kind: text('kind').notNull(),
    title: text('title').notNull(),
    notes: text('notes').notNull(),
    supplier: text('supplier').notNull().default(''),
    budgetMinor: integer('budget_minor').notNull(),
    actualMinor: integer('actual_minor'),
    quantity: doublePrecision('quantity'),
    unit: text('unit').notNull().default(''),
    unitPriceMinor: integer('unit_price_minor'),
    status: text('status').notNull(),
    dueAt: isoTimestamp('due_at'),
    reminderOffsetMin: integer('reminder_offset_min'),
    sortIndex: doublePrecision('sort_index').notNull(),
  },
  createRecordKeys,
);

export const checklistEntries = pgTable(
  'checklist_entries',
  {
    ...createRecordColumns(),
    itemId: uuid('item_id').notNull(),
    text: text('text').notNull(),
    done: boolean('done').notNull(),
    sortIndex: doublePrecision('sort_index').notNull(),
  },
  createRecordKeys,
);

export const payments = pgTable(
  'payments',
  {
    ...createRecordColumns(),
    itemId: uuid('item_id').notNull(),
    kind: text('kind').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    date: date('date').notNull(),
    status: text('status').notNull(),
    note: text('note').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  createRecordKeys,
);

export const quotes = pgTable(
  'quotes',
  {
    ...createRecordColumns(),
    itemId: uuid('item_id').notNull(),
    supplier: text('supplier').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    phone: text('phone').notNull(),
    note: text('note').notNull(),
    acceptedAt: isoTimestamp('accepted_at'),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  createRecordKeys,
);

export const priceChanges = pgTable(
  'price_changes',
  {
    ...createRecordColumns(),
    itemId: uuid('item_id').notNull(),
    kind: text('kind').notNull().default('adjustment'),
    previousMinor: integer('previous_minor').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    reason: text('reason').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  createRecordKeys,
);

export const photos = pgTable(
  'photos',
  {
    ...createRecordColumns(),
    itemId: uuid('item_id').notNull(),
    kind: text('kind').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  createRecordKeys,
);

export const chatThreads = pgTable(
  'chat_threads',
  {
    ...createRecordColumns(),
    projectId: uuid('project_id'),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  createRecordKeys,
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...createRecordColumns(),
    threadId: uuid('thread_id').notNull(),
    role: text('role').notNull(),
    text: text('text').notNull(),
    suggestedTasks: jsonb('suggested_tasks'),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  createRecordKeys,
);

/** A summary of an account's records, so that a pull skips unchanged tables and a push counts no rows. */
export const syncStates = pgTable('sync_states', {
  ownerId: createUserIdColumn('owner_id').primaryKey(),
  recordCount: integer('record_count').notNull(),
  /** The highest revision of each entity, by entity name. */
  latestRevisions: jsonb('latest_revisions').$type<Record<string, number>>().notNull(),
});

/** The edits that have been applied, so that a resend after a lost response changes nothing. */
export const acceptedEdits = pgTable(
  'accepted_edits',
  { ownerId: createUserIdColumn('owner_id'), id: uuid('id').notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
