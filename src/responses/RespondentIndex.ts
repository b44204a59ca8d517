import { foldCharacters, normalizeSearchText } from '../utils/text';
import { processInBatches } from './batches';
import type { FormResponse } from './types';

const BATCH_SIZE = 500;
// Each report repeats the search, so there is not one for every batch.
const PROGRESS_INTERVAL = 10 * BATCH_SIZE;

interface IndexOptions {
  /** Receives the responses that are indexed so far, and finally all of them. */
  onProgress?: (indexedResponses: readonly FormResponse[]) => void;
  signal?: AbortSignal;
}

/** Searches emails and answers. Each response is normalized once, not on every keystroke. */
export class RespondentIndex {
  private readonly textsByResponse = new WeakMap<FormResponse, string>();

  /** Normalizes `responses` in batches. Searching them before this resolves does it all at once. */
  async indexResponses(
    responses: readonly FormResponse[],
    { onProgress, signal }: IndexOptions = {},
  ): Promise<void> {
    const isIndexed = (response: FormResponse): boolean =>
      this.textsByResponse.has(response);
    await processInBatches(
      responses.filter(response => !isIndexed(response)),
      { batchSize: BATCH_SIZE, signal },
      (batch, endIndex) => {
        batch.forEach(response => this.getSearchText(response));
        if (endIndex % PROGRESS_INTERVAL === 0) {
          onProgress?.(responses.filter(isIndexed));
        }
      },
    );
    if (!signal?.aborted) {
      onProgress?.(responses);
    }
  }

  /** Returns the responses that contain every word of `query`, in their given order. */
  searchResponses(
    responses: readonly FormResponse[],
    query: string,
  ): readonly FormResponse[] {
    return normalizeSearchText(query)
      .split(' ')
      .filter(Boolean)
      .reduce(
        (matching, word) =>
          matching.filter(response =>
            this.getSearchText(response).includes(word),
          ),
        responses,
      );
  }

  private getSearchText(response: FormResponse): string {
    let text = this.textsByResponse.get(response);
    if (text === undefined) {
      text = buildSearchText(response);
      this.textsByResponse.set(response, text);
    }
    return text;
  }
}

/** Keeps the spacing: no word of a query contains any, and collapsing it is slow. */
export function buildSearchText({ email = '', answers }: FormResponse): string {
  return foldCharacters(`${email} ${Object.values(answers).join(' ')}`);
}
