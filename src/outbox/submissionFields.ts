import type { Answers, Form } from '../forms/types';
import { listAnswerFields, type AnswerField } from '../responses/answerFields';
import type { UnsentSubmission } from './submission';

/** Returns the title of each answered question, by question id. */
export function collectQuestionTitles(
  form: Form | undefined,
  answers: Answers,
): Record<string, string> {
  return Object.fromEntries(
    listAnswerFields(form?.items ?? [])
      .filter(({ questionId }) => questionId in answers)
      .map(({ questionId, title }) => [questionId, title]),
  );
}

/** Returns the form's fields, then each removed question under the title that it had when filled. */
export function listSubmissionFields(
  form: Form | null | undefined,
  submissions: readonly UnsentSubmission[],
): AnswerField[] {
  const storedTitles = new Map(
    submissions.flatMap(({ questionTitles }) => Object.entries(questionTitles)),
  );
  return listAnswerFields(form?.items ?? [], submissions).map(field =>
    field.question
      ? field
      : { ...field, title: storedTitles.get(field.questionId) ?? field.title },
  );
}
