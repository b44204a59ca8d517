import type { AccountContext } from '../serviceContext';

export type NotificationServices = object;

export async function startNotificationServices(
  _context: AccountContext,
): Promise<NotificationServices> {
  return {};
}
