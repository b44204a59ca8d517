import type { Item } from '../forms/types';

const MAX_QUOTED_TITLE_LENGTH = 28;

const KIND_NAMES: Record<Item['kind'], string> = {
  question: 'Question',
  grid: 'Question',
  section: 'Section',
  text: 'Text',
  image: 'Image',
  unsupported: 'Item',
};

export function getKindName(item: Item): string {
  return KIND_NAMES[item.kind];
}

export function getItemTitle(item: Item): string {
  return item.title.trim() || `Untitled ${getKindName(item).toLowerCase()}`;
}

/** Returns the title in quotation marks, shortened to fit a message. */
export function quoteItemTitle(item: Item): string {
  const characters = Array.from(getItemTitle(item).replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_QUOTED_TITLE_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_TITLE_LENGTH).join('').trimEnd()}${ellipsis}”`;
}

/** Returns each section's number by itemId. The items before the first break are section 1. */
export function getSectionNumbers(items: readonly Item[]): Map<string, number> {
  return new Map(
    items
      .filter(item => item.kind === 'section')
      .map((section, index) => [section.itemId, index + 2]),
  );
}
