import { screen } from '@testing-library/react-native';
import { ACCOUNT } from '../support/fakePlatform';
import { renderApp } from '../support/renderApp';
import { storeSubmission } from '../support/submissions';
import { createWatchingPlatform } from '../support/watches';

const EMAIL_WARNING = /emails .* keep coming/;

let platform;

beforeEach(async () => {
  platform = await createWatchingPlatform();
  platform.api.setHandler('POST /auth/signout', () => undefined);
  platform.api.setHandler('DELETE /account', () => undefined);
});

async function openSheet(rowLabel) {
  const { user } = await renderApp({ platform, route: { name: 'Settings' } });
  await user.press(screen.getByRole('button', { name: rowLabel }));
  await screen.findByRole('button', { name: 'Cancel' });
  return user;
}

async function confirmAction(rowLabel, confirmLabel) {
  const user = await openSheet(rowLabel);
  await user.press(
    screen.getAllByRole('button', { name: confirmLabel }).at(-1),
  );
}

function findSignInButton() {
  return screen.findByRole('button', { name: 'Continue with Google' });
}

describe.each([
  ['Sign out', 'Sign out', 'POST /auth/signout'],
  ['Delete account', 'Delete', 'DELETE /account'],
])('%s', (rowLabel, confirmLabel, route) => {
  async function completeAction() {
    await confirmAction(rowLabel, confirmLabel);
    await findSignInButton();
  }

  test('sends one request to the server', async () => {
    await completeAction();

    expect(platform.api.listRequests(route)).toHaveLength(1);
  });

  test('deletes the account’s local data', async () => {
    await completeAction();

    expect(await platform.keyValueStorage.getAllKeys()).toEqual([]);
    expect(await platform.secureStorage.readSecret()).toBeNull();
    expect(platform.imageFiles.deleteDirectory).toHaveBeenCalledWith(
      ACCOUNT.providerUserId,
    );
  });

  test('closes the socket', async () => {
    await completeAction();

    expect(platform.sockets.map(socket => socket.isClosed)).toEqual([true]);
  });

  test('warns about unsent responses first', async () => {
    platform.network.isOnline.setState(false);
    storeSubmission(platform);

    await openSheet(rowLabel);

    expect(
      screen.getByText('1 unsent response in the Outbox will be lost.'),
    ).toBeOnTheScreen();
  });

  test('does nothing when cancelled', async () => {
    await confirmAction(rowLabel, 'Cancel');

    expect(platform.api.listRequests(route)).toEqual([]);
    expect(await platform.secureStorage.readSecret()).not.toBeNull();
  });
});

test('signs out offline', async () => {
  platform.network.isOnline.setState(false);

  await confirmAction('Sign out', 'Sign out');

  expect(await findSignInButton()).toBeOnTheScreen();
});

test('warns that emails continue after an offline sign-out', async () => {
  platform.network.isOnline.setState(false);

  await openSheet('Sign out');

  expect(screen.getByText(EMAIL_WARNING)).toBeOnTheScreen();
});

test('shows no email warning while online', async () => {
  await openSheet('Sign out');

  expect(screen.queryByText(EMAIL_WARNING)).not.toBeOnTheScreen();
});

test('signs out although the images cannot be deleted', async () => {
  platform.imageFiles.deleteDirectory.mockRejectedValue(new Error('EBUSY'));

  await confirmAction('Sign out', 'Sign out');

  expect(await findSignInButton()).toBeOnTheScreen();
});

test('keeps the records of another account', async () => {
  platform.keyValueStorage.entries.set('account/10012/record', '{}');

  await confirmAction('Sign out', 'Sign out');
  await findSignInButton();

  expect(await platform.keyValueStorage.getAllKeys()).toEqual([
    'account/10012/record',
  ]);
});

test('stays signed in when the deletion fails', async () => {
  platform.api.rejectNextRequest('DELETE /account', 'provider_unavailable');

  await confirmAction('Delete account', 'Delete');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Google isn’t/);
  expect(await platform.secureStorage.readSecret()).not.toBeNull();
});

test('says that a deletion does not cancel the subscription', async () => {
  await openSheet('Delete account');

  expect(
    screen.getByText(/until you cancel it in the store/),
  ).toBeOnTheScreen();
});
