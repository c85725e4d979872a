import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { RefreshTokenStore } from '../../api/http-services';

const service = 'app.aforesaid.session';

export const keychainTokens: RefreshTokenStore = {
  async read() {
    const saved = await getGenericPassword({ service });
    return saved ? { server: saved.username, token: saved.password } : null;
  },

  async write({ server, token }) {
    const saved = await setGenericPassword(server, token, {
      service,
      // Readable while an import finishes behind the lock screen, and never in a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error("Couldn't keep the session in this device's keychain.");
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
