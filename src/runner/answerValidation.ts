import type { AnswerableItem, Answers, Question } from '../forms/types';
import { formatCount } from '../utils/text';
import { isPossibleValue } from './answerFormats';
import {
  isDurationAnswer,
  MAX_DURATION_HOURS,
  padDuration,
  splitDateAndTime,
} from './dateAnswers';
import { hasAmbiguousComma, normalizeNumber } from './numberAnswers';
import { NUMBER_RULE_TYPES, type ValidationRule } from './responderRules';
import { getRuleError } from './validationRules';

export const MAX_ANSWER_LENGTH = 32_000;

export type TextFormat = 'plain' | 'number' | 'email' | 'url';

/** What the rules of a text question expect the respondent to type. */
export function getTextFormat(rules: readonly ValidationRule[]): TextFormat {
  for (const { type } of rules) {
    if (type === 'email' || type === 'url') {
      return type;
    }
    if (NUMBER_RULE_TYPES.some(numberType => numberType === type)) {
      return 'number';
    }
  }
  return 'plain';
}

/** Turns a value as entered into the value that is sent. */
export function normalizeValue(
  question: Question,
  rules: readonly ValidationRule[],
  value: string,
): string {
  if (question.type === 'short' || question.type === 'paragraph') {
    const text = normalizeText(value, question.type === 'paragraph');
    return getTextFormat(rules) === 'number' ? normalizeNumber(text) : text;
  }
  return question.type === 'time' && question.isDuration
    ? padDuration(value)
    : value;
}

/** Pasted text can hold null characters, and line breaks even in a single-line field. */
export function normalizeText(text: string, isMultiline = false): string {
  const trimmedText = text.replace(/\0/g, '').trim();
  return isMultiline ? trimmedText : trimmedText.replace(/[\r\n]+/g, ' ');
}

/** Returns what the respondent must change in the normalized `otherText`, or null. */
export function getOtherTextError(
  question: Question,
  otherText: string,
): string | null {
  if (otherText === '') {
    return 'Type your answer for “Other”.';
  }
  // It would be sent as that option, which can have another jump and counts once in a rule.
  return isPossibleValue(question, otherText)
    ? `“${otherText}” is already an option. Choose it instead of “Other”.`
    : null;
}

/** Returns what the respondent must change in the normalized `answers` of `item`, or null. */
export function getAnswerError(
  { question, required }: AnswerableItem,
  rules: readonly ValidationRule[],
  answers: Answers,
): string | null {
  if (required && question.type === 'grid') {
    const emptyRow = question.gridRows.find(row => !answers[row.questionId]);
    if (emptyRow) {
      return `Every row needs an answer. “${emptyRow.title}” has none yet.`;
    }
  }
  const values = Object.values(answers).flat();
  // Typed text is always the last value: the only one, or the Other text.
  const lastValue = values.at(-1);
  if (lastValue === undefined) {
    return required ? 'This question needs an answer.' : null;
  }
  return (
    getFormatError(question, rules, lastValue) ?? getRuleError(rules, values)
  );
}

function getFormatError(
  question: Question,
  rules: readonly ValidationRule[],
  value: string,
): string | null {
  if (value.length > MAX_ANSWER_LENGTH) {
    return `Use at most ${formatCount(MAX_ANSWER_LENGTH, 'character')}.`;
  }
  if (question.type === 'date' && question.includeTime) {
    const { date, time } = splitDateAndTime(value);
    return date && time ? null : 'Choose both a date and a time.';
  }
  if (question.type === 'time' && question.isDuration) {
    return isDurationAnswer(value)
      ? null
      : `Enter up to ${MAX_DURATION_HOURS} hours, 59 minutes and 59 seconds.`;
  }
  if (getTextFormat(rules) === 'number' && hasAmbiguousComma(value)) {
    return `Do you mean ${value.replace(',', '')} or ${value.replace(',', '.')}? Type it without the comma.`;
  }
  return null;
}
