import { hasAnswerKey, type AnswerField } from './answerFields';
import type { Bar } from './bars';
import {
  countCorrectAnswers,
  getScore,
  type CorrectnessCounts,
} from './grades';
import type { FormResponse } from './types';

const SCORE_BIN_COUNT = 5;
const MOST_MISSED_COUNT = 3;

interface MissedQuestion extends CorrectnessCounts {
  field: AnswerField;
}

interface ClassReport {
  /** Null when no response has a score. */
  average: number | null;
  median: number | null;
  ungradedCount: number;
  scoreBars: Bar[];
  /** Lowest share of correct answers first. */
  mostMissed: MissedQuestion[];
}

export function buildClassReport(
  fields: readonly AnswerField[],
  responses: readonly FormResponse[],
  totalPoints: number,
): ClassReport {
  const scores = responses
    .map(response => getScore(response, fields))
    .filter(score => score !== null)
    .sort((left, right) => left - right);
  const middleScores = scores.slice(
    Math.floor((scores.length - 1) / 2),
    Math.floor(scores.length / 2) + 1,
  );
  return {
    average: computeMean(scores),
    median: computeMean(middleScores),
    ungradedCount: responses.length - scores.length,
    scoreBars: buildScoreBars(fields, scores, totalPoints),
    mostMissed: listMostMissed(fields, responses),
  };
}

function computeMean(values: readonly number[]): number | null {
  return values.length === 0
    ? null
    : values.reduce((total, value) => total + value, 0) / values.length;
}

function buildScoreBars(
  fields: readonly AnswerField[],
  sortedScores: readonly number[],
  totalPoints: number,
): Bar[] {
  // Bonus points, or a question removed since, can put a score above the total.
  const upperBounds = listUpperBounds(
    Math.ceil(Math.max(totalPoints, sortedScores.at(-1) ?? 0)),
  );
  const hasFractions = !sortedScores.every(Number.isInteger);
  return upperBounds.map((upperBound, index) => {
    const previousBound = upperBounds[index - 1];
    const label = formatScoreRange(previousBound, upperBound, hasFractions);
    const includesScore = (score: number | null): boolean =>
      score !== null &&
      score > (previousBound ?? -Infinity) &&
      score <= upperBound;
    return {
      label,
      count: sortedScores.filter(includesScore).length,
      filter: {
        key: `score/${upperBound}`,
        label: `Score ${label}`,
        matchesResponse: response => includesScore(getScore(response, fields)),
      },
    };
  });
}

function listUpperBounds(maxScore: number): number[] {
  if (maxScore <= SCORE_BIN_COUNT) {
    return Array.from({ length: maxScore + 1 }, (_, score) => score);
  }
  const width = Math.ceil(maxScore / SCORE_BIN_COUNT);
  return Array.from({ length: Math.ceil(maxScore / width) }, (_, index) =>
    Math.min((index + 1) * width, maxScore),
  );
}

function formatScoreRange(
  previousBound: number | undefined,
  upperBound: number,
  hasFractions: boolean,
): string {
  if (previousBound !== undefined && hasFractions) {
    return `>${previousBound}–${upperBound}`;
  }
  const lowerBound = previousBound === undefined ? 0 : previousBound + 1;
  return lowerBound === upperBound
    ? String(upperBound)
    : `${lowerBound}–${upperBound}`;
}

function listMostMissed(
  fields: readonly AnswerField[],
  responses: readonly FormResponse[],
): MissedQuestion[] {
  return fields
    .filter(hasAnswerKey)
    .map(field => ({ field, ...countCorrectAnswers(field, responses) }))
    .filter(({ correctCount, gradedCount }) => correctCount < gradedCount)
    .sort(
      (left, right) =>
        left.correctCount / left.gradedCount -
        right.correctCount / right.gradedCount,
    )
    .slice(0, MOST_MISSED_COUNT);
}
