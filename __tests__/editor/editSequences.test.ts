import fc from 'fast-check';
import { buildMoveEdit } from '../../src/editor/edits';
import { buildDuplicateEdit } from '../../src/editor/itemCopies';
import {
  buildItemUpdate,
  buildJumpOption,
  buildNewQuestion,
  buildSection,
  openSession,
} from '../support/editorSession';
import { buildErrorResponse } from '../support/FakeApi';
import { READ_ROUTE, WRITE_ROUTE } from '../support/FakeFormServer';
import { buildChoiceQuestion, buildGrid } from '../support/formBuilders';

const PARAMETERS = { seed: 1, numRuns: 150 };
const ITEMS = [
  buildChoiceQuestion({ options: [buildJumpOption('Tea', 'section-2')] }),
  buildGrid(),
  buildSection('section-2'),
];

const actionsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      'add',
      'rename',
      'retype',
      'move',
      'duplicate',
      'delete',
      'undo',
      'retry',
      'wait',
    ),
    firstNumber: fc.nat(),
    secondNumber: fc.nat(),
  }),
  { maxLength: 20, size: 'max' },
);
const outcomesArbitrary = fc.array(
  fc.constantFrom('saved', 'refused', 'replyLost', 'replyAndReadLost'),
);

async function runAction(context, { name, firstNumber, secondNumber }) {
  const { session, addItem, getFailures, waitUntilIdle } = context;
  const items = context.getItems();
  const item = items[firstNumber % items.length];
  const index = secondNumber % (items.length + 1);
  const title = `Title ${secondNumber}`;
  if (name === 'add' || !item) {
    return addItem(buildNewQuestion(title), index);
  }
  const { itemId } = item;
  const { question } =
    item.kind === 'grid' ? buildNewQuestion(title) : buildGrid({ id: itemId });
  const actions = {
    rename: () => session.submitEdit(buildItemUpdate(itemId, { title })),
    retype: () =>
      item.question &&
      session.submitEdit(buildItemUpdate(itemId, { question })),
    move: () => session.submitEdit(buildMoveEdit(items, itemId, index)),
    duplicate: () => session.submitEdit(buildDuplicateEdit(items, item)),
    delete: () => session.submitEdit({ type: 'deleteItem', itemId }),
    undo: session.undoLastEdit,
    retry: () => getFailures().slice(0, 1).forEach(session.retryFailure),
    wait: waitUntilIdle,
  };
  return actions[name]();
}

/** Returns `items` without ids, and with each jump's target as an index. */
function omitIds(items) {
  return JSON.parse(JSON.stringify(items), (name, value) => {
    if (name === 'sectionId' && value) {
      return items.findIndex(item => item.itemId === value);
    }
    return name === 'itemId' || name === 'questionId' ? undefined : value;
  });
}

function scriptOutcomes({ api, server }, outcomes) {
  api.setHandler(WRITE_ROUTE, request => {
    const outcome = outcomes[server.listBatches().length - 1] ?? 'saved';
    if (outcome === 'refused') {
      return buildErrorResponse('provider_rejected');
    }
    const reply = server.handleWrite(request);
    if (outcome === 'replyAndReadLost') {
      api.rejectNextRequest(READ_ROUTE, 'provider_unavailable');
    }
    return outcome === 'saved'
      ? reply
      : buildErrorResponse('provider_unavailable');
  });
}

test('undoing every edit restores the form', () =>
  fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      const context = await openSession({ items: ITEMS });
      const { session, server } = context;
      for (const action of actions) {
        await runAction(context, action);
      }

      while (session.history.getLastEntry()) {
        session.undoLastEdit();
      }
      await context.waitUntilIdle();

      expect(omitIds(server.form.items)).toEqual(omitIds(ITEMS));
    }),
    PARAMETERS,
  ));

test('shows what Google holds, with no conflict, whichever requests fail', () =>
  fc.assert(
    fc.asyncProperty(
      actionsArbitrary,
      outcomesArbitrary,
      async (actions, outcomes) => {
        const context = await openSession({ items: ITEMS });
        const { api, session, server } = context;
        const onConflict = jest.fn();
        session.hasConflict.subscribe(onConflict);
        scriptOutcomes(context, outcomes);

        for (const action of actions) {
          await runAction(context, action);
        }
        await context.waitUntilIdle();
        api.setHandler(WRITE_ROUTE, server.handleWrite);
        session.submitEdit({ type: 'updateInfo', changes: { title: 'Last' } });
        await context.waitUntilIdle();

        expect(omitIds(context.getItems())).toEqual(omitIds(server.form.items));
        expect(onConflict).not.toHaveBeenCalled();
      },
    ),
    PARAMETERS,
  ));
