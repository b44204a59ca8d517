import { screen } from '@testing-library/react-native';
import { ACCOUNT, createFakePlatform, TOKENS } from '../support/fakePlatform';
import { renderApp } from '../support/renderApp';

async function pressSignIn(authorizationResult?) {
  const platform = createFakePlatform({ isSignedIn: false });
  platform.api.setHandler('POST /auth/start', () => ({
    state: 'state',
    authorizeUrl: 'https://api.test/auth/authorize',
  }));
  platform.api.setHandler('POST /auth/callback', () => ({
    account: ACCOUNT,
    ...TOKENS,
  }));
  if (authorizationResult) {
    platform.signInBrowser.requestAuthorization.mockResolvedValue(
      authorizationResult,
    );
  }
  const { user } = await renderApp({ platform });
  await user.press(
    screen.getByRole('button', { name: 'Continue with Google' }),
  );
  return platform;
}

test('opens Home after consent', async () => {
  await pressSignIn();

  expect(await screen.findByText('No forms yet.')).toBeOnTheScreen();
});

test('keeps the tokens in secure storage only', async () => {
  const platform = await pressSignIn();
  await screen.findByText('No forms yet.');

  expect(await platform.secureStorage.readSecret()).toContain(
    TOKENS.refreshToken,
  );
  expect([...platform.keyValueStorage.entries.values()].join()).not.toContain(
    TOKENS.refreshToken,
  );
});

test('offers a retry when consent is refused', async () => {
  await pressSignIn({ status: 'rejected', oauthError: 'access_denied' });

  expect(
    await screen.findByText('Access to forms is needed to continue'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('shows no error when the browser is dismissed', async () => {
  await pressSignIn({ status: 'cancelled' });

  await screen.findByRole('button', {
    name: 'Continue with Google',
    disabled: false,
  });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
