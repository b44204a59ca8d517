import * as Keychain from 'react-native-keychain';
import { logError } from '../../utils/logging';
import type { SecureStorage } from '../PlatformServices';

const service = 'app.formfern.session';

export const secureStorage: SecureStorage = {
  async readSecret() {
    try {
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    } catch (error) {
      // The device is still locked, so a retry will succeed.
      const { code } = error as { code?: string };
      if (code === Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED) {
        throw error;
      }
      // A lost Keystore key fails on every launch, until a new sign-in overwrites the secret.
      logError('getGenericPassword', error);
      return null;
    }
  },
  async writeSecret(secret) {
    const result = await Keychain.setGenericPassword('session', secret, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`Keychain refused the write for service=${service}`);
    }
  },
  async deleteSecret() {
    await Keychain.resetGenericPassword({ service });
  },
};
