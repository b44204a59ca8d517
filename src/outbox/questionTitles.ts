import type { Answers, Form, Item } from '../forms/types';

function listTitleEntries(item: Item): [questionId: string, title: string][] {
  if (item.kind === 'grid') {
    return item.question.gridRows.map(row => [
      row.questionId,
      `${item.title} [${row.title}]`,
    ]);
  }
  return item.kind === 'question'
    ? [[item.question.questionId, item.title]]
    : [];
}

/** Returns the title of each answered question, by question id. */
export function collectQuestionTitles(
  form: Form | undefined,
  answers: Answers,
): Record<string, string> {
  const entries = form?.items.flatMap(listTitleEntries) ?? [];
  return Object.fromEntries(
    entries.filter(([questionId]) => questionId in answers),
  );
}
