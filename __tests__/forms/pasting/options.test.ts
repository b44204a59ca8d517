import {
  parseLines,
  parseQuestions,
  parseTitles,
} from '../../support/pastedText';

const CAPITAL = {
  title: 'Capital of France?',
  type: 'radio',
  options: ['Rome', 'Paris', 'Oslo'],
};

test.each([
  ['a)', 'a) Rome\nb) Paris\nc) Oslo'],
  ['A.', 'A. Rome\nB. Paris\nC. Oslo'],
  ['(a)', '(a) Rome\n(b) Paris\n(c) Oslo'],
  ['a.)', 'a.) Rome\nb.) Paris\nc.) Oslo'],
  ['A -', 'A - Rome\nB - Paris\nC - Oslo'],
  ['no space', 'a)Rome\nb)Paris\nc)Oslo'],
  ['mixed styles', 'a) Rome\nB. Paris\n(c) Oslo'],
  ['letters alone', 'A Rome\nB Paris\nC Oslo'],
  ['Roman numerals', 'i) Rome\nii) Paris\niii) Oslo'],
  ['dashes', '- Rome\n- Paris\n- Oslo'],
  ['en dashes', '– Rome\n– Paris\n– Oslo'],
  ['bullets', '•\tRome\n•\tParis\n•\tOslo'],
  ['Word symbol bullets', '\uf0b7\tRome\n\uf0b7\tParis\n\uf0b7\tOslo'],
  ['Word hollow bullets', 'o\tRome\no\tParis\no\tOslo'],
  ['boxes', '☐ Rome\n☐ Paris\n☐ Oslo'],
  ['indented numbers', '   1. Rome\n   2. Paris\n   3. Oslo'],
  ['numbers in brackets', '(1) Rome\n(2) Paris\n(3) Oslo'],
  ['no markers', 'Rome\nParis\nOslo'],
  ['markers on their own lines', 'a.\nRome\nb.\nParis\nc.\nOslo'],
  ['one line', 'a) Rome   b) Paris   c) Oslo'],
  ['one line of boxes', '☐ Rome   ☐ Paris   ☐ Oslo'],
  ['two columns', 'A. Rome\tC. Oslo\nB. Paris'],
])('reads options with %s', (_, options) => {
  expect(
    parseQuestions('1. Capital of France?', options, '2. Why?'),
  ).toMatchObject([CAPITAL, { title: 'Why?' }]);
});

test.each([
  '1. Capital of France? a) Rome b) Paris c) Oslo',
  'Capital of France? (A) Rome (B) Paris (C) Oslo',
  '1. Capital of France? a) Rome, b) Paris, c) Oslo',
  '1. Capital of France? A. Rome B. Paris\nC. Oslo',
])('reads options on the line of the question: %j', text => {
  expect(parseQuestions(text)).toMatchObject([CAPITAL]);
});

test.each([
  '1. ',
  '1) ',
  '(1) ',
  '1.',
  '1 - ',
  '1: ',
  'Q1. ',
  'Question 1: ',
  'Question 1\n',
  '____ 1. ',
  '• ',
  '',
])('removes the question marker %j', marker => {
  expect(
    parseQuestions(
      `${marker}Capital of France?`,
      'a) Rome',
      'b) Paris',
      'c) Oslo',
    ),
  ).toMatchObject([CAPITAL]);
});

test('makes a short answer of a question without options', () => {
  expect(
    parseQuestions('What is your name?', 'Describe your week.'),
  ).toMatchObject([{ type: 'short' }, { type: 'short' }]);
});

test.each([
  ['paragraph', '1. Explain how a delta forms. [4 marks]'],
  ['short', '1. Describe ice in one word. (2 pts)\nAnswer: solid'],
])('gives the type %s to %j', (type, text) => {
  expect(parseQuestions(text)).toMatchObject([{ type }]);
});

test('reads a bulleted list of questions', () => {
  expect(
    parseTitles('Trip survey', '- Can you come?', '- Who is driving?'),
  ).toEqual(['Can you come?', 'Who is driving?']);
});

test('reads a list of field names as questions', () => {
  expect(parseTitles('Name', 'Email', 'Phone')).toEqual([
    'Name',
    'Email',
    'Phone',
  ]);
});

test('separates numbered options from questions with the same marker', () => {
  expect(
    parseQuestions(
      '1. Largest?',
      '1. Mars',
      '2. Jupiter',
      '2. Smallest?',
      '1. Mercury',
      '2. Venus',
      '3. Why?',
    ),
  ).toMatchObject([
    { options: ['Mars', 'Jupiter'] },
    { options: ['Mercury', 'Venus'] },
    { title: 'Why?' },
  ]);
});

test.each([
  [['Susan B. Anthony', 'Rosa Parks']],
  [['Ulysses Grant', 'Rosa Parks', 'Ida Wells', 'Robert E. Lee']],
  [['Salt', 'Sugar', 'Both A. and B. together']],
  [['-5', '2.5', '*', '3 points']],
  [['Where is he?', 'Where he is?']],
  [[...'123456789']],
])('keeps the options %j whole', options => {
  const lines = options.map(
    (option, index) => `${'ABCDEFGHI'[index]}. ${option}`,
  );

  expect(parseQuestions('1. Which one?', ...lines)).toMatchObject([
    { options },
  ]);
});

test.each([
  'Compare (a) mitosis and (b) meiosis.',
  'E. coli belongs to which group?',
  '3.5 + 1.5 equals what?',
  'Choose the correct answer: what is 2 * 3?',
  'What is the value of scores[2]?',
])('keeps the title %j whole', title => {
  expect(parseTitles(title)).toEqual([title]);
});

test('puts statements that the options refer to in the description', () => {
  expect(
    parseQuestions(
      '1. Which are true?',
      'I. Ice floats',
      'II. Iron floats',
      'a) I only',
      'b) Both',
    ),
  ).toMatchObject([
    {
      description: 'I. Ice floats\nII. Iron floats',
      options: ['I only', 'Both'],
    },
  ]);
});

test.each([
  'True or false: the Sun is a star.',
  '1. The Sun is a star. (T/F)',
  '1. The Sun is a star.\nTrue / False',
  'The Sun is a star.\nTrue    False',
  'The Sun is a star.\nTrue\nFalse',
  '1. The Sun is a star.\nAnswer: true',
  'Part B: True or False\n1. The Sun is a star.',
])('offers True and False for %j', text => {
  expect(parseQuestions(text)).toMatchObject([
    { type: 'radio', options: ['True', 'False'] },
  ]);
});

test('makes checkboxes of "select all that apply"', () => {
  expect(
    parseQuestions(
      'Which days? (Select all that apply)',
      '- Monday',
      '- Friday',
    ),
  ).toMatchObject([{ type: 'checkbox' }]);
});

test('shows a repeated option for review', () => {
  expect(
    parseLines('1. Which?', 'a) Tea', 'b) Milk', 'c) Tea').unparsedLines,
  ).toEqual(['c) Tea']);
});

test('shows options past the 200th for review', () => {
  const options = Array.from(
    { length: 201 },
    (_, index) => `- Seat ${index + 1}`,
  );

  expect(parseLines('Which seat?', ...options).unparsedLines).toEqual([
    '- Seat 201',
  ]);
});

test('shows options without a question for review', () => {
  expect(
    parseLines('1. Which?', 'a) Tea', 'b) Milk', 'a) Red', 'b) Blue')
      .unparsedLines,
  ).toEqual(['a) Red', 'b) Blue']);
});

test('offers Yes and No for a question that ends with them', () => {
  expect(parseQuestions('Can you help? Yes / No')).toMatchObject([
    { options: ['Yes', 'No'] },
  ]);
});

test('does not split two columns of names at an initial', () => {
  const [question] = parseQuestions(
    '1. Who?',
    'a. Franklin D. Roosevelt c. Warren G. Harding',
    'b. Woodrow Wilson',
  );

  expect(question.options).toEqual([
    'Franklin D. Roosevelt',
    'Woodrow Wilson',
    'Warren G. Harding',
  ]);
});

test('makes a question of each lettered part that has its own points', () => {
  expect(
    parseQuestions(
      '1. Look at the map.',
      'a) Name X. (1 mark)',
      'b) Explain Y. (3 marks)',
    ),
  ).toMatchObject([
    { title: 'Look at the map. Name X.', points: 1 },
    { title: 'Explain Y.', points: 3 },
  ]);
});

test('keeps the initials of bulleted names', () => {
  expect(
    parseQuestions(
      'Who wrote Narnia?',
      '• C. S. Lewis *',
      '• J. K. Rowling',
      '• A. A. Milne',
    ),
  ).toMatchObject([
    {
      options: ['C. S. Lewis', 'J. K. Rowling', 'A. A. Milne'],
      correctAnswers: ['C. S. Lewis'],
    },
  ]);
});

test('splits a line of options below a stem that resembles a marker', () => {
  expect(
    parseQuestions('1) Simplify (a + b) - (a - b)', 'a) 2a   b) 2b   c) 0'),
  ).toMatchObject([
    { title: 'Simplify (a + b) - (a - b)', options: ['2a', '2b', '0'] },
  ]);
});
