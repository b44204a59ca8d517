import type { ReadableStore } from '../utils/Store';
import { deriveStore } from './deriveStore';
import type { AccountContext } from './serviceContext';

/** True while the app is in the foreground, online and holds a session. */
export function createCanConnectStore({
  platform: { isForeground, network },
  session,
  onDispose,
}: AccountContext): ReadableStore<boolean> {
  return deriveStore(
    [isForeground, network.isOnline, session],
    () =>
      isForeground.getState() &&
      network.isOnline.getState() &&
      Boolean(session.getState()?.tokens),
    onDispose,
  );
}
