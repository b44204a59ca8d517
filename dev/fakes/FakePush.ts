import type {
  PushMessage,
  PushMessageSource,
  PushService,
} from '../../src/platform/PushService';

/** A push service with a settable permission, which adds scripted messages to the socket's. */
export class FakePush {
  permission: 'granted' | 'denied' = 'granted';
  private readonly handlers = new Set<(message: PushMessage) => void>();

  createPushService = (eventSocket: PushMessageSource): PushService => ({
    permission: async () => this.permission,
    register: async () => 'fake-push-token',
    onMessage: handler => {
      const unsubscribe = eventSocket.onMessage(handler);
      this.handlers.add(handler);
      return () => {
        unsubscribe();
        this.handlers.delete(handler);
      };
    },
  });

  emitMessage(message: PushMessage): void {
    this.handlers.forEach(handler => handler(message));
  }
}
