import { RefreshControl, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FakeIncomingShares } from '../../dev/fakes/FakeIncomingShares';
import { FakePurchaseService } from '../../dev/fakes/FakePurchaseService';
import { FakePush } from '../../dev/fakes/FakePush';
import {
  MemorySecureStorage,
  MemoryStorage,
} from '../../dev/fakes/memoryStorage';
import { SESSION_FORMAT } from '../../src/services/session/SessionStore';
import { encodeRecord } from '../../src/services/storage/recordFormat';
import { WritableStore } from '../../src/utils/Store';
import { API_BASE_URL, FakeApi } from './FakeApi';
import { FakeWebSocket } from './FakeWebSocket';

export const ACCOUNT = {
  providerUserId: '1001',
  email: 'owner@example.com',
  displayName: 'Test Owner',
};
export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

/** An in-memory device. Pass the same one to a second `renderApp` to simulate a restart. */
export function createFakePlatform({
  isSignedIn = true,
  isOnline = true,
} = {}) {
  const api = new FakeApi();
  const push = new FakePush();
  const onlineStore = new WritableStore(isOnline);
  const sockets: FakeWebSocket[] = [];
  const exportedFiles: { fileName: string; text: string }[] = [];
  const secret = isSignedIn
    ? encodeRecord(SESSION_FORMAT, { account: ACCOUNT, tokens: TOKENS })
    : null;
  return {
    api,
    push,
    sockets,
    exportedFiles,
    apiBaseUrl: API_BASE_URL,
    secureStorage: new MemorySecureStorage(secret),
    keyValueStorage: new MemoryStorage(),
    signInBrowser: {
      requestAuthorization: jest.fn().mockResolvedValue({
        status: 'authorized',
        code: 'code',
        codeVerifier: 'verifier',
      }),
    },
    network: {
      isOnline: onlineStore,
      fetch: request =>
        onlineStore.getState()
          ? api.fetch(request)
          : Promise.reject(new TypeError('Network request failed')),
      openWebSocket(url) {
        sockets.push(new FakeWebSocket(url));
        return sockets.at(-1);
      },
    },
    isForeground: new WritableStore(true),
    sharing: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      async createCsvFile(fileName) {
        const parts: string[] = [];
        return {
          appendText: async text => parts.push(text),
          openShareSheet: async () =>
            exportedFiles.push({ fileName, text: parts.join('') }),
        };
      },
    },
    clipboard: {
      readText: jest.fn().mockResolvedValue(''),
      writeText: jest.fn().mockResolvedValue(undefined),
    },
    incomingShares: new FakeIncomingShares(),
    deviceUnlock: {
      isAvailable: jest.fn().mockResolvedValue(true),
      requestUnlock: jest.fn().mockResolvedValue(true),
    },
    imageFiles: {
      downloadImage: jest.fn().mockResolvedValue(undefined),
      findImageUri: jest.fn().mockResolvedValue(null),
      deleteDirectory: jest.fn().mockResolvedValue(undefined),
    },
    purchases: new FakePurchaseService(),
    components: {
      SafeAreaProvider,
      RefreshControl,
      WebView: props => <View testID="web-view" {...props} />,
      DateTimePicker: props =>
        props.isOpen && <View testID="date-time-picker" {...props} />,
    },
    pickImage: jest.fn().mockResolvedValue(null),
    setKeepAwake: jest.fn(),
    playHaptic: jest.fn(),
    createPushService: push.createPushService,
  };
}
