import { createOtherOption } from '../../src/forms/itemDefaults';
import { MAX_ANSWER_LENGTH } from '../../src/runner/answerValidation';
import {
  buildChoiceQuestion,
  buildGrid,
  buildQuestion,
} from '../support/formBuilders';
import {
  buildRule,
  createSession,
  enterAnswer,
} from '../support/runnerBuilders';

function getError(field) {
  field.validateAnswer();
  return field.getState().error;
}

function answerQuestion(item, values, rule?) {
  const session = createSession([item], {
    validationRules: rule ? { [item.question.questionId]: [rule] } : {},
  });
  enterAnswer(session, item, ...values);
  return session.getField(item);
}

const typeText = (text, rule?) => answerQuestion(buildQuestion(), [text], rule);

describe.each([
  ['numberGreaterThan', ['5'], '5.1', '5', 'Enter a number greater than 5.'],
  ['numberAtLeast', ['5'], '5', '4.9', 'Enter a number of at least 5.'],
  ['numberLessThan', ['0'], '-1', '0', 'Enter a number less than 0.'],
  ['numberAtMost', ['5'], '5', '6', 'Enter a number of at most 5.'],
  ['numberEqual', ['5'], '5.0', '6', 'Enter the number 5.'],
  ['numberNotEqual', ['5'], '6', '5', 'Enter a number other than 5.'],
  ['numberBetween', ['1', '9'], '9', '10', 'Enter a number between 1 and 9.'],
  ['numberNotBetween', ['1', '9'], '10', '9', 'isn’t between 1 and 9'],
  ['number', [], '.5', '0x10', 'Enter a number.'],
  ['wholeNumber', [], '-3', '3.5', 'Enter a whole number.'],
  ['textContains', ['a.b'], 'xa.b', 'axb', 'must include “a.b”'],
  ['textNotContains', ['@'], 'Ada', 'a@b', 'can’t include “@”'],
  ['email', [], 'ada+rsvp@mail.example.org', 'ada@example', 'email address'],
  ['url', [], 'example.org/a?b=1', 'example org', 'web address'],
  ['patternContains', ['\\d{3}'], 'a123b', 'a12b', 'format'],
  ['patternNotContains', ['\\d'], 'ab', 'a1b', 'format'],
  ['patternMatches', ['a|ab'], 'ab', 'abc', 'format'],
  ['patternNotMatches', ['\\d+'], '1a', '12', 'format'],
  ['lengthAtMost', ['3'], 'abc', 'abcd', 'Use at most 3 characters.'],
  ['lengthAtLeast', ['3'], 'abc', 'ab', 'Use at least 3 characters.'],
])('rule %s %j', (type, ruleArguments, validText, invalidText, message) => {
  const rule = buildRule(type, ruleArguments);

  test(`accepts ${validText}`, () => {
    expect(getError(typeText(validText, rule))).toBeNull();
  });

  test(`rejects ${invalidText}`, () => {
    expect(getError(typeText(invalidText, rule))).toContain(message);
  });
});

test.each([
  ['selectAtLeast', ['A'], 'Choose at least 2 options.'],
  ['selectAtLeast', ['A', 'B'], null],
  ['selectAtMost', ['A', 'B', 'C'], 'Choose at most 2 options.'],
  ['selectAtMost', ['A', 'B'], null],
  ['selectExactly', ['A'], 'Choose exactly 2 options.'],
  ['selectExactly', ['A', 'B'], null],
])('rule %s 2 with %j gives the error %j', (type, values, expected) => {
  const item = buildChoiceQuestion({
    type: 'checkbox',
    options: ['A', 'B', 'C'],
  });

  const field = answerQuestion(item, values, buildRule(type, ['2']));

  expect(getError(field)).toBe(expected);
});

test('rejects a grid column used twice under the one-per-column rule', () => {
  const grid = buildGrid();
  const field = createSession([grid], {
    validationRules: { 'grid-1': [buildRule('onePerColumn')] },
  }).getField(grid);

  field.selectValue('grid-0', 'Good');
  field.selectValue('grid-1', 'Good');

  expect(getError(field)).toBe('Use each choice in one row only.');
});

test('names the unanswered row of a required grid', () => {
  const grid = buildGrid({ required: true });
  const field = createSession([grid]).getField(grid);

  field.selectValue('grid-0', 'Good');

  expect(getError(field)).toContain('“Venue”');
});

test("prefers the owner's own message", () => {
  const rule = buildRule('number', [], 'Digits, please');

  expect(getError(typeText('ten', rule))).toBe('Digits, please');
});

test('applies no rule to an unanswered optional question', () => {
  expect(getError(typeText(' ', buildRule('email')))).toBeNull();
});

test('treats whitespace as no answer to a required question', () => {
  const field = answerQuestion(buildQuestion({ required: true }), [' \u00a0']);

  expect(getError(field)).toBe('This question needs an answer.');
});

test('ignores a pattern that does not compile', () => {
  expect(
    getError(typeText('a', buildRule('patternMatches', ['([']))),
  ).toBeNull();
});

test('evaluates a pattern that backtracks exponentially in a RegExp', () => {
  const rule = buildRule('patternMatches', ['(a+)+$']);

  expect(getError(typeText(`${'a'.repeat(5000)}!`, rule))).toContain('format');
});

test('names the limit of an oversized answer', () => {
  const field = typeText('a'.repeat(MAX_ANSWER_LENGTH + 1));

  expect(getError(field)).toBe('Use at most 32,000 characters.');
});

test.each([
  [' 42 ', '42'],
  ['1,5', '1.5'],
  ['0,125', '0.125'],
  ['1\u00a0200', '1200'],
  ['1,234.5', '1234.5'],
  ['1.234,5', '1234.5'],
  ['1,234,567', '1234567'],
  ['−7', '-7'],
  ['٤٢', '42'],
  ['４２', '42'],
])('sends the typed number %j as %j', (text, expected) => {
  expect(typeText(text, buildRule('number')).getAnswers()).toEqual({
    name: [expected],
  });
});

test('asks what an ambiguous comma means', () => {
  expect(getError(typeText('1,234', buildRule('number')))).toContain(
    'Do you mean 1234 or 1.234?',
  );
});

test('leaves a number as typed when the question has no number rule', () => {
  expect(typeText('1,5').getAnswers()).toEqual({ name: ['1,5'] });
});

test('requires text for a selected Other option', () => {
  const item = buildChoiceQuestion({ options: ['Tea', createOtherOption()] });
  const field = answerQuestion(item, []);

  field.selectOther();

  expect(getError(field)).toBe('Type your answer for “Other”.');
});

test('rejects Other text that repeats an option', () => {
  const item = buildChoiceQuestion({
    type: 'checkbox',
    options: ['Tea', createOtherOption()],
  });
  const field = answerQuestion(item, ['Tea']);

  field.setOtherText('Tea ');

  expect(getError(field)).toContain('“Tea” is already an option');
});

test('joins the lines pasted into a short answer', () => {
  expect(typeText('1 High St\r\nLeeds\n').getAnswers()).toEqual({
    name: ['1 High St Leeds'],
  });
});

test('removes a pasted null character, which the server refuses', () => {
  expect(typeText('A\0da').getAnswers()).toEqual({ name: ['Ada'] });
});

test('requires both halves of a timed date', () => {
  const item = buildQuestion({ type: 'date', includeTime: true });

  expect(getError(answerQuestion(item, ['2026-03-01']))).toBe(
    'Choose both a date and a time.',
  );
});

describe('a duration', () => {
  const item = buildQuestion({ type: 'time', isDuration: true });

  test('is padded with zeros', () => {
    expect(answerQuestion(item, ['1:5:']).getAnswers()).toEqual({
      name: ['01:05:00'],
    });
  });

  test.each(['73::', ':60:', '1.5::'])('rejects %j', value => {
    expect(getError(answerQuestion(item, [value]))).toContain('72 hours');
  });
});

test('removes an error as soon as the answer becomes valid', () => {
  const field = typeText('ten', buildRule('number'));
  field.validateAnswer();

  field.setValue('name', '10');

  expect(field.getState().error).toBeNull();
});
