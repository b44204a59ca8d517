import type { Unsubscribe } from '../utils/Store';

export interface PushMessage {
  formId: string;
  /** True when the user tapped a system notification, false when it arrived in the foreground. */
  isTapped: boolean;
}

export interface PushMessageSource {
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface PushService extends PushMessageSource {
  /** Asks for the notification permission if it is undecided. */
  permission(): Promise<'granted' | 'denied'>;
  /** Returns the token that the server's push backend addresses this device by. */
  register(): Promise<string>;
}
