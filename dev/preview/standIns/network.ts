import type { Network } from '../../../src/platform/PlatformServices';
import type { ReadableStore } from '../../../src/utils/Store';

export function createNetwork(isOnline: ReadableStore<boolean>): Network {
  return {
    isOnline,
    async fetch(request) {
      if (!isOnline.getState()) {
        throw new TypeError('Network request failed');
      }
      return fetch(request);
    },
    openWebSocket(url) {
      const socket = new WebSocket(url);
      const closeIfOffline = (): void => {
        if (!isOnline.getState()) {
          socket.close();
        }
      };
      socket.addEventListener('close', isOnline.subscribe(closeIfOffline));
      closeIfOffline();
      return socket;
    },
  };
}
