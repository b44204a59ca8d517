import { formatNumber } from '../utils/text';
import type { AnswerField } from './answerFields';
import { getScore } from './grades';
import type { FormResponse } from './types';

export type RespondentOrder = 'newest' | 'oldest' | 'highest' | 'lowest';

const NAME_TITLE_PATTERN =
  /\b(?:name|nom|nombre|nome|naam|navn|namn)\b|имя|姓名|名前|이름/i;
const NAME_PART_PATTERNS = [
  /\b(?:first|given|fore) ?name\b/i,
  /\b(?:last|family|sur) ?name\b/i,
];

/** Returns the question that asks who is answering. "Name the capital" is told apart by its points. */
export function findNameField(
  fields: readonly AnswerField[],
  titlePattern = NAME_TITLE_PATTERN,
): AnswerField | undefined {
  return fields.find(
    ({ question, points, title }) =>
      question?.type === 'short' && points === 0 && titlePattern.test(title),
  );
}

/** Returns the name question, or the first and last name when the form asks for them separately. */
export function listNameFields(fields: readonly AnswerField[]): AnswerField[] {
  const nameField = findNameField(fields);
  if (!nameField) {
    return [];
  }
  const partFields = new Set(
    NAME_PART_PATTERNS.flatMap(pattern => findNameField(fields, pattern) ?? []),
  );
  return partFields.has(nameField) ? [...partFields] : [nameField];
}

/** Falls back to the email, and then to the position in `allResponses`. */
export function getRespondentName(
  response: FormResponse,
  nameFields: readonly AnswerField[],
  allResponses: readonly FormResponse[],
): string {
  const name = nameFields
    .map(({ questionId }) => response.answers[questionId]?.[0]?.trim())
    .filter(Boolean)
    .join(' ');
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
