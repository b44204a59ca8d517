import { getItemOptions, type Item } from '../forms/types';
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
