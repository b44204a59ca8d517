import { listAnswerFields } from '../../src/responses/answerFields';
import { buildClassReport } from '../../src/responses/classReport';
import { getAnswerGrade, getScore } from '../../src/responses/grades';
import { buildChoiceQuestion, buildQuestion } from '../support/formBuilders';
import { buildResponse } from '../support/responseBuilders';

const CORRECT = { score: 5, isCorrect: true };
const EMPTY_GRADE = { score: 0, isCorrect: false };
const fields = listAnswerFields([
  buildChoiceQuestion({ id: 'easy', points: 5, correctAnswers: ['Tea'] }),
  buildChoiceQuestion({ id: 'hard', points: 5, correctAnswers: ['Tea'] }),
  buildQuestion({ id: 'essay', type: 'paragraph', points: 10 }),
]);

function buildReportOfScores(scores, totalPoints = 20) {
  const responses = scores.map((totalScore, index) =>
    buildResponse(index, { totalScore }),
  );
  return buildClassReport(fields, responses, totalPoints);
}

function listScoreCounts(scores, totalPoints) {
  return buildReportOfScores(scores, totalPoints).scoreBars.map(
    ({ label, count }) => `${label}: ${count}`,
  );
}

test.each([
  [
    'Google’s total, even when the grades add up to another',
    { totalScore: 7, grades: { easy: CORRECT } },
    7,
  ],
  [
    'zero when every graded answer is wrong',
    { grades: { easy: EMPTY_GRADE } },
    0,
  ],
  ['unknown without grades', {}, null],
  [
    'unknown when only an essay awaits its grade',
    { grades: { essay: EMPTY_GRADE } },
    null,
  ],
  [
    'unknown, not added up, when an answer earned points',
    { grades: { easy: CORRECT } },
    null,
  ],
])('the score is %s', (_name, responseFields, expected) => {
  expect(getScore(buildResponse(0, responseFields), fields)).toBe(expected);
});

test.each([
  ['easy', CORRECT, 'correct'],
  ['easy', EMPTY_GRADE, 'incorrect'],
  ['easy', undefined, 'ungraded'],
  ['essay', EMPTY_GRADE, 'ungraded'],
  ['essay', { score: 4, isCorrect: false }, 'partial'],
])(
  'an answer to %s with the grade %j is %s, whatever the answer key says',
  (questionId, grade, expected) => {
    const field = fields.find(candidate => candidate.questionId === questionId);
    const response = buildResponse(0, {
      answers: { [questionId]: ['Tea'] },
      grades: { [questionId]: grade },
    });

    expect(getAnswerGrade(field, response).status).toBe(expected);
  },
);

test('the average and median leave out ungraded responses', () => {
  expect(buildReportOfScores([2, 19, undefined, 3])).toMatchObject({
    average: 8,
    median: 3,
    ungradedCount: 1,
  });
});

test('the median of an even count lies between the middle scores', () => {
  expect(buildReportOfScores([10, 2, 20, 9]).median).toBe(9.5);
});

test('there is no average without a graded response', () => {
  expect(buildReportOfScores([undefined])).toMatchObject({
    average: null,
    median: null,
  });
});

test('scores fall into five ranges', () => {
  expect(listScoreCounts([0, 4, 5, 20], 20)).toEqual([
    '0–4: 2',
    '5–8: 1',
    '9–12: 0',
    '13–16: 0',
    '17–20: 1',
  ]);
});

test('a short quiz has a bar for each score', () => {
  expect(listScoreCounts([0, 2], 2)).toEqual(['0: 1', '1: 0', '2: 1']);
});

test('a fractional score is inside the range that labels it', () => {
  expect(listScoreCounts([4.5], 20)).toContain('>4–8: 1');
});

test('a score above the total is still charted', () => {
  expect(listScoreCounts([25], 20).at(-1)).toBe('21–25: 1');
});

test('the most missed question comes first', () => {
  const responses = [
    buildResponse(0, {
      grades: { easy: CORRECT, hard: EMPTY_GRADE, essay: EMPTY_GRADE },
    }),
    buildResponse(1, { grades: { easy: EMPTY_GRADE, hard: EMPTY_GRADE } }),
  ];

  expect(buildClassReport(fields, responses, 20).mostMissed).toMatchObject([
    { field: { questionId: 'hard' }, correctCount: 0, gradedCount: 2 },
    { field: { questionId: 'easy' }, correctCount: 1, gradedCount: 2 },
  ]);
});
