import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from './types';

const SERVICE = 'com.sayfa.cv.session';
const USERNAME = 'session';

export const nativeSecretStore: SecretStore = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    const result = await setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      // A token refresh can finish after the phone locks, and a token must not reach a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret of service ${SERVICE}`);
    }
  },

  async clearSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
