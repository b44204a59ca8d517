import { createDeferred } from '../support/deferred';
import { buildErrorResponse } from '../support/FakeApi';
import { buildForm, buildQuestion } from '../support/formBuilders';
import {
  buildFailure,
  buildSubmission,
  getStorageKey,
  listPostedLocalIds,
  readStoredText,
} from '../support/submissions';
import { advanceTime, restartApp, startOutbox } from './startOutbox';

const REJECTED = buildFailure('submission_rejected');
const CORRECTION = buildSubmission({
  localId: 'local-2',
  replacesLocalId: 'local-1',
  answers: { name: ['Bao'] },
});

test('a submission survives a restart', async () => {
  const { outbox, platform } = await startOutbox({ isOnline: false });
  await outbox.enqueueSubmission(buildSubmission());

  const restarted = await restartApp(platform);

  expect(restarted.outbox.listSubmissions()).toMatchObject([buildSubmission()]);
});

test('a submission keeps the titles of its answered questions', async () => {
  const { outbox, formCache } = await startOutbox({ isOnline: false });
  const items = [buildQuestion(), buildQuestion({ id: 'age', title: 'Age' })];
  formCache.storeForm(buildForm({ items }), 'fetch');

  await outbox.enqueueSubmission(buildSubmission());

  expect(outbox.getSubmission('local-1').questionTitles).toEqual({
    name: 'Name',
  });
});

test('a localId that is enqueued repeatedly is posted once', async () => {
  const { outbox, platform } = await startOutbox();
  const enqueueSubmission = () => outbox.enqueueSubmission(buildSubmission());

  await Promise.all([enqueueSubmission(), enqueueSubmission()]);
  await advanceTime();
  await enqueueSubmission();
  await advanceTime();

  expect(listPostedLocalIds(platform)).toEqual(['local-1']);
});

test('a submission that cannot be stored is refused and can be enqueued again', async () => {
  const { outbox, platform } = await startOutbox({ isOnline: false });
  platform.keyValueStorage.isFull = true;
  await expect(outbox.enqueueSubmission(buildSubmission())).rejects.toThrow(
    'full',
  );

  platform.keyValueStorage.isFull = false;
  await outbox.enqueueSubmission(buildSubmission());

  expect(readStoredText(platform)).toContain('Amara');
});

test('delivered answers are erased although storage is full', async () => {
  const { platform } = await startOutbox({ stored: [{}], isOnline: false });
  platform.keyValueStorage.isFull = true;

  platform.network.isOnline.setState(true);
  await advanceTime();

  expect(readStoredText(platform)).not.toContain('Amara');
});

test('a corrupt record is kept and counted, and the rest are sent', async () => {
  const { platform } = await startOutbox({ stored: [{}], isOnline: false });
  platform.keyValueStorage.entries.set(getStorageKey('corrupt'), '{"vers');
  platform.network.isOnline.setState(true);

  const { outbox } = await restartApp(platform);

  expect(outbox.getState()).toMatchObject({ sent: 1, unreadable: 1 });
  expect(platform.keyValueStorage.entries.has(getStorageKey('corrupt'))).toBe(
    true,
  );
});

test('only sent submissions expire', async () => {
  const { outbox } = await startOutbox({
    stored: [
      { localId: 'sent', state: 'sent', createdAtMs: 0 },
      { localId: 'unsent', createdAtMs: 0 },
    ],
    isOnline: false,
  });

  expect(outbox.listSubmissions()).toMatchObject([{ localId: 'unsent' }]);
});

test('a late reply does not restore a deleted submission', async () => {
  const reply = createDeferred();
  const { outbox, platform } = await startOutbox({
    stored: [{}],
    handleSubmit: () => reply.promise,
  });

  await outbox.deleteSubmission('local-1');
  reply.resolve(buildErrorResponse('provider_unavailable'));
  await advanceTime();

  expect(outbox.listSubmissions()).toEqual([]);
  expect(readStoredText(platform)).not.toContain('Amara');
});

test('a correction replaces the rejected submission, also after a restart', async () => {
  const { outbox, platform } = await startOutbox({
    stored: [REJECTED],
    isOnline: false,
  });

  await outbox.enqueueSubmission(CORRECTION);
  const restarted = await restartApp(platform);

  expect(restarted.outbox.listSubmissions()).toMatchObject([
    { localId: 'local-2', originalLocalId: 'local-1', state: 'queued' },
  ]);
  expect(readStoredText(platform)).not.toContain('Amara');
});

test('a correction that cannot be stored keeps the rejected submission', async () => {
  const { outbox, platform } = await startOutbox({ stored: [REJECTED] });
  platform.keyValueStorage.isFull = true;

  await expect(outbox.enqueueSubmission(CORRECTION)).rejects.toThrow('full');

  expect(outbox.listSubmissions()).toMatchObject([
    { localId: 'local-1', ...REJECTED },
  ]);
});

test.each([
  ['queued', {}],
  ['sent', { state: 'sent' }],
  ['of unknown outcome', buildFailure('provider_unavailable')],
])('a submission that is %s cannot be corrected', async (_, fields) => {
  const { outbox } = await startOutbox({ stored: [fields], isOnline: false });

  await expect(outbox.enqueueSubmission(CORRECTION)).rejects.toThrow(
    'not correctable',
  );
});

test('a double tap on Send again posts one copy, under a new localId', async () => {
  const { outbox, platform } = await startOutbox({
    stored: [buildFailure('delivery_ambiguous')],
  });

  await Promise.all([
    outbox.resendSubmission('local-1'),
    outbox.resendSubmission('local-1'),
  ]);
  await advanceTime();

  expect(listPostedLocalIds(platform)).toEqual([
    expect.not.stringMatching('local-1'),
  ]);
});
