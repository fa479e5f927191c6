import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from '../lib/services/AppServices';

const SERVICE = 'pulsehaus.syncUrl';
const ACCOUNT = 'homey';

export const nativeKeychain: Keychain = {
  async getSyncUrl() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async setSyncUrl(url) {
    const result = await setGenericPassword(ACCOUNT, url, {
      service: SERVICE,
      // A background sync can read the item while the phone is locked, and no backup moves it to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item "${SERVICE}"`);
    }
  },

  async deleteSyncUrl() {
    await resetGenericPassword({service: SERVICE});
  },
};
