import { dequal } from 'dequal';
import type { FormDraft, Item } from '../forms/types';

/** Compares what a person can edit. Google assigns question ids and renews image addresses. */
export function isSameItem(left: Item, right: Item): boolean {
  return (
    dequal(left, right) ||
    dequal(omitAssignedFields(left), omitAssignedFields(right))
  );
}

export function isSameContent(left: FormDraft, right: FormDraft): boolean {
  return (
    left.title === right.title &&
    left.description === right.description &&
    left.isQuiz === right.isQuiz &&
    left.emailCollection === right.emailCollection &&
    left.items.length === right.items.length &&
    left.items.every((item, index) => {
      const otherItem = right.items[index];
      return otherItem !== undefined && isSameItem(item, otherItem);
    })
  );
}

/** Keeps the identity of each unchanged item, wherever it has moved, so its card does not re-render. */
export function reuseItems(
  previousItems: readonly Item[],
  items: readonly Item[],
  isUnchanged: (previousItem: Item, item: Item) => boolean = dequal,
): Item[] {
  const previousItemsById = new Map(
    previousItems.map(item => [item.itemId, item]),
  );
  return items.map(item => {
    const previousItem = previousItemsById.get(item.itemId);
    return previousItem && isUnchanged(previousItem, item)
      ? previousItem
      : item;
  });
}

function omitAssignedFields(item: Item): unknown {
  return JSON.parse(JSON.stringify(item), (name, value) =>
    name === 'uri' || name === 'questionId' ? undefined : value,
  );
}
