import { MemoryStorage } from '../../dev/fakes/memoryStorage';
import { ResponseCache } from '../../src/responses/ResponseCache';
import { createAccountStorage } from '../../src/services/storage/RecordStorage';
import {
  buildAnswerResponses,
  buildResponse,
  buildSubmissionTime,
} from '../support/responseBuilders';

// Three of these answers fill a chunk.
const LONG_ANSWER = '茶'.repeat(50_000);

let storage;
let cache;

function createCache({ accountId = '1001', maxTextLength = undefined } = {}) {
  return new ResponseCache(
    createAccountStorage(storage, accountId),
    maxTextLength,
  );
}

function buildSnapshot(answers, fields = {}) {
  return {
    responses: buildAnswerResponses('name', answers),
    cursor: 'cursor-1',
    cutoff: buildSubmissionTime(100),
    answerKey: '',
    updatedAtMs: 1,
    ...fields,
  };
}

function buildNextSnapshot(previous, responses) {
  return { ...previous, responses, updatedAtMs: previous.updatedAtMs + 1 };
}

function listChunkKeys() {
  return [...storage.entries.keys()].filter(key => !key.endsWith('manifest'));
}

const longSnapshot = buildSnapshot(Array(10).fill(LONG_ANSWER));

beforeEach(() => {
  storage = new MemoryStorage();
  cache = createCache();
});

describe.each([
  ['no responses', buildSnapshot([])],
  ['several chunks', longSnapshot],
  [
    'a response larger than a chunk',
    buildSnapshot(['Ada', '茶🎉"\\'.repeat(200_000), 'Bob']),
  ],
])('a snapshot with %s', (_name, snapshot) => {
  beforeEach(() => cache.writeSnapshot('form-1', snapshot));

  test('is read back unchanged', async () => {
    expect(await cache.readSnapshot('form-1')).toEqual(snapshot);
  });

  test('has no stored value above 500 kB', () => {
    const byteCounts = [...storage.entries.values()].map(text =>
      Buffer.byteLength(text),
    );

    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  });
});

test('a new response rewrites only the last chunk', async () => {
  await cache.writeSnapshot('form-1', longSnapshot);
  const earlierKeys = listChunkKeys();
  const next = buildNextSnapshot(longSnapshot, [
    ...longSnapshot.responses,
    buildResponse(10),
  ]);

  await cache.writeSnapshot('form-1', next, longSnapshot);

  expect(listChunkKeys()).toEqual([
    ...earlierKeys.slice(0, -1),
    expect.any(String),
  ]);
  expect(await cache.readSnapshot('form-1')).toEqual(next);
});

test('a deletion in an earlier chunk is stored', async () => {
  await cache.writeSnapshot('form-1', longSnapshot);
  const next = buildNextSnapshot(
    longSnapshot,
    longSnapshot.responses.toSpliced(3, 1),
  );

  await cache.writeSnapshot('form-1', next, longSnapshot);

  expect(await cache.readSnapshot('form-1')).toEqual(next);
});

describe('after a write fails on a full disk', () => {
  const unstored = buildNextSnapshot(
    longSnapshot,
    longSnapshot.responses.slice(1),
  );

  beforeEach(async () => {
    await cache.writeSnapshot('form-1', longSnapshot);
    storage.isFull = true;
    await expect(
      cache.writeSnapshot('form-1', unstored, longSnapshot),
    ).rejects.toThrow('full');
    storage.isFull = false;
  });

  test('the earlier snapshot is intact', async () => {
    expect(await cache.readSnapshot('form-1')).toEqual(longSnapshot);
  });

  test('the next write reuses no outdated chunk', async () => {
    const next = buildNextSnapshot(unstored, unstored.responses);

    await cache.writeSnapshot('form-1', next, unstored);

    expect(await cache.readSnapshot('form-1')).toEqual(next);
  });
});

test('a corrupt chunk makes the whole snapshot a miss', async () => {
  await cache.writeSnapshot('form-1', longSnapshot);
  storage.entries.set(listChunkKeys()[1], '{"version":1,"value":[{"respo');

  expect(await cache.readSnapshot('form-1')).toBeNull();
});

test('the least recently updated form is evicted at the limit, and nothing else', async () => {
  storage.entries.set('account/1001/outbox/1', 'queued');
  cache = createCache({ maxTextLength: 120_000 });

  for (const updatedAtMs of [1, 2, 3]) {
    await cache.writeSnapshot(
      `form-${updatedAtMs}`,
      buildSnapshot([LONG_ANSWER], { updatedAtMs }),
    );
  }

  const directories = [...storage.entries.keys()].map(key =>
    key.split('/').at(-2),
  );
  expect(new Set(directories)).toEqual(new Set(['outbox', 'form-2', 'form-3']));
});

test('a form above the limit leaves no records', async () => {
  cache = createCache({ maxTextLength: 200_000 });

  await expect(cache.writeSnapshot('form-1', longSnapshot)).rejects.toThrow(
    'maxTextLength',
  );

  expect(storage.entries.size).toBe(0);
});

test('a second account cannot read the snapshot', async () => {
  await cache.writeSnapshot('form-1', buildSnapshot(['Ada']));

  expect(
    await createCache({ accountId: '2002' }).readSnapshot('form-1'),
  ).toBeNull();
});
