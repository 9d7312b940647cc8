import {
  compareRecords,
  getParentId,
  mapEntities,
  type AnyRecord,
  type Entity,
  type RecordOf,
} from './entities';
import { splitIntoBatches, type ItemBatch } from './itemBatches';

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

export type Tables = { readonly [E in Entity]: Table<RecordOf<E>> } & {
  /** Derived from the items. The parent of a batch is its project. */
  readonly itemBatch: Pick<Table<ItemBatch>, 'listChildren'>;
};

/** New values by record id; undefined removes the record. */
type RecordChanges = ReadonlyMap<string, AnyRecord | undefined>;

const NO_RECORDS: readonly never[] = [];

/** Indexes one entity's records. The cost of a change depends on its siblings, not on the account. */
class TableIndex {
  private readonly recordsById = new Map<string, AnyRecord>();
  private readonly childrenByParentId = new Map<string | null, readonly AnyRecord[]>();

  constructor(private readonly entity: Entity) {}

  /** Returns the ids of the parents whose children changed. */
  applyChanges(changes: RecordChanges): string[] {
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
    return Array.from(newChildren.keys()).filter((parentId) => parentId !== null);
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

/** Indexes the records that screens show. A table without changes keeps its identity. */
export class RecordIndex {
  private readonly indexes = mapEntities((entity) => new TableIndex(entity));
  private readonly batchesByProjectId = new Map<string | null, readonly ItemBatch[]>();
  private tables = {
    ...mapEntities((entity) => this.indexes[entity].createView()),
    itemBatch: this.createBatchView(),
  } as Tables;

  getTables(): Tables {
    return this.tables;
  }

  applyChanges(changes: Record<Entity, RecordChanges>): void {
    const changedParentIds = mapEntities((entity) => this.applyEntityChanges(entity, changes[entity]));
    this.refreshBatches(changedParentIds.item, [
      ...changedParentIds.checklistEntry,
      ...changedParentIds.payment,
    ]);
  }

  private applyEntityChanges(entity: Entity, changes: RecordChanges): string[] {
    if (changes.size === 0) return [];
    this.tables = { ...this.tables, [entity]: this.indexes[entity].createView() };
    return this.indexes[entity].applyChanges(changes);
  }

  /** Takes the ids of the projects and of the items whose children changed. */
  private refreshBatches(projectIds: readonly string[], itemIds: readonly string[]): void {
    const { tables } = this;
    // A child can be pulled before its item. The item's arrival then refreshes its project.
    const items = itemIds.map((id) => tables.item.getRecord(id)).filter((item) => item !== undefined);
    const staleProjectIds = new Set([...projectIds, ...items.map((item) => item.projectId)]);
    if (staleProjectIds.size === 0) return;

    const itemsWithChangedChildren = new Set(items);
    for (const projectId of staleProjectIds) {
      const content = this.getProjectContent(projectId);
      const previousBatches = tables.itemBatch.listChildren(projectId);
      this.batchesByProjectId.set(
        projectId,
        splitIntoBatches(content, previousBatches, itemsWithChangedChildren),
      );
    }
    this.tables = { ...tables, itemBatch: this.createBatchView() };
  }

  private getProjectContent(projectId: string): ItemBatch {
    return {
      items: this.tables.item.listChildren(projectId),
      getEntries: (item) => this.tables.checklistEntry.listChildren(item.id),
      getPayments: (item) => this.tables.payment.listChildren(item.id),
    };
  }

  private createBatchView(): Tables['itemBatch'] {
    return { listChildren: (projectId) => this.batchesByProjectId.get(projectId) ?? NO_RECORDS };
  }
}

export const EMPTY_TABLES = new RecordIndex().getTables();
