import { focusManager, onlineManager } from '@tanstack/react-query';
import type { PlatformServices } from '../platform/PlatformServices';
import { AppearanceStore } from '../services/AppearanceStore';
import type { AppServices } from '../services/serviceContext';
import { SessionStore } from '../services/session/SessionStore';
import { createDeviceStorage } from '../services/storage/RecordStorage';
import { ToastStore } from '../services/ToastStore';
import { WritableStore } from '../utils/Store';

export async function startAppServices(
  platform: PlatformServices,
  onDispose: (cleanup: () => void) => void,
): Promise<AppServices> {
  const session = new SessionStore(platform, platform.secureStorage);
  const appearance = new AppearanceStore(
    createDeviceStorage(platform.keyValueStorage),
  );
  await Promise.all([session.restoreSession(), appearance.restoreAppearance()]);

  const pendingSharedText = new WritableStore<string | null>(null);
  onDispose(
    platform.incomingShares.onSharedText(text =>
      pendingSharedText.setState(text),
    ),
  );
  connectQueryManagers(platform);
  return {
    platform,
    session,
    appearance,
    toasts: new ToastStore(),
    pendingSharedText,
  };
}

/** Makes stale queries refetch on reconnect and on return to the foreground. */
function connectQueryManagers({
  network,
  isForeground,
}: PlatformServices): void {
  onlineManager.setOnline(network.isOnline.getState());
  onlineManager.setEventListener(setOnline =>
    network.isOnline.subscribe(() => setOnline(network.isOnline.getState())),
  );
  focusManager.setEventListener(setFocused =>
    isForeground.subscribe(() => setFocused(isForeground.getState())),
  );
}
