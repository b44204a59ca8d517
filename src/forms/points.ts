import type { Item } from './types';

/** What a question with a correct answer is worth until the user says otherwise. */
export const DEFAULT_POINTS = 1;

export function getItemPoints(item: Item): number {
  switch (item.kind) {
    case 'question':
      return item.question.points;
    case 'grid':
      return item.question.gridRows.reduce(
        (total, row) => total + row.points,
        0,
      );
    case 'unsupported':
      return item.points;
    case 'section':
    case 'text':
    case 'image':
      return 0;
  }
}

export function getTotalPoints(items: readonly Item[]): number {
  return items.reduce((total, item) => total + getItemPoints(item), 0);
}
