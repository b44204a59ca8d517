import NetInfo from '@react-native-community/netinfo';
import { WritableStore } from '../../utils/Store';
import type { Network } from '../PlatformServices';

export function createNetwork(): Network {
  const isOnline = new WritableStore(true);
  // The reachability probe calls a third-party host, and only our own server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state =>
    isOnline.setState(state.isConnected !== false),
  );
  return {
    isOnline,
    fetch: request => fetch(request),
    openWebSocket: url => new WebSocket(url),
  };
}
