import { createQuestion } from '../forms/itemDefaults';
import { DEFAULT_POINTS } from '../forms/points';
import {
  isChoiceQuestion,
  type Option,
  type Question,
  type QuestionOfType,
  type QuestionType,
} from '../forms/types';
import {
  cleanEntries,
  createEntry,
  createSavedEntry,
  type ListEntry,
} from './listEntries';

/** A question in its sheet. It has the fields of every type, so trying another type loses nothing. */
export interface QuestionDraft {
  type: QuestionType;
  /** The options of a choice question, or the columns of a grid. */
  options: ListEntry[];
  otherOption: Option | null;
  hasJumps: boolean;
  shuffle: boolean;
  rows: ListEntry[];
  gridMultiple: boolean;
  scaleLow: number;
  scaleHigh: number;
  lowLabel: string;
  highLabel: string;
  ratingMax: number;
  ratingIcon: QuestionOfType<'rating'>['ratingIcon'];
  includeYear: boolean;
  includeTime: boolean;
  isDuration: boolean;
  points: number;
  /** The correct answers of a short answer question. */
  acceptedAnswers: ListEntry[];
  feedbackRight: string;
  feedbackWrong: string;
  feedbackGeneral: string;
}

export function createQuestionDraft(question: Question): QuestionDraft {
  const fields = {
    ...createQuestion('grid'),
    ...createQuestion('radio'),
    ...createQuestion('scale'),
    ...createQuestion('rating'),
    ...createQuestion('date'),
    ...createQuestion('time'),
    ...question,
  };
  const { options, correctAnswers, gridRows, gridColumns } = fields;
  const optionEntries = isChoiceQuestion(question)
    ? options
        .filter(option => !option.isOther)
        .map(({ value, jump }, index) => ({
          ...createSavedEntry(value, index),
          jump,
          isCorrect: correctAnswers.includes(value),
        }))
    : gridColumns.map(createSavedEntry);
  const rowEntries = gridRows.map(({ title, questionId }, index) => {
    const entry = createSavedEntry(title, index);
    return { ...entry, key: questionId || entry.key };
  });
  return {
    ...fields,
    options: padEntries(optionEntries),
    otherOption: options.find(option => option.isOther) ?? null,
    hasJumps: options.some(option => option.jump !== null),
    rows: padEntries(rowEntries),
    acceptedAnswers: padEntries(correctAnswers.map(createSavedEntry)),
    // Google drops general feedback once a choice has a correct answer, so it becomes both kinds.
    feedbackRight: fields.feedbackRight || fields.feedbackGeneral,
    feedbackWrong: fields.feedbackWrong || fields.feedbackGeneral,
  };
}

/** Applies `changes`. The first correct answer gives a question without points the default. */
export function updateQuestionDraft(
  draft: QuestionDraft,
  changes: Partial<QuestionDraft>,
): QuestionDraft {
  const updatedDraft = { ...draft, ...changes };
  const isFirstAnswer =
    !hasCorrectAnswer(draft) && hasCorrectAnswer(updatedDraft);
  return isFirstAnswer && updatedDraft.points === 0
    ? { ...updatedDraft, points: DEFAULT_POINTS }
    : updatedDraft;
}

function hasCorrectAnswer({
  options,
  acceptedAnswers,
}: QuestionDraft): boolean {
  return (
    options.some(entry => entry.isCorrect) ||
    cleanEntries(acceptedAnswers).length > 0
  );
}

/** An empty list starts with a blank entry to type into. */
function padEntries(entries: ListEntry[]): ListEntry[] {
  return entries.length > 0 ? entries : [createEntry()];
}
