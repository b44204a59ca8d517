import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { writeCsvFile } from '../../src/responses/csv';
import { buildResponseTable } from '../../src/responses/responseTable';
import {
  buildChoiceQuestion,
  buildForm,
  buildGrid,
  buildQuestion,
} from '../support/formBuilders';
import {
  buildAnswerResponses,
  buildResponse,
} from '../support/responseBuilders';
import { setTimeZone } from '../support/timeZone';

const NAME_FORM = { items: [buildQuestion()] };

async function exportParts(formFields, responses, options = {}) {
  const parts = [];
  const sharing = {
    createCsvFile: async () => ({ appendText: async text => parts.push(text) }),
  };
  await writeCsvFile(
    sharing,
    buildResponseTable(buildForm(formFields), responses),
    options,
  );
  return parts;
}

async function exportRows(formFields, responses) {
  const text = (await exportParts(formFields, responses)).join('');
  return parse(text, { bom: true, record_delimiter: '\r\n' });
}

async function exportWithoutTimestamps(formFields, responses) {
  return (await exportRows(formFields, responses)).map(row => row.slice(1));
}

test('writes a byte order mark, CRLF and RFC 4180 quotes', async () => {
  setTimeZone('UTC');

  const parts = await exportParts(
    NAME_FORM,
    buildAnswerResponses('name', ['Ada "A"\nL']),
  );

  expect(parts.join('')).toBe(
    '\ufeffTimestamp,Name\r\n2026-03-01T12:00:00+00:00,"Ada ""A""\nL"\r\n',
  );
});

test('orders the columns as email, questions, grid rows, removed questions and score', async () => {
  const response = buildResponse(0, {
    email: 'ada@example.com',
    totalScore: 2.5,
    answers: { removed: ['Old'], 'grid-1': ['Good', 'Bad'], name: ['Ada'] },
  });

  const rows = await exportWithoutTimestamps(
    { isQuiz: true, items: [buildQuestion(), buildGrid()] },
    [response],
  );

  expect(rows).toEqual([
    [
      'Email',
      'Name',
      'Rate us [Food]',
      'Rate us [Venue]',
      'Removed question',
      'Score',
    ],
    ['ada@example.com', 'Ada', '', 'Good; Bad', 'Old', '2.5'],
  ]);
});

test('leaves the score of an ungraded response empty', async () => {
  const rows = await exportWithoutTimestamps({ isQuiz: true }, [
    buildResponse(0),
  ]);

  expect(rows).toEqual([['Score'], ['']]);
});

test('gives two questions with one title distinct headers and their own values', async () => {
  const items = [buildQuestion({ id: 'a' }), buildQuestion({ id: 'b' })];
  const response = buildResponse(0, { answers: { a: ['Ada'], b: ['Bob'] } });

  expect(await exportWithoutTimestamps({ items }, [response])).toEqual([
    ['Name', 'Name (2)'],
    ['Ada', 'Bob'],
  ]);
});

test('keeps the header Score for the score when a question has that title', async () => {
  const form = { isQuiz: true, items: [buildQuestion({ title: 'Score' })] };

  expect(await exportWithoutTimestamps(form, [])).toEqual([
    ['Score (2)', 'Score'],
  ]);
});

test('keeps a ticked option that was deleted since', async () => {
  const items = [
    buildChoiceQuestion({ type: 'checkbox', options: ['A', 'C'] }),
  ];

  const [, row] = await exportWithoutTimestamps(
    { items },
    buildAnswerResponses('drink', [['A', 'B', 'C']]),
  );

  expect(row).toEqual(['A; B; C']);
});

test('writes an option and Other text with a comma as one quoted cell', async () => {
  const items = [buildChoiceQuestion({ type: 'checkbox' })];

  const [, line] = await exportParts(
    { items },
    buildAnswerResponses('drink', [['Tea', 'oat, no foam']]),
  );

  expect(line).toMatch(/,"Tea; oat, no foam"\r\n$/);
});

test.each([
  '=1+1',
  '@home',
  '+44 20 7946 0000',
  '-5+A1',
  '-5\n=A1',
  ' =A1',
  '\t1',
  '\n=A1',
  '＝1+1',
])('marks the answer %j as text', async answer => {
  const [, row] = await exportWithoutTimestamps(
    NAME_FORM,
    buildAnswerResponses('name', [answer]),
  );

  expect(row).toEqual([`'${answer}`]);
});

test.each(['-5', '-0.25', 'a=b'])(
  'leaves the answer %j unchanged',
  async answer => {
    const [, row] = await exportWithoutTimestamps(
      NAME_FORM,
      buildAnswerResponses('name', [answer]),
    );

    expect(row).toEqual([answer]);
  },
);

test('marks a title that is a formula as text', async () => {
  const items = [buildQuestion({ title: '=A1' })];

  expect(await exportWithoutTimestamps({ items }, [])).toEqual([["'=A1"]]);
});

test('tells the two hours at the end of daylight saving time apart by their offsets', async () => {
  setTimeZone('America/New_York');

  const rows = await exportRows({}, [
    buildResponse(0, { submittedAt: '2026-11-01T05:30:00.000000Z' }),
    buildResponse(1, { submittedAt: '2026-11-01T06:30:00.000000Z' }),
  ]);

  expect(rows.slice(1)).toEqual([
    ['2026-11-01T01:30:00-04:00'],
    ['2026-11-01T01:30:00-05:00'],
  ]);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'exports date answers unchanged in %s',
  async timeZone => {
    setTimeZone(timeZone);
    const items = [buildQuestion({ id: 'day', type: 'date', title: 'Day' })];

    const rows = await exportWithoutTimestamps(
      { items },
      buildAnswerResponses('day', ['2026-03-01', '02-29']),
    );

    expect(rows).toEqual([['Day'], ['2026-03-01'], ['02-29']]);
  },
);

describe('a long export', () => {
  const responses = buildAnswerResponses('name', Array(12_000).fill('Ada'));

  test('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await exportParts(NAME_FORM, responses, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([5_000, 10_000, 12_000]);
  });

  test('has one line for each response', async () => {
    expect(await exportRows(NAME_FORM, responses)).toHaveLength(12_001);
  });

  test('stops when it is aborted', async () => {
    const controller = new AbortController();

    const parts = await exportParts(NAME_FORM, responses, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(parts).toHaveLength(2);
  });
});

test('an independent parser reads every answer of a random export back', async () => {
  const syntaxCharacter = fc.constantFrom(...'",;\r\n\t =+-@\'\ufeff5');
  const anyCharacter = fc.string({
    unit: 'grapheme',
    minLength: 1,
    maxLength: 1,
  });
  const text = fc.string({ unit: fc.oneof(syntaxCharacter, anyCharacter) });
  const questionIds = ['a', 'b', 'c', 'd'];
  const answers = fc.dictionary(
    fc.constantFrom(...questionIds),
    fc.array(text, { minLength: 1, maxLength: 3 }),
  );
  const titles = fc.tuple(...questionIds.map(() => text));

  await fc.assert(
    fc.asyncProperty(
      titles,
      fc.array(answers),
      async (questionTitles, answerSets) => {
        const items = questionIds.map((id, index) =>
          buildQuestion({ id, title: questionTitles[index] }),
        );
        const responses = answerSets.map((answerSet, index) =>
          buildResponse(index, { answers: answerSet }),
        );

        const [headers, ...rows] = await exportWithoutTimestamps(
          { items },
          responses,
        );

        expect(new Set(headers).size).toBe(questionIds.length);
        expect(rows).toHaveLength(answerSets.length);
        answerSets.forEach((answerSet, rowIndex) =>
          questionIds.forEach((id, columnIndex) => {
            const expected = answerSet[id]?.join('; ') ?? '';
            expect([expected, `'${expected}`]).toContain(
              rows[rowIndex][columnIndex],
            );
          }),
        );
        const formulas = [headers, ...rows]
          .flat()
          .filter(cell => /^\s*[=+@-]/.test(cell) && !/^-[\d.,]+$/.test(cell));
        expect(formulas).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
