import { MAX_IMAGE_MEGABYTES } from '../forms/limits';
import type { Item } from '../forms/types';
import {
  getErrorMessage,
  type ErrorMessages,
} from '../services/api/errorMessages';
import { findItem, getTargetId, type Edit } from './edits';
import type { Failure } from './failures';
import { getKindName, quoteItemTitle } from './itemNames';
import { listItemsJumpingTo } from './jumps';

export const CONFLICT_MESSAGE = 'This form changed elsewhere; reloaded';
export const OFFLINE_MESSAGE = 'Reconnect to edit';

// Fits the first line of a toast.
const MAX_QUOTED_LENGTH = 20;

const EDIT_ERROR_MESSAGES: ErrorMessages = {
  invalid_request: 'Google Forms doesn’t allow this change.',
  provider_rejected: 'Google Forms refused this change.',
  web_editor_required: 'Only Google Forms on the web can make this change.',
  image_invalid: 'That file isn’t a photo that Google Forms can show.',
  image_too_large: `Choose a photo under ${MAX_IMAGE_MEGABYTES} MB and 50 megapixels.`,
};

export function getEditErrorMessage(error: unknown): string {
  return getErrorMessage(error, EDIT_ERROR_MESSAGES);
}

/** Names what was not saved, and why. */
export function describeFailure(
  failure: Failure,
  items: readonly Item[],
): string {
  return `${describeFailedTarget(failure, items)}\n${getEditErrorMessage(failure.error)}`;
}

export function describeFailedTarget(
  { edits }: Failure,
  items: readonly Item[],
): string {
  const [target] = edits.map(edit => describeTarget(edit, items));
  return `Couldn’t save ${target}`;
}

export function describeDeletion(item: Item, items: readonly Item[]): string {
  return listItemsJumpingTo(items, item.itemId).length > 0
    ? 'Section deleted. Answers that led to it now go to the next section.'
    : `${getKindName(item)} deleted`;
}

function describeTarget(edit: Edit, items: readonly Item[]): string {
  switch (edit.type) {
    case 'updateInfo':
      return 'title' in edit.changes ? 'the title' : 'the description';
    case 'updateSettings':
      return 'the form’s settings';
    case 'createItem':
      return quoteItemTitle(edit.item, MAX_QUOTED_LENGTH);
    default: {
      const item = findItem(items, getTargetId(edit));
      return item ? quoteItemTitle(item, MAX_QUOTED_LENGTH) : 'your change';
    }
  }
}
