import { waitFor } from '@testing-library/react-native';
import { RETRY_DELAY_MS } from '../../src/checkin/CheckInStores';
import {
  CHECK_IN_ROUTE,
  corruptRecords,
  FakeEventServer,
  startPhone,
} from '../support/checkInEvent';
import { createDeferred } from '../support/deferred';
import { EXPIRED_ENTITLEMENT, grantPro } from '../support/entitlement';
import { disposeServices } from '../support/startServices';

let server;
let platform;

beforeEach(async () => {
  server = new FakeEventServer();
  platform = await server.createPlatform({ isOnline: false });
});

async function startWithUnsentCheckIn() {
  const phone = await startPhone(platform);
  const checkIn = await phone.store.checkInGuest('response-0');
  return { ...phone, checkIn };
}

async function restartOnline() {
  disposeServices();
  platform.isForeground.setState(true);
  platform.network.isOnline.setState(true);
  return startPhone(platform);
}

test('sends on reconnect', async () => {
  const { checkIns } = await startWithUnsentCheckIn();
  expect(checkIns.getState()).toBe(1);

  platform.network.isOnline.setState(true);

  await waitFor(() => expect(checkIns.getState()).toBe(0));
  expect(server.listCheckIns()).toHaveLength(1);
});

test('sends on a return to the foreground', async () => {
  await startWithUnsentCheckIn();
  platform.isForeground.setState(false);
  platform.network.isOnline.setState(true);

  platform.isForeground.setState(true);

  await waitFor(() => expect(server.listCheckIns()).toHaveLength(1));
});

test('sends at launch, also after Pro has expired', async () => {
  await startWithUnsentCheckIn();
  grantPro(platform, EXPIRED_ENTITLEMENT);

  await restartOnline();

  await waitFor(() => expect(server.listCheckIns()).toHaveLength(1));
});

test('retries a failed send after a delay', async () => {
  jest.useFakeTimers();
  await startWithUnsentCheckIn();
  platform.api.rejectNextRequest(CHECK_IN_ROUTE, 'server_unavailable');
  platform.network.isOnline.setState(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(server.listCheckIns()).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(server.listCheckIns()).toHaveLength(1);
});

test('sends an undo that is recorded while its check-in is in flight', async () => {
  const { store, checkIn } = await startWithUnsentCheckIn();
  const reply = createDeferred();
  const delayReply = request =>
    reply.promise.then(() => server.handleSync(request));
  platform.api.rejectNextRequest(CHECK_IN_ROUTE, 'server_unavailable');
  platform.api.setHandler(CHECK_IN_ROUTE, delayReply, { count: 1 });
  platform.isForeground.setState(false);
  platform.network.isOnline.setState(true);
  const sync = store.syncCheckIns();
  await waitFor(() =>
    expect(platform.api.listRequests(CHECK_IN_ROUTE)).toHaveLength(1),
  );

  await store.undoCheckIns([checkIn]);
  reply.resolve();
  await expect(sync).rejects.toThrow('server_unavailable');
  await restartOnline();

  await waitFor(() =>
    expect(server.listCheckIns()).toMatchObject([{ isUndone: true }]),
  );
});

test('keeps a check-in unsent when a Wi-Fi login page answers 200', async () => {
  const { store, checkIns } = await startWithUnsentCheckIn();
  platform.api.setHandler(CHECK_IN_ROUTE, () => ({ login: 'required' }));
  platform.network.isOnline.setState(true);

  await expect(store.syncCheckIns()).rejects.toThrow('invalid_response');

  expect(checkIns.getState()).toBe(1);
});

test('counts a check-in and its undo as one unsent check-in', async () => {
  const { store, checkIns, checkIn } = await startWithUnsentCheckIn();

  await store.undoCheckIns([checkIn]);

  expect(checkIns.getState()).toBe(1);
});

test('records one check-in for a double tap', async () => {
  const { store } = await startPhone(platform);

  await Promise.all([
    store.checkInGuest('response-0'),
    store.checkInGuest('response-0'),
  ]);

  expect(store.listCheckIns()).toHaveLength(1);
});

test('restores a corrupt record from the server', async () => {
  const { store, checkIn } = await startWithUnsentCheckIn();
  platform.network.isOnline.setState(true);
  await store.syncCheckIns();
  corruptRecords(platform, 'checkIn/confirmed/');
  const restarted = await restartOnline();

  await restarted.store.syncCheckIns();

  expect(restarted.store.listCheckIns()).toEqual([checkIn]);
});

test('exchanges thousands of check-ins within the request and storage limits', async () => {
  const phones = [
    await startPhone(await server.createPlatform({ isOnline: false })),
    await startPhone(platform),
  ];
  const setMany = jest.spyOn(platform.keyValueStorage, 'setMany');

  for (const phone of phones) {
    for (let index = 0; index < 1_100; index += 1) {
      await phone.store.checkInGuest(`response-${index}`);
    }
    phone.platform.network.isOnline.setState(true);
    await phone.store.syncCheckIns();
  }

  const requests = platform.api.listRequests(CHECK_IN_ROUTE);
  const keyCounts = setMany.mock.calls.map(
    ([entries]) => Object.keys(entries).length,
  );
  expect(phones[1].store.listCheckIns()).toHaveLength(2_200);
  expect(Math.max(...requests.map(({ body }) => body.checkIns.length))).toBe(
    250,
  );
  expect(Math.max(...keyCounts)).toBeLessThanOrEqual(999);
});
