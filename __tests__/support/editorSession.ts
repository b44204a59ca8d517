import { buildCreateEdit } from '../../src/editor/edits';
import {
  createLayoutItem,
  createOption,
  createQuestion,
  createQuestionItem,
} from '../../src/forms/itemDefaults';
import { FakeFormServer } from './FakeFormServer';
import { createFakePlatform } from './fakePlatform';
import { buildForm, buildQuestion } from './formBuilders';
import { startServices } from './startServices';

/** Saved questions, each with its title as its question id. */
export function buildQuestions(...titles) {
  return titles.map(title => buildQuestion({ id: title, title }));
}

export function buildNewQuestion(title, type = 'short', fields = {}) {
  return createQuestionItem(createQuestion(type, fields), { title });
}

export function buildSection(itemId = 'section-2') {
  return createLayoutItem('section', { itemId, title: 'Details' });
}

export function buildJumpOption(value, sectionId) {
  return { ...createOption(value), jump: { action: 'section', sectionId } };
}

export function buildUnsupportedItem(unsupportedType, title) {
  return {
    kind: 'unsupported',
    itemId: `item-${unsupportedType}`,
    title,
    description: '',
    unsupportedType,
    questionId: null,
    points: 0,
  };
}

export function buildItemUpdate(itemId, changes) {
  return { type: 'updateItem', itemId, changes };
}

function waitForState(store, isExpected) {
  return new Promise(resolve => {
    const checkState = () => isExpected(store.getState()) && resolve();
    store.subscribe(checkState);
    checkState();
  });
}

/** Opens an EditorSession, without React, on a form with `formFields`. */
export async function openSession(formFields = {}) {
  const platform = createFakePlatform();
  const server = new FakeFormServer(
    platform.api,
    buildForm({ items: buildQuestions('A', 'B', 'C'), ...formFields }),
  );
  const services = await startServices(platform);
  const session = services.getEditorSession(server.form.formId);
  const { queue } = session;
  session.isScreenFocused = true;
  queue.requestRead();
  await waitForState(queue, state => state.form !== null);

  const getItems = () => queue.getState().form.items;
  return {
    api: platform.api,
    platform,
    server,
    services,
    session,
    getItems,
    listShownTitles: () => getItems().map(item => item.title),
    getFailures: () => queue.getState().failures,
    addItem: (item, index = getItems().length) =>
      session.submitEdit(buildCreateEdit(getItems(), item, index)),
    waitForQueue: isExpected => waitForState(queue, isExpected),
    waitUntilIdle: () =>
      waitForState(queue, state => state.pendingEdits.length === 0),
  };
}
