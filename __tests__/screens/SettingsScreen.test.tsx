import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createDeferred } from '../support/deferred';
import { EXPIRED_ENTITLEMENT, grantPro } from '../support/entitlement';
import { createFakePlatform } from '../support/fakePlatform';
import { buildForm } from '../support/formBuilders';
import { renderApp } from '../support/renderApp';
import { buildRegistration, createWatchingPlatform } from '../support/watches';

function renderSettings(platform = createFakePlatform()) {
  return renderApp({ platform, route: { name: 'Settings' } });
}

describe('the account', () => {
  test('shows the signed-in email address', async () => {
    await renderSettings();

    expect(screen.getByText('owner@example.com')).toBeOnTheScreen();
  });

  test('shows the free plan without an entitlement', async () => {
    await renderSettings();

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  test.each([
    [{ status: 'active' }, /^Active until 1\d Jun 2099$/],
    [{ status: 'grace' }, /^Payment failed\. Update it by/],
    [{ expiresAt: '2020-01-01T00:00:00Z' }, 'Renewal not confirmed yet'],
    [EXPIRED_ENTITLEMENT, 'Your Pro has ended'],
  ])('describes the plan %j', async (entitlement, expectedText) => {
    const platform = createFakePlatform();
    grantPro(platform, entitlement);

    await renderSettings(platform);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the store that sold the subscription', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const platform = createFakePlatform();
    grantPro(platform, { grantedBy: 'appStore' });
    const { user } = await renderSettings(platform);

    await user.press(screen.getByRole('button', { name: 'Manage' }));

    expect(openUrl).toHaveBeenCalledWith(
      'https://apps.apple.com/account/subscriptions',
    );
  });
});

describe('a notification switch', () => {
  async function renderWithSwitchOff() {
    return renderSettings(await createWatchingPlatform({ registrations: [] }));
  }

  test('registers the push token for its form', async () => {
    const { api, user } = await renderWithSwitchOff();

    await user.press(
      screen.getByRole('switch', { name: 'Notifications for Club signup' }),
    );

    expect(api.listRequests('POST /watches')[0].body).toEqual({
      formId: 'form-1',
      pushToken: 'fake-push-token',
    });
  });

  test('updates optimistically', async () => {
    const { api, user } = await renderWithSwitchOff();
    const reply = createDeferred();
    api.setHandler('POST /watches', () => reply.promise);

    await user.press(screen.getByRole('switch'));

    expect(screen.getByRole('switch')).toBeChecked();
    await act(async () => reply.resolve(buildRegistration()));
  });

  test('reverts with an error message when the save fails', async () => {
    const { api, user } = await renderWithSwitchOff();
    api.rejectNextRequest('POST /watches', 'notifications_unavailable');

    await user.press(screen.getByRole('switch'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Notifications aren’t set up on this server.',
    );
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('turns off with an explanation when the permission is denied', async () => {
    const { platform, user } = await renderWithSwitchOff();
    platform.push.permission = 'denied';

    await user.press(screen.getByRole('switch'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /settings block/,
    );
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('deletes its registration when turned off', async () => {
    const { api, user } = await renderSettings(await createWatchingPlatform());

    await user.press(screen.getByRole('switch'));

    expect(api.listRequests('DELETE /watches/{id}')[0].params.id).toBe(
      'registration-form-1',
    );
  });

  test('keeps its value and is disabled offline', async () => {
    await renderSettings(await createWatchingPlatform({ isOnline: false }));

    expect(screen.getByRole('switch', { checked: true })).toBeDisabled();
  });

  test('says that a lapsed watch is paused', async () => {
    const registrations = [buildRegistration({ remainingHours: -1 })];

    await renderSettings(
      await createWatchingPlatform({ registrations, isOnline: false }),
    );

    expect(
      screen.getByText('Notifications paused; open the app to resume.'),
    ).toBeOnTheScreen();
  });

  test('says that it is paused without Pro', async () => {
    await renderSettings(await createWatchingPlatform({ isPro: false }));

    expect(screen.getByText('Paused until you renew Pro.')).toBeOnTheScreen();
  });

  test('can be found among 200 forms', async () => {
    const forms = Array.from({ length: 200 }, (_, index) =>
      buildForm({ formId: `form-${index}`, title: `Café ${index}` }),
    );
    const { user } = await renderSettings(
      await createWatchingPlatform({ forms }),
    );

    await user.press(screen.getByRole('button', { name: /All 200 forms/ }));
    await user.paste(screen.getByLabelText('Find a form'), 'cafe 199');

    expect(
      await screen.findByRole('switch', { name: 'Notifications for Café 199' }),
    ).toBeOnTheScreen();
  });
});

test('keeps the chosen appearance after a restart', async () => {
  const { platform, user, unmount } = await renderSettings();
  await user.press(screen.getByRole('radio', { name: 'Light' }));
  unmount();

  await renderSettings(platform);

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('says in About that the app is independent of Google', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: 'About and privacy' }));

  expect(screen.getByText(/not made or endorsed by Google/)).toBeOnTheScreen();
});
