import type {KeyValueStorage} from '../interfaces';

/** JSON values in one user's namespace. Keys are relative to that namespace. */
export interface UserStorage {
  read<Value>(key: string): Promise<Value | null>;
  /** Reads every value under `prefix`, keyed by the rest of its key. */
  readAll<Value>(prefix: string): Promise<Record<string, Value>>;
  /** Writes all entries or none. */
  write(entries: Record<string, unknown>): Promise<void>;
  remove(key: string): Promise<void>;
  /** Removes the whole namespace and ignores later writes, which requests in flight may cause. */
  erase(): Promise<void>;
}

/** Returns the prefix of a user's keys, in storage and in the keystore. */
export function getUserNamespace(userId: string): string {
  return `users/${userId}/`;
}

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const namespace = getUserNamespace(userId);
  let isErased = false;

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  return {
    async read(key) {
      return JSON.parse((await storage.getItem(namespace + key)) ?? 'null');
    },
    async readAll(prefix) {
      const fullPrefix = namespace + prefix;
      const entries = await storage.getMany(await listKeys(fullPrefix));
      return Object.fromEntries(
        Object.entries(entries).flatMap(([key, json]) =>
          json === null ? [] : [[key.slice(fullPrefix.length), JSON.parse(json)]],
        ),
      );
    },
    async write(entries) {
      if (isErased) {
        return;
      }
      await storage.setMany(
        Object.fromEntries(
          Object.entries(entries).map(([key, value]) => [namespace + key, JSON.stringify(value)]),
        ),
      );
    },
    remove: key => storage.removeMany([namespace + key]),
    async erase() {
      isErased = true;
      await storage.removeMany(await listKeys(namespace));
    },
  };
}
