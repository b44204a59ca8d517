import type { PushMessage } from '../../platform/PushService';
import { Store, type Unsubscribe } from '../../utils/Store';

/** Holds the latest push message until the navigator has shown or opened it. */
export class NotificationStore extends Store<PushMessage | null> {
  private readonly responseHandlers = new Set<(formId: string) => void>();

  constructor() {
    super(null);
  }

  onNewResponse(handler: (formId: string) => void): Unsubscribe {
    this.responseHandlers.add(handler);
    return () => {
      this.responseHandlers.delete(handler);
    };
  }

  receiveMessage = (message: PushMessage): void => {
    // A tap that still waits for the navigator outranks a banner.
    if (message.isTapped || !this.getState()?.isTapped) {
      this.setState(message);
    }
    this.responseHandlers.forEach(handler => handler(message.formId));
  };

  dismissMessage = (): void => this.setState(null);
}
