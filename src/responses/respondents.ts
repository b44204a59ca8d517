import { foldCharacters, formatNumber } from '../utils/text';
import type { AnswerField } from './answerFields';
import { getScore } from './grades';
import type { FormResponse } from './types';

export type RespondentOrder =
  'newest' | 'oldest' | 'name' | 'highest' | 'lowest';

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

/** Returns the name answers, or else the email. It is empty for an anonymous response. */
function getNameOrEmail(
  { answers, email = '' }: FormResponse,
  nameFields: readonly AnswerField[],
): string {
  const name = nameFields
    .map(({ questionId }) => answers[questionId]?.[0]?.trim())
    .filter(Boolean)
    .join(' ');
  return name || email;
}

/** Names an anonymous respondent by their index in `allResponses`. */
export function getRespondentName(
  response: FormResponse,
  nameFields: readonly AnswerField[],
  allResponses: readonly FormResponse[],
): string {
  return (
    getNameOrEmail(response, nameFields) ||
    `Respondent ${formatNumber(allResponses.indexOf(response) + 1)}`
  );
}

/** `responses` are oldest first. Those without the name or score that `order` needs come last. */
export function sortRespondents(
  responses: readonly FormResponse[],
  order: RespondentOrder,
  fields: readonly AnswerField[],
): readonly FormResponse[] {
  switch (order) {
    case 'oldest':
      return responses;
    case 'newest':
      return [...responses].reverse();
    case 'name': {
      const nameFields = listNameFields(fields);
      return sortByKey(
        responses,
        'ascending',
        response =>
          foldCharacters(getNameOrEmail(response, nameFields)) || null,
      );
    }
    case 'lowest':
      return sortByKey(responses, 'ascending', row => getScore(row, fields));
    case 'highest':
      return sortByKey(responses, 'descending', row => getScore(row, fields));
  }
}

/** Computes each key once. Equal keys keep their order, and null keys come last. */
function sortByKey<Key extends string | number>(
  responses: readonly FormResponse[],
  direction: 'ascending' | 'descending',
  getKey: (response: FormResponse) => Key | null,
): FormResponse[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return responses
    .map(response => ({ response, key: getKey(response) }))
    .sort(({ key: left }, { key: right }) => {
      if (left === right) {
        return 0;
      }
      if (left === null || right === null) {
        return left === null ? 1 : -1;
      }
      return left < right ? -sign : sign;
    })
    .map(({ response }) => response);
}
