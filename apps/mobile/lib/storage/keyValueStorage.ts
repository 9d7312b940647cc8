import type { KeyValueStorage } from '../services/services';

export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super('Writing to device storage failed', { cause });
  }
}

/** Returns a storage whose failed writes call `onFailure` and reject with `StorageWriteError`. */
export function reportWriteFailures(storage: KeyValueStorage, onFailure: () => void): KeyValueStorage {
  function throwWriteError(cause: unknown): never {
    onFailure();
    throw new StorageWriteError(cause);
  }
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => storage.setItem(key, value).catch(throwWriteError),
    removeItem: (key) => storage.removeItem(key).catch(throwWriteError),
    // Android's AsyncStorage rejects an empty list of keys.
    async multiSet(entries) {
      if (entries.length > 0) await storage.multiSet(entries).catch(throwWriteError);
    },
    async multiRemove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys).catch(throwWriteError);
    },
  };
}

/** Resolves to null when the key is missing or its value is not JSON. Rejects when storage fails. */
export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : (JSON.parse(json) as Value);
  } catch {
    return null;
  }
}
