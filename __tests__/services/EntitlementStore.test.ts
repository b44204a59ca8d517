import { NO_ENTITLEMENT } from '../../src/services/entitlement/entitlementRecords';
import { createDeferred } from '../support/deferred';
import {
  EXPIRED_ENTITLEMENT,
  grantPro,
  PRO_ENTITLEMENT,
} from '../support/entitlement';
import { createFakePlatform } from '../support/fakePlatform';
import { disposeServices, startServices } from '../support/startServices';

const MINUTE_MS = 60_000;

let platform;

beforeEach(() => {
  jest.useFakeTimers();
  platform = createFakePlatform();
  platform.api.setHandler('POST /entitlement/verify', () => PRO_ENTITLEMENT);
});

async function launchApp() {
  disposeServices();
  const services = await startServices(platform);
  await jest.advanceTimersByTimeAsync(0);
  return services;
}

function grantProForMinutes(minuteCount, grantedBy = 'googlePlay') {
  const expiresAt = new Date(Date.now() + minuteCount * MINUTE_MS);
  grantPro(platform, { grantedBy, expiresAt: expiresAt.toISOString() });
}

describe('at launch', () => {
  test('takes the entitlement that the server reports', async () => {
    grantPro(platform);
    platform.api.setHandler('GET /entitlement', () => EXPIRED_ENTITLEMENT);

    expect((await launchApp()).entitlement.getState().isPro).toBe(false);
  });

  test('keeps the last known Pro when offline', async () => {
    platform.api.setHandler('GET /entitlement', () => PRO_ENTITLEMENT);
    await launchApp();

    platform.network.isOnline.setState(false);

    expect((await launchApp()).entitlement.getState().isPro).toBe(true);
  });

  test('keeps the last known Pro when the server fails', async () => {
    grantPro(platform);
    platform.api.rejectNextRequest('GET /entitlement', 'server_unavailable');

    expect((await launchApp()).entitlement.getState().isPro).toBe(true);
  });

  test('grants nothing when the server fails', async () => {
    platform.api.rejectNextRequest('GET /entitlement', 'server_unavailable');

    expect((await launchApp()).entitlement.getState().isPro).toBe(false);
  });

  test('treats a corrupt record as free', async () => {
    platform.keyValueStorage.entries.set('account/1001/entitlement', '{"isPro');

    expect((await launchApp()).entitlement.getState()).toEqual(NO_ENTITLEMENT);
  });

  test('keeps a subscription offline after its renewal date', async () => {
    grantProForMinutes(-1);
    platform.network.isOnline.setState(false);

    expect((await launchApp()).entitlement.getState().isPro).toBe(true);
  });

  test('ends a grant that expired while the app was closed', async () => {
    grantProForMinutes(-1, 'operator');
    platform.network.isOnline.setState(false);

    expect((await launchApp()).entitlement.getState().isPro).toBe(false);
  });
});

describe('while the app runs', () => {
  test('checks again on reconnecting', async () => {
    platform.network.isOnline.setState(false);
    platform.api.setHandler('GET /entitlement', () => PRO_ENTITLEMENT);
    const { entitlement } = await launchApp();

    platform.network.isOnline.setState(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(entitlement.getState().isPro).toBe(true);
  });

  test('keeps a subscription when the check at its renewal fails', async () => {
    grantProForMinutes(5);
    const { entitlement } = await launchApp();
    platform.api.rejectNextRequest('GET /entitlement', 'server_unavailable');

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(entitlement.getState().isPro).toBe(true);
  });

  test('ends a subscription that the server reports as expired', async () => {
    grantProForMinutes(5);
    const { entitlement } = await launchApp();
    platform.api.setHandler('GET /entitlement', () => EXPIRED_ENTITLEMENT);

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(entitlement.getState().isPro).toBe(false);
  });

  test('ends a grant at its expiry when the server is unreachable', async () => {
    grantProForMinutes(5, 'operator');
    const { entitlement } = await launchApp();
    platform.network.isOnline.setState(false);

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(entitlement.getState()).toEqual(EXPIRED_ENTITLEMENT);
  });

  test('stays Pro throughout a renewal', async () => {
    grantProForMinutes(5);
    const { entitlement } = await launchApp();
    const states = [];
    entitlement.subscribe(() => states.push(entitlement.getState()));
    platform.api.setHandler('GET /entitlement', () => PRO_ENTITLEMENT);

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(states).toEqual([PRO_ENTITLEMENT]);
  });

  test('trusts the server over a clock that runs ahead', async () => {
    grantProForMinutes(-60);
    const { entitlement } = await launchApp();

    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(entitlement.getState().isPro).toBe(true);
  });
});

describe('a purchase', () => {
  async function buyWhileServerIsDown() {
    const services = await launchApp();
    platform.api.rejectNextRequest(
      'POST /entitlement/verify',
      'store_unavailable',
    );
    await services.proPurchases.buyProduct('pro_monthly');
    return services;
  }

  test('is not undone by the late reply of an earlier check', async () => {
    const launchReply = createDeferred();
    platform.api.setHandler('GET /entitlement', () => launchReply.promise);
    const { entitlement, proPurchases } = await launchApp();

    await proPurchases.buyProduct('pro_monthly');
    launchReply.resolve(NO_ENTITLEMENT);
    await jest.advanceTimersByTimeAsync(0);

    expect(entitlement.getState().isPro).toBe(true);
  });

  test('grants nothing until the server has verified it', async () => {
    const { entitlement } = await buyWhileServerIsDown();

    expect(entitlement.getState().isPro).toBe(false);
  });

  test('is verified at the next launch', async () => {
    await buyWhileServerIsDown();

    expect((await launchApp()).entitlement.getState().isPro).toBe(true);
  });

  test('is not charged again on a retry', async () => {
    const { proPurchases } = await buyWhileServerIsDown();

    expect(await proPurchases.buyProduct('pro_monthly')).toBe('active');
    expect(await platform.purchases.restore()).toHaveLength(1);
  });

  test('is not sent again once verified', async () => {
    await (await launchApp()).proPurchases.buyProduct('pro_monthly');

    await launchApp();

    expect(platform.api.listRequests('POST /entitlement/verify')).toHaveLength(
      1,
    );
  });

  test('succeeds on a full disk', async () => {
    const { proPurchases } = await launchApp();
    platform.keyValueStorage.isFull = true;

    expect(await proPurchases.buyProduct('pro_monthly')).toBe('active');
  });
});
