import { act, screen } from '@testing-library/react-native';
import { BANNER_DURATION_MS } from '../../src/navigation/PushMessageHost';
import { buildForm } from '../support/formBuilders';
import { renderApp } from '../support/renderApp';
import { createWatchingPlatform } from '../support/watches';

const BANNER_LABEL = 'New response to Club signup';
const RESPONSES_ROUTE = { name: 'Responses', params: { formId: 'form-1' } };

let platform;

beforeEach(async () => {
  platform = await createWatchingPlatform();
  platform.api.setHandler('GET /forms/{formId}', () => buildForm());
});

function emitMessage(fields = {}) {
  return act(async () =>
    platform.push.emitMessage({ formId: 'form-1', isTapped: false, ...fields }),
  );
}

function findResponsesHeading() {
  return screen.findByRole('heading', { name: 'Responses' });
}

test('opens the form’s Responses from the banner', async () => {
  const { user, api } = await renderApp({ platform });
  await emitMessage();

  await user.press(screen.getByRole('button', { name: BANNER_LABEL }));

  expect(await findResponsesHeading()).toBeOnTheScreen();
  expect(api.listRequests('GET /forms/form-1/responses')).not.toEqual([]);
});

test('hides the banner when it is dismissed', async () => {
  const { user } = await renderApp({ platform });
  await emitMessage();

  await user.press(
    screen.getByRole('button', { name: 'Dismiss notification' }),
  );

  expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
});

test('hides the banner after its timeout', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await renderApp({ platform });
  await emitMessage();
  const banner = screen.getByLabelText(BANNER_LABEL);

  await act(() => jest.advanceTimersByTimeAsync(BANNER_DURATION_MS));

  expect(banner).not.toBeOnTheScreen();
});

test('shows no banner above that form’s Responses', async () => {
  await renderApp({ platform, route: RESPONSES_ROUTE });

  await emitMessage();

  expect(screen.queryByLabelText(BANNER_LABEL)).not.toBeOnTheScreen();
});

test('opens a tap that arrives before the navigator is ready', async () => {
  platform.createPushService = socket => ({
    ...platform.push.createPushService(socket),
    onMessage(handleMessage) {
      handleMessage({ formId: 'form-1', isTapped: true });
      handleMessage({ formId: 'form-2', isTapped: false });
      return () => {};
    },
  });

  await renderApp({ platform });

  expect(await findResponsesHeading()).toBeOnTheScreen();
});

test('does not open the same Responses twice', async () => {
  const { user } = await renderApp({ platform, route: RESPONSES_ROUTE });

  await emitMessage({ isTapped: true });
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading', { name: 'Forms' })).toBeOnTheScreen();
});
