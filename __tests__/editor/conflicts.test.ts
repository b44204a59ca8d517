import {
  buildItemUpdate,
  buildQuestions,
  openSession,
} from '../support/editorSession';

/** Opens a session, then adds the question X in the web editor. */
async function openOutdatedSession() {
  const context = await openSession();
  context.server.editForm({ items: buildQuestions('X', 'A', 'B', 'C') });
  return context;
}

test('reloads and reapplies nothing on a conflict', async () => {
  const { session, server, listShownTitles, waitUntilIdle } =
    await openOutdatedSession();

  session.submitEdit({ type: 'deleteItem', itemId: 'item-A' });
  session.submitEdit(buildItemUpdate('item-B', { title: 'B2' }));
  await waitUntilIdle();

  expect(listShownTitles()).toEqual(['X', 'A', 'B', 'C']);
  expect(server.listTitles()).toEqual(['X', 'A', 'B', 'C']);
  expect(session.hasConflict.getState()).toBe(true);
});

test('clears the undo history on a conflict', async () => {
  const { session, waitUntilIdle } = await openOutdatedSession();

  session.submitEdit(buildItemUpdate('item-B', { title: 'B2' }));
  await waitUntilIdle();

  expect(session.history.getState()).toEqual([]);
});

test('reports a conflict in a toast after the user has left the screen', async () => {
  const { session, services, waitUntilIdle } = await openOutdatedSession();

  session.submitEdit(buildItemUpdate('item-B', { title: 'B2' }));
  session.isScreenFocused = false;
  await waitUntilIdle();

  expect(services.toasts.getState().message).toContain(
    'This form changed elsewhere; reloaded',
  );
});

test('does not let a fetch by another screen hide a change', async () => {
  const { session, services, waitUntilIdle } = await openOutdatedSession();
  await services.formCache.fetchForm('form-1');

  session.submitEdit(buildItemUpdate('item-B', { title: 'B2' }));
  await waitUntilIdle();

  expect(session.hasConflict.getState()).toBe(true);
});

test('sends nothing when the opening read finds a change under a pending edit', async () => {
  const { session, server, waitUntilIdle } = await openOutdatedSession();

  session.queue.requestRead();
  session.submitEdit(buildItemUpdate('item-B', { title: 'B2' }));
  await waitUntilIdle();

  expect(server.listBatches()).toEqual([]);
  expect(session.hasConflict.getState()).toBe(true);
});

test('reports a conflict when a read finds a change under an open sheet', async () => {
  const { session, waitForQueue } = await openOutdatedSession();
  session.registerOpenDraft();

  session.queue.requestRead();
  await waitForQueue(({ form }) => form.items.length === 4);

  expect(session.hasConflict.getState()).toBe(true);
});

test('takes a change without a message when nothing is unsaved', async () => {
  const { session, waitForQueue } = await openOutdatedSession();

  session.queue.requestRead();
  await waitForQueue(({ form }) => form.items.length === 4);

  expect(session.hasConflict.getState()).toBe(false);
});

test('saves a pending edit when the opening read only renews the revision', async () => {
  const { session, server, waitUntilIdle } = await openSession();
  server.editForm({});

  session.queue.requestRead();
  session.submitEdit(buildItemUpdate('item-B', { title: 'B2' }));
  await waitUntilIdle();

  expect(server.listTitles()).toEqual(['A', 'B2', 'C']);
});
