import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keystore} from '../services/interfaces';

export const keystore: Keystore = {
  async getSecret(name) {
    // Resolves to false only when no entry exists. A locked or damaged keystore rejects.
    const credentials = await getGenericPassword({service: name});
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      // iOS: readable while the screen is locked, and included in an encrypted backup, so that
      // the journal opens on a restored iPhone without the recovery code.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      // Android: a key bound to the screen lock is destroyed when the user removes that lock.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keystore did not store the secret "${name}"`);
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({service: name});
  },
};
