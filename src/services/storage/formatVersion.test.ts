import {createMemoryStorage} from '../../../test/memoryStorage';
import {ensureFormatVersion} from './formatVersion';

it('stamps new storage', async () => {
  const storage = createMemoryStorage();
  await ensureFormatVersion(storage);
  expect(await storage.getItem('formatVersion')).toBe('1');
});

it('refuses storage from a later release', async () => {
  const storage = createMemoryStorage({formatVersion: '2'});
  await expect(ensureFormatVersion(storage)).rejects.toThrow('format version 2');
});
