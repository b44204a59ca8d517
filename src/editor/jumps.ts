import {
  isChoiceQuestion,
  type Item,
  type Jump,
  type Question,
  type QuestionItem,
} from '../forms/types';
import { findItem } from './edits';

export const NEXT_SECTION_JUMP: Jump = { action: 'next', sectionId: null };

export function hasJumpTo(question: Question, sectionId: string): boolean {
  return (
    isChoiceQuestion(question) &&
    question.options.some(option => option.jump?.sectionId === sectionId)
  );
}

export function listItemsJumpingTo(
  items: readonly Item[],
  sectionId: string,
): QuestionItem[] {
  return items
    .filter(item => item.kind === 'question')
    .filter(item => hasJumpTo(item.question, sectionId));
}

/** Google refuses a jump to a section that `items` lacks, so it goes to the next section. */
export function retargetDanglingJumps(
  question: Question,
  items: readonly Item[],
): Question {
  if (!isChoiceQuestion(question)) {
    return question;
  }
  const options = question.options.map(option => {
    const sectionId = option.jump?.sectionId;
    return sectionId && !findItem(items, sectionId)
      ? { ...option, jump: NEXT_SECTION_JUMP }
      : option;
  });
  return { ...question, options };
}
