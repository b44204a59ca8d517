import { dequal } from 'dequal';
import { replaceQuestion } from '../forms/itemDefaults';
import {
  getItemImage,
  isAnswerableItem,
  isChoiceType,
  type Item,
  type ItemImage,
  type Question,
} from '../forms/types';
import { getFieldErrors, type FieldErrors } from '../forms/validation';
import { buildQuestion } from './buildQuestion';
import { hasAnswerKey } from './grading';
import { createQuestionDraft, type QuestionDraft } from './questionDraft';
import { convertToSingleLine } from './typedText';

/** An item in its sheet, with the text exactly as it is typed. */
export interface ItemDraft {
  title: string;
  description: string;
  required: boolean;
  image: ItemImage | null;
  question: QuestionDraft | null;
}

export function createItemDraft(item: Item): ItemDraft {
  const isAnswerable = isAnswerableItem(item);
  return {
    title: item.title,
    description: item.description,
    required: isAnswerable && item.required,
    image: getItemImage(item),
    question: isAnswerable ? createQuestionDraft(item.question) : null,
  };
}

/** Returns `item` with the changes of `draft`. A field that the user left alone stays exact. */
export function applyItemDraft(item: Item, draft: ItemDraft): Item {
  const { title, description, required, image, question } = draft;
  const updatedItem = {
    ...item,
    title: title === item.title ? title : convertToSingleLine(title),
    description:
      description === item.description ? description : description.trim(),
  };
  if (isAnswerableItem(updatedItem) && question) {
    return replaceQuestion(
      { ...updatedItem, required, image },
      applyQuestionDraft(updatedItem.question, question),
    );
  }
  return updatedItem.kind === 'image' && image
    ? { ...updatedItem, image }
    : updatedItem;
}

/** With `isSaved`, only the fields that `draft` changes in `item` are checked. */
export function getDraftErrors(
  item: Item,
  draft: ItemDraft,
  { isSaved }: { isSaved: boolean },
): FieldErrors {
  const updatedItem = applyItemDraft(item, draft);
  const errors = getFieldErrors(updatedItem, isSaved ? item : undefined);
  const { question } = draft;
  if (question && isChoiceType(question.type) && !hasAnswerKey(updatedItem)) {
    // Google would drop the typed feedback.
    const initialQuestion = createItemDraft(item).question;
    for (const name of ['feedbackRight', 'feedbackWrong'] as const) {
      if (question[name].trim() && question[name] !== initialQuestion?.[name]) {
        errors[name] = 'Tick a correct answer to give this feedback.';
      }
    }
  }
  return errors;
}

function applyQuestionDraft(
  question: Question,
  draft: QuestionDraft,
): Question {
  const updatedQuestion = buildQuestion(draft);
  if (updatedQuestion.type !== question.type) {
    return updatedQuestion.type === 'grid' || question.type === 'grid'
      ? updatedQuestion
      : { ...updatedQuestion, questionId: question.questionId };
  }
  const untouchedFields: Record<string, unknown> = buildQuestion(
    createQuestionDraft(question),
  );
  const changedEntries = Object.entries(updatedQuestion).filter(
    ([name, value]) => !dequal(value, untouchedFields[name]),
  );
  return { ...question, ...Object.fromEntries(changedEntries) };
}
