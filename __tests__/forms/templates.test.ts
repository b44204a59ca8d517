import {
  formatDraftSummary,
  getDraftError,
  listItemsWithoutAnswerKey,
} from '../../src/forms/drafts';
import { getTemplate, TEMPLATES } from '../../src/forms/templates';

test.each(TEMPLATES)(
  'the $name template is within the form limits',
  ({ createDraft }) => {
    expect(getDraftError(createDraft())).toBeNull();
  },
);

test('every choice question of the quiz template has a key', () => {
  expect(listItemsWithoutAnswerKey(getTemplate('quiz').createDraft())).toEqual(
    [],
  );
});

test.each([
  ['feedback', '5 questions'],
  ['quiz', '6 questions · 20 points'],
  ['classSurvey', '8 questions · 2 sections'],
])('summarizes the %s template as "%s"', (templateId, expected) => {
  expect(formatDraftSummary(getTemplate(templateId).createDraft())).toBe(
    expected,
  );
});
