import { createCheckpoint } from '@lintel/slices';

import type { KeyValueStorage } from '../services/services';
import type { QueuedEdit, Rejection } from '../store/edits';
import { splitIntoJsonChunks, type JsonChunk } from './jsonChunks';
import { readJson } from './keyValueStorage';
import { KeySequence, type UserKeys } from './storageKeys';

/** The edit queue on the device. An action's edits share one key, unless they pass 1 MB. */
export class QueueStorage {
  private readonly keySequence: KeySequence;
  /** In queue order. */
  private readonly editsByKey = new Map<string, readonly QueuedEdit[]>();
  private unreadableKeys: string[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    keys: UserKeys,
    allKeys: readonly string[],
  ) {
    this.keySequence = new KeySequence(keys.queuePrefix, allKeys);
  }

  async readEdits(): Promise<{ hasUnreadableEdits: boolean }> {
    const entries = await Promise.all(
      this.keySequence.existingKeys.map(async (key) => ({
        key,
        edits: await this.readKey(key),
      })),
    );
    for (const { key, edits } of entries) {
      if (edits) this.editsByKey.set(key, edits);
      else this.unreadableKeys.push(key);
    }
    return { hasUnreadableEdits: this.unreadableKeys.length > 0 };
  }

  listEdits(): QueuedEdit[] {
    return Array.from(this.editsByKey.values()).flat();
  }

  async appendEdits(edits: readonly QueuedEdit[]): Promise<void> {
    const checkpoint = createCheckpoint({});
    const chunks: (JsonChunk<QueuedEdit> & { key: string })[] = [];
    let serializedCount = 0;
    for (const chunk of splitIntoJsonChunks(edits)) {
      chunks.push({ ...chunk, key: this.keySequence.createKey() });
      serializedCount += chunk.values.length;
      if (serializedCount < edits.length) await checkpoint(serializedCount / edits.length);
    }
    try {
      await this.storage.multiSet(chunks.map(({ key, json }) => [key, json]));
    } catch (error) {
      // multiSet is a transaction only on Android; elsewhere a part of the action may have been written.
      await this.storage.multiRemove(chunks.map(({ key }) => key));
      throw error;
    }
    for (const { key, values } of chunks) this.editsByKey.set(key, values);
  }

  removeEdits(ids: ReadonlySet<string>): Promise<void> {
    return this.rewriteKeys(ids, (edits) => edits.filter((edit) => !ids.has(edit.id)));
  }

  setRejections(rejections: ReadonlyMap<string, Rejection | undefined>): Promise<void> {
    return this.rewriteKeys(new Set(rejections.keys()), (edits) =>
      edits.map((edit) => (rejections.has(edit.id) ? { ...edit, rejection: rejections.get(edit.id) } : edit)),
    );
  }

  /** Keeps a key whose read failed only temporarily; the next launch queues its edits. */
  async removeUnreadableEdits(): Promise<void> {
    for (const key of this.unreadableKeys) {
      if (!(await this.readKey(key))) await this.storage.removeItem(key);
    }
    this.unreadableKeys = [];
  }

  async eraseEdits(): Promise<void> {
    await this.storage.multiRemove([...this.editsByKey.keys(), ...this.unreadableKeys]);
    this.editsByKey.clear();
  }

  /** Resolves to null for a damaged value, which must not keep the app from opening. */
  private readKey(key: string): Promise<QueuedEdit[] | null> {
    return readJson<QueuedEdit[]>(this.storage, key).catch(() => null);
  }

  /** Rewrites the keys that hold any of `ids`, and removes those that end up empty. */
  private async rewriteKeys(
    ids: ReadonlySet<string>,
    transform: (edits: readonly QueuedEdit[]) => QueuedEdit[],
  ): Promise<void> {
    const entries = Array.from(this.editsByKey)
      .filter(([, edits]) => edits.some((edit) => ids.has(edit.id)))
      .map(([key, edits]) => ({ key, edits: transform(edits) }));

    for (const { key, edits } of entries.filter((entry) => entry.edits.length > 0)) {
      await this.storage.setItem(key, JSON.stringify(edits));
      this.editsByKey.set(key, edits);
    }

    const emptyKeys = entries.filter((entry) => entry.edits.length === 0).map((entry) => entry.key);
    await this.storage.multiRemove(emptyKeys);
    for (const key of emptyKeys) this.editsByKey.delete(key);
  }
}
