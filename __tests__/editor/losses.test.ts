import { listDeletionLosses, listUpdateLosses } from '../../src/editor/losses';
import { buildSection, buildUnsupportedItem } from '../support/editorSession';
import {
  buildChoiceQuestion,
  buildGrid,
  buildQuestion,
} from '../support/formBuilders';
import { editFirstEntry, editQuestion } from '../support/itemDrafts';

const IMAGE = { uri: 'https://images.test/1', altText: '' };

test.each([
  ['paragraph', []],
  ['grid', ['answers']],
])('changing a choice to %s loses %j', (type, expectedLosses) => {
  const item = buildChoiceQuestion();

  expect(listUpdateLosses(item, editQuestion(item, { type }))).toEqual(
    expectedLosses,
  );
});

test('removing a grid row loses its answers', () => {
  const grid = buildGrid();
  const updatedGrid = editFirstEntry(grid, 'rows', { type: 'remove' });

  expect(listUpdateLosses(grid, updatedGrid)).toEqual(['answers']);
});

test.each([
  ['a section', [], buildSection()],
  ['a question', ['answers'], buildQuestion()],
  [
    'a question with an image',
    ['answers', 'image'],
    { ...buildQuestion(), image: IMAGE },
  ],
  ['a video', ['webEditorContent'], buildUnsupportedItem('video', 'Intro')],
  [
    'a question with duplicate options',
    ['answers', 'webEditorContent'],
    buildChoiceQuestion({ options: ['A', 'A'] }),
  ],
])('deleting %s loses %j', (_, expectedLosses, item) => {
  expect(listDeletionLosses(item)).toEqual(expectedLosses);
});
