import { screen, waitFor } from '@testing-library/react-native';
import { EXPIRED_ENTITLEMENT, grantPro } from '../support/entitlement';
import { renderApp } from '../support/renderApp';
import { createRunnerPlatform } from '../support/renderRunner';

const findButton = name => screen.findByRole('button', { name });

async function chooseCollectMode(platform, modeName) {
  const { user } = await renderApp({ platform });
  await user.press(await findButton('More actions for Club signup'));
  await user.press(await findButton('Collect'));
  await user.press(await findButton(modeName));
  return user;
}

async function pressStartKiosk(user) {
  const startButton = await findButton('Start kiosk');
  await waitFor(() => expect(startButton).toBeEnabled());
  await user.press(startButton);
}

test('starts the kiosk without a connection', async () => {
  const platform = await createRunnerPlatform({ isOnline: false });

  await pressStartKiosk(await chooseCollectMode(platform, 'Kiosk'));

  expect(await findButton('Exit kiosk')).toBeOnTheScreen();
});

test('does not start a kiosk whose lock cannot be stored', async () => {
  const platform = await createRunnerPlatform();
  const user = await chooseCollectMode(platform, 'Kiosk');
  platform.keyValueStorage.isFull = true;

  await pressStartKiosk(user);

  expect(await screen.findByText(/Couldn’t start the kiosk/)).toBeOnTheScreen();
});

test('refuses the kiosk on a device without a screen lock', async () => {
  const platform = await createRunnerPlatform();
  platform.deviceUnlock.isAvailable.mockResolvedValue(false);

  await chooseCollectMode(platform, 'Kiosk');

  expect(
    await screen.findByText('Set up a screen lock first'),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Start kiosk' }),
  ).not.toBeOnTheScreen();
});

test('refuses the kiosk for a form that needs sign-in', async () => {
  const platform = await createRunnerPlatform({
    ruleFields: { blockers: ['signInRequired'] },
  });

  await chooseCollectMode(platform, 'Kiosk');

  expect(await screen.findByText('People must sign in')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Start kiosk' }),
  ).not.toBeOnTheScreen();
});

test('offers the upgrade to a free account', async () => {
  const platform = await createRunnerPlatform();
  grantPro(platform, EXPIRED_ENTITLEMENT);

  await chooseCollectMode(platform, /^Offline fill/);

  expect(await screen.findByText(/with Formfern Pro/)).toBeOnTheScreen();
});
