import {createStore, delMany, get, getMany, keys, set, setMany} from 'idb-keyval';
import type {KeyValueStorage} from '../../src/services/interfaces';

/** Uses IndexedDB, because years of history exceed the quota of localStorage. */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async key => (await get<string>(key, store)) ?? null,
    async getMany(requestedKeys) {
      const values = await getMany<string>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setItem: (key, value) => set(key, value, store),
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}
