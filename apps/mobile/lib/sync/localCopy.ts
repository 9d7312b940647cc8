import { getCurrencyExponent } from '@lintel/budget';
import { createCheckpoint } from '@lintel/slices';
import { Mutex } from 'async-mutex';
import chunk from 'lodash/chunk';

import type { Services } from '../services/services';
import { QueueStorage } from '../storage/queueStorage';
import {
  INITIAL_CURSOR,
  RecordStorage,
  type RecordsByEntity,
  type SyncCursor,
} from '../storage/recordStorage';
import { ACCOUNT_KEY, getUserKeys } from '../storage/storageKeys';
import type { Account, AppStore } from '../store/appStore';
import type { EditDraft, QueuedEdit, Rejection } from '../store/edits';
import { ENTITIES } from '../store/entities';
import { Replica } from './replica';

const EDITS_PER_CHECKPOINT = 200;

export class SessionEndedError extends Error {
  constructor() {
    super('No user is signed in');
  }
}

function haveSameExponent(firstCurrency: string, secondCurrency: string): boolean {
  return getCurrencyExponent(firstCurrency) === getCurrencyExponent(secondCurrency);
}

/**
 * One user's account, records and edit queue on this device. Changes run one at a time, and each
 * reaches storage before it reaches the store, so what a screen shows survives a crash.
 */
export class LocalCopy {
  private readonly mutex = new Mutex();
  private readonly replica = new Replica();
  private readonly recordStorage: RecordStorage;
  private readonly queueStorage: QueueStorage;
  private queue: readonly QueuedEdit[] = [];
  private cursor = INITIAL_CURSOR;
  private isClosed = false;

  constructor(
    private readonly services: Pick<Services, 'storage' | 'createId' | 'getTime'>,
    private readonly store: AppStore,
    private account: Account,
    allKeys: readonly string[],
  ) {
    const keys = getUserKeys(account.user.id);
    this.recordStorage = new RecordStorage(services.storage, keys, allKeys);
    this.queueStorage = new QueueStorage(services.storage, keys, allKeys);
  }

  /** Reads the records and the queue. Screens show them after the next `publishState`. */
  async loadFromStorage(): Promise<void> {
    const [{ shards, cursor }, { hasUnreadableEdits }] = await Promise.all([
      this.recordStorage.readShards(),
      this.queueStorage.readEdits(),
    ]);
    for (const { entity, records } of shards) this.replica.setServerRecords(entity, records);
    this.cursor = cursor;
    this.reloadQueue();
    if (hasUnreadableEdits) this.store.setState({ storageFailure: 'unreadableEdits' });
  }

  getQueue(): readonly QueuedEdit[] {
    return this.queue;
  }

  getCurrency(): string {
    return this.account.user.currency;
  }

  getCursor(): SyncCursor {
    return this.cursor;
  }

  /** Returns the device clock corrected by its last known offset from the server's. */
  getServerTime(): number {
    return this.services.getTime() + this.cursor.clockOffsetMs;
  }

  isDeletionRequested(): boolean {
    return this.account.isDeletionRequested === true;
  }

  enqueueEdits(drafts: readonly EditDraft[]): Promise<void> {
    // The amounts were typed in the currency of this moment, even if a pull changes it before the write.
    const currency = this.getCurrency();
    return this.runExclusive(async () => {
      // An import queues tens of thousands of edits, which in one task would freeze the screen.
      const checkpoint = createCheckpoint({});
      const edits: QueuedEdit[] = [];
      for (const batch of chunk(drafts, EDITS_PER_CHECKPOINT)) {
        edits.push(...this.stampEdits(batch, currency));
        if (edits.length < drafts.length) await checkpoint(edits.length / drafts.length);
      }
      await this.queueStorage.appendEdits(edits);
      this.queue = this.queue.concat(edits);
      this.showEdits(edits);
      this.publishState();
    });
  }

  /** Stores one pulled page. Screens show it after the next `publishState`. */
  storeRecords(records: RecordsByEntity, cursor: SyncCursor): Promise<void> {
    return this.runExclusive(async () => {
      await this.recordStorage.appendRecords(records);
      await this.recordStorage.writeCursor(cursor);
      for (const entity of ENTITIES) this.replica.setServerRecords(entity, records[entity]);
      this.cursor = cursor;
    });
  }

  /** A currency with another exponent erases the records: the server has rescaled them all. */
  updateAccount(changes: Partial<Account>): Promise<void> {
    return this.runExclusive(async () => {
      const account = { ...this.account, ...changes };
      const json = JSON.stringify(account);
      if (json === JSON.stringify(this.account)) return;
      const isRescaled = !haveSameExponent(account.user.currency, this.account.user.currency);
      if (isRescaled) await this.clearRecords();
      await this.services.storage.setItem(ACCOUNT_KEY, json);
      this.account = account;
      if (isRescaled) this.reloadQueue();
      this.publishState();
    });
  }

  /** `rejections` is keyed by edit id; undefined clears an edit's mark. */
  setRejections(rejections: ReadonlyMap<string, Rejection | undefined>): Promise<void> {
    return this.rewriteQueue(() => this.queueStorage.setRejections(rejections));
  }

  removeEdits(ids: ReadonlySet<string>): Promise<void> {
    return this.rewriteQueue(() => this.queueStorage.removeEdits(ids));
  }

  discardUnreadableEdits(): Promise<void> {
    return this.runExclusive(() => this.queueStorage.removeUnreadableEdits());
  }

  async compactRecords(): Promise<void> {
    if (!this.recordStorage.needsCompaction(this.replica.countServerRecords())) return;
    await this.runExclusive(() => this.recordStorage.compactShards(this.replica.listServerRecords()));
  }

  eraseRecords(): Promise<void> {
    return this.mutex.runExclusive(() => this.clearRecords());
  }

  eraseQueue(): Promise<void> {
    return this.mutex.runExclusive(() => this.queueStorage.eraseEdits());
  }

  /** Waits for the change in progress. After that only erasing is allowed, and nothing is published. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  publishState(): void {
    if (this.isClosed) return;
    this.store.setState({
      account: this.account,
      tables: this.replica.refreshTables(),
      queue: this.queue,
      lastSyncedAt: this.cursor.syncedAt,
    });
  }

  private runExclusive(change: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new SessionEndedError();
      return change();
    });
  }

  /** An edit is later than the record as shown, so it wins over what the user saw, whatever the clock says. */
  private stampEdits(drafts: readonly EditDraft[], currency: string): QueuedEdit[] {
    const { tables } = this.store.getState();
    const serverTime = this.getServerTime();
    return drafts.map((draft) => {
      const shownRecord = tables[draft.entity].getRecord(draft.recordId);
      const time = Math.max(serverTime, shownRecord ? Date.parse(shownRecord.updatedAt) + 1 : 0);
      const updatedAt = draft.updatedAt ?? new Date(time).toISOString();
      return { id: this.services.createId(), ...draft, currency, updatedAt };
    });
  }

  /** The device never rescales, so an edit in other minor units shows only once the server has applied it. */
  private showEdits(edits: readonly QueuedEdit[]): void {
    const currency = this.getCurrency();
    this.replica.appendEdits(edits.filter((edit) => haveSameExponent(edit.currency, currency)));
  }

  private reloadQueue(): void {
    this.queue = this.queueStorage.listEdits();
    this.replica.clearEdits();
    this.showEdits(this.queue);
  }

  private rewriteQueue(rewrite: () => Promise<void>): Promise<void> {
    return this.runExclusive(async () => {
      try {
        await rewrite();
      } finally {
        this.reloadQueue();
        this.publishState();
      }
    });
  }

  private async clearRecords(): Promise<void> {
    this.cursor = { ...INITIAL_CURSOR, clockOffsetMs: this.cursor.clockOffsetMs };
    await this.recordStorage.eraseRecords();
    this.replica.clearServerRecords();
  }
}
