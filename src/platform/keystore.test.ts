import {getGenericPassword, setGenericPassword, STORAGE_TYPE} from 'react-native-keychain';
import {keystore} from './keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('reads the secret stored under the name', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({
    service: 'token',
    username: 'token',
    password: 'secret',
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });

  expect(await keystore.getSecret('token')).toBe('secret');
  expect(getGenericPassword).toHaveBeenCalledWith({service: 'token'});
});

it('resolves to null for an absent secret', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keystore.getSecret('token')).toBeNull();
});

it('rejects when the keystore cannot be read', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('Keystore is locked'));

  await expect(keystore.getSecret('token')).rejects.toThrow('Keystore is locked');
});

it('rejects when the keystore does not store a secret', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keystore.setSecret('token', 'secret')).rejects.toThrow('"token"');
});
