import { getFieldLabel, type AnswerField } from './answerFields';
import type { ResponseFilter } from './filters';
import type { FormResponse } from './types';

export const MAX_COLLAPSED_BAR_COUNT = 12;

/** One bar of a chart, or one cell of a grid's chart. */
export interface Bar {
  label: string;
  count: number;
  /** Matches the respondents that `count` counts. */
  filter: ResponseFilter;
  isCorrect?: boolean;
  /** The form no longer offers this option. */
  isRemoved?: boolean;
}

export interface AnswerCounts {
  /** The respondents who answered. */
  answerCount: number;
  countsByValue: Map<string, number>;
}

export function countAnswers(
  { questionId }: AnswerField,
  responses: readonly FormResponse[],
): AnswerCounts {
  const countsByValue = new Map<string, number>();
  let answerCount = 0;
  const countValue = (value: string): void => {
    countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  };
  responses.forEach(response => {
    const values = response.answers[questionId];
    if (values) {
      answerCount += 1;
      values.forEach(countValue);
    }
  });
  return { answerCount, countsByValue };
}

/** Adds up the counts of the values that share a key, and leaves out those whose key is null. */
export function sumCountsByKey(
  valueCounts: Iterable<[string, number]>,
  getKey: (value: string) => string | null = value => value,
): Map<string, number> {
  const countsByKey = new Map<string, number>();
  for (const [value, count] of valueCounts) {
    const key = getKey(value);
    if (key !== null) {
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + count);
    }
  }
  return countsByKey;
}

export function createAnswerFilter(
  field: AnswerField,
  label: string,
  matchesValue: (value: string) => boolean,
): ResponseFilter {
  const { questionId } = field;
  return {
    key: `${questionId}/value/${label}`,
    label: `${label} · ${getFieldLabel(field)}`,
    matchesResponse: ({ answers }) =>
      answers[questionId]?.some(matchesValue) ?? false,
  };
}

export function createValueBar(
  field: AnswerField,
  value: string,
  count = 0,
): Bar {
  return {
    label: value,
    count,
    filter: createAnswerFilter(field, value, answer => answer === value),
    isCorrect: field.correctAnswers.includes(value),
  };
}

/** Counts respondents, not values: one respondent can have several values under Other. */
export function createOtherBar(
  field: AnswerField,
  responses: readonly FormResponse[],
  isOtherValue: (value: string) => boolean,
): Bar {
  const filter = {
    ...createAnswerFilter(field, 'Other', isOtherValue),
    // An ordinary option can also be named "Other".
    key: `${field.questionId}/other`,
  };
  const count = responses.filter(filter.matchesResponse).length;
  return { label: 'Other', count, filter };
}

/** Never rounds to 0% or 100% unless that is exact. */
export function formatPercentage(count: number, totalCount: number): string {
  const percentage = totalCount === 0 ? 0 : (100 * count) / totalCount;
  if (percentage > 0 && percentage < 1) {
    return '<1%';
  }
  return percentage > 99 && percentage < 100
    ? '>99%'
    : `${Math.round(percentage)}%`;
}
