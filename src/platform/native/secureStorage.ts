import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../PlatformServices';

const service = 'app.formfern.session';

export const secureStorage: SecureStorage = {
  async readSecret() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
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
