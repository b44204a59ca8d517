import { buildMoveEdit } from '../../src/editor/edits';
import {
  createGridRow,
  createLayoutItem,
  createLocalItemId,
} from '../../src/forms/itemDefaults';
import {
  buildItemUpdate,
  buildJumpOption,
  buildNewQuestion,
  buildSection,
  buildUnsupportedItem,
  openSession,
} from '../support/editorSession';
import { WRITE_ROUTE } from '../support/FakeFormServer';
import {
  buildChoiceQuestion,
  buildGrid,
  buildQuestion,
} from '../support/formBuilders';
import { disposeServices } from '../support/startServices';

test('shows an edit before it is saved', async () => {
  const { session, server, listShownTitles } = await openSession();

  session.submitEdit(buildItemUpdate('item-B', { title: 'Renamed' }));

  expect(listShownTitles()).toEqual(['A', 'Renamed', 'C']);
  expect(server.listTitles()).toEqual(['A', 'B', 'C']);
});

test('sends five quick edits in order, with no conflict', async () => {
  const { session, server, addItem, getItems, waitUntilIdle } =
    await openSession();

  session.submitEdit(buildItemUpdate('item-A', { title: 'A2' }));
  addItem(buildNewQuestion('D'), 1);
  session.submitEdit({ type: 'deleteItem', itemId: 'item-B' });
  session.submitEdit(buildMoveEdit(getItems(), 'item-C', 0));
  session.submitEdit(buildItemUpdate('item-A', { title: 'A3' }));
  await waitUntilIdle();

  expect(server.listTitles()).toEqual(['C', 'A3', 'D']);
  expect(server.listBatches()).toHaveLength(5);
  expect(session.hasConflict.getState()).toBe(false);
});

test('changes only the question after a video and a file upload', async () => {
  const video = buildUnsupportedItem('video', 'Intro');
  const upload = buildUnsupportedItem('fileUpload', 'Essay');
  const question = buildQuestion();
  const { session, server, waitUntilIdle } = await openSession({
    items: [video, upload, question],
  });

  session.submitEdit(buildItemUpdate(question.itemId, { required: true }));
  await waitUntilIdle();

  expect(server.form.items).toEqual([
    video,
    upload,
    { ...question, required: true },
  ]);
});

test('leaves a line break in the title when Required is toggled', async () => {
  const question = buildQuestion({ title: 'Name\n(in full)' });
  const { session, server, waitUntilIdle } = await openSession({
    items: [question],
  });

  session.submitEdit(buildItemUpdate(question.itemId, { required: true }));
  await waitUntilIdle();

  expect(server.form.items).toEqual([{ ...question, required: true }]);
});

test('queues nothing for an edit that changes nothing', async () => {
  const { session } = await openSession();

  session.submitEdit(buildItemUpdate('item-A', { title: 'A' }));

  expect(session.queue.getState().pendingEdits).toEqual([]);
});

test('keeps the identity of the items that an insertion shifts', async () => {
  const { addItem, getItems, waitUntilIdle } = await openSession();
  const [firstItem] = getItems();

  addItem(buildNewQuestion('D'), 0);
  await waitUntilIdle();

  expect(getItems()[1]).toBe(firstItem);
});

test('edits a new question under the ids that Google assigned meanwhile', async () => {
  const { session, server, addItem, waitUntilIdle } = await openSession();
  const question = buildNewQuestion('D');

  addItem(question);
  session.submitEdit(
    buildItemUpdate(question.itemId, {
      question: buildNewQuestion('D', 'paragraph').question,
    }),
  );
  await waitUntilIdle();

  const [, [{ previousItem, updatedItem }]] = server.listBatches();
  expect(previousItem.itemId).toMatch(/^google-/);
  expect(updatedItem.question.questionId).toMatch(/^google-/);
});

test('gives a jump to a new section the id that Google assigned', async () => {
  const { server, addItem, waitUntilIdle } = await openSession({ items: [] });
  const section = createLayoutItem('section');
  const options = [buildJumpOption('Yes', section.itemId)];

  addItem(section);
  addItem(buildNewQuestion('Coming?', 'radio', { options }), 0);
  await waitUntilIdle();

  const [question, savedSection] = server.form.items;
  expect(question.question.options[0].jump.sectionId).toBe(savedSection.itemId);
});

test('keeps the question id of a grid row that a pending edit added', async () => {
  const grid = buildGrid();
  const { session, server, waitUntilIdle } = await openSession({
    items: [grid],
  });
  const row = { ...createGridRow('Music'), questionId: createLocalItemId() };
  const setRows = gridRows =>
    session.submitEdit(
      buildItemUpdate(grid.itemId, {
        question: { ...grid.question, gridRows },
      }),
    );

  setRows([row]);
  setRows([{ ...row, title: 'Band' }]);
  await waitUntilIdle();

  const sentRowIds = server
    .listBatches()
    .map(([edit]) => edit.updatedItem.question.gridRows[0].questionId);
  expect(sentRowIds).toEqual(['', expect.stringMatching(/^google-/)]);
});

test('follows an item that Google recreates to make it a grid', async () => {
  const { session, server, getItems, waitUntilIdle } = await openSession();
  const { question } = buildGrid();

  session.submitEdit(buildItemUpdate('item-A', { question }));
  session.submitEdit(buildMoveEdit(getItems(), 'item-A', 2));
  await waitUntilIdle();

  expect(server.form.items[2]).toMatchObject({ title: 'A', kind: 'grid' });
});

test('retargets the jumps to a section in the batch that deletes it', async () => {
  const section = buildSection();
  const options = [buildJumpOption('Tea', section.itemId)];
  const { session, server, waitUntilIdle } = await openSession({
    items: [buildChoiceQuestion({ options }), section],
  });

  session.submitEdit({ type: 'deleteItem', itemId: section.itemId });
  await waitUntilIdle();

  expect(server.listBatches()).toHaveLength(1);
  expect(server.form.items).toMatchObject([
    { question: { options: [{ jump: { action: 'next', sectionId: null } }] } },
  ]);
});

test('keeps a form closed when an older write reply says that it is open', async () => {
  const { api, session, server, services, waitUntilIdle } = await openSession();
  api.setHandler(WRITE_ROUTE, async request => {
    const reply = server.handleWrite(request);
    await services.publishing.setAcceptingResponses('form-1', false);
    return reply;
  });

  session.submitEdit(buildItemUpdate('item-A', { required: true }));
  await waitUntilIdle();

  const cachedForm = services.formCache.getState().get('form-1');
  expect(cachedForm.acceptingResponses).toBe(false);
});

test('drops the queued edits on sign-out', async () => {
  const { session } = await openSession();
  session.submitEdit(buildItemUpdate('item-A', { required: true }));

  disposeServices();

  expect(session.queue.getState().pendingEdits).toEqual([]);
});
