import type { FormServices } from '../forms/startFormServices';
import type { OutboxServices } from '../outbox/startOutboxServices';
import type { AccountContext } from '../services/serviceContext';
import { FillDrafts } from './FillDrafts';
import { FormImageCache } from './FormImageCache';
import { KioskLock } from './KioskLock';
import { OfflinePrefetcher } from './OfflinePrefetcher';
import { ResponderRulesCache } from './ResponderRulesCache';

export interface RunnerServices {
  responderRules: ResponderRulesCache;
  formImages: FormImageCache;
  fillDrafts: FillDrafts;
  kioskLock: KioskLock;
}

export async function startRunnerServices(
  context: AccountContext & FormServices & OutboxServices,
): Promise<RunnerServices> {
  const { formCache, platform, storage, onDispose } = context;
  const responderRules = new ResponderRulesCache(context);
  const formImages = new FormImageCache(context);
  const fillDrafts = new FillDrafts(context);
  const kioskLock = new KioskLock(storage);
  await Promise.all([kioskLock.restoreLock(), fillDrafts.deleteQueuedDrafts()]);

  const prefetcher = new OfflinePrefetcher(responderRules, formImages);
  const { isOnline } = platform.network;
  onDispose(prefetcher.cancelTimers);
  onDispose(formCache.onFormStored(prefetcher.handleStoredForm));
  onDispose(
    isOnline.subscribe(() => {
      if (isOnline.getState()) {
        prefetcher.retryFailedForms();
      }
    }),
  );
  return { responderRules, formImages, fillDrafts, kioskLock };
}
