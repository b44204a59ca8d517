import 'react-native-get-random-values';
import { RefreshControl } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { PlatformServices } from '../PlatformServices';
import { clipboard } from './clipboard';
import { DateTimePicker } from './DateTimePicker';
import { createDeviceUnlock } from './deviceUnlock';
import { createForegroundStore } from './foreground';
import { playHaptic } from './haptics';
import { imageFiles } from './imageFiles';
import { pickImage } from './imagePicker';
import { createIncomingShares } from './incomingShares';
import { setKeepAwake } from './keepAwake';
import { createKeyValueStorage } from './keyValueStorage';
import { createNetwork } from './network';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { signInBrowser } from './signInBrowser';
import { createSocketPushService } from './socketPushService';
import { unavailablePurchaseService } from './unavailablePurchaseService';
import { WebView } from './WebView';

export function createNativeServices(apiBaseUrl: string): PlatformServices {
  return {
    apiBaseUrl,
    secureStorage,
    keyValueStorage: createKeyValueStorage(),
    signInBrowser,
    network: createNetwork(),
    isForeground: createForegroundStore(),
    sharing,
    clipboard,
    incomingShares: createIncomingShares(),
    deviceUnlock: createDeviceUnlock(),
    imageFiles,
    purchases: unavailablePurchaseService,
    components: { SafeAreaProvider, WebView, DateTimePicker, RefreshControl },
    pickImage,
    setKeepAwake,
    playHaptic,
    createPushService: createSocketPushService,
  };
}
