import { getItemTitle } from '../editor/itemNames';
import type { Answers, Item, Question } from '../forms/types';

/** One question id that responses can answer: a question, a grid row or a removed question. */
export interface AnswerField {
  questionId: string;
  title: string;
  /** Set for a row of a grid. */
  rowTitle?: string;
  /** Null for a removed question. */
  item: Item | null;
  /** Also null for a question that the app cannot edit, such as a file upload. */
  question: Question | null;
  points: number;
  correctAnswers: readonly string[];
}

export function hasAnswerKey(field: AnswerField): boolean {
  return field.correctAnswers.length > 0;
}

/** Puts a grid's row first, so that truncating the label keeps what tells the rows apart. */
export function getFieldLabel({ title, rowTitle, item }: AnswerField): string {
  return item && rowTitle ? `${rowTitle} · ${getItemTitle(item)}` : title;
}

/** Returns `title`, or "Name (2)" and so on when it is in `usedTitles`. */
export function getDistinctTitle(
  title: string,
  usedTitles: Pick<ReadonlySet<string>, 'has'>,
): string {
  let distinctTitle = title;
  for (let suffix = 2; usedTitles.has(distinctTitle); suffix += 1) {
    distinctTitle = `${title} (${suffix})`;
  }
  return distinctTitle;
}

/** Keeps only the first row of each grid, for lists that show a grid on one card. */
export function listFirstFieldPerItem(
  fields: readonly AnswerField[],
): AnswerField[] {
  return fields.filter(
    ({ item }, index) => item === null || item !== fields[index - 1]?.item,
  );
}

/** Returns the fields of `items`, then one for each other question id that `rows` answer. */
export function listAnswerFields(
  items: readonly Item[],
  rows: readonly { answers: Answers }[] = [],
): AnswerField[] {
  const fields = items.flatMap(listItemFields);
  const removedIds = new Set<string>();
  for (const { answers } of rows) {
    for (const questionId in answers) {
      removedIds.add(questionId);
    }
  }
  fields.forEach(field => removedIds.delete(field.questionId));
  const removedFields = [...removedIds].map((questionId, index) => ({
    questionId,
    title: index === 0 ? 'Removed question' : `Removed question ${index + 1}`,
    item: null,
    question: null,
    points: 0,
    correctAnswers: [],
  }));
  return [...fields, ...removedFields];
}

/** Returns text that changes whenever Google would grade the same answers differently. */
export function serializeAnswerKey(items: readonly Item[]): string {
  return listAnswerFields(items)
    .filter(field => field.points > 0 || hasAnswerKey(field))
    .map(({ questionId, points, correctAnswers }) =>
      JSON.stringify([questionId, points, correctAnswers]),
    )
    .sort()
    .join();
}

function listItemFields(item: Item): AnswerField[] {
  const title = getItemTitle(item);
  switch (item.kind) {
    case 'question': {
      const { question } = item;
      const { questionId, points } = question;
      const correctAnswers =
        'correctAnswers' in question ? question.correctAnswers : [];
      return [{ questionId, title, item, question, points, correctAnswers }];
    }
    case 'grid':
      return item.question.gridRows.map(row => ({
        ...row,
        title: `${title} [${row.title}]`,
        rowTitle: row.title,
        item,
        question: item.question,
      }));
    case 'unsupported': {
      const { questionId, points } = item;
      return questionId === null
        ? []
        : [
            {
              questionId,
              title,
              item,
              question: null,
              points,
              correctAnswers: [],
            },
          ];
    }
    case 'section':
    case 'text':
    case 'image':
      return [];
  }
}
