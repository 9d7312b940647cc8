import type { z } from '@hono/zod-openapi';
import Big from 'big.js';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import {
  chatMessages,
  chatThreads,
  checklistEntries,
  homes,
  items,
  payments,
  photos,
  priceChanges,
  projects,
  quotes,
} from '../db/records';
import { MAX_AMOUNT_MINOR } from '../money/amount';
import {
  chatMessageFieldsSchema,
  chatThreadFieldsSchema,
  checklistEntryFieldsSchema,
  homeFieldsSchema,
  itemFieldsSchema,
  paymentFieldsSchema,
  photoFieldsSchema,
  priceChangeFieldsSchema,
  projectFieldsSchema,
  quoteFieldsSchema,
} from './fieldSchemas';

export const ENTITY_NAMES = [
  'home',
  'project',
  'item',
  'checklistEntry',
  'payment',
  'quote',
  'priceChange',
  'photo',
  'chatThread',
  'chatMessage',
] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];
export type Fields = Record<string, unknown>;

interface EntityDefinition {
  /** The name of the record's schema in the OpenAPI file. */
  componentName: string;
  /** The entity's name in messages that the user sees. */
  label: string;
  /** Has a column for each key of `fieldsSchema`. */
  table: PgTable & Record<'ownerId' | 'id' | 'revision' | 'deletedAt', PgColumn>;
  fieldsSchema: z.ZodObject;
  /** Defaults of the fields that a `create` from an earlier app version lacks. They apply to new records only. */
  addedFieldDefaults?: Fields;
  parent?: { entity: EntityName; field: string };
  /** Fields in minor units, which are rescaled when the currency's exponent changes. */
  moneyFields?: readonly string[];
  /** For each field that holds a list of objects, the money fields of those objects. */
  nestedMoneyFields?: Record<string, readonly string[]>;
  /** Checks rules that span several fields, on the record as an edit would leave it. */
  findRecordError?: (fields: Fields) => string | undefined;
}

function findItemError({ quantity, unitPriceMinor }: Fields): string | undefined {
  if (typeof quantity !== 'number' || typeof unitPriceMinor !== 'number') return undefined;
  const costMinor = Big(quantity).times(unitPriceMinor).round(0, Big.roundHalfUp);
  return costMinor.gt(MAX_AMOUNT_MINOR)
    ? `quantity × unitPriceMinor: must be at most ${MAX_AMOUNT_MINOR}`
    : undefined;
}

export const ENTITIES: Record<EntityName, EntityDefinition> = {
  home: {
    componentName: 'Home',
    label: 'home',
    table: homes,
    fieldsSchema: homeFieldsSchema,
    addedFieldDefaults: { spendingLimitMinor: null, contingencyPercent: null },
    moneyFields: ['spendingLimitMinor'],
  },
  project: {
    componentName: 'Project',
    label: 'project',
    table: projects,
    fieldsSchema: projectFieldsSchema,
    parent: { entity: 'home', field: 'homeId' },
  },
  item: {
    componentName: 'Item',
    label: 'item',
    table: items,
    fieldsSchema: itemFieldsSchema,
    addedFieldDefaults: { supplier: '', unit: '' },
    parent: { entity: 'project', field: 'projectId' },
    moneyFields: ['budgetMinor', 'actualMinor', 'unitPriceMinor'],
    findRecordError: findItemError,
  },
  checklistEntry: {
    componentName: 'ChecklistEntry',
    label: 'checklist entry',
    table: checklistEntries,
    fieldsSchema: checklistEntryFieldsSchema,
    parent: { entity: 'item', field: 'itemId' },
  },
  payment: {
    componentName: 'Payment',
    label: 'payment',
    table: payments,
    fieldsSchema: paymentFieldsSchema,
    parent: { entity: 'item', field: 'itemId' },
    moneyFields: ['amountMinor'],
  },
  quote: {
    componentName: 'Quote',
    label: 'quote',
    table: quotes,
    fieldsSchema: quoteFieldsSchema,
    parent: { entity: 'item', field: 'itemId' },
    moneyFields: ['amountMinor'],
  },
  priceChange: {
    componentName: 'PriceChange',
    label: 'price change',
    table: priceChanges,
    fieldsSchema: priceChangeFieldsSchema,
    addedFieldDefaults: { kind: 'adjustment' },
    parent: { entity: 'item', field: 'itemId' },
    moneyFields: ['previousMinor', 'amountMinor'],
  },
  photo: {
    componentName: 'Photo',
    label: 'photo',
    table: photos,
    fieldsSchema: photoFieldsSchema,
    parent: { entity: 'item', field: 'itemId' },
  },
  chatThread: {
    componentName: 'ChatThread',
    label: 'chat',
    table: chatThreads,
    fieldsSchema: chatThreadFieldsSchema,
    parent: { entity: 'project', field: 'projectId' },
  },
  chatMessage: {
    componentName: 'ChatMessage',
    label: 'message',
    table: chatMessages,
    fieldsSchema: chatMessageFieldsSchema,
    parent: { entity: 'chatThread', field: 'threadId' },
    nestedMoneyFields: { suggestedTasks: ['budgetMinor'] },
  },
};

/** Builds an object with one value under each entity name. */
export function mapEntities<Value>(createValue: (entity: EntityName) => Value): Record<EntityName, Value> {
  const entries = ENTITY_NAMES.map((entity) => [entity, createValue(entity)]);
  return Object.fromEntries(entries) as Record<EntityName, Value>;
}

/** Returns the parent record that `fields` points to, if it points to one. */
export function getParentReference(
  entity: EntityName,
  fields: Fields,
): { entity: EntityName; id: string } | undefined {
  const { parent } = ENTITIES[entity];
  if (!parent) return undefined;
  const id = fields[parent.field];
  return typeof id === 'string' ? { entity: parent.entity, id } : undefined;
}
