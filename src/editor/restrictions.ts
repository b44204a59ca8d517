import { getItemOptions, type Item } from '../forms/types';
import type { Schemas } from '../services/api/types';
import { hasGrading } from './grading';
import { listItemsJumpingTo } from './jumps';

// Google's API cannot write the content below back, so only its web editor can change it.

export function hasOptionImages(item: Item): boolean {
  return getItemOptions(item).some(option => option.image !== null);
}

export function isGradedGrid(item: Item): boolean {
  return item.kind === 'grid' && hasGrading(item.question);
}

export function hasLinkedFeedback(item: Item): boolean {
  return item.kind === 'question' && item.question.linkedFeedback !== undefined;
}

/** Answer validation and the jumps after a section show only on the responder page. */
export function hasResponderRule(
  item: Item,
  { validationRules, afterSectionJumps }: Schemas['ResponderRules'],
): boolean {
  if (item.kind === 'question') {
    return Boolean(validationRules[item.question.questionId]?.length);
  }
  return item.kind === 'section' && afterSectionJumps.length > 0;
}

/** Returns true when the type and the options, rows or columns of `item` are read-only. */
export function hasReadOnlyStructure(item: Item): boolean {
  return (
    item.kind === 'unsupported' || hasOptionImages(item) || isGradedGrid(item)
  );
}

/** Returns true for a section that a read-only option jumps to, which cannot be retargeted. */
export function isUndeletable(items: readonly Item[], item: Item): boolean {
  return listItemsJumpingTo(items, item.itemId).some(hasOptionImages);
}
