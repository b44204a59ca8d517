import type { PushMessageSource, PushService } from '../PushService';

/** Delivers over the server's WebSocket, which needs no system permission and no vendor token. */
export function createSocketPushService(
  eventSocket: PushMessageSource,
): PushService {
  return {
    permission: async () => 'granted',
    register: async () => 'websocket',
    onMessage: handler => eventSocket.onMessage(handler),
  };
}
