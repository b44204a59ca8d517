import {
  HEARTBEAT_INTERVAL_MS,
  REPLY_TIMEOUT_MS,
} from '../../src/services/notifications/EventSocket';
import { ACCOUNT, TOKENS } from '../support/fakePlatform';
import { startServices } from '../support/startServices';
import { createWatchingPlatform } from '../support/watches';

beforeEach(() => {
  jest.useFakeTimers();
});

async function launchApp(options?) {
  const platform = await createWatchingPlatform(options);
  const services = await startServices(platform);
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, platform, sockets: platform.sockets };
}

function receiveMessage(socket, message) {
  socket.onmessage({ data: JSON.stringify(message) });
}

function acceptSocket(socket) {
  socket.onopen();
  receiveMessage(socket, { type: 'ready' });
}

/** Drops the latest socket, and returns how long the app takes to open the next one. */
async function measureReconnectDelayMs(sockets) {
  const startMs = Date.now();
  const socketCount = sockets.length;
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  sockets.at(-1).onclose({ code: 1006 });
  random.mockRestore();
  while (sockets.length === socketCount) {
    await jest.advanceTimersToNextTimerAsync();
  }
  return Date.now() - startMs;
}

test('sends the token in a message and not in the URL', async () => {
  const { sockets } = await launchApp();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.test/events');
  expect(sockets[0].sentMessages).toEqual([
    { type: 'authenticate', accessToken: TOKENS.accessToken },
  ]);
});

test.each([
  ['no switch is on', { registrations: [] }],
  ['the account has no Pro', { isPro: false }],
  ['the phone is offline', { isOnline: false }],
])('stays closed while %s', async (_condition, options) => {
  expect((await launchApp(options)).sockets).toEqual([]);
});

test('passes a new response to subscribers', async () => {
  const { sockets, notifications } = await launchApp();
  const handleResponse = jest.fn();
  notifications.onNewResponse(handleResponse);

  receiveMessage(sockets[0], { type: 'newResponse', formId: 'form-1' });

  expect(handleResponse.mock.calls).toEqual([['form-1']]);
});

test('ignores a message of an unknown type', async () => {
  const { sockets, notifications } = await launchApp();

  receiveMessage(sockets[0], { type: 'formChanged', formId: 'form-1' });

  expect(notifications.getState()).toBeNull();
  expect(sockets[0].isClosed).toBe(false);
});

test('stays closed in the background', async () => {
  const { sockets, platform } = await launchApp();

  platform.isForeground.setState(false);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
});

test('reopens at once in the foreground', async () => {
  const { sockets, platform } = await launchApp();

  platform.isForeground.setState(false);
  platform.isForeground.setState(true);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('doubles the reconnect delay up to a minute', async () => {
  const { sockets } = await launchApp();

  const delaysInSeconds = [];
  while (delaysInSeconds.length < 8) {
    delaysInSeconds.push((await measureReconnectDelayMs(sockets)) / 1000);
  }

  expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('resets the delay after a lasting connection', async () => {
  const { sockets } = await launchApp();
  await measureReconnectDelayMs(sockets);

  acceptSocket(sockets[1]);
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(await measureReconnectDelayMs(sockets)).toBe(1000);
});

test('keeps a connection whose heartbeat is answered', async () => {
  const { sockets } = await launchApp();
  acceptSocket(sockets[0]);

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  receiveMessage(sockets[0], { type: 'ready' });
  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'heartbeat' });
  expect(sockets[0].isClosed).toBe(false);
});

test('replaces a connection whose heartbeat is unanswered', async () => {
  const { sockets } = await launchApp();
  acceptSocket(sockets[0]);

  await jest.advanceTimersByTimeAsync(
    HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + 1000,
  );

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('reconnects with a refreshed token after a refusal', async () => {
  const { sockets, platform } = await launchApp();
  platform.api.setHandler('POST /auth/refresh', () => ({
    account: ACCOUNT,
    accessToken: 'access-2',
    refreshToken: 'refresh-2',
  }));

  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1].onopen();

  expect(sockets[1].sentMessages[0].accessToken).toBe('access-2');
});

test('stops reconnecting once the session has ended', async () => {
  const { sockets, platform } = await launchApp();
  platform.api.rejectNextRequest('POST /auth/refresh', 'session_expired');

  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sockets).toHaveLength(1);
});

test('reports no expired session when a sign-out closes the socket', async () => {
  const { sockets, platform, session } = await launchApp();
  platform.api.rejectNextRequest('POST /auth/refresh', 'session_expired');
  acceptSocket(sockets[0]);

  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(0);

  expect(session.getState().tokens).toEqual(TOKENS);
});
