import { createLocalItemId, replaceQuestion } from '../forms/itemDefaults';
import {
  isAnswerableItem,
  isChoiceQuestion,
  type Item,
  type Question,
} from '../forms/types';
import { removeGrading } from './grading';

/** Returns what can be created again once `item` is deleted, or null when nothing can. */
export function buildRestoredItem(item: Item): Item | null {
  if (item.kind === 'unsupported' || item.kind === 'image') {
    return null;
  }
  return isAnswerableItem(item)
    ? replaceQuestion(
        { ...item, image: null },
        removeUnwritableContent(item.question),
      )
    : item;
}

/** Returns a copy of `item` that shares no id with it. */
export function duplicateItem(item: Item): Item {
  const copy = { ...item, itemId: createLocalItemId() };
  return isAnswerableItem(copy)
    ? replaceQuestion(copy, resetIds(removeUnwritableContent(copy.question)))
    : copy;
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
