import type { Schemas } from '../services/api/types';

export type Form = Schemas['Form'];
export type Item = Schemas['Item'];
export type QuestionItem = Schemas['QuestionItem'];
export type GridItem = Schemas['GridItem'];
export type ChoiceQuestion = Schemas['ChoiceQuestion'];
export type GridQuestion = Schemas['GridQuestion'];
export type Option = Schemas['Option'];
export type Jump = Schemas['Jump'];
export type ItemImage = Schemas['Image'];

/** An item that the app can collect an answer for. */
export type AnswerableItem = QuestionItem | GridItem;
export type Question = AnswerableItem['question'];
export type QuestionType = Question['type'];
export type QuestionOfType<Type extends QuestionType> = Question & {
  type: Type;
};

/** The editable content of a form, which is all that a form has before it is created. */
export type FormDraft = Pick<
  Form,
  'title' | 'description' | 'isQuiz' | 'emailCollection' | 'items'
>;

/** Values by question id, in Google's text formats. A grid has one question id per row. */
export type Answers = Record<string, string[]>;

export function isAnswerableItem(item: Item): item is AnswerableItem {
  return item.kind === 'question' || item.kind === 'grid';
}

export function isChoiceType(type: QuestionType): boolean {
  return type === 'radio' || type === 'checkbox' || type === 'dropdown';
}

export function isChoiceQuestion(
  question: Question,
): question is ChoiceQuestion {
  return isChoiceType(question.type);
}

/** Returns the options of a choice question, and none for any other item. */
export function getItemOptions(item: Item): Option[] {
  return item.kind === 'question' && isChoiceQuestion(item.question)
    ? item.question.options
    : [];
}

export function getItemImage(item: Item): ItemImage | null {
  return 'image' in item ? item.image : null;
}
