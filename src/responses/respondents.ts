import { formatNumber } from '../utils/text';
import type { AnswerField } from './answerFields';
import { getScore } from './grades';
import type { FormResponse } from './types';

export type RespondentOrder = 'newest' | 'oldest' | 'highest' | 'lowest';

const NAME_TITLE_PATTERN =
  /\b(?:name|nom|nombre|nome|naam|navn|namn)\b|имя|姓名|名前|이름/i;

/** Returns the question that asks who is answering. "Name the capital" is told apart by its points. */
export function findNameField(
  fields: readonly AnswerField[],
): AnswerField | undefined {
  return fields.find(
    ({ question, points, title }) =>
      question?.type === 'short' &&
      points === 0 &&
      NAME_TITLE_PATTERN.test(title),
  );
}

/** Falls back to the email, and then to the position in `allResponses`. */
export function getRespondentName(
  response: FormResponse,
  nameField: AnswerField | undefined,
  allResponses: readonly FormResponse[],
): string {
  const name = nameField && response.answers[nameField.questionId]?.[0]?.trim();
  return (
    name ||
    response.email ||
    `Respondent ${formatNumber(allResponses.indexOf(response) + 1)}`
  );
}

/** `responses` are oldest first. Ungraded responses come last in both score orders. */
export function sortRespondents(
  responses: readonly FormResponse[],
  order: RespondentOrder,
  fields: readonly AnswerField[],
): readonly FormResponse[] {
  if (order === 'oldest') {
    return responses;
  }
  if (order === 'newest') {
    return [...responses].reverse();
  }
  const sign = order === 'lowest' ? 1 : -1;
  return responses
    .map(response => {
      const score = getScore(response, fields);
      return {
        response,
        sortKey: score === null ? Number.MAX_VALUE : sign * score,
      };
    })
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ response }) => response);
}
