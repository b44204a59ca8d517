import { act, screen } from '@testing-library/react-native';
import { createDeferred } from '../support/deferred';
import { buildErrorResponse } from '../support/FakeApi';
import { pullToRefresh } from '../support/renderApp';
import {
  createResponsesPlatform,
  renderLoadedResponses,
  renderResponses,
  serveResponses,
  SURVEY_RESPONSES,
} from '../support/renderResponses';
import {
  buildResponse,
  buildResponseBatch,
  RESPONSES_ROUTE,
} from '../support/responseBuilders';

const FOUR_RESPONSES = [
  ...SURVEY_RESPONSES,
  buildResponse(3, { answers: { drink: ['Coffee'] } }),
];

beforeEach(() => jest.useFakeTimers());

function serveFirstPage(platform, laterReply) {
  platform.api.setHandler(RESPONSES_ROUTE, ({ query }) =>
    query.cursor
      ? laterReply
      : buildResponseBatch(SURVEY_RESPONSES, { hasMore: true }),
  );
}

test('shows a skeleton until the first responses arrive', async () => {
  const platform = await createResponsesPlatform();
  const reply = createDeferred();
  platform.api.setHandler(RESPONSES_ROUTE, () => reply.promise);
  await renderResponses(platform);
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();

  reply.resolve(buildResponseBatch(SURVEY_RESPONSES));

  await screen.findByText(/^Updated today/);
  expect(screen.getByLabelText('Responses: 3')).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  await renderLoadedResponses(await createResponsesPlatform({ responses: [] }));

  expect(screen.getByText('No responses yet.')).toBeOnTheScreen();
});

test('loads again after a failed first load', async () => {
  const platform = await createResponsesPlatform();
  platform.api.rejectNextRequest(RESPONSES_ROUTE, 'provider_unavailable');
  const { pressControl } = await renderResponses(platform);

  await pressControl('button', 'Try again');

  expect(await screen.findByLabelText('Responses: 3')).toBeOnTheScreen();
});

test('charts the first page of a long load under its progress', async () => {
  const platform = await createResponsesPlatform({
    formRefFields: { responseCount: 4 },
  });
  const lastPage = createDeferred();
  serveFirstPage(platform, lastPage.promise);

  await renderResponses(platform);

  expect(await screen.findByText('Loading… 3 of 4')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Tea: 2 responses, 67%'),
  ).toBeOnTheScreen();
  lastPage.resolve(buildResponseBatch([], { isReset: false }));
  await screen.findByText(/^Updated today/);
});

test('says that the responses are incomplete when a long load fails', async () => {
  const platform = await createResponsesPlatform();
  serveFirstPage(platform, buildErrorResponse('rate_limited'));

  await renderResponses(platform);

  expect(
    await screen.findByText('Only some responses have loaded.'),
  ).toBeOnTheScreen();
});

test.each([
  ['a pull', pullToRefresh],
  [
    'a notification',
    platform =>
      act(async () =>
        platform.push.emitMessage({ formId: 'form-1', isTapped: false }),
      ),
  ],
  ['a reconnect', platform => toggleOffAndOn(platform.network.isOnline)],
  ['a return to the app', platform => toggleOffAndOn(platform.isForeground)],
])(
  'updates the count and the chart after %s',
  async (_name, triggerRefresh) => {
    const { platform } = await renderLoadedResponses();
    serveResponses(platform, FOUR_RESPONSES);

    await triggerRefresh(platform);

    expect(await screen.findByLabelText('Responses: 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Coffee: 2 responses, 50%')).toBeOnTheScreen();
  },
);

async function toggleOffAndOn(store) {
  await act(async () => store.setState(false));
  await act(async () => store.setState(true));
}

test('keeps the charts when a refresh fails', async () => {
  const { api } = await renderLoadedResponses();
  api.rejectNextRequest(RESPONSES_ROUTE, 'provider_unavailable');

  await pullToRefresh();

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Responses: 3')).toBeOnTheScreen();
});

test('reports a failed pull once', async () => {
  const { api } = await renderLoadedResponses();
  api.rejectNextRequest(RESPONSES_ROUTE, 'provider_unavailable');

  await pullToRefresh();

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getAllByText(/Google isn’t responding/)).toHaveLength(1);
});

test('opens cached responses offline, with the time of the last update', async () => {
  const { platform, unmount } = await renderLoadedResponses();
  unmount();
  platform.network.isOnline.setState(false);

  await renderLoadedResponses(platform);

  expect(screen.getByText(/Showing saved responses/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Responses: 3')).toBeOnTheScreen();
});

test('clears the count of new responses on Home', async () => {
  const { pressControl } = await renderLoadedResponses(
    await createResponsesPlatform({
      formRefFields: { responseCount: 2, seenResponseCount: 0 },
    }),
  );

  await pressControl('button', 'Back');

  expect(await screen.findByLabelText(/3 responses/)).toBeOnTheScreen();
  expect(screen.queryByText(/\d new/)).not.toBeOnTheScreen();
});
