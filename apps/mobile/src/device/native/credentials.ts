import * as Keychain from 'react-native-keychain';
import type { CredentialStorage } from '../credentials';

const service = 'pourpace.session';

export const keychainCredentials: CredentialStorage = {
  async readCredentials() {
    const item = await Keychain.getGenericPassword({ service });
    return item ? JSON.parse(item.password) : null;
  },
  async writeCredentials(credentials) {
    await Keychain.setGenericPassword(credentials.user_id, JSON.stringify(credentials), {
      service,
      // The location task reads the tokens while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearCredentials() {
    await Keychain.resetGenericPassword({ service });
  },
};
