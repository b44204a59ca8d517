import { runInBackground } from '../../utils/logging';
import type { ReadableStore } from '../../utils/Store';
import { createCanConnectStore } from '../createCanConnectStore';
import { deriveStore } from '../deriveStore';
import type { AccountContext } from '../serviceContext';
import { EventSocket } from './EventSocket';
import { NotificationStore } from './NotificationStore';
import { WatchStore, type WatchDependencies } from './WatchStore';

export interface NotificationServices {
  notifications: NotificationStore;
  watches: WatchStore;
}

type Context = AccountContext & WatchDependencies;

export async function startNotificationServices(
  context: Context,
): Promise<NotificationServices> {
  const socket = new EventSocket(context);
  const push = context.platform.createPushService(socket);
  const notifications = new NotificationStore();
  context.onDispose(push.onMessage(notifications.receiveMessage));
  const watches = new WatchStore(context, push);
  await watches.loadFromStorage();

  const canConnect = createCanConnectStore(context);
  keepWatchesSynchronized(context, watches, canConnect);
  keepSocketConnected(context, watches, canConnect, socket);
  return { notifications, watches };
}

/** Synchronizes when the app opens or reconnects, Pro changes, or a form is added or removed. */
function keepWatchesSynchronized(
  { entitlement, formList, onDispose }: Context,
  watches: WatchStore,
  canConnect: ReadableStore<boolean>,
): void {
  const isPro = deriveStore(
    [entitlement],
    () => entitlement.getState().isPro,
    onDispose,
  );
  const formCount = deriveStore(
    [formList],
    () => formList.getState().length,
    onDispose,
  );
  const synchronizeIfNeeded = (): void => {
    if (canConnect.getState() && (isPro.getState() || hasWatches(watches))) {
      runInBackground('synchronizeWatches', watches.synchronizeWatches());
    }
  };
  for (const trigger of [canConnect, isPro, formCount]) {
    onDispose(trigger.subscribe(synchronizeIfNeeded));
  }
  synchronizeIfNeeded();
}

function keepSocketConnected(
  { entitlement, onDispose }: Context,
  watches: WatchStore,
  canConnect: ReadableStore<boolean>,
  socket: EventSocket,
): void {
  const updateSocket = (): void =>
    socket.setEnabled(
      canConnect.getState() &&
        entitlement.getState().isPro &&
        hasWatches(watches),
    );
  for (const trigger of [canConnect, entitlement, watches]) {
    onDispose(trigger.subscribe(updateSocket));
  }
  updateSocket();
  onDispose(() => socket.setEnabled(false));
}

function hasWatches(watches: WatchStore): boolean {
  return watches.getState().registrationsByFormId.size > 0;
}
