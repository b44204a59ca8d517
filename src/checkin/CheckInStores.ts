import type { AccountContext } from '../services/serviceContext';
import { logError } from '../utils/logging';
import { Store } from '../utils/Store';
import { listFormIdsWithUnsentChanges } from './CheckInStorage';
import { CheckInStore, countUnsentCheckIns } from './CheckInStore';

export const RETRY_DELAY_MS = 30_000;

/** Sends the check-ins of every form. The state is the number that exist only on this phone. */
export class CheckInStores extends Store<number> {
  private readonly storesByFormId = new Map<string, CheckInStore>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly context: Pick<AccountContext, 'api' | 'storage'>,
    private readonly canConnect: () => boolean,
  ) {
    super(0);
  }

  getStore(formId: string): CheckInStore {
    let store = this.storesByFormId.get(formId);
    if (!store) {
      store = new CheckInStore(formId, this.context, this.sendUnsentChanges);
      store.subscribe(this.publishUnsentCount);
      this.storesByFormId.set(formId, store);
    }
    return store;
  }

  async loadUnsentChanges(): Promise<void> {
    const formIds = await listFormIdsWithUnsentChanges(this.context.storage);
    await Promise.all(
      [...formIds].map(formId => this.getStore(formId).loadFromStorage()),
    );
  }

  sendUnsentChanges = (): void => {
    if (this.isStopped || !this.canConnect()) {
      return;
    }
    for (const store of this.storesByFormId.values()) {
      if (store.getState().unsentChanges.length > 0) {
        store.syncCheckIns().catch(this.scheduleRetry);
      }
    }
  };

  stopSending = (): void => {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  };

  private scheduleRetry = (error: unknown): void => {
    if (!this.isStopped) {
      logError('syncCheckIns', error);
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(this.sendUnsentChanges, RETRY_DELAY_MS);
    }
  };

  private publishUnsentCount = (): void => {
    this.setState(
      [...this.storesByFormId.values()].reduce(
        (total, store) => total + countUnsentCheckIns(store.getState()),
        0,
      ),
    );
  };
}
