import type {KeyValueStorage} from '../interfaces';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = '1';

/**
 * Stamps new storage with the format version, and rejects storage of any other version so that
 * this release never rewrites data that it does not understand.
 */
export async function ensureFormatVersion(storage: KeyValueStorage): Promise<void> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new Error(`Storage has format version ${storedVersion}; expected ${FORMAT_VERSION}.`);
  }
}
