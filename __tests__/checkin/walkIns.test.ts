import { waitFor } from '@testing-library/react-native';
import {
  buildRsvp,
  describeGuests,
  FakeEventServer,
  startPhone,
} from '../support/checkInEvent';
import { disposeServices } from '../support/startServices';
import {
  buildSubmission,
  storeSubmission,
  SUBMIT_ROUTE,
} from '../support/submissions';

let server;
let phone;
let otherPhone;

beforeEach(async () => {
  server = new FakeEventServer([buildRsvp('Amara')]);
  phone = await startPhone(await server.createPlatform());
  otherPhone = await startPhone(await server.createPlatform());
  await refreshPhones();
});

async function refreshPhones() {
  for (const { store, guestList } of [phone, otherPhone, phone]) {
    await store.syncCheckIns();
    await guestList.refreshGuestList();
  }
}

function buildWalkIn(name, fields = {}) {
  return buildSubmission({
    source: 'walkIn',
    answers: buildRsvp(name),
    ...fields,
  });
}

async function addWalkIn(name, fields = {}) {
  const submission = buildWalkIn(name, fields);
  await phone.outbox.enqueueSubmission(submission);
  await waitForCheckIn(submission.localId);
}

function waitForCheckIn(checkInId) {
  return waitFor(() => expect(phone.store.hasCheckIn(checkInId)).toBe(true));
}

/** Both phones know the walk-in, and Google does not. */
async function addUndeliveredWalkIn(errorCode = 'provider_unavailable') {
  phone.platform.api.rejectNextRequest(SUBMIT_ROUTE, errorCode);
  await addWalkIn('Zoë');
  await refreshPhones();
}

async function deliverWalkIn() {
  await phone.outbox.retrySubmissions();
  await waitFor(() => expect(phone.outbox.getState().sent).toBe(1));
}

function expectBothLists(expected) {
  expect([describeGuests(phone), describeGuests(otherPhone)]).toEqual([
    expected,
    expected,
  ]);
}

test('lists a walk-in by name while offline', async () => {
  phone.platform.network.isOnline.setState(false);

  await addWalkIn('Aaron');

  expect(describeGuests(phone)).toEqual(['Aaron: arrived', 'Amara: expected']);
});

test('counts a walk-in on the other phone before Google has the response', async () => {
  await addUndeliveredWalkIn();

  expect(describeGuests(otherPhone)).toEqual([
    'Amara: expected',
    'Walk-in guest: arrived',
  ]);
});

test('lists a walk-in once when the response arrives before the next sync', async () => {
  await addUndeliveredWalkIn();
  await deliverWalkIn();

  await phone.guestList.refreshGuestList();
  await otherPhone.guestList.refreshGuestList();

  expectBothLists(['Amara: expected', 'Zoë: arrived']);
});

test('keeps the earlier list while the server cannot link the response', async () => {
  await addUndeliveredWalkIn();
  server.hasLinkingFailed = true;
  await deliverWalkIn();

  await expect(phone.guestList.refreshGuestList()).rejects.toThrow(
    'not linked',
  );

  expect(describeGuests(phone)).toEqual(['Amara: expected', 'Zoë: arrived']);
});

test('keeps identical walk-ins apart from each other and from an identical RSVP', async () => {
  await addWalkIn('Amara', { localId: 'local-1' });
  await addWalkIn('Amara', { localId: 'local-2' });

  await refreshPhones();

  expectBothLists(['Amara: expected', 'Amara: arrived', 'Amara: arrived']);
});

test('counts a walk-in once when the other phone also checks in the response', async () => {
  await addWalkIn('Zoë');

  await otherPhone.store.checkInGuest('response-1');
  await refreshPhones();

  expectBothLists(['Amara: expected', 'Zoë: arrived']);
});

test('counts a walk-in once after its rejected answers are corrected', async () => {
  await addUndeliveredWalkIn('submission_rejected');

  await addWalkIn('Zoë Kim', {
    localId: 'local-2',
    replacesLocalId: 'local-1',
  });
  await refreshPhones();

  expectBothLists(['Amara: expected', 'Zoë Kim: arrived']);
});

test('counts a walk-in once when Send again records it a second time', async () => {
  await addUndeliveredWalkIn('delivery_ambiguous');
  server.handleSubmission({ body: buildWalkIn('Zoë') });

  await phone.outbox.resendSubmission('local-1');
  await deliverWalkIn();
  await refreshPhones();

  expect(server.responses).toHaveLength(3);
  expectBothLists(['Amara: expected', 'Zoë: arrived']);
});

test('takes a walk-in out of the total when either phone undoes it', async () => {
  await addWalkIn('Zoë');
  await refreshPhones();

  await otherPhone.store.undoCheckIns(otherPhone.store.listCheckIns());
  await refreshPhones();

  expectBothLists(['Amara: expected']);
});

test('checks in a walk-in at launch when the app was killed right after Submit', async () => {
  disposeServices();
  storeSubmission(phone.platform, buildWalkIn('Zoë'));
  phone.platform.network.isOnline.setState(false);

  phone = await startPhone(phone.platform);
  await waitForCheckIn('local-1');
  await expect(phone.guestList.refreshGuestList()).rejects.toThrow(
    'network_error',
  );

  expect(describeGuests(phone)).toEqual(['Amara: expected', 'Zoë: arrived']);
});

test('does not check in an ordinary Offline fill response', async () => {
  await phone.outbox.enqueueSubmission(
    buildWalkIn('Zoë', { source: 'offlineFill' }),
  );
  await deliverWalkIn();

  await refreshPhones();

  expectBothLists(['Amara: expected', 'Zoë: expected']);
});
