import type { KeyValueStorage, TokenStore } from '../lib/services/services';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Runs before each key is written or removed. Throw from it to fail that write. */
  beforeWrite: (key: string) => void;
}

/** Writes the keys of a batch one at a time, as iOS does. */
export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  const storage: MemoryStorage = {
    values,
    beforeWrite: () => undefined,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      storage.beforeWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      storage.beforeWrite(key);
      values.delete(key);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) await storage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return storage;
}

/** Makes every later `setItem` take `durationMs`. */
export function delayWrites(storage: KeyValueStorage, durationMs: number): void {
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    await new Promise<void>((resolve) => setTimeout(resolve, durationMs));
    await setItem(key, value);
  };
}

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
