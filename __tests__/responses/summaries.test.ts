import { createOption } from '../../src/forms/itemDefaults';
import { listAnswerFields } from '../../src/responses/answerFields';
import { formatAnswer } from '../../src/responses/answerText';
import { formatPercentage } from '../../src/responses/bars';
import { applyFilters, createDateFilter } from '../../src/responses/filters';
import { summarizeField, summarizeGrid } from '../../src/responses/summaries';
import {
  buildChoiceQuestion,
  buildGrid,
  buildQuestion,
} from '../support/formBuilders';
import {
  buildAnswerResponses,
  buildResponse,
} from '../support/responseBuilders';
import { setTimeZone } from '../support/timeZone';

const CHECKBOXES_WITH_OTHER = buildChoiceQuestion({
  type: 'checkbox',
  options: ['Tea', { ...createOption(''), isOther: true }],
});
const DATE_QUESTION = buildQuestion({ type: 'date' });
const TIME_QUESTION = buildQuestion({ type: 'time' });
const RATING_QUESTION = buildQuestion({ type: 'rating', ratingMax: 3 });
const NUMBERS_10_TO_22 = Array.from({ length: 13 }, (_, index) => index + 10);

function summarizeAnswers(item, answers) {
  const [field] = listAnswerFields([item]);
  return summarizeField(field, buildAnswerResponses(field.questionId, answers));
}

function listCounts({ bars }) {
  return bars.map(({ label, count }) => `${label}: ${count}`);
}

describe('a choice question', () => {
  test('has a bar for each option, in the order of the form', () => {
    const summary = summarizeAnswers(buildChoiceQuestion(), [
      'Coffee',
      'Coffee',
    ]);

    expect(listCounts(summary)).toEqual(['Tea: 0', 'Coffee: 2']);
  });

  test('starts with the most chosen option when it has many', () => {
    const item = buildChoiceQuestion({ options: NUMBERS_10_TO_22.map(String) });

    expect(listCounts(summarizeAnswers(item, ['22']))[0]).toBe('22: 1');
  });

  test('does not count respondents who skipped it', () => {
    expect(
      summarizeAnswers(buildChoiceQuestion(), ['Tea', null]).answerCount,
    ).toBe(1);
  });

  test('still charts an option that was deleted', () => {
    const item = buildChoiceQuestion({ type: 'checkbox', options: ['A', 'C'] });

    const { bars } = summarizeAnswers(item, [['A', 'B', 'C']]);

    expect(bars[2]).toMatchObject({ label: 'B', count: 1, isRemoved: true });
  });

  test('has an Other bar and lists its text', () => {
    const summary = summarizeAnswers(CHECKBOXES_WITH_OTHER, [
      ['Tea', 'oat, no foam'],
    ]);

    expect(listCounts(summary)).toEqual(['Tea: 1', 'Other: 1']);
    expect(summary.otherValueCounts).toEqual([['oat, no foam', 1]]);
  });

  test('counts a respondent once under Other', () => {
    const summary = summarizeAnswers(CHECKBOXES_WITH_OTHER, [
      ['Juice', 'Milk'],
    ]);

    expect(listCounts(summary)).toEqual(['Tea: 0', 'Other: 1']);
  });

  test('has one bar for duplicate options', () => {
    const item = buildChoiceQuestion({ options: ['Tea', 'Tea'] });

    expect(listCounts(summarizeAnswers(item, ['Tea']))).toEqual(['Tea: 1']);
  });

  test('puts all but ten old values under Other', () => {
    const summary = summarizeAnswers(
      buildChoiceQuestion(),
      NUMBERS_10_TO_22.map(String),
    );

    expect(listCounts(summary).at(-1)).toBe('Other: 3');
  });
});

describe('a scale or rating', () => {
  test('has a bar for each step and an average', () => {
    const item = buildQuestion({ type: 'scale', scaleLow: 0, scaleHigh: 2 });

    const summary = summarizeAnswers(item, ['0', '2', '2', '2', null]);

    expect(listCounts(summary)).toEqual(['0: 1', '1: 0', '2: 3']);
    expect(summary.average).toBe(1.5);
  });

  test('has no average without answers', () => {
    expect(summarizeAnswers(RATING_QUESTION, [null]).average).toBeUndefined();
  });

  test('keeps answers from before its range or type changed', () => {
    const summary = summarizeAnswers(RATING_QUESTION, ['5', 'Great']);

    expect(listCounts(summary).slice(3)).toEqual(['5: 1', 'Other: 1']);
    expect(summary.average).toBe(5);
  });
});

describe('dates and times', () => {
  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keep their day and gain no year in %s',
    timeZone => {
      setTimeZone(timeZone);
      const [field] = listAnswerFields([DATE_QUESTION]);

      expect(formatAnswer(field, ['2026-03-01'])).toBe('1 Mar 2026');
      expect(formatAnswer(field, ['02-29'])).toBe('29 Feb');
      expect(formatAnswer(field, ['2026-03-08 02:30'])).toBe(
        '8 Mar 2026, 02:30',
      );
    },
  );

  test('are grouped by day in the order of time', () => {
    const summary = summarizeAnswers(DATE_QUESTION, [
      '2026-03-01 09:00',
      '2025-12-31',
      '2026-03-01 18:00',
      'soon',
    ]);

    expect(listCounts(summary)).toEqual([
      '31 Dec 2025: 1',
      '1 Mar 2026: 2',
      'Other: 1',
    ]);
  });

  test('are grouped by month when there are many days', () => {
    const summary = summarizeAnswers(
      DATE_QUESTION,
      NUMBERS_10_TO_22.map(day => `2026-03-${day}`),
    );

    expect(listCounts(summary)).toEqual(['Mar 2026: 13']);
  });

  test('are grouped by year when there are many months', () => {
    const summary = summarizeAnswers(
      DATE_QUESTION,
      NUMBERS_10_TO_22.map(year => `20${year}-03-01`),
    );

    expect(listCounts(summary)[0]).toBe('2010: 1');
  });

  test('are grouped by hour when there are many times', () => {
    const summary = summarizeAnswers(
      TIME_QUESTION,
      NUMBERS_10_TO_22.map(minute => `09:${minute}`),
    );

    expect(listCounts(summary)).toEqual(['09:00–09:59: 13']);
  });
});

test('a text question lists its latest five answers, newest first', () => {
  const summary = summarizeAnswers(buildQuestion(), [...'abcdef', null]);

  expect(summary.latestResponses.map(({ answers }) => answers.name[0])).toEqual(
    [...'fedcb'],
  );
});

test('a grid gives every row the same columns, removed ones included', () => {
  const responses = [
    buildResponse(0, { answers: { 'grid-0': ['Good'], 'grid-1': ['Fair'] } }),
  ];

  const { rows } = summarizeGrid(buildGrid(), responses);

  expect(rows.map(listCounts)).toEqual([
    ['Good: 1', 'Bad: 0', 'Fair: 0'],
    ['Good: 0', 'Bad: 0', 'Fair: 1'],
  ]);
});

test.each([
  ['checkboxes', CHECKBOXES_WITH_OTHER, [['Tea', 'Milk'], 'Tea', null]],
  ['a rating', RATING_QUESTION, ['1', '3', '3', 'Great']],
  ['a date', DATE_QUESTION, ['2026-03-01', '02-29', 'soon']],
])(
  'the filter of each bar of %s matches the respondents that it counts',
  (_name, item, answers) => {
    const responses = buildAnswerResponses(item.question.questionId, answers);

    const { bars } = summarizeAnswers(item, answers);

    expect(
      bars.map(bar => applyFilters(responses, [bar.filter]).length),
    ).toEqual(bars.map(bar => bar.count));
  },
);

test('a date filter covers whole local days, a 25-hour one included', () => {
  setTimeZone('America/New_York');
  const responses = [
    '2026-11-01T03:59:59.999999Z',
    '2026-11-01T04:00:00.000000Z',
    '2026-11-02T04:59:59.999999Z',
    '2026-11-02T05:00:00.000000Z',
  ].map((submittedAt, index) => buildResponse(index, { submittedAt }));
  const day = new Date(2026, 10, 1, 15);

  expect(applyFilters(responses, [createDateFilter(day, day)])).toEqual(
    responses.slice(1, 3),
  );
});

test.each([
  [0, 0, '0%'],
  [1, 3, '33%'],
  [1, 1000, '<1%'],
  [999, 1000, '>99%'],
  [3, 3, '100%'],
])('%d of %d is shown as %s', (count, totalCount, expected) => {
  expect(formatPercentage(count, totalCount)).toBe(expected);
});
