import type { RejectedEdit } from '../api/generated/client';
import type { Entity, FieldsOf, OrderedEntity } from './entities';

/** A change to one record, before the queue gives it an id and a time. */
export interface EditDraft {
  entity: Entity;
  operation: 'create' | 'update';
  recordId: string;
  fields: Readonly<Record<string, unknown>>;
  /** Backdates the edit, so that it loses to later edits from other devices. Defaults to the current time. */
  updatedAt?: string;
}

export interface Rejection extends Omit<RejectedEdit, 'id'> {
  /** The account's currency at the time. Earlier versions did not store it. */
  accountCurrency?: string;
}

export interface QueuedEdit extends EditDraft {
  id: string;
  /** The currency of the amounts in `fields`. */
  currency: string;
  updatedAt: string;
  /** Why the server last refused this edit. */
  rejection?: Rejection;
}

export function buildCreateEdit<E extends Entity>(
  entity: E,
  recordId: string,
  fields: FieldsOf<E>,
): EditDraft {
  return { entity, operation: 'create', recordId, fields: { ...fields, deletedAt: null } };
}

/** Also sends `deletedAt: null`, so that the later of this edit and another device's delete wins. */
export function buildUpdateEdit<E extends Entity>(
  entity: E,
  recordId: string,
  fields: Partial<FieldsOf<E>>,
): EditDraft {
  return { entity, operation: 'update', recordId, fields: { ...fields, deletedAt: null } };
}

/** Unlike other updates, a reorder does not bring back a record that another device deleted. */
export function buildReorderEdit(entity: OrderedEntity, recordId: string, sortIndex: number): EditDraft {
  return { entity, operation: 'update', recordId, fields: { sortIndex } };
}

export function buildDeleteEdit(entity: Entity, recordId: string, deletedAt: string): EditDraft {
  return { entity, operation: 'update', recordId, fields: { deletedAt } };
}
