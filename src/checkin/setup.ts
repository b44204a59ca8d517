import * as v from 'valibot';
import { getItemOptions, type Answers } from '../forms/types';
import type { AnswerField } from '../responses/answerFields';
import { findNameField } from '../responses/respondents';
import { normalizeSearchText } from '../utils/text';

const MAX_DETAIL_COUNT = 2;

export const setupSchema = v.object({
  /** Null names each guest by their email address. */
  nameQuestionId: v.nullable(v.string()),
  detailQuestionIds: v.array(v.string()),
  /** Null expects everyone who responded. */
  coming: v.nullable(
    v.object({ questionId: v.string(), values: v.array(v.string()) }),
  ),
});

/** How responses become guests. */
export type GuestListSetup = v.InferOutput<typeof setupSchema>;

// Each pattern is matched against the result of normalizeSearchText.
const ATTENDANCE_TITLE_PATTERN =
  /\b(?:attend(?:ing|ance)?|rsvp|coming|come|join|joining|be there|make it)\b|asist|particip|teiln/;
const AFFIRMATIVE_PATTERN =
  /^\W*(?:yes|oui|si|sim|ja)\b|\b(?:accepts?|attend|attending|coming|going|be there|count me in)\b/;
const NEGATIVE_PATTERN =
  /^(?!\W*yes\b).*(?:\b(?:no|not|cannot|unable|maybe|might|sorry)\b|n't)/;
const ORGANIZATION_TITLE_PATTERN = /\b(?:company|organi[sz]ation|class|team)\b/;
/** Most useful at a door first. */
const DETAIL_TITLE_PATTERNS = [
  /\b(?:last name|family name|surname)\b/,
  /\b(?:how many|number of|party|guests|plus.one)\b/,
  /\b(?:ticket|table|seat)/,
  /\b(?:diet|meal|allerg)/,
  ORGANIZATION_TITLE_PATTERN,
];

export function isComing(
  answers: Answers,
  { coming }: GuestListSetup,
): boolean {
  return (
    !coming ||
    coming.values.some(value => answers[coming.questionId]?.includes(value))
  );
}

export function listDetailFields(
  { detailQuestionIds }: GuestListSetup,
  fields: readonly AnswerField[],
): AnswerField[] {
  return detailQuestionIds.flatMap(questionId =>
    fields.filter(field => field.questionId === questionId),
  );
}

export function listOptionValues(field: AnswerField | undefined): string[] {
  const options = field?.item ? getItemOptions(field.item) : [];
  return options.filter(option => !option.isOther).map(option => option.value);
}

export function guessComingValues(field: AnswerField): string[] {
  return listOptionValues(field).filter(value => {
    const text = normalizeSearchText(value);
    return AFFIRMATIVE_PATTERN.test(text) && !NEGATIVE_PATTERN.test(text);
  });
}

export function guessSetup(fields: readonly AnswerField[]): GuestListSetup {
  const nameField = guessNameField(fields);
  // "Do you need parking?" also has a Yes, and must not hide the guests who answered No.
  const comingField = fields.find(
    field =>
      hasTitle(field, ATTENDANCE_TITLE_PATTERN) &&
      guessComingValues(field).length > 0,
  );
  const detailFields = rankDetailFields(
    fields.filter(field => field !== nameField && field !== comingField),
  );
  return {
    nameQuestionId: nameField?.questionId ?? null,
    detailQuestionIds: detailFields
      .slice(0, MAX_DETAIL_COUNT)
      .map(field => field.questionId),
    coming: comingField
      ? {
          questionId: comingField.questionId,
          values: guessComingValues(comingField),
        }
      : null,
  };
}

function guessNameField(
  fields: readonly AnswerField[],
): AnswerField | undefined {
  return (
    findNameField(
      fields.filter(field => !hasTitle(field, ORGANIZATION_TITLE_PATTERN)),
    ) ??
    fields.find(field => hasTitle(field, /\bnames?\b/)) ??
    fields.find(field => field.question?.type === 'short')
  );
}

function rankDetailFields(fields: readonly AnswerField[]): AnswerField[] {
  const matches = DETAIL_TITLE_PATTERNS.flatMap(pattern =>
    fields.filter(field => hasTitle(field, pattern)),
  );
  return [...new Set(matches)];
}

function hasTitle(field: AnswerField, pattern: RegExp): boolean {
  return pattern.test(normalizeSearchText(field.title));
}
