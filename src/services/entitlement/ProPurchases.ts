import * as v from 'valibot';
import type { Purchase } from '../../platform/PurchaseService';
import { logError, runInBackground } from '../../utils/logging';
import { hasErrorCode } from '../api/ApiError';
import type { AccountContext } from '../serviceContext';
import type { RecordFormat } from '../storage/recordFormat';
import type { EntitlementStore } from './EntitlementStore';

export type PurchaseOutcome =
  | 'active'
  | 'inactive'
  | 'claimedByOtherAccount'
  | 'unverified'
  | 'cancelled'
  | 'notFound';

const PENDING_PURCHASE_KEY = 'pendingPurchase';
const PENDING_PURCHASE_FORMAT: RecordFormat<Purchase> = {
  version: 1,
  schema: v.object({
    store: v.picklist(['googlePlay', 'appStore']),
    productId: v.string(),
    purchaseToken: v.string(),
  }),
};

/** Buys and restores Pro. A paid purchase stays stored until the server has decided on it. */
export class ProPurchases {
  constructor(
    private readonly context: Pick<
      AccountContext,
      'api' | 'storage' | 'platform'
    >,
    private readonly entitlement: EntitlementStore,
  ) {}

  async buyProduct(productId: string): Promise<PurchaseOutcome> {
    const { platform, storage } = this.context;
    // An earlier payment that is still unverified must not be charged again.
    const purchase =
      (await this.readPendingPurchase()) ??
      (await platform.purchases.buy(productId));
    if (!purchase) {
      return 'cancelled';
    }
    runInBackground(
      'storePendingPurchase',
      storage.writeRecord(
        PENDING_PURCHASE_KEY,
        PENDING_PURCHASE_FORMAT,
        purchase,
      ),
    );
    return this.completePurchase(purchase);
  }

  async restorePurchases(): Promise<PurchaseOutcome> {
    const outcomes: PurchaseOutcome[] = [];
    for (const purchase of await this.context.platform.purchases.restore()) {
      outcomes.push(await this.verifyPurchase(purchase));
    }
    if (outcomes.includes('active')) {
      return 'active';
    }
    return outcomes.find(outcome => outcome !== 'inactive') ?? 'notFound';
  }

  async verifyPendingPurchase(): Promise<void> {
    const purchase = await this.readPendingPurchase();
    if (purchase) {
      await this.completePurchase(purchase);
    }
  }

  private async completePurchase(purchase: Purchase): Promise<PurchaseOutcome> {
    const outcome = await this.verifyPurchase(purchase);
    if (outcome !== 'unverified') {
      await this.context.storage.deleteRecords([PENDING_PURCHASE_KEY]);
    }
    return outcome;
  }

  private async verifyPurchase({
    store,
    purchaseToken,
  }: Purchase): Promise<PurchaseOutcome> {
    try {
      const entitlement = await this.context.api.sendRequest(client =>
        client.POST('/entitlement/verify', { body: { store, purchaseToken } }),
      );
      this.entitlement.setEntitlement(entitlement);
      return entitlement.isPro ? 'active' : 'inactive';
    } catch (error) {
      logError('verifyPurchase', error);
      if (hasErrorCode(error, 'purchase_already_claimed')) {
        return 'claimedByOtherAccount';
      }
      return hasErrorCode(error, 'purchase_invalid', 'invalid_request')
        ? 'inactive'
        : 'unverified';
    }
  }

  private readPendingPurchase(): Promise<Purchase | null> {
    return this.context.storage.readRecord(
      PENDING_PURCHASE_KEY,
      PENDING_PURCHASE_FORMAT,
    );
  }
}
