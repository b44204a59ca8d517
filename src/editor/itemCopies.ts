import { createLocalItemId, replaceQuestion } from '../forms/itemDefaults';
import {
  getItemImage,
  isAnswerableItem,
  isChoiceQuestion,
  type Item,
  type Question,
} from '../forms/types';
import { buildCreateEdit, findItemIndex, type Edit } from './edits';
import { removeGrading } from './grading';
import { getItemTitle } from './itemNames';
import { convertToSingleLine } from './typedText';

/** Returns what can be created again once `item` is deleted, or null when nothing can. */
export function buildRestoredItem(item: Item): Item | null {
  if (item.kind === 'unsupported' || item.kind === 'image') {
    return null;
  }
  const title = getWritableTitle(item);
  return isAnswerableItem(item)
    ? replaceQuestion(
        { ...item, title, image: null },
        removeUnwritableContent(item.question),
      )
    : { ...item, title };
}

/** Returns the edit that adds a copy of `item` below it. */
export function buildDuplicateEdit(items: readonly Item[], item: Item): Edit {
  const index = findItemIndex(items, item.itemId) + 1;
  const edit = buildCreateEdit(items, copyItem(item), index);
  return getItemImage(item)
    ? { ...edit, imageSourceItemId: item.itemId }
    : edit;
}

function copyItem(item: Item): Item {
  const title = getWritableTitle(item);
  const copy = { ...item, title, itemId: createLocalItemId() };
  return isAnswerableItem(copy)
    ? replaceQuestion(copy, resetIds(removeUnwritableContent(copy.question)))
    : copy;
}

/** The web editor saves multi-line titles and untitled questions, which cannot be written back. */
export function getWritableTitle(item: Item): string {
  return convertToSingleLine(
    isAnswerableItem(item) ? getItemTitle(item) : item.title,
  );
}

function removeUnwritableContent(question: Question): Question {
  if (question.type === 'grid') {
    return removeGrading(question);
  }
  const { linkedFeedback, ...fields } = question;
  if (!isChoiceQuestion(fields)) {
    return fields;
  }
  const options = fields.options.map(option => ({ ...option, image: null }));
  return { ...fields, options };
}

function resetIds(question: Question): Question {
  if (question.type !== 'grid') {
    return { ...question, questionId: '' };
  }
  const gridRows = question.gridRows.map(row => ({
    ...row,
    questionId: createLocalItemId(),
  }));
  return { ...question, gridRows };
}
