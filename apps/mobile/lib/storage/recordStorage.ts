import type { KeyValueStorage } from '../services/services';
import { ENTITIES, type AnyRecord, type Entity } from '../store/entities';
import { splitIntoJsonChunks } from './jsonChunks';
import { readJson } from './keyValueStorage';
import { addMissingFields, SCHEMA_VERSION } from './schemaChanges';
import { KeySequence, type UserKeys } from './storageKeys';

export interface SyncCursor {
  /** The highest revision that the stored records include. */
  revision: number;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** When a pull last reached the final page. */
  syncedAt: string | null;
}

export const INITIAL_CURSOR: SyncCursor = { revision: 0, clockOffsetMs: 0, syncedAt: null };

export interface RecordShard {
  entity: Entity;
  records: AnyRecord[];
}

export type RecordsByEntity = Readonly<Record<Entity, readonly AnyRecord[]>>;

type Versioned<Value> = Value & { schemaVersion?: number };

/** Reading one more shard at launch costs about as much as parsing this many records. */
const SHARD_COST = 20;
/** The wasted load cost, in records, below which compaction is not worth its writes. */
const MIN_COMPACTION_GAIN = 2_000;

function isOutdated({ schemaVersion }: Versioned<RecordShard>): boolean {
  return schemaVersion !== SCHEMA_VERSION;
}

function migrateShard(shard: Versioned<RecordShard>): RecordShard {
  if (!isOutdated(shard)) return shard;
  const { entity, records } = shard;
  return { entity, records: records.map((record) => addMissingFields(entity, record)) };
}

/**
 * An earlier version moved its cursor past the entities that it did not know, so the pull restarts at
 * revision 0. `syncedAt` is kept, so screens show the stored records meanwhile.
 */
function migrateCursor({ schemaVersion, ...cursor }: Versioned<SyncCursor>): SyncCursor {
  return schemaVersion === SCHEMA_VERSION ? cursor : { ...cursor, revision: 0 };
}

/**
 * The server's records on the device: a log of shards in which a later copy of a record replaces an
 * earlier one. No shard is ever rewritten, so a crash between two writes loses nothing. Values of an
 * earlier schema version are migrated as they are read, until a pull and a compaction replace them.
 */
export class RecordStorage {
  private readonly keySequence: KeySequence;
  private shardKeys: string[];
  /** Includes the copies that a later shard replaces. */
  private storedRecordCount = 0;
  private unreadableKeys: string[] = [];
  private hasOutdatedShards = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keys: UserKeys,
    allKeys: readonly string[],
  ) {
    this.keySequence = new KeySequence(keys.recordPrefix, allKeys);
    this.shardKeys = [...this.keySequence.existingKeys];
  }

  /** When a shard is unreadable, the cursor's revision is 0, so the next pull downloads everything. */
  async readShards(): Promise<{ shards: RecordShard[]; cursor: SyncCursor }> {
    const [storedCursor, ...values] = await Promise.all([
      readJson<Versioned<SyncCursor>>(this.storage, this.keys.cursorKey).catch(() => null),
      ...this.shardKeys.map((key) => readJson<Versioned<RecordShard>>(this.storage, key).catch(() => null)),
    ]);
    const shards = values.filter((shard) => shard !== null);
    const cursor = storedCursor ? migrateCursor(storedCursor) : INITIAL_CURSOR;
    this.hasOutdatedShards = shards.some(isOutdated);
    this.unreadableKeys = this.shardKeys.filter((_key, index) => values[index] === null);
    this.storedRecordCount = shards.reduce((count, shard) => count + shard.records.length, 0);
    return {
      shards: shards.map(migrateShard),
      cursor: this.unreadableKeys.length > 0 ? { ...cursor, revision: 0, syncedAt: null } : cursor,
    };
  }

  async appendRecords(records: RecordsByEntity): Promise<void> {
    for (const entity of ENTITIES) {
      for (const { values, json } of splitIntoJsonChunks(records[entity])) {
        const key = this.keySequence.createKey();
        await this.storage.setItem(
          key,
          `{"schemaVersion":${SCHEMA_VERSION},"entity":"${entity}","records":${json}}`,
        );
        this.shardKeys.push(key);
        this.storedRecordCount += values.length;
      }
    }
  }

  async writeCursor(cursor: SyncCursor): Promise<void> {
    await this.storage.setItem(
      this.keys.cursorKey,
      JSON.stringify({ ...cursor, schemaVersion: SCHEMA_VERSION }),
    );
    // An unreadable shard is what tells a launch to distrust the old cursor, so it outlives that cursor.
    await this.removeShards(this.unreadableKeys);
    this.unreadableKeys = [];
  }

  needsCompaction(currentRecordCount: number): boolean {
    const wastedCost = this.storedRecordCount - currentRecordCount + this.shardKeys.length * SHARD_COST;
    return this.hasOutdatedShards || wastedCost > MIN_COMPACTION_GAIN + currentRecordCount / 2;
  }

  /** Replaces the log with one copy of each record. */
  async compactShards(currentRecords: RecordsByEntity): Promise<void> {
    const oldKeys = [...this.shardKeys];
    const oldRecordCount = this.storedRecordCount;
    await this.appendRecords(currentRecords);
    await this.removeShards(oldKeys);
    this.storedRecordCount -= oldRecordCount;
    this.hasOutdatedShards = false;
  }

  /** The cursor goes first: a cursor without its records would skip them forever. */
  async eraseRecords(): Promise<void> {
    await this.storage.removeItem(this.keys.cursorKey);
    await this.storage.removeItem(this.keys.tickedItemsKey);
    await this.storage.removeItem(this.keys.lastImportKey);
    await this.removeShards(this.shardKeys);
    this.storedRecordCount = 0;
  }

  private async removeShards(keys: readonly string[]): Promise<void> {
    const removedKeys = new Set(keys);
    await this.storage.multiRemove(keys);
    this.shardKeys = this.shardKeys.filter((key) => !removedKeys.has(key));
  }
}
