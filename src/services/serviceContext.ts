import type { QueryClient } from '@tanstack/react-query';
import type { PlatformServices } from '../platform/PlatformServices';
import type { WritableStore } from '../utils/Store';
import type { ApiClient } from './api/ApiClient';
import type { Account } from './api/types';
import type { AppearanceStore } from './AppearanceStore';
import type { SessionStore } from './session/SessionStore';
import type { RecordStorage } from './storage/RecordStorage';
import type { ToastStore } from './ToastStore';

/** The services that exist whether or not anyone is signed in. */
export interface AppServices {
  platform: PlatformServices;
  session: SessionStore;
  appearance: AppearanceStore;
  toasts: ToastStore;
  /** Text shared into the app that Import has not received yet. */
  pendingSharedText: WritableStore<string | null>;
}

/** What each domain's services are built from. All of it is scoped to one account. */
export interface AccountContext extends AppServices {
  account: Account;
  api: ApiClient;
  storage: RecordStorage;
  queryClient: QueryClient;
  /** Registers a cleanup that runs when the account signs out or another one signs in. */
  onDispose: (cleanup: () => void) => void;
}
