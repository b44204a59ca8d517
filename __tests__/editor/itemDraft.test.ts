import {
  applyItemDraft,
  createItemDraft,
  getDraftErrors,
} from '../../src/editor/itemDraft';
import { createOption, createOtherOption } from '../../src/forms/itemDefaults';
import { buildJumpOption } from '../support/editorSession';
import {
  buildChoiceQuestion,
  buildGrid,
  buildQuestion,
} from '../support/formBuilders';
import {
  buildDraft,
  editFirstEntry,
  editQuestion,
} from '../support/itemDrafts';

const IMAGE = { uri: 'https://images.test/1', altText: '' };
const OTHER_OPTION = {
  ...createOtherOption(),
  jump: { action: 'submit', sectionId: null },
};
const BRANCHING_QUESTION = buildChoiceQuestion({
  options: [
    buildJumpOption('Yess', 's2'),
    buildJumpOption('No ', 's3'),
    OTHER_OPTION,
  ],
});

function buildTextAction(text, ...nextTexts) {
  return { type: 'setText', text, nextTexts };
}

test('leaves an untouched item exactly as the web editor saved it', () => {
  const item = buildChoiceQuestion({
    title: ' Two\nlines ',
    description: 'Note\n',
    options: ['B', 'A ', 'B', { ...createOption(''), image: IMAGE }],
    correctAnswers: ['A ', 'B'],
    feedbackRight: 'Good ',
    linkedFeedback: ['feedbackRight'],
  });

  expect(applyItemDraft(item, createItemDraft(item))).toEqual(item);
});

test('joins the lines of a pasted title', () => {
  const item = buildQuestion();
  const draft = { ...createItemDraft(item), title: ' Your\r\n full name ' };

  expect(applyItemDraft(item, draft).title).toBe('Your full name');
});

test('renames the correct answer with its option', () => {
  const item = buildChoiceQuestion({
    options: ['Paris', 'Lyon'],
    correctAnswers: ['Paris'],
  });

  const { question } = editFirstEntry(
    item,
    'options',
    buildTextAction('Paris, France '),
  );

  expect(question.correctAnswers).toEqual(['Paris, France']);
});

test('keeps the jumps and Other when a typo in one option is fixed', () => {
  const { question } = editFirstEntry(
    BRANCHING_QUESTION,
    'options',
    buildTextAction('Yes'),
  );

  expect(question.options).toEqual([
    buildJumpOption('Yes', 's2'),
    buildJumpOption('No ', 's3'),
    OTHER_OPTION,
  ]);
});

test('sends a new option of a branching question to the next section', () => {
  const { question } = editFirstEntry(
    BRANCHING_QUESTION,
    'options',
    buildTextAction('Yess', 'Maybe'),
  );

  expect(question.options[1].jump).toEqual({ action: 'next', sectionId: null });
});

test('drops blank options', () => {
  const { question } = editFirstEntry(
    buildChoiceQuestion(),
    'options',
    buildTextAction('Tea', ' ', 'Juice', ''),
  );

  expect(question.options).toEqual(
    ['Tea', 'Juice', 'Coffee'].map(createOption),
  );
});

test('clears the jumps of a question that becomes checkboxes', () => {
  const { question } = editQuestion(BRANCHING_QUESTION, { type: 'checkbox' });

  expect(question.options.map(option => option.jump)).toEqual([
    null,
    null,
    null,
  ]);
});

test('removes Other from a question that becomes a dropdown', () => {
  const { question } = editQuestion(BRANCHING_QUESTION, { type: 'dropdown' });

  expect(question.options.map(option => option.value)).toEqual(['Yess', 'No ']);
});

test('turns the options of a question that becomes a grid into columns', () => {
  expect(editQuestion(buildChoiceQuestion(), { type: 'grid' })).toMatchObject({
    kind: 'grid',
    question: { gridColumns: ['Tea', 'Coffee'] },
  });
});

test('keeps the question id of a renamed grid row', () => {
  const { question } = editFirstEntry(
    buildGrid(),
    'rows',
    buildTextAction('Meals'),
  );

  expect(question.gridRows[0]).toMatchObject({
    title: 'Meals',
    questionId: 'grid-0',
  });
});

test('keeps the question id of a moved grid row', () => {
  const { question } = editFirstEntry(buildGrid(), 'rows', {
    type: 'move',
    offset: 1,
  });

  expect(question.gridRows[1]).toMatchObject({
    title: 'Food',
    questionId: 'grid-0',
  });
});

test('turns general feedback into right and wrong feedback with the first correct answer', () => {
  const item = buildChoiceQuestion({ feedbackGeneral: 'See page 4' });

  const { question } = editFirstEntry(item, 'options', {
    type: 'toggleCorrect',
    isExclusive: true,
  });

  expect(question).toMatchObject({
    feedbackGeneral: '',
    feedbackRight: 'See page 4',
    feedbackWrong: 'See page 4',
  });
});

test.each([
  [true, ['Tea']],
  [false, ['Tea', 'Coffee']],
])(
  'marks a second correct option with isExclusive=%s',
  (isExclusive, expected) => {
    const item = buildChoiceQuestion({ correctAnswers: ['Coffee'] });

    const { question } = editFirstEntry(item, 'options', {
      type: 'toggleCorrect',
      isExclusive,
    });

    expect(question.correctAnswers).toEqual(expected);
  },
);

test('refuses typed feedback that Google would drop for lack of a correct answer', () => {
  const item = buildChoiceQuestion();
  const draft = buildDraft(item, { feedbackRight: 'Well done' });

  expect(getDraftErrors(item, draft, { isSaved: true })).toEqual({
    feedbackRight: 'Tick a correct answer to give this feedback.',
  });
});
