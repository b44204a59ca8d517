import { dequal } from 'dequal';
import { replaceQuestion } from '../forms/itemDefaults';
import {
  getItemImage,
  isAnswerableItem,
  type Item,
  type ItemImage,
  type Question,
} from '../forms/types';
import { buildQuestion } from './buildQuestion';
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

function applyQuestionDraft(
  question: Question,
  draft: QuestionDraft,
): Question {
  const updatedQuestion = buildQuestion(draft);
  if (draft.type !== question.type) {
    return updatedQuestion;
  }
  const untouchedFields: Record<string, unknown> = buildQuestion(
    createQuestionDraft(question),
  );
  const changedEntries = Object.entries(updatedQuestion).filter(
    ([name, value]) => !dequal(value, untouchedFields[name]),
  );
  return { ...question, ...Object.fromEntries(changedEntries) };
}
