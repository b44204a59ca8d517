import Biometrics from 'react-native-biometrics';
import { logError } from '../../utils/logging';
import type { DeviceUnlock } from '../PlatformServices';

export function createDeviceUnlock(): DeviceUnlock {
  const biometrics = new Biometrics({ allowDeviceCredentials: true });
  return {
    isAvailable: async () => (await biometrics.isSensorAvailable()).available,
    async requestUnlock(promptMessage) {
      try {
        return (await biometrics.simplePrompt({ promptMessage })).success;
      } catch (error) {
        // The library rejects on a lockout, a timeout, and a prompt that the system dismissed.
        logError('simplePrompt', error);
        return false;
      }
    },
  };
}
