import {
  parseLines,
  parseQuestions,
  parseTitles,
} from '../../support/pastedText';

const QUIZ = `1. Which organelle releases the energy that a cell needs from the sugar in its food? (2 pts)
a) The nucleus, which also holds the chromosomes of the cell
b) The mitochondrion *
c) The cell's membrane
2. Which of these structures are found in plant cells but never in animal cells?
a) Cell wall
b) Ribosome
c) Chloroplast
Answer: A, C
3. True or false: every living thing is made of one or more cells.
Answer: True
4. Name the process that moves water across a "partially permeable" membrane.`;

const UNNUMBERED_QUIZ = QUIZ.replace(/^\d\. /gm, '');

function wrapText(text, width) {
  return text.replace(
    new RegExp(`(?![^\\n]{1,${width}}$)([^\\n]{1,${width}}) `, 'gm'),
    '$1\n',
  );
}

describe.each([
  ['numbered', QUIZ],
  ['unnumbered', UNNUMBERED_QUIZ],
])('a %s quiz', (_, quiz) => {
  test.each([
    ['a title line', text => `Cell biology\n${text}`],
    ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
    ['Word’s soft line breaks', text => text.replaceAll('\n', '\v')],
    ['blank lines', text => text.replaceAll('\n', '\n \n\n')],
    ['tabs', text => text.replaceAll(' ', '\t')],
    ['indentation', text => text.replace(/^(?=[abc]\))/gm, '    ')],
    ['non-breaking spaces', text => text.replaceAll(' ', '\u00a0')],
    [
      'invisible characters',
      text => `\ufeff${text.replaceAll('\n', '\n\u200b')}`,
    ],
    ['lines wrapped at 40', text => wrapText(text, 40)],
    ['lines wrapped at 72', text => wrapText(text, 72)],
  ])('is unchanged by %s', (_name, changeText) => {
    expect(parseQuestions(changeText(quiz))).toEqual(parseQuestions(QUIZ));
  });

  test.each([
    ['upper case', text => text.toUpperCase()],
    ['lower case', text => text.toLowerCase()],
    ['wrapped upper case', text => wrapText(text.toUpperCase(), 40)],
    ['smart quotes', text => text.replace("'", '’').replace(/"(.*)"/, '“$1”')],
  ])('keeps its structure in %s', (_name, changeText) => {
    const shapes = parseQuestions(changeText(quiz)).map(
      ({ type, options, correctAnswers, points }) => [
        type,
        options?.length,
        correctAnswers.length,
        points,
      ],
    );

    expect(shapes).toEqual([
      ['radio', 3, 1, 2],
      ['checkbox', 3, 2, 1],
      ['radio', 2, 1, 1],
      ['short', undefined, 0, 0],
    ]);
  });
});

test.each([
  [
    'Russian',
    '1. Столица Франции? (2 балла)\nа) Рим\nб) Париж\nОтвет: Б',
    'Столица Франции?',
    'Париж',
  ],
  [
    'Greek',
    '1. Πρωτεύουσα; (2 pts)\nα) Ρώμη\nβ) Παρίσι ✓',
    'Πρωτεύουσα;',
    'Παρίσι',
  ],
  [
    'Arabic',
    '١. ما عاصمة فرنسا؟ (٢ درجة)\nأ) روما\nب) باريس\nالإجابة: ب',
    'ما عاصمة فرنسا؟',
    'باريس',
  ],
  [
    'Hindi',
    '१. राजधानी क्या है? (२ अंक)\n(क) रोम\n(ख) पेरिस\nउत्तर: ख',
    'राजधानी क्या है?',
    'पेरिस',
  ],
  [
    'Chinese',
    '１、法国的首都是？（2分）\nＡ．罗马　Ｂ．巴黎\n答案：B',
    '法国的首都是？',
    '巴黎',
  ],
  [
    'Spanish',
    '1. ¿Capital de Francia? (2 puntos)\na) Roma\nb) París\nRespuesta: b',
    '¿Capital de Francia?',
    'París',
  ],
])('reads a question in %s', (_, text, title, correctAnswer) => {
  expect(parseQuestions(text)).toMatchObject([
    { title, correctAnswers: [correctAnswer], points: 2 },
  ]);
});

test.each([
  ['numbered', QUIZ],
  ['unnumbered', UNNUMBERED_QUIZ],
])('takes the title and instructions above a %s quiz', (_, quiz) => {
  expect(
    parseLines('Cell biology', 'Answer all questions.', quiz).draft,
  ).toMatchObject({
    title: 'Cell biology',
    description: 'Answer all questions.',
  });
});

test('names a quiz without a title line', () => {
  expect(parseLines(QUIZ).draft.title).toBe('Untitled quiz');
});

test('starts a section at each heading but the first', () => {
  const { items } = parseLines(
    'Part A: Cells',
    '1. Why?',
    'Short answer',
    '2. How?',
  ).draft;

  expect(items.map(item => item.kind)).toEqual([
    'text',
    'question',
    'section',
    'question',
  ]);
});

test('shows worksheet fields, page numbers and stray text for review', () => {
  const { unparsedLines } = parseLines(
    'Name: ________ Date: ______',
    '1. Which?',
    'a) Tea',
    'Page 1 of 2',
    'b) Milk',
    'Turn over.',
  );

  expect(unparsedLines).toEqual(['Date: _____', 'Page 1 of 2', 'Turn over.']);
});

test('keeps the options on both sides of a page header together', () => {
  expect(
    parseQuestions('1. Which?', 'a) Tea', '2', 'Hillside School', 'b) Milk'),
  ).toMatchObject([{ options: ['Tea', 'Milk'] }]);
});

test('replaces the ligatures of a PDF', () => {
  expect(parseTitles('1. Deﬁne diﬀusion.')).toEqual(['Define diffusion.']);
});

test('does not start a question at a number that a line break moved to the margin', () => {
  expect(
    parseTitles(
      '1. A class of 28 is divided into groups of',
      '7. How many groups are there?',
      '2. Why?',
    ),
  ).toEqual([
    'A class of 28 is divided into groups of 7. How many groups are there?',
    'Why?',
  ]);
});

test('makes a question with a closing asterisk required', () => {
  expect(parseQuestions('What is your name? *')).toMatchObject([
    { title: 'What is your name?', required: true },
  ]);
});

test('continues a title of more than 300 characters in the description', () => {
  const passage = 'The fox ran. '.repeat(30) + 'Who ran?';

  const [{ title, description }] = parseQuestions(`1. ${passage}`);

  expect(title.length).toBeLessThanOrEqual(300);
  expect(`${title} ${description}`).toBe(passage);
});

test('reads an unnumbered bonus question after numbered ones', () => {
  expect(parseTitles('1. Why?', 'Bonus: name a moon.')).toEqual([
    'Why?',
    'Bonus: name a moon.',
  ]);
});

test('does not take a page number as the title', () => {
  expect(parseLines('1', 'Chapter 4 test', '1. Why?').draft.title).toBe(
    'Chapter 4 test',
  );
});

test('turns the name blank of a worksheet into a required first question', () => {
  expect(
    parseQuestions('Cell quiz', 'Student name: ________', '1. Why?'),
  ).toMatchObject([
    { title: 'Student name', required: true },
    { title: 'Why?' },
  ]);
});
