import {
  parseCorrectAnswers,
  parseLines,
  parseQuestions,
} from '../../support/pastedText';

const CAPITAL = '1. Capital of France?\na) Rome\nb) Paris\nc) Oslo';
const PLANET = '2. Largest planet?\na) Jupiter\nb) Mars';

test.each([
  '*b) Paris',
  'b) *Paris',
  'b) Paris*',
  'b) Paris *',
  'b) Paris **',
  '✓ b) Paris',
  'b) Paris ✔️',
  'b) Paris ✅',
  'b) Paris (correct)',
  '**b) Paris**',
  'b) **Paris**',
  'b) *Paris*',
])('reads %j as the correct option', option => {
  expect(
    parseQuestions('1. Capital of France?', 'a) Rome', option),
  ).toMatchObject([{ options: ['Rome', 'Paris'], correctAnswers: ['Paris'] }]);
});

test.each([
  '- Rome\n* Paris\n- Oslo',
  '- [ ] Rome\n- [x] Paris\n- [ ] Oslo',
  'Rome\n✓ Paris\nOslo',
  'a) Rome *b) Paris c) Oslo',
  'a) Rome b) Paris * c) Oslo',
])('finds the marked option in %j', options => {
  expect(parseQuestions('Capital of France?', options)).toMatchObject([
    { options: ['Rome', 'Paris', 'Oslo'], correctAnswers: ['Paris'] },
  ]);
});

test('reads an asterisk before every option as a bullet', () => {
  expect(parseCorrectAnswers('Which drink?', '* Tea', '* Coffee')).toEqual([
    [],
  ]);
});

test.each([
  ['an answer line', 'a) int*\nb) char\nAnswer: B', ['char']],
  ['a key at the end', 'a) int*\nb) char\nAnswer key\n1. B', ['char']],
  ['a tick', 'a) int*\nb) char ✓', ['char']],
  ['a mark before a label', 'a) int*\n*b) char', ['char']],
  ['a detached asterisk', 'a) int* *\nb) char', ['int*']],
])('keeps the asterisk of "int*" beside %s', (_, text, correctAnswers) => {
  expect(parseQuestions('1. Which type?', text)).toMatchObject([
    { options: ['int*', 'char'], correctAnswers },
  ]);
});

test.each([
  ['int', 'int*'],
  ['int*', 'int**'],
  ['p', '*p'],
])('keeps the asterisks that distinguish %j from %j', (first, second) => {
  expect(
    parseQuestions('1. Which?', `a) ${first}`, `b) ${second}`),
  ).toMatchObject([{ options: [first, second], correctAnswers: [] }]);
});

test.each([
  ['its label in an answer line', 'b) Paris*\nAnswer: B'],
  ['its text in an answer line', 'b) Paris*\nAnswer: Paris'],
  ['a key at the end', 'b) Paris*\nAnswer key\n1. B'],
  ['a tick', 'b) Paris* ✓'],
])('removes the asterisk of an option that %s confirms', (_, text) => {
  expect(
    parseQuestions('1. Capital of France?', 'a) Rome', text),
  ).toMatchObject([{ options: ['Rome', 'Paris'], correctAnswers: ['Paris'] }]);
});

test.each([
  [['int*'], 'a) int*\nb) char'],
  [[], 'a) int *\nb) char'],
  [['int*'], 'a) int*\nb) char\nAnswer: A'],
  [[], 'a) int*\nb) char\nAnswer: B'],
])('reports %j as ambiguous in %j', (expectedOptions, text) => {
  expect(parseLines('1. Which type?', text).ambiguousOptions).toEqual(
    expectedOptions,
  );
});

test.each([
  'Answer: B',
  'ANSWER: b',
  'Ans. (b)',
  'Correct answer: Paris',
  'Answer - paris.',
  'Answer: B) Paris',
  'Answer: B (Paris)',
  'The answer is B.',
  '**Answer:** B',
  '✅ Correct: B',
])('reads the answer line %j', answerLine => {
  expect(parseCorrectAnswers(CAPITAL, answerLine)).toEqual([['Paris']]);
});

test.each([
  'Answer: A, C',
  'Answers: a and c',
  'Answer: AC',
  'Answer: Rome; Oslo',
])('makes checkboxes of %j', answerLine => {
  expect(parseQuestions(CAPITAL, answerLine)).toMatchObject([
    { type: 'checkbox', correctAnswers: ['Rome', 'Oslo'] },
  ]);
});

test.each([
  'What is 6 × 7?\nAnswer: 42',
  'What is 6 × 7? Answer: 42',
  'What is 6 × 7? (Answer: 42)',
  'Q: What is 6 × 7?\nA: 42',
])('gives a short answer its key in %j', text => {
  expect(parseQuestions(text)).toMatchObject([
    { title: 'What is 6 × 7?', type: 'short', correctAnswers: ['42'] },
  ]);
});

test('reads a lone True below a statement as its answer', () => {
  expect(parseQuestions('1. The Sun is a star.', 'True')).toMatchObject([
    { options: ['True', 'False'], correctAnswers: ['True'] },
  ]);
});

test('does not take the blank for a student’s answer as a key', () => {
  expect(
    parseCorrectAnswers('1. What is 6 × 7?', 'Answer: __________'),
  ).toEqual([[]]);
});

test('tells apart options that differ only by an accent', () => {
  expect(
    parseCorrectAnswers('Which means "he"?', '- el', '- él', 'Answer: él'),
  ).toEqual([['él']]);
});

test.each([
  'Answer key\n1. B\n2. A',
  'ANSWERS:\n1) b\n2) a',
  'Key: 1-B, 2-A',
  'Answers\n1B 2A',
  'Geography quiz – Answer Key\n1. b) Paris\n2. a) Jupiter',
  'Answer key\n1. Paris\n2. Jupiter',
  'Answer key\n1\tB\n2\tA',
  'Answer key\nB, A',
  'Answer Section\n1. ANS: B PTS: 1\n2. ANS: A PTS: 1',
  '1. B\n2. A',
  '1. B 2. A',
])('reads the key at the end: %j', key => {
  expect(parseCorrectAnswers(CAPITAL, PLANET, key)).toEqual([
    ['Paris'],
    ['Jupiter'],
  ]);
});

test('keeps a number inside a key entry', () => {
  expect(
    parseCorrectAnswers(
      '1. How much blood?',
      '2. Half of 5?',
      'Answers',
      '1. About 5 litres',
      '2. 2.5',
    ),
  ).toEqual([['About 5 litres'], ['2.5']]);
});

test('matches a key to numbers that restart in each section', () => {
  const lines = [
    'Part A',
    CAPITAL,
    'Part B',
    '1. True or false: ice floats.',
    'Answer key',
    'Part A',
    '1. B',
    'Part B',
    '1. T',
  ];

  expect(parseCorrectAnswers(...lines)).toEqual([['Paris'], ['True']]);
});

test('reads questions that follow the key of an earlier section', () => {
  expect(
    parseCorrectAnswers(
      CAPITAL,
      'Answer key',
      '1. B',
      PLANET,
      'Answer key',
      '2. A',
    ),
  ).toEqual([['Paris'], ['Jupiter']]);
});

test.each([
  ['names no option', [CAPITAL, 'Answer: E'], 'Answer: E'],
  [
    'names two different options',
    [CAPITAL, 'Answer: B) Rome'],
    'Answer: B) Rome',
  ],
  ['contradicts a mark', [`${CAPITAL} *`, 'Answer: B'], 'Answer: B'],
  ['has no question', [CAPITAL, 'Answer key', '1. B', '7. C'], '7. C'],
  ['fits two questions', [CAPITAL, CAPITAL, 'Answer key', '1. B'], '1. B'],
])('shows an answer that %s for review', (_, lines, expectedLine) => {
  expect(parseLines(...lines).unparsedLines).toEqual([expectedLine]);
});

test.each([
  '1. Why? (2 pts)',
  '1. Why? [2 marks]',
  '1. (2 points) Why?',
  'Question 1 (2 points): Why?',
  '1. Why? – 2 points',
  '1. Why? [2]',
  '1. Why?\n2 points',
  '1. Why?\nPoints: 2',
  '1. Why? a) Heat b) Light (2 pts)',
])('reads the points of %j', text => {
  expect(parseQuestions(text)).toMatchObject([{ title: 'Why?', points: 2 }]);
});

test('leaves fractional points, which Google refuses, in the title', () => {
  expect(parseQuestions('1. Why? (1.5 pts)')).toMatchObject([
    { title: 'Why? (1.5 pts)', points: 0 },
  ]);
});

test('applies "points each" to the questions of its section', () => {
  expect(
    parseQuestions('Part A (3 points each)', CAPITAL, 'Part B', PLANET),
  ).toMatchObject([{ points: 3 }, { points: 0 }]);
});

test('gives one point to a question with a key and no stated points', () => {
  expect(parseQuestions(CAPITAL, 'Answer: B')).toMatchObject([{ points: 1 }]);
});

test('turns an explanation into feedback', () => {
  expect(
    parseQuestions(CAPITAL, 'Answer: B', 'Explanation: It has been since 987.'),
  ).toMatchObject([
    {
      feedbackRight: 'It has been since 987.',
      feedbackWrong: 'It has been since 987.',
    },
  ]);
});

test('makes a quiz only of a text with answers or points', () => {
  expect(parseLines(CAPITAL).draft.isQuiz).toBe(false);
  expect(parseLines(CAPITAL, 'Answer: B').draft.isQuiz).toBe(true);
});
