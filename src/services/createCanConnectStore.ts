import { WritableStore, type ReadableStore } from '../utils/Store';
import type { AccountContext } from './serviceContext';

/** True while the app is in the foreground, online and holds a session. */
export function createCanConnectStore({
  platform,
  session,
  onDispose,
}: AccountContext): ReadableStore<boolean> {
  const { isForeground, network } = platform;
  const computeState = (): boolean =>
    isForeground.getState() &&
    network.isOnline.getState() &&
    Boolean(session.getState()?.tokens);

  const canConnect = new WritableStore(computeState());
  for (const source of [isForeground, network.isOnline, session]) {
    onDispose(source.subscribe(() => canConnect.setState(computeState())));
  }
  return canConnect;
}
