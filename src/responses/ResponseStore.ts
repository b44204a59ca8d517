import type { FormCache } from '../forms/FormCache';
import type { ApiClient } from '../services/api/ApiClient';
import { hasErrorCode } from '../services/api/ApiError';
import type { Schemas } from '../services/api/types';
import { coalesceCalls } from '../utils/coalesceCalls';
import { logError } from '../utils/logging';
import { Store } from '../utils/Store';
import { serializeAnswerKey } from './answerFields';
import type { ResponseCache } from './ResponseCache';
import { ResponseLoad } from './ResponseLoad';
import type { FormResponse, ResponseSnapshot } from './types';

export interface ResponseState {
  /** Oldest first. Only a part of the responses while `updatedAtMs` is null. */
  responses: readonly FormResponse[];
  /** When the last complete load started. */
  updatedAtMs: number | null;
  /** The responses received so far by a running full load that takes several requests. */
  downloadedCount: number;
}

export interface ResponseStoreDependencies {
  api: ApiClient;
  formCache: FormCache;
  cache: ResponseCache;
  /** Aborts when the form is removed or the account signs out. */
  signal?: AbortSignal;
}

/** The responses of one form. */
export class ResponseStore extends Store<ResponseState> {
  private snapshot: ResponseSnapshot | null = null;
  private cacheRead: Promise<void> | null = null;
  private interruptedLoad: ResponseLoad | null = null;

  constructor(
    private readonly formId: string,
    private readonly dependencies: ResponseStoreDependencies,
  ) {
    super({ responses: [], updatedAtMs: null, downloadedCount: 0 });
  }

  /** Publishes the stored form and responses, without a request. */
  loadFromCache(): Promise<void> {
    this.cacheRead ??= this.readCache();
    return this.cacheRead;
  }

  /** Resolves after a load that started after this call. Waiting callers share one load. */
  refreshResponses = coalesceCalls(() => this.runRefresh());

  /** Also fetches the form, so that new questions and a changed answer key show. */
  async refreshFormAndResponses(): Promise<void> {
    await this.loadFromCache();
    await Promise.all([
      this.dependencies.formCache.fetchForm(this.formId),
      this.refreshResponses(),
    ]);
    if (this.snapshot?.answerKey !== this.getAnswerKey()) {
      await this.refreshResponses();
    }
  }

  private async readCache(): Promise<void> {
    const { formCache, cache } = this.dependencies;
    try {
      await formCache.loadForm(this.formId);
      const snapshot = await cache.readSnapshot(this.formId);
      if (snapshot) {
        this.publishSnapshot(snapshot);
      }
    } catch (error) {
      // A full load replaces what could not be read.
      logError('readCache', error);
    }
  }

  private async runRefresh(): Promise<void> {
    await this.loadFromCache();
    if (this.interruptedLoad) {
      await this.completeLoad(this.interruptedLoad);
    }
    // A new answer key can change each answer's grade without changing any total score.
    const answerKey = this.getAnswerKey();
    const base = this.snapshot?.answerKey === answerKey ? this.snapshot : null;
    await this.completeLoad(new ResponseLoad(base, answerKey));
  }

  private async completeLoad(load: ResponseLoad): Promise<void> {
    this.interruptedLoad = null;
    try {
      while (load.hasMore) {
        // The request starts first, so that sorting and charting overlap its latency.
        const pendingBatch = this.fetchBatch(load.cursor);
        this.publishProgress(load);
        load.addBatch(await pendingBatch);
      }
    } catch (error) {
      // Google rejects an expired page token, so that load cannot be resumed.
      if (load.receivedCount > 0 && !hasErrorCode(error, 'provider_rejected')) {
        this.interruptedLoad = load;
      }
      this.setState({ ...this.getState(), downloadedCount: 0 });
      throw error;
    }
    await this.commitSnapshot(load.buildSnapshot());
  }

  /** Publishes at once, and resolves when `snapshot` would also survive a restart. */
  private async commitSnapshot(snapshot: ResponseSnapshot): Promise<void> {
    const previous = this.snapshot;
    this.publishSnapshot(snapshot);
    try {
      await this.dependencies.cache.writeSnapshot(
        this.formId,
        snapshot,
        previous,
      );
    } catch (error) {
      // The responses stay usable in memory, and Google holds the originals.
      logError('writeSnapshot', error);
    }
  }

  private fetchBatch(cursor: string): Promise<Schemas['ResponseBatch']> {
    const { api, signal } = this.dependencies;
    const params = { path: { formId: this.formId }, query: { cursor } };
    return api.sendRequest(
      client => client.GET('/forms/{formId}/responses', { params }),
      { signal },
    );
  }

  private publishProgress(load: ResponseLoad): void {
    const state = this.getState();
    if (!load.isFullLoad || load.receivedCount === state.downloadedCount) {
      return;
    }
    // Publishing a first load only when it has doubled keeps the total sorting and charting linear.
    const isPartialDue =
      !this.snapshot && load.receivedCount >= 2 * state.responses.length;
    this.setState({
      ...state,
      responses: isPartialDue ? load.listResponses() : state.responses,
      downloadedCount: load.receivedCount,
    });
  }

  private publishSnapshot(snapshot: ResponseSnapshot): void {
    this.snapshot = snapshot;
    const { responses, updatedAtMs } = snapshot;
    this.setState({ responses, updatedAtMs, downloadedCount: 0 });
  }

  private getAnswerKey(): string {
    const form = this.dependencies.formCache.getState().get(this.formId);
    return serializeAnswerKey(form?.items ?? []);
  }
}
