import { runInBackground } from '../../utils/logging';
import { Store } from '../../utils/Store';
import type { AccountContext } from '../serviceContext';
import {
  ENTITLEMENT_FORMAT,
  ENTITLEMENT_KEY,
  NO_ENTITLEMENT,
  type Entitlement,
} from './entitlementRecords';

/** The last entitlement that the server reported. Only a server reply can turn Pro on. */
export class EntitlementStore extends Store<Entitlement> {
  constructor(
    private readonly context: Pick<AccountContext, 'api' | 'storage'>,
  ) {
    super(NO_ENTITLEMENT);
  }

  async loadFromStorage(): Promise<void> {
    const stored = await this.context.storage.readRecord(
      ENTITLEMENT_KEY,
      ENTITLEMENT_FORMAT,
    );
    this.setState(stored ?? NO_ENTITLEMENT);
  }

  /** On failure, keeps the last known entitlement unless it is a grant that has ended. */
  async refreshEntitlement(): Promise<void> {
    const previous = this.getState();
    // A purchase can be verified while this request is in flight, and its result is newer.
    const applyUnlessStale = (entitlement: Entitlement): void => {
      if (this.getState() === previous) {
        this.setEntitlement(entitlement);
      }
    };
    try {
      applyUnlessStale(
        await this.context.api.sendRequest(client =>
          client.GET('/entitlement'),
        ),
      );
    } catch (error) {
      if (this.hasGrantEnded()) {
        applyUnlessStale({ ...NO_ENTITLEMENT, status: 'expired' });
      }
      throw error;
    }
  }

  isPastExpiry(): boolean {
    const { expiresAt } = this.getState();
    return expiresAt !== null && Date.parse(expiresAt) <= Date.now();
  }

  /** A subscription usually renews at `expiresAt`, so only the server can report its end. */
  hasGrantEnded(): boolean {
    return this.getState().grantedBy === 'operator' && this.isPastExpiry();
  }

  setEntitlement(entitlement: Entitlement): void {
    this.setState(entitlement);
    runInBackground(
      'persistEntitlement',
      this.context.storage.writeRecord(
        ENTITLEMENT_KEY,
        ENTITLEMENT_FORMAT,
        entitlement,
      ),
    );
  }
}
