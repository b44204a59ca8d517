import type { Answers } from '../forms/types';
import type { InputField } from './InputField';
import { listQuestionIds } from './answerFormats';
import { EMAIL_QUESTION_ID } from './pages';

export interface StoredAnswers {
  answers: Answers;
  email?: string;
  /** The titles when the answers were given, by question id. */
  questionTitles?: Record<string, string>;
}

/** Stored values that a response cannot include, because the form has changed. */
export interface OmittedAnswer {
  /** Null when the question was removed and its title is unknown. */
  title: string | null;
  values: string[];
}

/** Enters stored answers into `fields`, and returns the values that none of them can take. */
export function restoreAnswers(
  fields: InputField[],
  { answers, email, questionTitles = {} }: StoredAnswers,
): OmittedAnswer[] {
  const remainingAnswers = new Map(Object.entries(answers));
  const titles = new Map(Object.entries(questionTitles));
  if (email) {
    remainingAnswers.set(EMAIL_QUESTION_ID, [email]);
    titles.set(EMAIL_QUESTION_ID, 'Email');
  }
  for (const field of fields) {
    for (const questionId of listQuestionIds(field.item)) {
      const values = remainingAnswers.get(questionId);
      if (values) {
        remainingAnswers.set(
          questionId,
          field.restoreValues(questionId, values),
        );
        titles.set(questionId, titles.get(questionId) ?? field.item.title);
      }
    }
  }
  return [...remainingAnswers]
    .filter(([, values]) => values.length > 0)
    .map(([questionId, values]) => ({
      title: titles.get(questionId) ?? null,
      values,
    }));
}
