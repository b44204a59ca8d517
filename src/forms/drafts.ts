import { formatCount, formatNumber } from '../utils/text';
import { getTotalPoints } from './points';
import {
  isAnswerableItem,
  isChoiceQuestion,
  type FormDraft,
  type Item,
} from './types';
import { getTitleError, listItemErrors } from './validation';

const MAX_DRAFT_ITEM_COUNT = 1_000;

export function createBlankDraft(title: string): FormDraft {
  return {
    title,
    description: '',
    isQuiz: false,
    emailCollection: 'off',
    items: [],
  };
}

/** Returns the JSON to send. Item ids become indexes, so equal drafts give equal text. */
export function serializeDraft(draft: FormDraft): string {
  const stableIdsByItemId = new Map(
    draft.items.map((item, index) => [item.itemId, `local-${index}`]),
  );
  return JSON.stringify(
    { ...draft, title: draft.title.trim() },
    (key, value) =>
      key === 'itemId' || key === 'sectionId'
        ? (stableIdsByItemId.get(value) ?? value)
        : value,
  );
}

/** Formats "6 questions · 20 points" or "8 questions · 2 sections". */
export function formatDraftSummary({ items, isQuiz }: FormDraft): string {
  const sectionBreaks = items.filter(item => item.kind === 'section');
  const parts = [
    formatCount(items.filter(isAnswerableItem).length, 'question'),
  ];
  if (sectionBreaks.length > 0) {
    parts.push(formatCount(sectionBreaks.length + 1, 'section'));
  }
  if (isQuiz) {
    parts.push(formatCount(getTotalPoints(items), 'point'));
  }
  return parts.join(' · ');
}

/** Returns the choice questions of a quiz that Google could not grade. */
export function listItemsWithoutAnswerKey({
  items,
  isQuiz,
}: FormDraft): Item[] {
  return isQuiz ? items.filter(lacksAnswerKey) : [];
}

function lacksAnswerKey(item: Item): boolean {
  return (
    item.kind === 'question' &&
    isChoiceQuestion(item.question) &&
    item.question.correctAnswers.length === 0
  );
}

/** Returns the message for the first limit that `draft` breaks. */
export function getDraftError({ title, items }: FormDraft): string | null {
  if (items.length > MAX_DRAFT_ITEM_COUNT) {
    return `A new form can have up to ${formatNumber(MAX_DRAFT_ITEM_COUNT)} questions. This one has ${formatNumber(items.length)}.`;
  }
  for (const item of items) {
    const [error] = listItemErrors(item);
    if (error) {
      return `“${item.title}”: ${error}`;
    }
  }
  return getTitleError(title);
}
