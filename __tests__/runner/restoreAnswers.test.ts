import { createOtherOption } from '../../src/forms/itemDefaults';
import { buildChoiceQuestion, buildQuestion } from '../support/formBuilders';
import {
  buildJump,
  buildSectionBreak,
  createSession,
} from '../support/runnerBuilders';

function restoreSession(items, response, ruleFields = {}) {
  const session = createSession(items, ruleFields);
  session.restoreResponse({ localId: 'stored', pageHistory: [0], ...response });
  return session;
}

test.each([
  ['a removed option', { type: 'radio', options: [] }, 'Tea'],
  ['a value beyond a shortened scale', { type: 'scale', scaleHigh: 3 }, '5'],
  ['text in a rating', { type: 'rating' }, 'Good'],
  ['a date without the year that is now asked', { type: 'date' }, '02-29'],
  ['a duration in a time of day', { type: 'time' }, '30:00:00'],
  ['two lines in a short answer', { type: 'short' }, 'One\nTwo'],
])('reports %s', (_description, questionFields, value) => {
  const session = restoreSession([buildQuestion(questionFields)], {
    answers: { name: [value] },
  });

  expect(session.getRejectedAnswers()).toEqual([
    { title: 'Name', values: [value] },
  ]);
});

test('reports the answer to a removed question under its earlier title', () => {
  const session = restoreSession([buildQuestion()], {
    answers: { age: ['41'] },
    questionTitles: { age: 'Age' },
  });

  expect(session.getRejectedAnswers()).toEqual([
    { title: 'Age', values: ['41'] },
  ]);
});

test('reports an email that the form no longer collects', () => {
  const session = restoreSession([buildQuestion()], {
    answers: {},
    email: 'ada@example.com',
  });

  expect(session.getRejectedAnswers()).toEqual([
    { title: 'Email', values: ['ada@example.com'] },
  ]);
});

test('reports the extra values when checkboxes became multiple choice', () => {
  const session = restoreSession([buildChoiceQuestion()], {
    answers: { drink: ['Tea', 'Coffee'] },
  });

  expect(session.getRejectedAnswers()).toEqual([
    { title: 'Drink', values: ['Coffee'] },
  ]);
});

test('reports an answer on a page that the form now skips', () => {
  const session = restoreSession(
    [buildSectionBreak('details'), buildQuestion()],
    { answers: { name: ['Ada'] }, pageHistory: [0, 1] },
    { afterSectionJumps: [{ sectionId: null, jump: buildJump('submit') }] },
  );

  expect(session.listOmittedAnswers()).toEqual([
    { title: 'Name', values: ['Ada'] },
  ]);
});

test('restores a value that is no option as the Other text', () => {
  const item = buildChoiceQuestion({ options: ['Tea', createOtherOption()] });

  const session = restoreSession([item], { answers: { drink: ['Cocoa'] } });

  expect(session.getField(item).getState().otherText).toBe('Cocoa');
});

test('restores a timed date whose time was not chosen yet', () => {
  const item = buildQuestion({ type: 'date', includeTime: true });

  const session = restoreSession([item], { answers: { name: ['2026-03-01'] } });

  expect(session.getDraft().answers).toEqual({ name: ['2026-03-01'] });
});

test('returns to the stored page', () => {
  const session = restoreSession(
    [buildQuestion(), buildSectionBreak('details')],
    { answers: { name: ['Ada'] }, pageHistory: [0, 1] },
  );

  expect(session.getPageIndex()).toBe(1);
});
