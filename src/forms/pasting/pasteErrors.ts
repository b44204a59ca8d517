import { formatNumber } from '../../utils/text';
import { getDraftError } from '../drafts';
import { isAnswerableItem, type FormDraft } from '../types';

/** In UTF-16 code units, so that the check takes constant time. */
export const MAX_PASTED_LENGTH = 50_000;

export function getPastedLengthError(text: string): string | null {
  return text.length > MAX_PASTED_LENGTH
    ? `You can paste up to ${formatNumber(MAX_PASTED_LENGTH)} characters. That text has ${formatNumber(text.length)}.`
    : null;
}

export function getParsedDraftError(draft: FormDraft): string | null {
  return draft.items.some(isAnswerableItem)
    ? getDraftError(draft)
    : 'No questions found. Put each question on its own line, with its options below it.';
}
