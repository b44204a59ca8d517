import { createLayoutItem } from '../../src/forms/itemDefaults';
import { DEFAULT_TIMEOUT_MS } from '../../src/services/api/sendRequest';
import {
  buildItemUpdate,
  buildJumpOption,
  buildNewQuestion,
  buildSection,
  openSession,
} from '../support/editorSession';
import { withholdReply } from '../support/FakeApi';
import { READ_ROUTE, WRITE_ROUTE } from '../support/FakeFormServer';
import { buildChoiceQuestion } from '../support/formBuilders';

/** Opens a session whose next write is refused. */
async function openFailingSession(code = 'provider_rejected') {
  const context = await openSession();
  context.api.rejectNextRequest(WRITE_ROUTE, code);
  return context;
}

/** Edits the first question as it is shown, with the pending edits applied. */
function shuffleFirstQuestion({ session, getItems }) {
  const [{ itemId, question }] = getItems();
  session.submitEdit(
    buildItemUpdate(itemId, { question: { ...question, shuffle: true } }),
  );
}

describe('a refused edit', () => {
  test.each(['provider_rejected', 'provider_unavailable', 'rate_limited'])(
    'reverts only its own item after %s',
    async code => {
      const { session, server, listShownTitles, waitUntilIdle } =
        await openFailingSession(code);

      session.submitEdit(buildItemUpdate('item-A', { title: 'A2' }));
      session.submitEdit(buildItemUpdate('item-B', { title: 'B2' }));
      await waitUntilIdle();

      expect(listShownTitles()).toEqual(['A', 'B2', 'C']);
      expect(server.listTitles()).toEqual(['A', 'B2', 'C']);
    },
  );

  test('is retried with the later edits of the same item', async () => {
    const { session, server, addItem, getFailures, waitUntilIdle } =
      await openFailingSession();
    const question = buildNewQuestion('D');
    addItem(question);
    session.submitEdit(buildItemUpdate(question.itemId, { required: true }));
    await waitUntilIdle();

    session.retryFailure(getFailures()[0]);
    await waitUntilIdle();

    expect(server.form.items[3]).toMatchObject({ title: 'D', required: true });
  });

  test('does not displace the item that was added after it', async () => {
    const { server, addItem, waitUntilIdle } = await openFailingSession();

    addItem(buildNewQuestion('Refused'), 1);
    addItem(buildNewQuestion('D'), 2);
    await waitUntilIdle();

    expect(server.listTitles()).toEqual(['A', 'D', 'B', 'C']);
  });

  test('drops a question that jumps to the section it failed to add', async () => {
    const { server, addItem, getFailures, waitUntilIdle } =
      await openFailingSession();
    const section = createLayoutItem('section');
    const options = [buildJumpOption('Yes', section.itemId)];

    addItem(section);
    addItem(buildNewQuestion('Coming?', 'radio', { options }));
    await waitUntilIdle();

    expect(server.listTitles()).toEqual(['A', 'B', 'C']);
    expect(getFailures()[0].edits).toHaveLength(2);
  });

  test('keeps the points for Retry when it failed to turn the quiz on', async () => {
    const { session, server, addItem, getFailures, waitUntilIdle } =
      await openFailingSession();
    session.submitEdit({ type: 'updateSettings', changes: { isQuiz: true } });
    addItem(buildNewQuestion('D', 'short', { points: 5 }));
    await waitUntilIdle();

    session.retryFailure(getFailures()[0]);
    await waitUntilIdle();

    expect(server.form.items[3].question.points).toBe(5);
  });

  test.each([
    ['the same field is edited', buildItemUpdate('item-A', { title: 'A3' }), 0],
    ['its item is deleted', { type: 'deleteItem', itemId: 'item-A' }, 0],
    [
      'another field is edited',
      buildItemUpdate('item-A', { required: true }),
      1,
    ],
  ])('updates its Retry offer when %s', async (_, edit, expectedCount) => {
    const { session, getFailures, waitUntilIdle } = await openFailingSession();
    session.submitEdit(buildItemUpdate('item-A', { title: 'A2' }));
    await waitUntilIdle();

    session.submitEdit(edit);

    expect(getFailures()).toHaveLength(expectedCount);
  });

  test('does not overwrite a later edit of one of its fields on Retry', async () => {
    const { session, server, getFailures, waitUntilIdle } =
      await openFailingSession();
    session.submitEdit(
      buildItemUpdate('item-A', { title: 'A2', required: true }),
    );
    await waitUntilIdle();
    session.submitEdit(buildItemUpdate('item-A', { title: 'A3' }));

    session.retryFailure(getFailures()[0]);
    await waitUntilIdle();

    expect(server.form.items[0]).toMatchObject({ title: 'A3', required: true });
  });

  test('keeps the grading of a question edited after it failed to turn the quiz off', async () => {
    const item = buildChoiceQuestion({ points: 5, correctAnswers: ['Tea'] });
    const context = await openSession({ isQuiz: true, items: [item] });
    const { api, session, server, waitUntilIdle } = context;
    api.rejectNextRequest(WRITE_ROUTE, 'rate_limited');

    session.submitEdit({ type: 'updateSettings', changes: { isQuiz: false } });
    shuffleFirstQuestion(context);
    await waitUntilIdle();

    expect(server.form.items[0].question.correctAnswers).toEqual(['Tea']);
  });

  test('keeps the jump of a question edited after it failed to delete the section', async () => {
    const section = buildSection();
    const options = [buildJumpOption('Tea', section.itemId)];
    const context = await openSession({
      items: [buildChoiceQuestion({ options }), section],
    });
    const { api, session, server, waitUntilIdle } = context;
    api.rejectNextRequest(WRITE_ROUTE, 'rate_limited');

    session.submitEdit({ type: 'deleteItem', itemId: section.itemId });
    shuffleFirstQuestion(context);
    await waitUntilIdle();

    expect(server.form.items[0].question.options).toEqual(options);
  });

  test('is retried from a toast after the user has left the screen', async () => {
    const { session, server, services, waitUntilIdle } =
      await openFailingSession();
    session.submitEdit(buildItemUpdate('item-A', { title: 'A2' }));
    session.isScreenFocused = false;
    await waitUntilIdle();

    services.toasts.getState().action.onPress();
    await waitUntilIdle();

    expect(server.listTitles()).toEqual(['A2', 'B', 'C']);
  });
});

describe('an edit with an unknown outcome', () => {
  test('is confirmed without resending when it timed out after Google applied it', async () => {
    const { server, addItem, getFailures, listShownTitles, waitUntilIdle } =
      await openSession();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    server.loseNextReply(withholdReply);

    addItem(buildNewQuestion('D'));
    await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);
    await waitUntilIdle();

    expect(listShownTitles()).toEqual(['A', 'B', 'C', 'D']);
    expect(server.listBatches()).toHaveLength(1);
    expect(getFailures()).toEqual([]);
  });

  test('is reverted when it timed out and Google did not apply it', async () => {
    const { api, addItem, getFailures, listShownTitles, waitUntilIdle } =
      await openSession();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    api.setHandler(WRITE_ROUTE, withholdReply);

    addItem(buildNewQuestion('D'));
    await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);
    await waitUntilIdle();

    expect(listShownTitles()).toEqual(['A', 'B', 'C']);
    expect(getFailures()[0].error.code).toBe('timeout');
  });

  test('lets the edits of the item that it created follow', async () => {
    const { session, server, addItem, waitUntilIdle } = await openSession();
    const question = buildNewQuestion('D');
    server.loseNextReply();

    addItem(question);
    session.submitEdit(buildItemUpdate(question.itemId, { title: 'D2' }));
    await waitUntilIdle();

    expect(server.listTitles()).toEqual(['A', 'B', 'C', 'D2']);
  });

  test('is not duplicated by Retry when the read after it failed too', async () => {
    const { api, session, server, addItem, getFailures, waitUntilIdle } =
      await openSession();
    server.loseNextReply();
    api.rejectNextRequest(READ_ROUTE, 'provider_unavailable');
    addItem(buildNewQuestion('D'));
    await waitUntilIdle();

    session.retryFailure(getFailures()[0]);
    await waitUntilIdle();

    expect(server.listTitles()).toEqual(['A', 'B', 'C', 'D']);
    expect(session.hasConflict.getState()).toBe(false);
  });

  test('causes no conflict when Google applies it after it was reverted', async () => {
    const { api, session, server, addItem, getFailures, waitUntilIdle } =
      await openFailingSession('provider_unavailable');
    addItem(buildNewQuestion('D'));
    await waitUntilIdle();
    server.handleWrite(api.listRequests(WRITE_ROUTE)[0]);

    session.submitEdit(buildItemUpdate('item-A', { title: 'A2' }));
    await waitUntilIdle();

    expect(server.listTitles()).toEqual(['A2', 'B', 'C', 'D']);
    expect(getFailures()).toEqual([]);
  });
});
