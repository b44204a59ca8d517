import { createBlankDraft, serializeDraft } from '../../src/forms/drafts';
import { KEY_RETENTION_MS } from '../../src/forms/FormCreator';
import {
  createLayoutItem,
  createOption,
  createQuestion,
  createQuestionItem,
} from '../../src/forms/itemDefaults';
import { startFormServices } from '../../src/forms/startFormServices';
import { getTemplate } from '../../src/forms/templates';
import { buildForm } from '../support/formBuilders';
import { createTestContext } from '../support/startServices';

const { createDraft: createRsvpDraft } = getTemplate('rsvp');

async function startFormCreator() {
  const context = await createTestContext();
  const { api } = context.platform;
  api.setHandler('POST /forms', () => buildForm());
  const { formCreator, formList } = await startFormServices(context);
  return {
    formCreator,
    formList,
    listBodies: () => api.listRequests('POST /forms').map(({ body }) => body),
    getLastKey: () =>
      api.listRequests('POST /forms').at(-1).body.idempotencyKey,
    async failCreation(draft, defaultKey) {
      api.rejectNextRequest('POST /forms', 'provider_unavailable');
      await expect(formCreator.createForm(draft, defaultKey)).rejects.toThrow();
    },
    async restartFormCreator() {
      // Writes are serialized, so this one finishes after the creator's own.
      await context.storage.deleteRecords([]);
      return (await startFormServices(context)).formCreator;
    },
  };
}

afterEach(() => jest.restoreAllMocks());

test('repeats the request of an equal pending draft after a restart', async () => {
  const { failCreation, restartFormCreator, listBodies } =
    await startFormCreator();
  await failCreation(createRsvpDraft(), 'key-1');

  const formCreator = await restartFormCreator();
  await formCreator.createForm(createRsvpDraft(), 'key-2');

  const [firstBody, secondBody] = listBodies();
  expect(secondBody).toEqual(firstBody);
});

test('does not reuse a pending key for another draft with the same title', async () => {
  const { formCreator, failCreation, getLastKey } = await startFormCreator();
  const draft = createRsvpDraft();
  await failCreation(draft, 'key-1');

  await formCreator.createForm(createBlankDraft(draft.title), 'key-2');

  expect(getLastKey()).toBe('key-2');
});

test('does not reuse a key that was sent with two drafts', async () => {
  const { formCreator, failCreation, getLastKey } = await startFormCreator();
  await failCreation(createBlankDraft('Trip'), 'key-1');
  await failCreation(createBlankDraft('School trip'), 'key-1');

  await formCreator.createForm(createBlankDraft('School trip'), 'key-2');

  expect(getLastKey()).toBe('key-2');
});

test('drops a pending key that the server no longer remembers', async () => {
  const { failCreation, restartFormCreator, getLastKey } =
    await startFormCreator();
  await failCreation(createRsvpDraft(), 'key-1');
  const expiryTimeMs = Date.now() + KEY_RETENTION_MS;
  jest.spyOn(Date, 'now').mockReturnValue(expiryTimeMs);

  const formCreator = await restartFormCreator();
  await formCreator.createForm(createRsvpDraft(), 'key-2');

  expect(getLastKey()).toBe('key-2');
});

test('creates a second form when the pending one was imported in between', async () => {
  const { formCreator, formList, failCreation, getLastKey } =
    await startFormCreator();
  await failCreation(createRsvpDraft(), 'key-1');
  formList.addForm(buildForm());

  await formCreator.createForm(createRsvpDraft(), 'key-2');

  expect(getLastKey()).toBe('key-2');
});

test('serializeDraft keeps a jump pointing at its section', () => {
  const section = createLayoutItem('section', { title: 'Menu' });
  const jump = { action: 'section', sectionId: section.itemId };
  const options = [{ ...createOption('Yes'), jump }];
  const question = createQuestionItem(createQuestion('radio', { options }));
  const draft = { ...createBlankDraft('Trip'), items: [question, section] };

  const { items } = JSON.parse(serializeDraft(draft));

  expect(items[0].question.options[0].jump.sectionId).toBe(items[1].itemId);
});
