import { isAnswerableItem, type Item, type Question } from '../forms/types';

const MAX_BADGE_COUNT = 4;

interface ItemBadge {
  label: string;
  isCorrect?: boolean;
}

/** Returns what a card shows below its title: the first entries, correct answers, and a count of the rest. */
export function listItemBadges(item: Item): ItemBadge[] {
  const badges = isAnswerableItem(item) ? listAllBadges(item.question) : [];
  const laterCorrectBadges = badges
    .slice(MAX_BADGE_COUNT)
    .filter(badge => badge.isCorrect);
  const shownBadges = [
    ...badges.slice(0, MAX_BADGE_COUNT),
    ...laterCorrectBadges.slice(0, MAX_BADGE_COUNT),
  ];
  const hiddenCount = badges.length - shownBadges.length;
  // "+1 more" would be as wide as the entry that it hides.
  return hiddenCount > 1
    ? [...shownBadges, { label: `+${hiddenCount} more` }]
    : badges;
}

function listAllBadges(question: Question): ItemBadge[] {
  switch (question.type) {
    case 'radio':
    case 'checkbox':
    case 'dropdown':
      return question.options.map(({ value, isOther }) => ({
        label: isOther ? 'Other…' : value,
        isCorrect: question.correctAnswers.includes(value),
      }));
    case 'short':
      return question.correctAnswers.map(label => ({ label, isCorrect: true }));
    case 'grid':
      return question.gridRows.map(row => ({ label: row.title }));
    case 'scale': {
      const low = formatScaleEnd(question.scaleLow, question.lowLabel);
      const high = formatScaleEnd(question.scaleHigh, question.highLabel);
      return [{ label: `${low} to ${high}` }];
    }
    case 'paragraph':
    case 'rating':
    case 'date':
    case 'time':
      return [];
  }
}

function formatScaleEnd(value: number, label: string): string {
  return label ? `${value} (${label})` : String(value);
}
