import { dequal } from 'dequal';
import {
  getItemImage,
  type Form,
  type Item,
  type ItemImage,
  type Question,
} from '../forms/types';

export interface ItemChanges {
  title?: string;
  description?: string;
  required?: boolean;
  /** Adds, replaces or removes the image. */
  image?: ItemImage | null;
  /** Changes the current image without naming its URI, which expires. */
  imageAltText?: string;
  question?: Question;
}

export interface CreateItemEdit {
  type: 'createItem';
  item: Item;
  precedingItemIds: string[];
  /** The item whose current image URI replaces that of `item`, which may have expired. */
  imageSourceItemId?: string;
}

export interface UpdateItemEdit {
  type: 'updateItem';
  itemId: string;
  changes: ItemChanges;
}

/**
 * One change by the user. It names items by id, so it stays valid when earlier edits fail.
 * An item is inserted after the last of `precedingItemIds` that the form still has.
 */
export type Edit =
  | {
      type: 'updateInfo';
      changes: Partial<Pick<Form, 'title' | 'description'>>;
    }
  | {
      type: 'updateSettings';
      changes: Partial<Pick<Form, 'isQuiz' | 'emailCollection'>>;
      /** Restores the grading that turning the quiz off erased. */
      gradingEdits?: UpdateItemEdit[];
    }
  | CreateItemEdit
  | UpdateItemEdit
  | { type: 'moveItem'; itemId: string; precedingItemIds: string[] }
  | { type: 'deleteItem'; itemId: string };

export const INFO_TARGET_ID = 'form-info';
export const SETTINGS_TARGET_ID = 'form-settings';

/** Returns the id of what `edit` changes: an itemId, or one of the two constants above. */
export function getTargetId(edit: Edit): string {
  switch (edit.type) {
    case 'updateInfo':
      return INFO_TARGET_ID;
    case 'updateSettings':
      return SETTINGS_TARGET_ID;
    case 'createItem':
      return edit.item.itemId;
    case 'updateItem':
    case 'moveItem':
    case 'deleteItem':
      return edit.itemId;
  }
}

export function findItem(
  items: readonly Item[],
  itemId: string,
): Item | undefined {
  return items.find(item => item.itemId === itemId);
}

export function findItemIndex(items: readonly Item[], itemId: string): number {
  return items.findIndex(item => item.itemId === itemId);
}

export function omitItem(items: readonly Item[], itemId: string): Item[] {
  return items.filter(item => item.itemId !== itemId);
}

export function buildCreateEdit(
  items: readonly Item[],
  item: Item,
  index: number,
): CreateItemEdit {
  const precedingItemIds = listItemIdsBefore(items, index);
  return { type: 'createItem', item, precedingItemIds };
}

/** `toIndex` is the item's index after the move. */
export function buildMoveEdit(
  items: readonly Item[],
  itemId: string,
  toIndex: number,
): Edit {
  const precedingItemIds = listItemIdsBefore(omitItem(items, itemId), toIndex);
  return { type: 'moveItem', itemId, precedingItemIds };
}

const EDITABLE_FIELDS = [
  'title',
  'description',
  'required',
  'image',
  'question',
] as const;

/** Holds only the fields in which `updatedItem` differs from `item`. */
export function buildUpdateEdit(item: Item, updatedItem: Item): UpdateItemEdit {
  const fields: ItemChanges = item;
  const updatedFields: ItemChanges = updatedItem;
  const changedEntries = EDITABLE_FIELDS.filter(
    name => !dequal(fields[name], updatedFields[name]),
  ).map(name => [name, updatedFields[name]]);
  const changes: ItemChanges = Object.fromEntries(changedEntries);
  if (changes.image && changes.image.uri === getItemImage(item)?.uri) {
    changes.imageAltText = changes.image.altText;
    delete changes.image;
  }
  return { type: 'updateItem', itemId: item.itemId, changes };
}

/** Returns the item fields that `edit` sets. */
export function getWrittenFields(edit: Edit): ItemChanges {
  if (edit.type === 'createItem') {
    return edit.item;
  }
  return edit.type === 'updateItem' ? edit.changes : {};
}

function listItemIdsBefore(items: readonly Item[], index: number): string[] {
  return items.slice(0, index).map(item => item.itemId);
}
