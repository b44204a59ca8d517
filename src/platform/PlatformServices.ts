import type { ReadableStore, Unsubscribe } from '../utils/Store';
import type { PlatformComponents } from './PlatformComponents';
import type { PurchaseService } from './PurchaseService';
import type { PushMessageSource, PushService } from './PushService';

/** One secret in the Keychain or Keystore. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type AuthorizationResult =
  | { status: 'authorized'; code: string; codeVerifier: string }
  | { status: 'rejected'; oauthError: string }
  | { status: 'cancelled' };

export interface SignInBrowser {
  requestAuthorization(request: {
    authorizeUrl: string;
    state: string;
  }): Promise<AuthorizationResult>;
}

export interface Network {
  isOnline: ReadableStore<boolean>;
  fetch: (request: Request) => Promise<Response>;
  openWebSocket(url: string): WebSocket;
}

export interface ExportFile {
  appendText(text: string): Promise<void>;
  openShareSheet(): Promise<void>;
}

export interface Sharing {
  shareLink(link: { title: string; url: string }): Promise<void>;
  /** Creates an empty UTF-8 file in the cache directory, and deletes earlier exports. */
  createCsvFile(fileName: string): Promise<ExportFile>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface IncomingShares {
  /** Also delivers the text that launched the app. */
  onSharedText(handler: (text: string) => void): Unsubscribe;
}

export interface DeviceUnlock {
  isAvailable(): Promise<boolean>;
  /** Asks for the device PIN or biometrics. Resolves to false when the user cancels or fails. */
  requestUnlock(promptMessage: string): Promise<boolean>;
}

export interface PickedImage {
  /** A local URI that an Image component can show. */
  uri: string;
  byteCount: number;
  /** The value to append to a FormData. */
  formDataPart: Blob;
}

export interface ImageFiles {
  /** Stores `url` durably under the relative `path`, unless a file is already there. */
  downloadImage(url: string, path: string): Promise<void>;
  /** Returns the URI of a downloaded image, or null. */
  findImageUri(path: string): Promise<string | null>;
  deleteDirectory(path: string): Promise<void>;
}

/** What only a device can do. Each entry point hands in its own implementation. */
export interface PlatformServices {
  apiBaseUrl: string;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  signInBrowser: SignInBrowser;
  network: Network;
  isForeground: ReadableStore<boolean>;
  sharing: Sharing;
  clipboard: Clipboard;
  incomingShares: IncomingShares;
  deviceUnlock: DeviceUnlock;
  imageFiles: ImageFiles;
  purchases: PurchaseService;
  components: PlatformComponents;
  /** Resolves to null when the user cancels. */
  pickImage: () => Promise<PickedImage | null>;
  setKeepAwake: (isEnabled: boolean) => void;
  playHaptic: () => void;
  /** `eventSocket` delivers the messages that arrive on the server's WebSocket. */
  createPushService: (eventSocket: PushMessageSource) => PushService;
}
