import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildErrorResponse } from '../support/FakeApi';
import { buildQuestion } from '../support/formBuilders';
import { renderApp } from '../support/renderApp';
import {
  createRunnerPlatform,
  FORM_ROUTE,
  listStorageKeysContaining,
  renderKiosk,
} from '../support/renderRunner';

async function startKiosk(platform?) {
  const result = await renderKiosk(platform ?? (await createRunnerPlatform()));
  await screen.findByRole('button', { name: 'Submit' });
  return result;
}

async function startKioskWithExpiredSession() {
  const platform = await createRunnerPlatform();
  for (const route of [FORM_ROUTE, 'POST /auth/refresh']) {
    platform.api.setHandler(route, () => buildErrorResponse('session_expired'));
  }
  return startKiosk(platform);
}

const getExitCorner = () => screen.getByRole('button', { name: 'Exit kiosk' });

function holdExitCorner() {
  return act(async () => fireEvent(getExitCorner(), 'longPress'));
}

function expectKioskToBeCollecting() {
  expect(getExitCorner()).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('exiting', () => {
  test('opens Home after a long press and a device unlock', async () => {
    await startKiosk();

    await holdExitCorner();

    expect(
      await screen.findByRole('heading', { name: 'Forms' }),
    ).toBeOnTheScreen();
  });

  test('reports the responses that are still unsent', async () => {
    const { user } = await startKiosk(
      await createRunnerPlatform({ isOnline: false }),
    );
    await user.type(screen.getByPlaceholderText('Your answer'), 'Ada');
    await user.press(screen.getByRole('button', { name: 'Submit' }));

    await holdExitCorner();

    expect(
      await screen.findByText('1 response is waiting in the Outbox.'),
    ).toBeOnTheScreen();
  });

  test('is refused when the unlock fails', async () => {
    const { platform } = await startKiosk();
    platform.deviceUnlock.requestUnlock.mockResolvedValue(false);

    await holdExitCorner();

    expect(platform.deviceUnlock.requestUnlock).toHaveBeenCalled();
    expectKioskToBeCollecting();
  });

  test('stays possible after the owner removes the screen lock', async () => {
    const { platform } = await startKiosk();
    platform.deviceUnlock.isAvailable.mockResolvedValue(false);
    platform.deviceUnlock.requestUnlock.mockResolvedValue(false);

    await holdExitCorner();

    expect(
      await screen.findByRole('heading', { name: 'Forms' }),
    ).toBeOnTheScreen();
  });

  test('stays possible when storage is full', async () => {
    const { platform } = await startKiosk();
    jest
      .spyOn(platform.keyValueStorage, 'removeMany')
      .mockRejectedValue(new Error('database or disk is full'));

    await holdExitCorner();

    expect(
      await screen.findByRole('heading', { name: 'Forms' }),
    ).toBeOnTheScreen();
  });

  test('shows an error and keeps the lock when the unlock prompt throws', async () => {
    const { platform } = await startKiosk();
    platform.deviceUnlock.requestUnlock.mockRejectedValue(
      new Error('scripted sensor error'),
    );

    await holdExitCorner();

    expect(await screen.findByText(/Couldn’t exit/)).toBeOnTheScreen();
    expectKioskToBeCollecting();
  });

  test('is not offered for a short press', async () => {
    const { platform, user } = await startKiosk();

    await user.press(getExitCorner());

    expect(platform.deviceUnlock.requestUnlock).not.toHaveBeenCalled();
  });

  test('lets the screen sleep again', async () => {
    const { platform } = await startKiosk();

    await holdExitCorner();

    expect(platform.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('lasts across a restart', async () => {
    const { platform, unmount } = await startKiosk();
    await holdExitCorner();

    unmount();
    await renderApp({ platform });

    expect(
      await screen.findByRole('heading', { name: 'Forms' }),
    ).toBeOnTheScreen();
  });
});

describe('the lock holds through', () => {
  test("Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await startKiosk();

    const isHandled = addEventListener.mock.calls.some(([, handleBackPress]) =>
      handleBackPress(),
    );

    expect(isHandled).toBe(true);
    expectKioskToBeCollecting();
  });

  test('a tapped notification', async () => {
    const { platform } = await startKiosk();

    await act(async () =>
      platform.push.emitMessage({ formId: 'form-1', isTapped: true }),
    );

    expectKioskToBeCollecting();
  });

  test('a shared link', async () => {
    const { platform } = await startKiosk();

    await act(async () =>
      platform.incomingShares.shareText('https://forms.gle/abc'),
    );

    expectKioskToBeCollecting();
  });

  test('a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const platform = await createRunnerPlatform({
      items: [buildQuestion({ type: 'date' })],
    });
    const { DateTimePicker } = platform.components;
    platform.components.DateTimePicker = () => {
      throw new Error('scripted render error');
    };
    const { user } = await renderKiosk(platform);
    const restartButton = await screen.findByRole('button', {
      name: 'Start again',
    });

    platform.components.DateTimePicker = DateTimePicker;
    await user.press(restartButton);

    expectKioskToBeCollecting();
  });

  test('an expired session', async () => {
    const { platform, user } = await startKioskWithExpiredSession();

    await user.type(screen.getByPlaceholderText('Your answer'), 'Ada');
    await user.press(screen.getByRole('button', { name: 'Submit' }));

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
    expect(listStorageKeysContaining(platform, 'Ada')).toHaveLength(1);
  });

  test('a restart with every stored record corrupt', async () => {
    const { platform, unmount } = await startKiosk();
    unmount();
    const { entries } = platform.keyValueStorage;
    entries.forEach((_, key) => entries.set(key, '{corrupt'));

    await renderApp({ platform });
    await screen.findByRole('button', { name: 'Submit' });

    expectKioskToBeCollecting();
  });
});

test('exits to Sign-in when the session expired meanwhile', async () => {
  await startKioskWithExpiredSession();

  await holdExitCorner();

  expect(
    await screen.findByRole('button', { name: 'Continue with Google' }),
  ).toBeOnTheScreen();
});
