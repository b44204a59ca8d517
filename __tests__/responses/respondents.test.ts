import { listAnswerFields } from '../../src/responses/answerFields';
import { RespondentIndex } from '../../src/responses/RespondentIndex';
import {
  findNameField,
  getRespondentName,
  listNameFields,
  sortRespondents,
} from '../../src/responses/respondents';
import { buildQuestion } from '../support/formBuilders';
import { buildResponse } from '../support/responseBuilders';

const responses = [
  buildResponse(0, {
    totalScore: 2,
    answers: { name: ['José O’Neil'], drink: ['Tea', 'Café au lait'] },
  }),
  buildResponse(1, { email: 'Ada@example.com', answers: { name: [' '] } }),
  buildResponse(2, { totalScore: 10, answers: { drink: ['绿茶'] } }),
];

function listIds(rows) {
  return rows.map(row => row.responseId);
}

test.each([
  ['', ['r0', 'r1', 'r2']],
  ['JOSE', ['r0']],
  ["  o'neil  josé ", ['r0']],
  ['jose cafe', ['r0']],
  ['ada@', ['r1']],
  ['茶', ['r2']],
  ['jose ada', []],
  ['.*', []],
])('the search %j finds %j', (query, expected) => {
  expect(
    listIds(new RespondentIndex().searchResponses(responses, query)),
  ).toEqual(expected);
});

test.each([
  ['more responses', [0, 1, 2], ['r0', 'r1']],
  ['fewer responses', [], []],
  ['another order', [1, 0], ['r1', 'r0']],
])(
  'a repeated search of %s finds only their matches',
  (_name, indexes, expected) => {
    const respondentIndex = new RespondentIndex();
    respondentIndex.searchResponses([responses[0]], 'a');

    const matches = respondentIndex.searchResponses(
      indexes.map(index => responses[index]),
      'a',
    );

    expect(listIds(matches)).toEqual(expected);
  },
);

test('a large index reports its first responses before it is complete', async () => {
  const manyResponses = Array.from({ length: 5_001 }, (_, index) =>
    buildResponse(index),
  );
  const indexedCounts = [];

  await new RespondentIndex().indexResponses(manyResponses, {
    onProgress: indexedResponses => indexedCounts.push(indexedResponses.length),
  });

  expect(indexedCounts).toEqual([5_000, 5_001]);
});

test.each([
  ['newest', ['r2', 'r1', 'r0']],
  ['oldest', ['r0', 'r1', 'r2']],
  ['name', ['r1', 'r0', 'r2']],
  ['highest', ['r2', 'r0', 'r1']],
  ['lowest', ['r0', 'r2', 'r1']],
])('the order %s gives %j', (order, expected) => {
  expect(listIds(sortRespondents(responses, order, []))).toEqual(expected);
});

test('a respondent is named by their name, else their email, else their number', () => {
  const nameFields = listNameFields(listAnswerFields([buildQuestion()]));

  expect(
    responses.map(response =>
      getRespondentName(response, nameFields, responses),
    ),
  ).toEqual(['José O’Neil', 'Ada@example.com', 'Respondent 3']);
});

test.each([
  [{ 'First name': ['Ada '], 'Last name': ['Lovelace'] }, 'Ada Lovelace'],
  [{ Surname: ['Lovelace'], 'Given Name': ['Ada'] }, 'Ada Lovelace'],
  [{ 'First name and last name': ['Ada Lovelace'] }, 'Ada Lovelace'],
  [{ 'Your name': ['Ada'], 'Teacher’s last name': ['Somerville'] }, 'Ada'],
])('the answers %j give the name %j', (answers, expected) => {
  const fields = Object.keys(answers).map(title => ({
    ...listAnswerFields([buildQuestion({ title })])[0],
    questionId: title,
  }));
  const response = buildResponse(0, { answers });

  expect(getRespondentName(response, listNameFields(fields), [])).toBe(
    expected,
  );
});

test('a quiz question that starts with "Name" does not name the respondent', () => {
  const item = buildQuestion({ title: 'Name the capital', points: 1 });

  expect(findNameField(listAnswerFields([item]))).toBeUndefined();
});
