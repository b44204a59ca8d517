import { normalizeSearchText } from '../utils/text';
import { processInBatches } from './batches';
import type { FormResponse } from './types';

const BATCH_SIZE = 250;

/** Searches emails and answers. Each response is normalized once, not on every keystroke. */
export class RespondentIndex {
  private readonly textsByResponse = new WeakMap<FormResponse, string>();

  /** Normalizes `responses` in batches. Searching them before this resolves does it all at once. */
  indexResponses(
    responses: readonly FormResponse[],
    signal?: AbortSignal,
  ): Promise<void> {
    return processInBatches(
      responses.filter(response => !this.textsByResponse.has(response)),
      { batchSize: BATCH_SIZE, signal },
      batch => batch.forEach(response => this.getSearchText(response)),
    );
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

export function buildSearchText({ email = '', answers }: FormResponse): string {
  return normalizeSearchText(`${email} ${Object.values(answers).join(' ')}`);
}
