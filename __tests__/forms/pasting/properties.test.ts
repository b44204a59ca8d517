import fc from 'fast-check';
import { getDraftError } from '../../../src/forms/drafts';
import { parsePastedQuestions } from '../../../src/forms/pasting/parsePastedQuestions';
import { parseQuestions } from '../../support/pastedText';

const PARAMETERS = { seed: 20270109, numRuns: 1000 };

const PREFIXES =
  '|||1. |2. |3) |Q: |Question 4|a) |b) |c) |A. |B. |A: |i) |*b) |- |* |• |   1. |   2. |Answer: |Answer: B) |Explanation: |Part A: |Name: ___ |# |Key: 1. |True or false: '.split(
    '|',
  );
const SUFFIXES =
  '|||?|.|:| *| (2 pts)| a) yes b) no| Answer: B|,| answer key'.split('|');
const FIXED_LINES =
  '|Answer key|Answers:|1. B|True|False|a)|1.|7|---|2 points|Answer: A|B'.split(
    '|',
  );

/** Lines in any order. Each generated line holds a word that occurs nowhere else. */
const shuffledDocument = fc
  .array(
    fc.oneof(
      {
        weight: 3,
        arbitrary: fc.tuple(
          fc.constantFrom(...PREFIXES),
          fc.constantFrom('', ' and a long tail of other words'),
          fc.constantFrom(...SUFFIXES),
        ),
      },
      { weight: 1, arbitrary: fc.constantFrom(...FIXED_LINES) },
    ),
    { maxLength: 30, size: 'max' },
  )
  .map(lines =>
    lines
      .map((line, index) =>
        typeof line === 'string'
          ? line
          : `${line[0]}word${index}x${line[1]}${line[2]}`,
      )
      .join('\n'),
  );

const anyText = fc.oneof(
  shuffledDocument,
  fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
  fc.string({
    unit: fc.constantFrom(...'ab12AB.)(*-_:? \n\t✓'),
    maxLength: 400,
    size: 'max',
  }),
);

test('turns any text into a draft within the form limits', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(getDraftError(parsePastedQuestions(text).draft)).toBeNull();
    }),
    PARAMETERS,
  );
});

test('takes every correct answer of a choice question from its options', () => {
  fc.assert(
    fc.property(anyText, text => {
      const unknownAnswers = parseQuestions(text).flatMap(
        ({ options, correctAnswers }) =>
          correctAnswers.filter(answer => options && !options.includes(answer)),
      );

      expect(unknownAnswers).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('puts every line in the draft or up for review', () => {
  fc.assert(
    fc.property(shuffledDocument, text => {
      const output = JSON.stringify(parsePastedQuestions(text));
      const words = text.match(/word\d+x/g) ?? [];

      expect(words.filter(word => !output.includes(word))).toEqual([]);
    }),
    PARAMETERS,
  );
});

const phrase = fc
  .array(
    fc.constantFrom('river', 'Paris', 'énergie', '42', 'вода', '細胞', 'it’s'),
    { minLength: 1, maxLength: 8 },
  )
  .map(words => words.join(' '));

const generatedQuestion = fc
  .record({
    title: phrase.map(text => `Which ${text}?`),
    options: fc.uniqueArray(phrase, { minLength: 2, maxLength: 5 }),
    points: fc.integer({ min: 1, max: 20 }),
  })
  .chain(question =>
    fc
      .subarray(question.options, { minLength: 1 })
      .map(correctAnswers => ({ ...question, correctAnswers })),
  );

const documentStyle = fc.record({
  numberFormat: fc.constantFrom('', '#. ', '#)\t', 'Q#: '),
  optionFormat: fc.constantFrom(
    '\n#) ',
    '\n\t#.\t',
    '\n(#) ',
    '\n- ',
    '\n• ',
    ' #) ',
  ),
  mark: fc.constantFrom('*', ' ✓', ''),
  separator: fc.constantFrom('\n', '\r\n\r\n'),
});

function formatQuestion(
  { title, options, correctAnswers, points },
  number,
  style,
) {
  const getLabel = option => 'abcde'[options.indexOf(option)];
  const optionTexts = options.map(
    option =>
      style.optionFormat.replace('#', getLabel(option)) +
      option +
      (correctAnswers.includes(option) ? style.mark : ''),
  );
  const answerLine = style.mark
    ? ''
    : `\nAnswer: ${correctAnswers.map(getLabel).join(', ')}`;
  return `${style.numberFormat.replace('#', number)}${title} (${points} pts)${optionTexts.join('')}${answerLine}`;
}

test('reads back a generated quiz in any style', () => {
  fc.assert(
    fc.property(
      fc.array(generatedQuestion, { minLength: 1 }),
      documentStyle,
      (questions, style) => {
        const text = questions
          .map((question, index) => formatQuestion(question, index + 1, style))
          .join(style.separator);

        expect(parseQuestions(text)).toMatchObject(questions);
      },
    ),
    PARAMETERS,
  );
});
