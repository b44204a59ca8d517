import { waitFor } from '@testing-library/react-native';
import { createDeferred } from '../support/deferred';
import { buildErrorResponse } from '../support/FakeApi';
import { createFakePlatform } from '../support/fakePlatform';
import { buildChoiceQuestion, buildForm } from '../support/formBuilders';
import {
  buildResponse,
  buildResponseBatch,
  RESPONSES_ROUTE,
} from '../support/responseBuilders';
import { disposeServices, startServices } from '../support/startServices';
import { storeForms } from '../support/storedForms';

let platform;
let services;
let store;
let replies;

function buildQuiz(correctAnswer, title = 'Drink') {
  const item = buildChoiceQuestion({
    title,
    points: 1,
    correctAnswers: [correctAnswer],
  });
  return buildForm({ isQuiz: true, items: [item] });
}

/** A batch of the responses with these indexes. Its cutoff is index 100. */
function buildBatch(indexes, fields = {}) {
  return buildResponseBatch(
    indexes.map(index => buildResponse(index)),
    fields,
  );
}

function refreshWithReplies(...nextReplies) {
  replies.push(...nextReplies);
  return store.refreshResponses();
}

function listIds() {
  return store.getState().responses.map(response => response.responseId);
}

function listSentCursors() {
  return platform.api
    .listRequests(RESPONSES_ROUTE)
    .map(request => request.query.cursor);
}

function waitForRequestCount(count) {
  return waitFor(() => expect(listSentCursors()).toHaveLength(count));
}

function listStoredKeys() {
  return [...platform.keyValueStorage.entries.keys()].filter(key =>
    key.includes('/responses/'),
  );
}

async function startStore() {
  services = await startServices(platform);
  store = services.responses.getStore('form-1');
}

async function storeResponses(indexes) {
  await refreshWithReplies(buildBatch(indexes));
  expect(listStoredKeys()).toHaveLength(2);
}

beforeEach(async () => {
  platform = createFakePlatform();
  replies = [];
  platform.api.setHandler(RESPONSES_ROUTE, () => replies.shift());
  await storeForms(platform, [buildQuiz('Tea')]);
  await startStore();
});

test('sorts the pages of a load by time and drops duplicates', async () => {
  await refreshWithReplies(
    buildBatch([3, 1], { hasMore: true }),
    buildBatch([2, 1], { isReset: false }),
  );

  expect(listIds()).toEqual(['r1', 'r2', 'r3']);
});

test('publishes the first page as incomplete while the rest loads', async () => {
  const lastPage = createDeferred();
  const refresh = refreshWithReplies(
    buildBatch([1], { hasMore: true }),
    lastPage.promise,
  );
  await waitForRequestCount(2);

  expect(store.getState()).toMatchObject({
    responses: [{ responseId: 'r1' }],
    updatedAtMs: null,
    downloadedCount: 1,
  });
  lastPage.resolve(buildBatch([2], { isReset: false }));
  await refresh;
});

test('counts no download progress while a refresh verifies the cached responses', async () => {
  await storeResponses([1, 2]);
  const downloadedCounts = new Set();
  store.subscribe(() => downloadedCounts.add(store.getState().downloadedCount));

  await refreshWithReplies(
    buildBatch([101], { isReset: false, hasMore: true }),
    buildBatch([], { isReset: false }),
  );

  expect([...downloadedCounts]).toEqual([0]);
});

test('replaces the responses after the previous cutoff', async () => {
  await refreshWithReplies(buildBatch([100, 101]));

  await refreshWithReplies(buildBatch([102], { isReset: false }));

  expect(listIds()).toEqual(['r100', 'r102']);
});

test('keeps the same array when a refresh changes nothing', async () => {
  await refreshWithReplies(buildBatch([1, 101]));
  const { responses } = store.getState();

  await refreshWithReplies(buildBatch([101], { isReset: false }));

  expect(store.getState().responses).toBe(responses);
});

test('a reset discards the cached responses and the earlier batches of its load', async () => {
  await refreshWithReplies(buildBatch([1, 2]));

  await refreshWithReplies(
    buildBatch([101], { isReset: false, hasMore: true }),
    buildBatch([], { hasMore: true }),
    buildBatch([2], { isReset: false }),
  );

  expect(listIds()).toEqual(['r2']);
});

test('keeps the cached responses when a reset does not complete', async () => {
  await refreshWithReplies(buildBatch([1, 2]));

  const refresh = refreshWithReplies(
    buildBatch([2], { hasMore: true }),
    buildErrorResponse('provider_unavailable'),
  );

  await expect(refresh).rejects.toThrow('provider_unavailable');
  expect(listIds()).toEqual(['r1', 'r2']);
});

test('resumes an interrupted load, and then asks for what arrived since', async () => {
  await expect(
    refreshWithReplies(
      buildBatch([1], { hasMore: true, cursor: 'page-2' }),
      buildErrorResponse('rate_limited'),
    ),
  ).rejects.toThrow('rate_limited');

  await refreshWithReplies(
    buildBatch([2], { isReset: false, cursor: 'complete' }),
    buildBatch([101], { isReset: false }),
  );

  expect(listSentCursors()).toEqual(['', 'page-2', 'page-2', 'complete']);
  expect(listIds()).toEqual(['r1', 'r2', 'r101']);
});

test('starts over when Google rejects the page token', async () => {
  await expect(
    refreshWithReplies(
      buildBatch([1], { hasMore: true, cursor: 'page-2' }),
      buildErrorResponse('provider_rejected'),
    ),
  ).rejects.toThrow('provider_rejected');

  await refreshWithReplies(buildBatch([1, 2]));

  expect(listSentCursors()).toEqual(['', 'page-2', '']);
});

test('refreshes requested during a load share one later load', async () => {
  const firstReply = createDeferred();
  const refreshes = [refreshWithReplies(firstReply.promise)];
  await waitForRequestCount(1);

  refreshes.push(
    refreshWithReplies(buildBatch([101], { isReset: false })),
    store.refreshResponses(),
  );
  firstReply.resolve(buildBatch([1]));
  await Promise.all(refreshes);

  expect(listSentCursors()).toHaveLength(2);
  expect(listIds()).toEqual(['r1', 'r101']);
});

test.each([
  [
    'reloads in full when the answer key changes',
    buildQuiz('Coffee'),
    ['cursor-1', ''],
  ],
  [
    'does not reload when only a title changes',
    buildQuiz('Tea', 'Beverage'),
    ['cursor-1'],
  ],
])('%s', async (_name, changedForm, expectedCursors) => {
  await refreshWithReplies(buildBatch([1]));
  platform.api.setHandler('GET /forms/{formId}', () => changedForm);
  replies.push(buildBatch([], { isReset: false }), buildBatch([1]));

  await store.refreshFormAndResponses();

  expect(listSentCursors().slice(1)).toEqual(expectedCursors);
});

describe('after a restart', () => {
  beforeEach(async () => {
    await storeResponses([1, 2]);
    disposeServices();
    await startStore();
  });

  test('loads the responses without a request', async () => {
    await store.loadFromCache();

    expect(listIds()).toEqual(['r1', 'r2']);
    expect(listSentCursors()).toHaveLength(1);
  });

  test('continues from the stored cursor', async () => {
    await refreshWithReplies(buildBatch([], { isReset: false }));

    expect(listSentCursors().at(-1)).toBe('cursor-1');
  });

  test('loads in full when storage cannot be read', async () => {
    jest
      .spyOn(platform.keyValueStorage, 'getMany')
      .mockRejectedValue(new Error('disk I/O error'));

    await refreshWithReplies(buildBatch([1, 2]));

    expect(listSentCursors().at(-1)).toBe('');
  });
});

test('publishes the responses when storage is full', async () => {
  platform.keyValueStorage.isFull = true;

  await refreshWithReplies(buildBatch([1]));

  expect(listIds()).toEqual(['r1']);
});

test('deletes the stored responses of a form that is removed from the list', async () => {
  await storeResponses([1]);

  services.formList.removeForm('form-1');

  await waitFor(() => expect(listStoredKeys()).toEqual([]));
});

test('stores no responses of a form that is removed during a load', async () => {
  const reply = createDeferred();
  const refresh = refreshWithReplies(reply.promise);
  await waitForRequestCount(1);

  services.formList.removeForm('form-1');
  reply.resolve(buildBatch([1]));
  await Promise.allSettled([refresh]);

  expect(listStoredKeys()).toEqual([]);
});

test('keeps only the three most recently used stores in memory', () => {
  const secondStore = services.responses.getStore('form-2');

  ['form-1', 'form-3', 'form-4'].forEach(formId =>
    services.responses.getStore(formId),
  );

  expect(services.responses.getStore('form-1')).toBe(store);
  expect(services.responses.getStore('form-2')).not.toBe(secondStore);
});
