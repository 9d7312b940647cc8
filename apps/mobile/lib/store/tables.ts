import {
  compareRecords,
  ENTITIES,
  getParentId,
  type AnyRecord,
  type Entity,
  type RecordOf,
} from './entities';

/**
 * A read-only view of one entity's records. Every change gives a new view, and a new array for each
 * parent whose children changed, so views, arrays and records can all key a memoized selector. A
 * view is not a snapshot: an old one reads the current records.
 */
export interface Table<Row> {
  /** Returns the record, deleted or not. */
  getRecord(id: string): Row | undefined;
  /** Returns the children that are not deleted, in order. Records without a parent are under null. */
  listChildren(parentId: string | null): readonly Row[];
  /** Returns every record, deleted ones too, in no order. */
  listRecords(): Row[];
}

export type Tables = { readonly [E in Entity]: Table<RecordOf<E>> };

/** New values by record id; undefined removes the record. */
export type RecordChanges = ReadonlyMap<string, AnyRecord | undefined>;

const NO_RECORDS: readonly never[] = [];

/** Indexes one entity's records. The cost of a change depends on its siblings, not on the account. */
export class TableIndex {
  private readonly recordsById = new Map<string, AnyRecord>();
  private readonly childrenByParentId = new Map<string | null, readonly AnyRecord[]>();

  constructor(private readonly entity: Entity) {}

  applyChanges(changes: RecordChanges): void {
    const newChildren = new Map<string | null, AnyRecord[]>();
    const copyUnchangedSiblings = (record: AnyRecord): AnyRecord[] => {
      const parentId = getParentId(this.entity, record);
      const siblings =
        newChildren.get(parentId) ?? this.listChildren(parentId).filter((child) => !changes.has(child.id));
      newChildren.set(parentId, siblings);
      return siblings;
    };

    for (const [id, record] of changes) {
      const previousRecord = this.recordsById.get(id);
      if (previousRecord) copyUnchangedSiblings(previousRecord);
      if (record && record.deletedAt === null) copyUnchangedSiblings(record).push(record);
      if (record) this.recordsById.set(id, record);
      else this.recordsById.delete(id);
    }

    for (const [parentId, children] of newChildren) {
      children.sort((first, second) => compareRecords(this.entity, first, second));
      this.childrenByParentId.set(parentId, children);
    }
  }

  createView(): Table<AnyRecord> {
    return {
      getRecord: (id) => this.recordsById.get(id),
      listChildren: (parentId) => this.listChildren(parentId),
      listRecords: () => Array.from(this.recordsById.values()),
    };
  }

  private listChildren(parentId: string | null): readonly AnyRecord[] {
    return this.childrenByParentId.get(parentId) ?? NO_RECORDS;
  }
}

export function mapEntities<Value>(getValue: (entity: Entity) => Value): Record<Entity, Value> {
  return Object.fromEntries(ENTITIES.map((entity) => [entity, getValue(entity)])) as Record<Entity, Value>;
}

export const EMPTY_TABLES = mapEntities((entity) => new TableIndex(entity).createView()) as Tables;
