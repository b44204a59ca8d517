import {
  createLayoutItem,
  createOtherOption,
} from '../../src/forms/itemDefaults';
import {
  getFieldErrors,
  getTitleError,
  listItemErrors,
} from '../../src/forms/validation';
import {
  buildChoiceQuestion,
  buildGrid,
  buildQuestion,
} from '../support/formBuilders';

function buildValues(count) {
  return Array.from({ length: count }, (_, index) => `Value ${index}`);
}

test.each([
  ['a blank title', ' \u00a0\n', 'Enter a title.'],
  ['300 emoji', '🌿'.repeat(300), null],
  [
    '301 letters',
    'a'.repeat(301),
    'Shorten the title to 300 characters or fewer.',
  ],
])('checks %s', (_, title, expectedError) => {
  expect(getTitleError(title)).toBe(expectedError);
});

test.each([
  ['an untitled section', createLayoutItem('section')],
  ['200 options', buildChoiceQuestion({ options: buildValues(200) })],
  ['options that differ in case', buildChoiceQuestion({ options: ['a', 'A'] })],
  [
    'a scale from 0 to 10',
    buildQuestion({ type: 'scale', scaleLow: 0, scaleHigh: 10 }),
  ],
  [
    'a 50 by 50 grid',
    buildGrid({ rows: buildValues(50), columns: buildValues(50) }),
  ],
  ['1,000 points', buildQuestion({ points: 1_000 })],
])('accepts %s', (_, item) => {
  expect(listItemErrors(item)).toEqual([]);
});

test.each([
  ['Enter a title.', buildQuestion({ title: '' })],
  [
    'Add at least one option.',
    buildChoiceQuestion({ options: [createOtherOption()] }),
  ],
  [
    'Use 200 options or fewer. There are 201.',
    buildChoiceQuestion({ options: buildValues(201) }),
  ],
  [
    '“Tea” is listed twice.',
    buildChoiceQuestion({ options: ['Tea', ' Tea '] }),
  ],
  [
    'Fill in or remove the empty option.',
    buildChoiceQuestion({ options: ['Tea', ' '] }),
  ],
  [
    'The scale’s start must be a whole number from 0 to 1.',
    buildQuestion({ type: 'scale', scaleLow: 2 }),
  ],
  [
    'The scale’s end must be a whole number from 2 to 10.',
    buildQuestion({ type: 'scale', scaleHigh: 11 }),
  ],
  [
    'The highest rating must be a whole number from 3 to 10.',
    buildQuestion({ type: 'rating', ratingMax: 2 }),
  ],
  ['Add at least one row.', buildGrid({ rows: [] })],
  [
    'Use 50 columns or fewer. There are 51.',
    buildGrid({ columns: buildValues(51) }),
  ],
])('reports: %s', (expectedError, item) => {
  expect(listItemErrors(item)).toEqual([expectedError]);
});

test.each([-1, 1_001, 2.5, NaN])('refuses %d points', points => {
  expect(listItemErrors(buildQuestion({ points }))).toEqual([
    'Points must be a whole number from 0 to 1,000.',
  ]);
});

test('does not check the fields that the web editor saved', () => {
  const savedItem = buildChoiceQuestion({ title: '', options: ['A', 'A'] });

  expect(
    getFieldErrors({ ...savedItem, description: 'Pick one' }, savedItem),
  ).toEqual({});
});

test('lets one of 250 saved options be renamed', () => {
  const values = buildValues(250);
  const savedItem = buildChoiceQuestion({ options: values });
  const item = buildChoiceQuestion({ options: values.with(0, 'Renamed') });

  expect(getFieldErrors(item, savedItem)).toEqual({});
});
