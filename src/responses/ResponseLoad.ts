import { dequal } from 'dequal';
import type { Schemas } from '../services/api/types';
import type { FormResponse, ResponseSnapshot } from './types';

/** Accumulates the batches of one load, from its first request until `hasMore` is false. */
export class ResponseLoad {
  cursor: string;
  hasMore = true;
  private cutoff = '';
  private readonly startedAtMs = Date.now();
  private readonly receivedById = new Map<string, FormResponse>();

  /** `base` is the snapshot that the load updates. Null starts a full load. */
  constructor(
    private base: ResponseSnapshot | null,
    private readonly answerKey: string,
  ) {
    this.cursor = base?.cursor ?? '';
  }

  get receivedCount(): number {
    return this.receivedById.size;
  }

  get isFullLoad(): boolean {
    return this.base === null;
  }

  addBatch(batch: Schemas['ResponseBatch']): void {
    if (batch.isReset) {
      this.base = null;
      this.receivedById.clear();
    }
    batch.responses.forEach(response =>
      this.receivedById.set(response.responseId, response),
    );
    this.cursor = batch.cursor;
    this.cutoff = batch.cutoff;
    this.hasMore = batch.hasMore;
  }

  buildSnapshot(): ResponseSnapshot {
    return {
      responses: this.listResponses(),
      cursor: this.cursor,
      cutoff: this.cutoff,
      answerKey: this.answerKey,
      updatedAtMs: this.startedAtMs,
    };
  }

  /** Returns the array of `base` itself when nothing changed, so that nothing is recomputed. */
  listResponses(): readonly FormResponse[] {
    const received = [...this.receivedById.values()].sort(compareByTime);
    if (!this.base) {
      return received;
    }
    const { responses, cutoff } = this.base;
    const merged = responses
      .filter(
        ({ submittedAt, responseId }) =>
          submittedAt <= cutoff && !this.receivedById.has(responseId),
      )
      .concat(received);
    return dequal(merged, responses) ? responses : merged;
  }
}

// The server sends times at a fixed width, so their string order is the order of time.
function compareByTime(left: FormResponse, right: FormResponse): number {
  if (left.submittedAt === right.submittedAt) {
    return left.responseId < right.responseId ? -1 : 1;
  }
  return left.submittedAt < right.submittedAt ? -1 : 1;
}
