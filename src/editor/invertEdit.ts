import { dequal } from 'dequal';
import type { FormDraft, Item, QuestionItem } from '../forms/types';
import { getFieldErrors } from '../forms/validation';
import { applyEdit } from './applyEdit';
import {
  buildCreateEdit,
  buildMoveEdit,
  buildUpdateEdit,
  findItem,
  findItemIndex,
  type Edit,
  type UpdateItemEdit,
} from './edits';
import { hasGrading } from './grading';
import { buildRestoredItem, getWritableTitle } from './itemCopies';
import { listItemsJumpingTo } from './jumps';

// The server takes 100 edits in one batch, one of which is the settings change.
const MAX_GRADING_EDIT_COUNT = 99;

/** Returns the edits that undo `edit` once it is applied to `form`, or none when nothing can. */
export function invertEdit(form: FormDraft, edit: Edit): Edit[] {
  const { items } = form;
  switch (edit.type) {
    case 'updateInfo':
      return [{ type: edit.type, changes: pickFields(form, edit.changes) }];
    case 'updateSettings': {
      const changes = pickFields(form, edit.changes);
      return edit.changes.isQuiz === false
        ? listGradingBatches(items).map(gradingEdits => ({
            type: edit.type,
            changes,
            gradingEdits,
          }))
        : [{ type: edit.type, changes }];
    }
    case 'createItem':
      return [{ type: 'deleteItem', itemId: edit.item.itemId }];
    case 'updateItem':
      return invertUpdate(form, edit);
    case 'moveItem':
      return [
        buildMoveEdit(items, edit.itemId, findItemIndex(items, edit.itemId)),
      ];
    case 'deleteItem':
      return invertDeletion(items, edit.itemId);
  }
}

/** Returns the values that `source` has for the keys of `changes`. */
function pickFields<Changes extends object>(
  source: NoInfer<Changes>,
  changes: Changes,
): Changes {
  const entries = Object.entries(source).filter(([name]) => name in changes);
  return Object.fromEntries(entries) as Changes;
}

/** Returns at least one batch, which is empty when no question is graded. */
function listGradingBatches(items: readonly Item[]): UpdateItemEdit[][] {
  const edits = items
    .filter(item => item.kind === 'question')
    .filter(item => hasGrading(item.question))
    .map(buildQuestionEdit);
  const batches: UpdateItemEdit[][] = [];
  do {
    batches.push(edits.splice(0, MAX_GRADING_EDIT_COUNT));
  } while (edits.length > 0);
  return batches;
}

function invertUpdate(form: FormDraft, edit: UpdateItemEdit): Edit[] {
  const item = findItem(form.items, edit.itemId);
  const updatedItem = findItem(applyEdit(form, edit).items, edit.itemId);
  if (!item || !updatedItem) {
    return [];
  }
  const restoredItem =
    item.title === updatedItem.title
      ? item
      : { ...item, title: getWritableTitle(item) };
  // The web editor saves values, such as duplicate options, that cannot be written back.
  if (!dequal(getFieldErrors(restoredItem, updatedItem), {})) {
    return [];
  }
  const inverseEdit = buildUpdateEdit(updatedItem, restoredItem);
  // Google discards an image that was removed or replaced.
  if (inverseEdit.changes.image) {
    delete inverseEdit.changes.image;
  }
  return dequal(inverseEdit.changes, {}) ? [] : [inverseEdit];
}

function invertDeletion(items: readonly Item[], itemId: string): Edit[] {
  const item = findItem(items, itemId);
  const restoredItem = item && buildRestoredItem(item);
  if (!restoredItem) {
    return [];
  }
  return [
    buildCreateEdit(items, restoredItem, findItemIndex(items, itemId)),
    ...listItemsJumpingTo(items, itemId).map(buildQuestionEdit),
  ];
}

function buildQuestionEdit({ itemId, question }: QuestionItem): UpdateItemEdit {
  return { type: 'updateItem', itemId, changes: { question } };
}
