import type { FormServices } from '../forms/startFormServices';
import type { AccountContext } from '../services/serviceContext';
import { Outbox } from './Outbox';
import { SubmissionStorage } from './SubmissionStorage';

export interface OutboxServices {
  outbox: Outbox;
}

export async function startOutboxServices(
  context: AccountContext & Pick<FormServices, 'formCache'>,
): Promise<OutboxServices> {
  const { api, account, session, platform, formCache, onDispose } = context;
  const storage = new SubmissionStorage(context.storage);
  const hasSession = (): boolean => {
    const state = session.getState();
    return (
      !!state?.tokens && state.account.providerUserId === account.providerUserId
    );
  };
  const outbox = new Outbox(
    {
      api,
      storage,
      canSend: () => platform.network.isOnline.getState() && hasSession(),
      getCachedForm: formId => formCache.getState().get(formId),
    },
    await storage.readSubmissions(),
  );

  const triggers = [platform.network.isOnline, platform.isForeground, session];
  for (const store of triggers) {
    onDispose(
      store.subscribe(() => {
        if (store.getState()) {
          outbox.sendQueuedSubmissions();
        }
      }),
    );
  }
  // Each stored form is a server reply, and a kiosk fetches its form every few minutes.
  onDispose(formCache.onFormStored(() => outbox.sendDisconnectedSubmissions()));
  onDispose(() => outbox.stopSending());
  outbox.sendQueuedSubmissions();
  return { outbox };
}
