import { waitFor } from '@testing-library/react-native';
import {
  buildRsvp,
  corruptRecords,
  describeGuests,
  FakeEventServer,
  FORM_ID,
  RSVP_SETUP,
  startPhone,
} from '../support/checkInEvent';
import { disposeServices } from '../support/startServices';
import { readStoredText } from '../support/submissions';

async function startWithGuestList(server = new FakeEventServer()) {
  const phone = await startPhone(await server.createPlatform());
  await phone.guestList.refreshGuestList();
  await phone.guestList.saveSetup(RSVP_SETUP);
  return phone;
}

async function reopenOffline({ platform }) {
  disposeServices();
  platform.network.isOnline.setState(false);
  const phone = await startPhone(platform);
  await expect(phone.guestList.refreshGuestList()).rejects.toThrow(
    'network_error',
  );
  return phone;
}

test('opens offline after the response cache has evicted the form', async () => {
  const phone = await startWithGuestList();
  await phone.store.checkInGuest('response-1');
  await phone.responses.deleteResponses(FORM_ID);

  const reopened = await reopenOffline(phone);

  expect(describeGuests(reopened)).toEqual(['Amara: expected', 'Bao: arrived']);
  expect(reopened.guestList.getState().setup).toEqual(RSVP_SETUP);
});

test('rebuilds a corrupt list from the response cache', async () => {
  const phone = await startWithGuestList();
  corruptRecords(phone.platform, 'guestList/responses/');

  const reopened = await reopenOffline(phone);

  expect(describeGuests(reopened)).toEqual([
    'Amara: expected',
    'Bao: expected',
  ]);
});

test('stores 5,000 guests in values below 500 kB', async () => {
  const rsvps = Array.from({ length: 5_000 }, () =>
    buildRsvp('山'.repeat(100)),
  );
  const phone = await startWithGuestList(new FakeEventServer(rsvps));

  const reopened = await reopenOffline(phone);

  const values = [...phone.platform.keyValueStorage.entries.values()];
  expect(
    Math.max(...values.map(value => Buffer.byteLength(value))),
  ).toBeLessThan(500_000);
  expect(describeGuests(reopened)).toHaveLength(5_000);
});

test('shows a refreshed list as not stored when storage is full', async () => {
  const server = new FakeEventServer([]);
  const phone = await startWithGuestList(server);
  server.addResponse(buildRsvp('Carla'));
  phone.platform.keyValueStorage.isFull = true;

  await phone.guestList.refreshGuestList();

  expect(describeGuests(phone)).toEqual(['Carla: expected']);
  expect(phone.guestList.getState().isStored).toBe(false);
});

test('stops counting a guest whose response was deleted on the web', async () => {
  const server = new FakeEventServer();
  const phone = await startWithGuestList(server);
  await phone.store.checkInGuest('response-1');
  server.responses.pop();

  await phone.guestList.refreshGuestList();

  expect(describeGuests(phone)).toEqual(['Amara: expected']);
});

test('deletes the names at the launch after the form is removed from Home', async () => {
  const { formList, platform } = await startWithGuestList();
  formList.removeForm(FORM_ID);
  disposeServices();

  await startPhone(platform);

  await waitFor(() => expect(readStoredText(platform)).not.toContain('Amara'));
});

test('keeps the list when the removal from Home is undone', async () => {
  const phone = await startWithGuestList();
  const formRef = phone.formList.getFormRef(FORM_ID);
  phone.formList.removeForm(FORM_ID);
  phone.formList.putFormRef(formRef);

  const reopened = await reopenOffline(phone);

  expect(describeGuests(reopened)).toHaveLength(2);
});
