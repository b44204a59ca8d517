import { listItemBadges } from '../../src/editor/itemBadges';
import {
  createGridRow,
  createQuestion,
  createQuestionItem,
} from '../../src/forms/itemDefaults';
import { buildChoiceQuestion } from '../support/formBuilders';

function listLabels(item) {
  return listItemBadges(item).map(badge => badge.label);
}

test('counts the options after the fourth', () => {
  const item = buildChoiceQuestion({ options: [...'ABCDEF'] });

  expect(listLabels(item)).toEqual([...'ABCD', '+2 more']);
});

test('shows a fifth option instead of counting it', () => {
  const item = buildChoiceQuestion({ options: [...'ABCDE'] });

  expect(listLabels(item)).toEqual([...'ABCDE']);
});

test('shows a correct option that follows the fourth', () => {
  const item = buildChoiceQuestion({
    options: [...'ABCDEFG'],
    correctAnswers: ['G'],
  });

  expect(listLabels(item)).toEqual([...'ABCDG', '+2 more']);
});

test.each([
  ['short', '144', { correctAnswers: ['144'] }],
  ['grid', 'Monday', { gridRows: [createGridRow('Monday')] }],
  ['scale', '1 to 5 (Expert)', { highLabel: 'Expert' }],
])('summarizes a %s question as "%s"', (type, expectedLabel, fields) => {
  const item = createQuestionItem(createQuestion(type, fields));

  expect(listLabels(item)).toEqual([expectedLabel]);
});
