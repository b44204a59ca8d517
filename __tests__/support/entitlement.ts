import {
  ENTITLEMENT_FORMAT,
  ENTITLEMENT_KEY,
  NO_ENTITLEMENT,
} from '../../src/services/entitlement/entitlementRecords';
import { encodeRecord } from '../../src/services/storage/recordFormat';
import { ACCOUNT } from './fakePlatform';

export const PRO_ENTITLEMENT = {
  isPro: true,
  status: 'active',
  grantedBy: 'googlePlay',
  expiresAt: '2099-06-15T12:00:00Z',
};
export const EXPIRED_ENTITLEMENT = { ...NO_ENTITLEMENT, status: 'expired' };

/** Makes the account Pro on the phone and on the server. Call it before starting the app. */
export function grantPro(platform, overrides = {}) {
  const entitlement = { ...PRO_ENTITLEMENT, ...overrides };
  platform.keyValueStorage.entries.set(
    `account/${ACCOUNT.providerUserId}/${ENTITLEMENT_KEY}`,
    encodeRecord(ENTITLEMENT_FORMAT, entitlement),
  );
  platform.api.setHandler('GET /entitlement', () => entitlement);
}
