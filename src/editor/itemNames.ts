import type { Item } from '../forms/types';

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

/** Returns the title in quotation marks, shortened to `maxLength` code points at the end of a word. */
export function quoteItemTitle(item: Item, maxLength: number): string {
  const title = getItemTitle(item).replace(/\s+/g, ' ');
  const prefix = Array.from(title).slice(0, maxLength).join('');
  return prefix === title ? `“${title}”` : `“${prefix.replace(/ \S*$/, '')}…”`;
}

/** Returns each section's number by itemId. The items before the first break are section 1. */
export function getSectionNumbers(items: readonly Item[]): Map<string, number> {
  return new Map(
    items
      .filter(item => item.kind === 'section')
      .map((section, index) => [section.itemId, index + 2]),
  );
}
