import type {Keystore, KeyValueStorage} from '../../src/services/interfaces';

/** Stands in for the phone's keystore, with none of its protection. */
export function createKeystoreOnStorage(storage: KeyValueStorage): Keystore {
  return {
    getSecret: name => storage.getItem(name),
    setSecret: (name, value) => storage.setItem(name, value),
    deleteSecret: name => storage.removeMany([name]),
  };
}
