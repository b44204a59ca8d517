import { foldCharacters, normalizeSearchText } from '../utils/text';
import { processInBatches } from './batches';
import type { FormResponse } from './types';

const BATCH_SIZE = 500;
// Each report renders the results again, so there is not one for every batch.
const PROGRESS_INTERVAL = 10 * BATCH_SIZE;

interface IndexOptions {
  /** Receives the leading responses that are indexed so far, and finally all of them. */
  onProgress?: (indexedResponses: readonly FormResponse[]) => void;
  signal?: AbortSignal;
}

interface Search {
  query: string;
  responses: readonly FormResponse[];
  matches: readonly FormResponse[];
}

/** Searches emails and answers. Each response is normalized once, not on every keystroke. */
export class RespondentIndex {
  private readonly textsByResponse = new WeakMap<FormResponse, string>();
  private lastSearch: Search = { query: '', responses: [], matches: [] };

  /** Normalizes `responses` in batches. Searching them before this resolves does it all at once. */
  async indexResponses(
    responses: readonly FormResponse[],
    { onProgress, signal }: IndexOptions = {},
  ): Promise<void> {
    await processInBatches(
      responses.filter(response => !this.textsByResponse.has(response)),
      { batchSize: BATCH_SIZE, signal },
      (batch, endIndex) => {
        batch.forEach(response => this.getSearchText(response));
        if (endIndex % PROGRESS_INTERVAL === 0) {
          const lastIndex = responses.indexOf(batch.at(-1)!);
          onProgress?.(responses.slice(0, lastIndex + 1));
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
    const last = this.lastSearch;
    // While the index grows, each call appends responses, and only those are searched.
    const isContinuation =
      query === last.query && startsWith(responses, last.responses);
    const matches = isContinuation
      ? last.matches.concat(
          this.filterResponses(responses.slice(last.responses.length), query),
        )
      : this.filterResponses(responses, query);
    this.lastSearch = { query, responses, matches };
    return matches;
  }

  private filterResponses(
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

function startsWith(
  responses: readonly FormResponse[],
  prefix: readonly FormResponse[],
): boolean {
  return prefix.every((response, index) => response === responses[index]);
}

/** Keeps the spacing: no word of a query contains any, and collapsing it is slow. */
export function buildSearchText({ email = '', answers }: FormResponse): string {
  return foldCharacters(`${email} ${Object.values(answers).join(' ')}`);
}
