import { act, fireEvent, screen } from '@testing-library/react-native';
import { SYNC_INTERVAL_MS } from '../../src/hooks/useGuestList';
import {
  buildRsvp,
  CHECK_IN_ROUTE,
  corruptRecords,
  FakeEventServer,
  startPhone,
} from '../support/checkInEvent';
import { EXPIRED_ENTITLEMENT, grantPro } from '../support/entitlement';
import { pullToRefresh, renderApp } from '../support/renderApp';
import {
  enterQuery,
  findButton,
  findGuest,
  renderCheckIn,
  startCheckIn,
} from '../support/renderCheckIn';
import { advanceTime } from '../support/renderRunner';

beforeEach(() => jest.useFakeTimers());

async function submitWalkIn(user, name) {
  const [nameInput] = await screen.findAllByPlaceholderText('Your answer');
  fireEvent.changeText(nameInput, name);
  await user.press(await findButton('Submit'));
  await user.press(await findButton('Done'));
}

/** Checks in Amara with no connection, and then kills the app. */
async function createPlatformWithUnsentCheckIn() {
  const { platform, user, unmount } = await startCheckIn();
  await act(async () => platform.network.isOnline.setState(false));
  await user.press(await findGuest('Amara'));
  await screen.findByText('1 of 2 arrived');
  unmount();
  return platform;
}

test('one tap checks a guest in, with a haptic and a new head count', async () => {
  const { platform, user } = await startCheckIn();

  await user.press(await findGuest('Amara'));

  expect(await screen.findByText('1 of 2 arrived')).toBeOnTheScreen();
  expect(await findGuest('Amara')).toBeChecked();
  expect(platform.playHaptic).toHaveBeenCalledTimes(1);
});

test('the toast undoes a check-in', async () => {
  const { user } = await startCheckIn();
  await user.press(await findGuest('Amara'));

  await user.press(await findButton('Undo'));

  expect(await screen.findByText('0 of 2 arrived')).toBeOnTheScreen();
});

test('a second tap asks before it undoes a check-in', async () => {
  const { user } = await startCheckIn();
  await user.press(await findGuest('Amara'));
  await user.press(await findGuest('Amara Okafor, Arrived'));

  await user.press(await findButton('Undo check-in'));

  expect(await screen.findByText('0 of 2 arrived')).toBeOnTheScreen();
});

test('a second tap shows each detail under its question', async () => {
  const { user } = await startCheckIn();
  await user.press(await findGuest('Amara'));

  await user.press(await findGuest('Amara Okafor, Arrived'));

  expect(await screen.findByText('Dietary needs')).toBeOnTheScreen();
  expect(screen.getByText('Vegan')).toBeOnTheScreen();
});

test('a check-in that cannot be stored shows an error and no tick', async () => {
  const { platform, user } = await startCheckIn();
  platform.keyValueStorage.isFull = true;

  await user.press(await findGuest('Amara'));

  expect(
    await screen.findByText(/^Couldn’t save this check-in/),
  ).toBeOnTheScreen();
  expect(await findGuest('Amara')).not.toBeChecked();
});

test('two guests with the same name are checked in separately', async () => {
  const { user } = await startCheckIn(
    new FakeEventServer([buildRsvp('Wei Kim'), buildRsvp('Wei Kim')]),
  );

  await user.press(screen.getAllByRole('checkbox')[0]);

  expect(await screen.findByText('1 of 2 arrived')).toBeOnTheScreen();
});

test('a search with no match leads to a walk-in, who is then listed as arrived', async () => {
  const { user } = await startCheckIn();
  enterQuery('zoe');

  await user.press(await findButton('Add a walk-in'));
  await submitWalkIn(user, 'Zoë Kim');

  expect(await findGuest('Zoë Kim, Arrived .* Walk-in')).toBeChecked();
});

test('a walk-in is checked in offline after the form has closed', async () => {
  const platform = await new FakeEventServer().createPlatform({
    formFields: { acceptingResponses: false },
  });
  const { user } = await renderCheckIn(platform);
  await user.press(await findButton('Start check-in'));
  await act(async () => platform.network.isOnline.setState(false));

  await user.press(await findButton('Add walk-in'));
  await submitWalkIn(user, 'Zoë Kim');

  expect(await findGuest('Zoë Kim')).toBeChecked();
});

test('a cold start offline shows the list, its age and the unsent count', async () => {
  await renderCheckIn(await createPlatformWithUnsentCheckIn());

  expect(await findGuest('Amara')).toBeChecked();
  expect(
    screen.getByText(/^Guest list from today, \d\d:\d\d$/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('You’re offline. 1 check-in to send.'),
  ).toBeOnTheScreen();
});

test('a corrupt unsent check-in is reported', async () => {
  const platform = await createPlatformWithUnsentCheckIn();
  corruptRecords(platform, 'checkIn/unsent/');

  await renderCheckIn(platform);

  expect(
    await screen.findByText(/^1 check-in on this phone couldn’t be read/),
  ).toBeOnTheScreen();
});

test.each([/^Sign out/, /^Delete account/])(
  '%s warns about unsent check-ins',
  async name => {
    const platform = await createPlatformWithUnsentCheckIn();
    const { user } = await renderApp({ platform, route: { name: 'Settings' } });

    await user.press(await findButton(name));

    expect(
      await screen.findByText(/^1 check-in not yet sent/),
    ).toBeOnTheScreen();
  },
);

test('after Pro expires, a tap offers the upgrade and checks nobody in', async () => {
  const { platform, unmount, server } = await startCheckIn();
  unmount();
  grantPro(platform, EXPIRED_ENTITLEMENT);
  const { user } = await renderCheckIn(platform);

  await user.press(await findGuest('Amara'));

  expect(await screen.findByText(/with Formfern Pro/)).toBeOnTheScreen();
  expect(server.listCheckIns()).toEqual([]);
});

test('a failed send is shown, and Retry sends the check-in', async () => {
  const { api, user, server } = await startCheckIn();
  api.rejectNextRequest(CHECK_IN_ROUTE, 'server_unavailable');
  await user.press(await findGuest('Amara'));
  await screen.findByText(/^1 check-in to send. Formfern isn’t responding/);

  await user.press(await findButton('Retry'));

  expect(server.listCheckIns()).toHaveLength(1);
});

test('pull to refresh adds a new RSVP', async () => {
  const { server } = await startCheckIn();
  server.addResponse(buildRsvp('Carla Mendes'));

  await pullToRefresh();

  expect(await findGuest('Carla Mendes')).not.toBeChecked();
});

test('a late RSVP who is checked in on another phone appears without a refresh', async () => {
  const { server } = await startCheckIn();
  const { store } = await startPhone(await server.createPlatform());
  await store.checkInGuest(server.addResponse(buildRsvp('Carla Mendes')));

  await advanceTime(SYNC_INTERVAL_MS);

  expect(await findGuest('Carla Mendes')).toBeChecked();
});

test('the export lists every expected guest as text, whatever the search', async () => {
  const server = new FakeEventServer([
    buildRsvp('Okafor, Amara', { diet: '=1+1' }),
    buildRsvp('Wei Kim'),
    buildRsvp('Hiro Sato', { coming: 'No' }),
  ]);
  const { platform, user } = await startCheckIn(server);
  await user.press(await findGuest('Okafor'));
  enterQuery('wei');

  await user.press(await findButton('Export attendance'));

  const [{ fileName, text }] = platform.exportedFiles;
  expect(fileName).toMatch(/^attendance-club-signup-[\d-]+\.csv$/);
  expect(text.split('\r\n')).toEqual([
    '\ufeffName,Dietary needs,Arrived,Arrival time,Walk-in',
    expect.stringMatching(/^"Okafor, Amara","'=1\+1",Yes,\d{4}-[\dT:+-]+,No$/),
    'Wei Kim,,No,,No',
    '',
  ]);
});
