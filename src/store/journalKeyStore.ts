import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Keystore} from '../services/interfaces';
import {deriveJournalKey, type JournalKey} from '../services/journal/cipher';
import {getUserNamespace} from '../services/storage/userStorage';

export interface JournalKeyState {
  /** Every key that this phone holds for the user, by key id. */
  keys: Record<string, JournalKey>;
  /** False when the keystore could not be read, so `keys` may lack keys that the phone holds. */
  isKeystoreReadable: boolean;
  load(): Promise<void>;
  /** Saves a secret beside the existing ones. Rejects when the keystore fails. */
  addSecret(secret: string): Promise<JournalKey>;
  erase(): Promise<void>;
}

export type JournalKeyStore = StoreApi<JournalKeyState>;

function indexKeys(secrets: string[]): Record<string, JournalKey> {
  return Object.fromEntries(secrets.map(deriveJournalKey).map(key => [key.id, key]));
}

export async function openJournalKeyStore(
  keystore: Keystore,
  userId: string,
): Promise<JournalKeyStore> {
  const secretName = `${getUserNamespace(userId)}journalSecrets`;
  const mutex = new Mutex();
  const readSecrets = async (): Promise<string[]> =>
    JSON.parse((await keystore.getSecret(secretName)) ?? '[]');

  const store = createStore<JournalKeyState>(set => ({
    keys: {},
    isKeystoreReadable: false,
    async load() {
      try {
        set({keys: indexKeys(await readSecrets()), isKeystoreReadable: true});
      } catch {
        set({isKeystoreReadable: false});
      }
    },
    addSecret: secret =>
      mutex.runExclusive(async () => {
        // Reading first means that an unreadable keystore rejects instead of being overwritten.
        const secrets = [...new Set([...(await readSecrets()), secret])];
        await keystore.setSecret(secretName, JSON.stringify(secrets));
        set({keys: indexKeys(secrets), isKeystoreReadable: true});
        return deriveJournalKey(secret);
      }),
    erase: () => keystore.deleteSecret(secretName),
  }));
  await store.getState().load();
  return store;
}
