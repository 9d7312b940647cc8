import { createStore, del, delMany, get, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../lib/services/services';

/** Stores values in IndexedDB. In a browser AsyncStorage uses localStorage, which holds only 5 MB. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('lintel-storage', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
