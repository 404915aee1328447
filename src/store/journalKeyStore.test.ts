import {createTestServices} from '../../test/createTestServices';
import {generateJournalSecret} from '../services/journal/cipher';
import {openJournalKeyStore} from './journalKeyStore';

it('keeps earlier keys when a secret is added', async () => {
  const {keystore} = createTestServices();
  const {addSecret} = (await openJournalKeyStore(keystore, 'user-1')).getState();
  const first = await addSecret(generateJournalSecret());
  const second = await addSecret(generateJournalSecret());

  const {keys} = (await openJournalKeyStore(keystore, 'user-1')).getState();

  expect(Object.keys(keys)).toEqual([first.id, second.id]);
});

it('does not overwrite a keystore that it cannot read', async () => {
  const {keystore} = createTestServices();
  jest.spyOn(keystore, 'getSecret').mockRejectedValue(new Error('The keystore is locked.'));
  const setSecret = jest.spyOn(keystore, 'setSecret');
  const {addSecret} = (await openJournalKeyStore(keystore, 'user-1')).getState();

  await expect(addSecret(generateJournalSecret())).rejects.toThrow('locked');

  expect(setSecret).not.toHaveBeenCalled();
});
