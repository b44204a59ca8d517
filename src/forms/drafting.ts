import * as v from 'valibot';
import type { ApiClient } from '../services/api/ApiClient';
import { ApiError } from '../services/api/ApiError';
import { formatNumber } from '../utils/text';
import { getDraftError } from './drafts';
import { itemSchema } from './formSchema';
import { createLocalItemId } from './itemDefaults';
import { isAnswerableItem, type FormDraft } from './types';

const MIN_PROMPT_LENGTH = 10;
export const MAX_PROMPT_LENGTH = 1_000;
const MAX_QUESTION_COUNT = 50;
const DRAFT_TIMEOUT_MS = 60_000;

const draftSchema = v.object({
  title: v.string(),
  description: v.string(),
  isQuiz: v.boolean(),
  items: v.pipe(
    v.array(itemSchema),
    v.everyItem(item => item.kind !== 'image' && item.kind !== 'unsupported'),
    v.someItem(isAnswerableItem),
    v.check(
      items => items.filter(isAnswerableItem).length <= MAX_QUESTION_COUNT,
    ),
  ),
});

export function getPromptError(prompt: string): string | null {
  const { length } = Array.from(prompt.trim());
  if (length < MIN_PROMPT_LENGTH) {
    return `Say a little more: at least ${MIN_PROMPT_LENGTH} characters.`;
  }
  return length > MAX_PROMPT_LENGTH
    ? `Shorten this to ${formatNumber(MAX_PROMPT_LENGTH)} characters or fewer.`
    : null;
}

/** Asks the server's model for a draft. An invalid one is thrown as `draft_failed`. */
export async function requestDraft(
  api: ApiClient,
  prompt: string,
  signal?: AbortSignal,
): Promise<FormDraft> {
  const reply = await api.sendRequest(
    client => client.POST('/ai/draft', { body: { text: prompt.trim() } }),
    { timeoutMs: DRAFT_TIMEOUT_MS, signal },
  );
  const { success, output } = v.safeParse(draftSchema, reply);
  if (!success) {
    throw new ApiError('draft_failed', 'the reply does not match draftSchema');
  }
  const draft: FormDraft = {
    ...output,
    emailCollection: 'off',
    items: output.items.map(item => ({ ...item, itemId: createLocalItemId() })),
  };
  if (getDraftError(draft) !== null) {
    throw new ApiError('draft_failed', 'the draft exceeds a form limit');
  }
  return draft;
}
