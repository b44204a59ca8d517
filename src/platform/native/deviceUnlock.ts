import Biometrics from 'react-native-biometrics';
import { logError } from '../../utils/logging';
import type { DeviceUnlock } from '../PlatformServices';

export function createDeviceUnlock(): DeviceUnlock {
  const biometrics = new Biometrics({ allowDeviceCredentials: true });
  return {
    async isAvailable() {
      const { available, error } = await biometrics.isSensorAvailable();
      // A busy sensor is temporary, and a result of false lets the kiosk exit without a prompt.
      if (error === 'BIOMETRIC_ERROR_HW_UNAVAILABLE') {
        throw new Error(`isSensorAvailable returned error=${error}`);
      }
      return available;
    },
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
