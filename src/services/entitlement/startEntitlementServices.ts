import { runInBackground } from '../../utils/logging';
import { WritableStore } from '../../utils/Store';
import { createCanConnectStore } from '../createCanConnectStore';
import type { AccountContext } from '../serviceContext';
import { EntitlementStore } from './EntitlementStore';
import type { UpgradeRequest } from './proFeatures';
import { ProPurchases } from './ProPurchases';

// The expiry is polled, because one long timer would miss a jump of the clock.
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export interface EntitlementServices {
  entitlement: EntitlementStore;
  proPurchases: ProPurchases;
  /** The upgrade sheet is open while this is set. */
  upgradeRequest: WritableStore<UpgradeRequest | null>;
}

export async function startEntitlementServices(
  context: AccountContext,
): Promise<EntitlementServices> {
  const entitlement = new EntitlementStore(context);
  await entitlement.loadFromStorage();
  const proPurchases = new ProPurchases(context, entitlement);

  const canConnect = createCanConnectStore(context);
  const checkEntitlement = (): void => {
    if (canConnect.getState() || entitlement.hasGrantEnded()) {
      runInBackground('refreshEntitlement', entitlement.refreshEntitlement());
    }
    if (canConnect.getState()) {
      runInBackground(
        'verifyPendingPurchase',
        proPurchases.verifyPendingPurchase(),
      );
    }
  };
  const expiryTimer = setInterval(() => {
    if (entitlement.isPastExpiry()) {
      checkEntitlement();
    }
  }, EXPIRY_CHECK_INTERVAL_MS);
  context.onDispose(() => clearInterval(expiryTimer));
  context.onDispose(canConnect.subscribe(checkEntitlement));
  checkEntitlement();

  return {
    entitlement,
    proPurchases,
    upgradeRequest: new WritableStore<UpgradeRequest | null>(null),
  };
}
