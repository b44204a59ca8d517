import type { AccountContext } from '../serviceContext';
import { NotificationStore } from './NotificationStore';

export interface NotificationServices {
  notifications: NotificationStore;
}

export async function startNotificationServices(
  context: AccountContext,
): Promise<NotificationServices> {
  const notifications = new NotificationStore();
  const push = context.platform.createPushService({
    onMessage: () => () => {},
  });
  context.onDispose(push.onMessage(notifications.receiveMessage));
  return { notifications };
}
