import Biometrics from 'react-native-biometrics';
import type { DeviceUnlock } from '../PlatformServices';

export function createDeviceUnlock(): DeviceUnlock {
  const biometrics = new Biometrics({ allowDeviceCredentials: true });
  return {
    isAvailable: async () => (await biometrics.isSensorAvailable()).available,
    requestUnlock: async promptMessage =>
      (await biometrics.simplePrompt({ promptMessage })).success,
  };
}
