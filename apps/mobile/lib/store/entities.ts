import type { SyncPage } from '../api/generated/client';

export type Entity = keyof SyncPage['records'];
export type RecordOf<E extends Entity> = SyncPage['records'][E][number];
export type AnyRecord = RecordOf<Entity>;

/** The fields of a record that an edit supplies. */
export type FieldsOf<E extends Entity> = Omit<RecordOf<E>, 'id' | 'ownerId' | 'updatedAt' | 'deletedAt'>;

/** The entities that the user can put in an order. */
export type OrderedEntity = 'home' | 'project' | 'item' | 'checklistEntry';

interface EntityDefinition<E extends Entity> {
  parent: { entity: Entity; field: keyof RecordOf<E> & string } | null;
  sortField: keyof RecordOf<E> & string;
}

export const ENTITY_DEFINITIONS: { [E in Entity]: EntityDefinition<E> } = {
  home: { parent: null, sortField: 'sortIndex' },
  project: { parent: { entity: 'home', field: 'homeId' }, sortField: 'sortIndex' },
  item: { parent: { entity: 'project', field: 'projectId' }, sortField: 'sortIndex' },
  checklistEntry: { parent: { entity: 'item', field: 'itemId' }, sortField: 'sortIndex' },
  payment: { parent: { entity: 'item', field: 'itemId' }, sortField: 'createdAt' },
  quote: { parent: { entity: 'item', field: 'itemId' }, sortField: 'createdAt' },
  priceChange: { parent: { entity: 'item', field: 'itemId' }, sortField: 'createdAt' },
  photo: { parent: { entity: 'item', field: 'itemId' }, sortField: 'createdAt' },
  chatThread: { parent: { entity: 'project', field: 'projectId' }, sortField: 'createdAt' },
  chatMessage: { parent: { entity: 'chatThread', field: 'threadId' }, sortField: 'createdAt' },
};

export const ENTITIES = Object.keys(ENTITY_DEFINITIONS) as Entity[];

export function mapEntities<Value>(getValue: (entity: Entity) => Value): Record<Entity, Value> {
  return Object.fromEntries(ENTITIES.map((entity) => [entity, getValue(entity)])) as Record<Entity, Value>;
}

/** Returns the parent id in a record or in an edit's fields, or null when there is none. */
export function getParentId(entity: Entity, fields: object): string | null {
  const { parent } = ENTITY_DEFINITIONS[entity];
  return parent && ((fields as Record<string, string | null>)[parent.field] ?? null);
}

/** Orders siblings. The id breaks ties, so that every device shows the same order. */
export function compareRecords(entity: Entity, first: AnyRecord, second: AnyRecord): number {
  // The cast names a key that every record has, since TypeScript cannot relate `entity` to the records.
  const field = ENTITY_DEFINITIONS[entity].sortField as 'id';
  const key = first[field] === second[field] ? 'id' : field;
  return first[key] < second[key] ? -1 : 1;
}
