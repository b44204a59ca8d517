import type { PlatformServices } from '../../src/platform/PlatformServices';
import { readDeviceSettings } from './deviceSettings';
import type { PreviewDevice } from './PreviewDevice';
import { DateTimePicker } from './standIns/DateTimePicker';
import { imageFiles, pickImage } from './standIns/images';
import { createNetwork } from './standIns/network';
import { RefreshControl } from './standIns/RefreshControl';
import { SafeAreaProvider } from './standIns/SafeAreaProvider';
import { createSharing } from './standIns/sharing';
import { signInBrowser } from './standIns/signInBrowser';
import { keyValueStorage, secureStorage } from './standIns/storage';
import { WebView } from './standIns/WebView';

const HAPTIC_DURATION_MS = 10;

export function createPreviewServices(device: PreviewDevice): PlatformServices {
  return {
    apiBaseUrl: `${location.origin}/api`,
    secureStorage,
    keyValueStorage,
    signInBrowser,
    network: createNetwork(device.isOnline),
    isForeground: device.isForeground,
    sharing: createSharing(device.sharedLinks),
    clipboard: navigator.clipboard,
    incomingShares: device.incomingShares,
    deviceUnlock: {
      isAvailable: async () =>
        readDeviceSettings().unlockResult !== 'unavailable',
      requestUnlock: async () =>
        readDeviceSettings().unlockResult === 'succeeds',
    },
    imageFiles,
    purchases: device.purchases,
    components: { SafeAreaProvider, WebView, DateTimePicker, RefreshControl },
    pickImage,
    setKeepAwake: isEnabled => {
      device.isKeptAwake = isEnabled;
    },
    playHaptic: () => navigator.vibrate?.(HAPTIC_DURATION_MS),
    createPushService: device.push.createPushService,
  };
}
