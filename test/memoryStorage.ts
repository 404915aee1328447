import type {KeyValueStorage} from '../src/services/interfaces';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Makes every write reject, as on a full phone. */
  isFull: boolean;
}

export function createMemoryStorage(entries: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(entries));
  const storage: MemoryStorage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: (key, value) => storage.setMany({[key]: value}),
    async setMany(newEntries) {
      if (storage.isFull) {
        throw new Error('The storage is full.');
      }
      Object.entries(newEntries).forEach(([key, value]) => values.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return storage;
}
