import { buildErrorResponse, withholdReply } from '../support/FakeApi';
import { ACCOUNT, createFakePlatform, TOKENS } from '../support/fakePlatform';
import { createTestContext } from '../support/startServices';

const REFRESHED_SESSION = {
  account: ACCOUNT,
  accessToken: 'access-2',
  refreshToken: 'refresh-2',
};

async function createClient() {
  const platform = createFakePlatform();
  const { api, session } = await createTestContext(platform);
  const fetchAccount = options =>
    api.sendRequest(client => client.GET('/account'), options);
  return { server: platform.api, platform, session, fetchAccount };
}

function expireAccessToken(server) {
  server.setHandler('POST /auth/refresh', () => REFRESHED_SESSION);
  server.setHandler('GET /account', ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2'
      ? ACCOUNT
      : buildErrorResponse('session_expired'),
  );
}

test('retries with a refreshed token after a 401', async () => {
  const { server, fetchAccount } = await createClient();
  expireAccessToken(server);

  expect(await fetchAccount()).toEqual(ACCOUNT);
});

test('concurrent 401 replies share one refresh', async () => {
  const { server, fetchAccount } = await createClient();
  expireAccessToken(server);

  await Promise.all([fetchAccount(), fetchAccount(), fetchAccount()]);

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('refreshed tokens survive a restart', async () => {
  const { server, platform, fetchAccount } = await createClient();
  expireAccessToken(server);
  await fetchAccount();

  const { session } = await createTestContext(platform);

  expect(session.getState().tokens.refreshToken).toBe('refresh-2');
});

test('a refused refresh drops the tokens and keeps the account', async () => {
  const { server, session, fetchAccount } = await createClient();
  expireAccessToken(server);
  server.rejectNextRequest('POST /auth/refresh', 'session_expired');

  await expect(fetchAccount()).rejects.toMatchObject({
    code: 'session_expired',
  });

  expect(session.getState()).toEqual({ account: ACCOUNT, tokens: null });
});

test.each([401, 503])(
  'a refresh that a proxy answers with %d keeps the session',
  async status => {
    const { server, session, fetchAccount } = await createClient();
    expireAccessToken(server);
    server.setHandler(
      'POST /auth/refresh',
      () => new Response('<html></html>', { status }),
    );

    await expect(fetchAccount()).rejects.toThrow(`status=${status}`);

    expect(session.getState().tokens).toEqual(TOKENS);
  },
);

test('never sends the token of an account that signs in later', async () => {
  const { server, session, fetchAccount } = await createClient();
  await session.startSession({
    ...REFRESHED_SESSION,
    account: { ...ACCOUNT, providerUserId: '2002' },
  });

  await expect(fetchAccount()).rejects.toMatchObject({
    code: 'session_expired',
  });

  expect(server.listRequests()).toEqual([]);
});

test('times out after 15 seconds', async () => {
  const { server, fetchAccount } = await createClient();
  server.setHandler('GET /account', withholdReply);
  jest.useFakeTimers();

  const request = fetchAccount();
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('reports an aborted request as cancelled', async () => {
  const { server, fetchAccount } = await createClient();
  server.setHandler('GET /account', withholdReply);
  const controller = new AbortController();

  const request = fetchAccount({ signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});

test.each(['<html>Wi-Fi login</html>', ''])(
  'a 200 with the body %j is an invalid response',
  async body => {
    const { server, fetchAccount } = await createClient();
    server.setHandler('GET /account', () => new Response(body));

    await expect(fetchAccount()).rejects.toMatchObject({
      code: 'invalid_response',
    });
  },
);
