import { createGridRow, createOption } from '../forms/itemDefaults';
import type { ChoiceQuestion, Option, Question } from '../forms/types';
import { NEXT_SECTION_JUMP } from './jumps';
import { cleanEntries, type ListEntry } from './listEntries';
import type { QuestionDraft } from './questionDraft';
import { convertToSingleLine } from './typedText';

/** Returns the fields of `draft` that its type uses, in the form that Google accepts. */
export function buildQuestion(draft: QuestionDraft): Question {
  const { type } = draft;
  const base = {
    questionId: '',
    points: draft.points,
    feedbackGeneral: draft.feedbackGeneral.trim(),
  };
  switch (type) {
    case 'short':
      return {
        ...base,
        type,
        correctAnswers: [...new Set(listTexts(draft.acceptedAnswers))],
      };
    case 'paragraph':
      return { ...base, type };
    case 'radio':
    case 'checkbox':
    case 'dropdown':
      return {
        ...base,
        ...buildChoiceGrading(draft),
        type,
        options: buildOptions(draft),
        shuffle: draft.shuffle,
      };
    case 'scale':
      return {
        ...base,
        type,
        scaleLow: draft.scaleLow,
        scaleHigh: draft.scaleHigh,
        lowLabel: convertToSingleLine(draft.lowLabel),
        highLabel: convertToSingleLine(draft.highLabel),
      };
    case 'rating':
      return {
        ...base,
        type,
        ratingMax: draft.ratingMax,
        ratingIcon: draft.ratingIcon,
      };
    case 'date':
      return {
        ...base,
        type,
        includeYear: draft.includeYear,
        includeTime: draft.includeTime,
      };
    case 'time':
      return { ...base, type, isDuration: draft.isDuration };
    case 'grid':
      return {
        type,
        gridRows: cleanEntries(draft.rows).map(({ key, text }) => ({
          ...createGridRow(text),
          questionId: key,
        })),
        gridColumns: listTexts(draft.options),
        gridMultiple: draft.gridMultiple,
      };
  }
}

export function supportsOther({ type }: QuestionDraft): boolean {
  return type === 'radio' || type === 'checkbox';
}

export function supportsJumps({ type }: QuestionDraft): boolean {
  return type === 'radio' || type === 'dropdown';
}

export function listCorrectOptions(draft: QuestionDraft): string[] {
  return listTexts(draft.options.filter(entry => entry.isCorrect));
}

function buildOptions(draft: QuestionDraft): Option[] {
  const options = cleanEntries(draft.options).map(({ text, jump }) => ({
    ...createOption(text),
    jump,
  }));
  if (draft.otherOption && supportsOther(draft)) {
    options.push(draft.otherOption);
  }
  // Google takes a jump on every option or on none.
  const hasJumps = draft.hasJumps && supportsJumps(draft);
  return options.map(option => ({
    ...option,
    jump: hasJumps ? (option.jump ?? NEXT_SECTION_JUMP) : null,
  }));
}

type ChoiceGrading = Pick<
  ChoiceQuestion,
  'correctAnswers' | 'feedbackRight' | 'feedbackWrong' | 'feedbackGeneral'
>;

/** Google takes right and wrong feedback only with an answer key, and general feedback only without. */
function buildChoiceGrading(draft: QuestionDraft): ChoiceGrading {
  const correctAnswers = listCorrectOptions(draft);
  const hasAnswerKey = correctAnswers.length > 0;
  return {
    correctAnswers,
    feedbackRight: hasAnswerKey ? draft.feedbackRight.trim() : '',
    feedbackWrong: hasAnswerKey ? draft.feedbackWrong.trim() : '',
    feedbackGeneral: hasAnswerKey ? '' : draft.feedbackGeneral.trim(),
  };
}

function listTexts(entries: readonly ListEntry[]): string[] {
  return cleanEntries(entries).map(entry => entry.text);
}
