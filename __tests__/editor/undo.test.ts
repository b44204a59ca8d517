import { buildMoveEdit } from '../../src/editor/edits';
import {
  buildItemUpdate,
  buildJumpOption,
  buildNewQuestion,
  buildSection,
  buildUnsupportedItem,
  openSession,
} from '../support/editorSession';
import { WRITE_ROUTE } from '../support/FakeFormServer';
import { buildChoiceQuestion, buildQuestion } from '../support/formBuilders';

test.each([
  ['a new title', () => ({ type: 'updateInfo', changes: { title: 'Chess' } })],
  [
    'a setting',
    () => ({ type: 'updateSettings', changes: { emailCollection: 'typed' } }),
  ],
  ['an item change', () => buildItemUpdate('item-B', { required: true })],
  ['a move', items => buildMoveEdit(items, 'item-A', 2)],
])('undoes %s through the queue', async (_, buildEdit) => {
  const { session, server, getItems, waitUntilIdle } = await openSession();
  const { revisionId, ...expectedForm } = server.form;
  session.submitEdit(buildEdit(getItems()));

  session.undoLastEdit();
  await waitUntilIdle();

  expect(server.listBatches()).toHaveLength(2);
  expect(server.form).toMatchObject(expectedForm);
});

test('removes a new question that was still being saved', async () => {
  const { session, server, addItem, waitUntilIdle } = await openSession();
  addItem(buildNewQuestion('D'), 1);

  session.undoLastEdit();
  await waitUntilIdle();

  expect(server.listTitles()).toEqual(['A', 'B', 'C']);
});

test('undoes an earlier edit of a question that was deleted and restored', async () => {
  const { session, server, waitUntilIdle } = await openSession();
  session.submitEdit(buildItemUpdate('item-B', { title: 'B2' }));
  session.submitEdit({ type: 'deleteItem', itemId: 'item-B' });
  session.undoLastEdit();
  await waitUntilIdle();

  session.undoLastEdit();
  await waitUntilIdle();

  expect(server.listTitles()).toEqual(['A', 'B', 'C']);
});

test('points the jumps at a restored section', async () => {
  const section = buildSection();
  const options = [buildJumpOption('Tea', section.itemId)];
  const { session, server, waitUntilIdle } = await openSession({
    items: [buildChoiceQuestion({ options }), section],
  });
  session.submitEdit({ type: 'deleteItem', itemId: section.itemId });

  session.undoLastEdit();
  await waitUntilIdle();

  const [{ question }, restoredSection] = server.form.items;
  expect(question.options[0].jump.sectionId).toBe(restoredSection.itemId);
});

test('restores the grading of 150 questions in batches that the server accepts', async () => {
  const items = Array.from({ length: 150 }, (_, index) =>
    buildQuestion({ id: `q${index}`, points: 1 }),
  );
  const { session } = await openSession({ isQuiz: true, items });

  session.submitEdit({ type: 'updateSettings', changes: { isQuiz: false } });

  const { inverseEdits } = session.history.getLastEntry();
  expect(inverseEdits.map(edit => edit.gradingEdits.length)).toEqual([99, 51]);
});

test('does not duplicate a question when its undone deletion fails', async () => {
  const { api, session, server, getFailures, waitUntilIdle } =
    await openSession();
  api.rejectNextRequest(WRITE_ROUTE, 'provider_rejected');

  session.submitEdit({ type: 'deleteItem', itemId: 'item-B' });
  session.undoLastEdit();
  await waitUntilIdle();

  expect(server.listTitles()).toEqual(['A', 'B', 'C']);
  expect(getFailures()).toEqual([]);
});

test('has nothing to undo for an edit that failed', async () => {
  const { api, session, waitUntilIdle } = await openSession();
  api.rejectNextRequest(WRITE_ROUTE, 'provider_rejected');

  session.submitEdit(buildItemUpdate('item-B', { title: 'B2' }));
  await waitUntilIdle();

  expect(session.history.getState()).toEqual([]);
});

test('undoes a change of a multi-line title on one line, as Google requires', async () => {
  const { session, server, waitUntilIdle } = await openSession({
    items: [buildQuestion({ title: 'Your\nname' })],
  });
  session.submitEdit(buildItemUpdate('item-name', { title: 'Full name' }));

  session.undoLastEdit();
  await waitUntilIdle();

  expect(server.listTitles()).toEqual(['Your name']);
});

test('offers no Undo that would restore duplicate options, which Google refuses', async () => {
  const { session } = await openSession({
    items: [buildChoiceQuestion({ options: ['Tea', 'Tea'] })],
  });
  const { itemId, question } = buildChoiceQuestion({ options: ['Tea'] });

  session.submitEdit(buildItemUpdate(itemId, { question }));

  expect(session.history.getState()).toEqual([]);
});

test('offers no Undo after deleting a video', async () => {
  const video = buildUnsupportedItem('video', 'Intro');
  const { session, services } = await openSession({ items: [video] });

  session.submitEdit({ type: 'deleteItem', itemId: video.itemId });

  expect(services.toasts.getState()).toEqual({ message: 'Item deleted' });
});

test('dismisses the Undo toast at the next edit', async () => {
  const { session, services } = await openSession();
  session.submitEdit({ type: 'deleteItem', itemId: 'item-B' });

  session.submitEdit(buildItemUpdate('item-A', { required: true }));

  expect(services.toasts.getState()).toBeNull();
});

test.each([
  [1_000, false],
  [600_000, true],
])(
  'treats removing a question added %i ms ago as detaching answers: %s',
  async (ageMs, expected) => {
    const { session, addItem, waitUntilIdle } = await openSession();
    addItem(buildNewQuestion('D'));
    await waitUntilIdle();

    jest.useFakeTimers({ now: Date.now() + ageMs });

    expect(session.isUndoDetachingAnswers()).toBe(expected);
  },
);
