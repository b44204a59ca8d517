import { createDeferred } from '../support/deferred';
import { EXPIRED_ENTITLEMENT } from '../support/entitlement';
import { buildForm } from '../support/formBuilders';
import { startServices } from '../support/startServices';
import { buildRegistration, createWatchingPlatform } from '../support/watches';

beforeEach(() => {
  jest.useFakeTimers();
});

async function launchApp(platform) {
  const services = await startServices(platform);
  await jest.advanceTimersByTimeAsync(0);
  return services;
}

function createPlatformWithRemainingHours(remainingHours, options = {}) {
  return createWatchingPlatform({
    registrations: [buildRegistration({ remainingHours })],
    ...options,
  });
}

function listPostedFormIds(platform) {
  return platform.api
    .listRequests('POST /watches')
    .map(request => request.body.formId);
}

function listEnabledFormIds(watches) {
  return [...watches.getState().registrationsByFormId.keys()];
}

test.each([
  [25, []],
  [23, ['form-1']],
  [-48, ['form-1']],
])('with %d hours left, a launch renews %j', async (hours, expected) => {
  const platform = await createPlatformWithRemainingHours(hours);

  await launchApp(platform);

  expect(listPostedFormIds(platform)).toEqual(expected);
});

test('renews on a return to the foreground', async () => {
  const platform = await createPlatformWithRemainingHours(25);
  await launchApp(platform);
  platform.isForeground.setState(false);

  jest.setSystemTime(Date.now() + 2 * 3_600_000);
  platform.isForeground.setState(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listPostedFormIds(platform)).toEqual(['form-1']);
});

test('renews nothing without Pro', async () => {
  const platform = await createPlatformWithRemainingHours(1, { isPro: false });

  await launchApp(platform);

  expect(listPostedFormIds(platform)).toEqual([]);
});

test('continues after one renewal fails', async () => {
  const formIds = ['form-1', 'form-2'];
  const platform = await createWatchingPlatform({
    forms: formIds.map(formId => buildForm({ formId })),
    registrations: formIds.map(formId =>
      buildRegistration({ formId, remainingHours: 1 }),
    ),
  });
  platform.api.rejectNextRequest('POST /watches', 'provider_unavailable');

  await launchApp(platform);

  expect(listPostedFormIds(platform)).toEqual(formIds);
});

test('registers again what a new session lacks', async () => {
  const platform = await createWatchingPlatform();
  platform.api.setHandler('GET /watches', () => []);

  await launchApp(platform);

  expect(listPostedFormIds(platform)).toEqual(['form-1']);
});

test('adopts a registration whose reply was lost', async () => {
  const platform = await createWatchingPlatform({ registrations: [] });
  platform.api.setHandler('GET /watches', () => [buildRegistration()]);

  const { watches } = await launchApp(platform);

  expect(listEnabledFormIds(watches)).toEqual(['form-1']);
});

test('does not renew a switch that was turned off meanwhile', async () => {
  const platform = await createPlatformWithRemainingHours(1);
  const listReply = createDeferred();
  platform.api.setHandler('GET /watches', () => listReply.promise);
  const { watches } = await launchApp(platform);

  const change = watches.setNotifications('form-1', false);
  listReply.resolve([buildRegistration({ remainingHours: 1 })]);
  await change;
  await jest.advanceTimersByTimeAsync(0);

  expect(listEnabledFormIds(watches)).toEqual([]);
});

test('ends with the last of several quick changes', async () => {
  const { watches } = await launchApp(await createWatchingPlatform());

  await Promise.all(
    [false, true, false].map(value =>
      watches.setNotifications('form-1', value),
    ),
  );

  expect(listEnabledFormIds(watches)).toEqual([]);
});

test('switches off a form that was deleted', async () => {
  const platform = await createPlatformWithRemainingHours(1);
  platform.api.rejectNextRequest('POST /watches', 'form_not_found');

  const { watches } = await launchApp(platform);

  expect(listEnabledFormIds(watches)).toEqual([]);
});

test('switches off a form that is removed from the list', async () => {
  const platform = await createWatchingPlatform();
  const { formList } = await launchApp(platform);

  formList.removeForm('form-1');
  await jest.advanceTimersByTimeAsync(0);

  expect(platform.api.listRequests('DELETE /watches/{id}')).toHaveLength(1);
});

test('switches everything off when the permission was withdrawn', async () => {
  const platform = await createWatchingPlatform();
  platform.push.permission = 'denied';

  const { watches } = await launchApp(platform);

  expect(listEnabledFormIds(watches)).toEqual([]);
});

test('notices a permission that was granted in the system settings', async () => {
  const platform = await createWatchingPlatform({ registrations: [] });
  platform.push.permission = 'denied';
  const { watches } = await launchApp(platform);
  await watches.setNotifications('form-1', true);

  platform.isForeground.setState(false);
  platform.push.permission = 'granted';
  platform.isForeground.setState(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(watches.getState().isPermissionDenied).toBe(false);
});

test('switches off a registration that the server no longer has', async () => {
  const platform = await createWatchingPlatform();
  const { watches } = await launchApp(platform);
  platform.api.rejectNextRequest('DELETE /watches/{id}', 'not_found');

  await watches.setNotifications('form-1', false);

  expect(listEnabledFormIds(watches)).toEqual([]);
});

test('updates the entitlement when the server refuses Pro', async () => {
  const platform = await createWatchingPlatform({ registrations: [] });
  const { watches, entitlement } = await launchApp(platform);
  platform.api.rejectNextRequest('POST /watches', 'pro_required');
  platform.api.setHandler('GET /entitlement', () => EXPIRED_ENTITLEMENT);

  await expect(watches.setNotifications('form-1', true)).rejects.toThrow(
    'pro_required',
  );

  expect(entitlement.getState().isPro).toBe(false);
});
