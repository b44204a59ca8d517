import { getItemImage, type Item } from '../forms/types';
import { listItemErrors } from '../forms/validation';
import type { Schemas } from '../services/api/types';
import { hasAnswerKey } from './grading';
import { buildRestoredItem } from './itemCopies';
import {
  hasLinkedFeedback,
  hasReadOnlyStructure,
  hasResponderRule,
} from './restrictions';

/** Something that an edit takes away, and that the user confirms first. */
export type Loss = 'answers' | 'image' | 'answerKey' | 'webEditorContent';

export function listDeletionLosses(
  item: Item,
  rules?: Schemas['ResponderRules'],
): Loss[] {
  return listTrueKeys({
    answers: detachesAnswers(item, undefined),
    image: getItemImage(item) !== null,
    webEditorContent:
      hasReadOnlyStructure(item) ||
      hasLinkedFeedback(item) ||
      exceedsLimits(item) ||
      (rules && hasResponderRule(item, rules)),
  });
}

export function listUpdateLosses(item: Item, updatedItem: Item): Loss[] {
  const image = getItemImage(item);
  return listTrueKeys({
    answers: detachesAnswers(item, updatedItem),
    image: image !== null && image.uri !== getItemImage(updatedItem)?.uri,
    answerKey: hasAnswerKey(item) && !hasAnswerKey(updatedItem),
  });
}

/** Answers belong to a question id, and a question that is created again gets a new one. */
export function detachesAnswers(
  item: Item | undefined,
  updatedItem: Item | undefined,
): boolean {
  const remainingIds = listQuestionIds(updatedItem);
  return listQuestionIds(item).some(id => id && !remainingIds.includes(id));
}

/** The web editor saves items, such as one with 250 options, that cannot be created here. */
function exceedsLimits(item: Item): boolean {
  const restoredItem = buildRestoredItem(item);
  return restoredItem !== null && listItemErrors(restoredItem).length > 0;
}

function listQuestionIds(item: Item | undefined): (string | null)[] {
  switch (item?.kind) {
    case 'question':
      return [item.question.questionId];
    case 'grid':
      return item.question.gridRows.map(row => row.questionId);
    case 'unsupported':
      return [item.questionId];
    default:
      return [];
  }
}

function listTrueKeys(flags: Partial<Record<Loss, boolean>>): Loss[] {
  return (Object.keys(flags) as Loss[]).filter(loss => flags[loss]);
}
