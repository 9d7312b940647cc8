import { mapEntities, type Entity, type FieldsOf } from '../store/entities';

/** For each entity that a release extends, the defaults of its new fields. A new entity has `{}`. */
type SchemaChange = { [E in Entity]?: Partial<FieldsOf<E>> };

/** Append one entry for each release that adds a field or an entity. Never edit a released entry. */
export const SCHEMA_CHANGES: readonly SchemaChange[] = [
  {
    home: { spendingLimitMinor: null, contingencyPercent: null },
    item: { supplier: '', unit: '' },
    payment: {},
    quote: {},
    priceChange: {},
    photo: {},
  },
  { priceChange: { kind: 'adjustment' } },
];

/** Stored with each shard and with the cursor. Version 0 stored none. */
export const SCHEMA_VERSION = SCHEMA_CHANGES.length;

const ADDED_FIELD_DEFAULTS = mapEntities<object>((entity) =>
  Object.assign({}, ...SCHEMA_CHANGES.map((change) => change[entity])),
);

/** Completes a record, or the fields of a `create`, that an earlier schema version wrote. */
export function addMissingFields<Fields extends object>(entity: Entity, fields: Fields): Fields {
  return { ...ADDED_FIELD_DEFAULTS[entity], ...fields };
}
