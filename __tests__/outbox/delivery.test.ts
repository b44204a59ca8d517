import { buildErrorResponse, withholdReply } from '../support/FakeApi';
import { ACCOUNT, TOKENS } from '../support/fakePlatform';
import { buildForm } from '../support/formBuilders';
import {
  buildFailure,
  buildReceipt,
  buildSubmission,
  listPostedLocalIds,
  readStoredText,
  SUBMIT_ROUTE,
} from '../support/submissions';
import { advanceTime, restartApp, startOutbox } from './startOutbox';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const failRequest = () => buildErrorResponse('provider_unavailable');

function startFailingOutbox() {
  return startOutbox({ stored: [{}], handleSubmit: failRequest });
}

async function startWithExpiredSession() {
  const services = await startOutbox();
  services.platform.api.rejectNextRequest(SUBMIT_ROUTE, 'session_expired');
  services.platform.api.rejectNextRequest(
    'POST /auth/refresh',
    'session_expired',
  );
  await services.outbox.enqueueSubmission(buildSubmission());
  await advanceTime();
  return services;
}

test('erases the answers once the server confirms delivery', async () => {
  const { outbox, platform } = await startOutbox();

  await outbox.enqueueSubmission(
    buildSubmission({ email: 'amara@example.com' }),
  );
  await advanceTime();

  expect(outbox.getState().sent).toBe(1);
  expect(readStoredText(platform)).not.toMatch(/amara/i);
});

test.each([
  ['a Wi-Fi login page', () => new Response('<html>Log in</html>')],
  ['an empty object', () => ({})],
  ['null', () => null],
  ['no content', () => undefined],
  ['another receipt', () => ({ localId: 'local-2', status: 'delivered' })],
  ['an unknown status', () => ({ localId: 'local-1', status: 'stored' })],
])('keeps the answers queued when the reply is %s', async (_, handleSubmit) => {
  const { outbox, platform } = await startOutbox({
    stored: [{}],
    handleSubmit,
  });

  expect(outbox.getSubmission('local-1').state).toBe('queued');
  expect(readStoredText(platform)).toContain('Amara');
});

test('retries after 30 s, 2 min and 10 min, then hourly, and fails on attempt 10', async () => {
  const timesMs = [];
  const { outbox } = await startOutbox({
    stored: [{}],
    handleSubmit: () => {
      timesMs.push(Date.now());
      return failRequest();
    },
  });

  await advanceTime(8 * HOUR_MS);

  const delaysMs = timesMs.slice(1).map((time, index) => time - timesMs[index]);
  expect(delaysMs).toEqual([
    30_000,
    120_000,
    600_000,
    ...Array(6).fill(HOUR_MS),
  ]);
  expect(outbox.getSubmission('local-1').state).toBe('failed');
});

test.each([-DAY_MS, DAY_MS])(
  'keeps the schedule when the clock jumps by %d ms',
  async jumpMs => {
    const { outbox } = await startFailingOutbox();

    jest.setSystemTime(Date.now() + jumpMs);
    await advanceTime(30_000);

    expect(outbox.getSubmission('local-1').attemptCount).toBe(2);
  },
);

test('uses no attempt while offline', async () => {
  const { outbox } = await startOutbox({ stored: [{}], isOnline: false });

  await advanceTime(8 * HOUR_MS);

  expect(outbox.getSubmission('local-1').attemptCount).toBe(0);
});

test('uses no attempt when the connection drops during the request', async () => {
  const { outbox, platform } = await startOutbox();
  platform.api.setHandler(SUBMIT_ROUTE, () => {
    platform.network.isOnline.setState(false);
    throw new TypeError('Network request failed');
  });

  await outbox.enqueueSubmission(buildSubmission());
  await advanceTime();

  expect(outbox.getSubmission('local-1')).toMatchObject({
    state: 'queued',
    attemptCount: 0,
  });
});

test.each([
  ['reconnect', platform => platform.network.isOnline],
  ['foreground', platform => platform.isForeground],
])('sends on %s without using an attempt', async (_, getStore) => {
  const { outbox, platform } = await startFailingOutbox();

  getStore(platform).setState(false);
  getStore(platform).setState(true);
  await advanceTime();

  expect(listPostedLocalIds(platform)).toHaveLength(2);
  expect(outbox.getSubmission('local-1').attemptCount).toBe(1);
});

describe.each([
  [
    'a network error',
    () => {
      throw new TypeError('Network request failed');
    },
  ],
  ['a timeout', withholdReply],
  ['a Wi-Fi login page', () => new Response('<html>Log in</html>')],
])('a submission in hourly backoff after %s', (_, handleSubmit) => {
  async function startAfterOutage() {
    const services = await startOutbox({ stored: [{}], handleSubmit });
    await advanceTime(HOUR_MS / 2);
    services.platform.api.setHandler(SUBMIT_ROUTE, buildReceipt);
    return services;
  }

  test('is sent as soon as another submission is delivered', async () => {
    const { outbox } = await startAfterOutage();

    await outbox.enqueueSubmission(buildSubmission({ localId: 'local-2' }));
    await advanceTime();

    expect(outbox.getState().sent).toBe(2);
  });

  test('is sent as soon as a form is fetched', async () => {
    const { outbox, formCache, platform } = await startAfterOutage();
    platform.api.setHandler('GET /forms/{formId}', () => buildForm());

    await formCache.fetchForm('form-1');
    await advanceTime();

    expect(outbox.getState().sent).toBe(1);
  });

  test('keeps its attemptCount when the early attempt fails too', async () => {
    const { outbox, platform } = await startAfterOutage();
    platform.api.setHandler(SUBMIT_ROUTE, handleSubmit);
    const { attemptCount } = outbox.getSubmission('local-1');

    outbox.sendDisconnectedSubmissions();
    await advanceTime(HOUR_MS / 4);

    expect(listPostedLocalIds(platform)).toHaveLength(attemptCount + 1);
    expect(outbox.getSubmission('local-1')).toMatchObject({
      state: 'queued',
      attemptCount,
    });
  });
});

test('keeps the backoff after a server error when another submission is delivered', async () => {
  const { outbox, platform } = await startFailingOutbox();
  platform.api.setHandler(SUBMIT_ROUTE, buildReceipt);

  await outbox.enqueueSubmission(buildSubmission({ localId: 'local-2' }));
  await advanceTime();

  expect(listPostedLocalIds(platform)).toEqual(['local-1', 'local-2']);
});

test('repeats the same localId when the app is killed during the request', async () => {
  const { platform } = await startOutbox({
    stored: [{}],
    handleSubmit: withholdReply,
  });

  await restartApp(platform);

  expect(listPostedLocalIds(platform)).toEqual(['local-1', 'local-1']);
});

test('waits as long as a pending reply asks, without using an attempt', async () => {
  const { outbox } = await startOutbox({
    stored: [{}],
    handleSubmit: () => ({
      localId: 'local-1',
      status: 'pending',
      retryAfterSeconds: 45,
    }),
  });

  expect(outbox.getSubmission('local-1')).toMatchObject({
    attemptCount: 0,
    nextAttemptAtMs: Date.now() + 45_000,
  });
});

test('pauses the whole queue for a rate limit, then drains it', async () => {
  const { outbox, platform } = await startOutbox({
    stored: Array.from({ length: 20 }, (_, index) => ({ localId: `${index}` })),
    handleSubmit: () =>
      buildErrorResponse('rate_limited', { 'Retry-After': '5' }),
  });
  expect(listPostedLocalIds(platform)).toHaveLength(3);

  platform.api.setHandler(SUBMIT_ROUTE, buildReceipt);
  await advanceTime(5_000);

  expect(outbox.getState().sent).toBe(20);
});

test.each([
  ['hangs', withholdReply],
  ['fails', failRequest],
  ['is refused', () => buildErrorResponse('form_closed')],
])('sends the rest while the first submission %s', async (_, handleFirst) => {
  const { outbox } = await startOutbox({
    stored: ['a', 'b', 'c', 'd', 'e'].map(localId => ({ localId })),
    handleSubmit: request =>
      request.body.localId === 'a' ? handleFirst() : buildReceipt(request),
  });

  expect(outbox.getState().sent).toBe(4);
});

test('does not retry a refused submission by itself', async () => {
  const { platform } = await startOutbox({
    stored: [{}],
    handleSubmit: () => buildErrorResponse('form_closed'),
  });

  await advanceTime(HOUR_MS);
  await restartApp(platform);

  expect(listPostedLocalIds(platform)).toHaveLength(1);
});

test('Retry gives an exhausted submission a new schedule', async () => {
  const { outbox } = await startOutbox({
    stored: [{ ...buildFailure('network_error'), attemptCount: 10 }],
    handleSubmit: failRequest,
  });

  await outbox.retrySubmissions();
  await advanceTime();

  expect(outbox.getSubmission('local-1')).toMatchObject({
    state: 'queued',
    attemptCount: 1,
  });
});

test('Retry all skips a submission that may already be recorded', async () => {
  const { outbox, platform } = await startOutbox({
    stored: [buildFailure('delivery_ambiguous')],
  });

  await outbox.retrySubmissions();
  await advanceTime();

  expect(listPostedLocalIds(platform)).toEqual([]);
});

test('uses no attempt while the session is expired', async () => {
  const { outbox } = await startWithExpiredSession();

  await advanceTime(8 * HOUR_MS);

  expect(outbox.getSubmission('local-1')).toMatchObject({
    state: 'queued',
    attemptCount: 0,
  });
});

test('sends once the same account signs in again', async () => {
  const { outbox, session } = await startWithExpiredSession();

  await session.startSession({ account: ACCOUNT, ...TOKENS });
  await advanceTime();

  expect(outbox.getState().sent).toBe(1);
});

test('another account neither sees nor sends the submissions of the first', async () => {
  const { session, platform } = await startWithExpiredSession();
  const account = { ...ACCOUNT, providerUserId: '2002' };

  await session.startSession({ account, ...TOKENS });
  const { outbox } = await restartApp(platform);

  expect(outbox.listSubmissions()).toEqual([]);
  expect(listPostedLocalIds(platform)).toHaveLength(1);
  expect(readStoredText(platform)).toContain('Amara');
});
