import { v4 as createUuid } from 'uuid';
import type { Form } from '../forms/types';
import type { Unsubscribe } from '../utils/Store';
import { AttemptScheduler } from './AttemptScheduler';
import { postSubmission, type DeliveryContext } from './postSubmission';
import { collectQuestionTitles } from './submissionFields';
import { applyOutcome } from './retrySchedule';
import {
  isAmbiguous,
  isConnectionError,
  isCorrectable,
  type NewSubmission,
  type Submission,
  type UnsentSubmission,
} from './submission';
import { SubmissionIndex } from './SubmissionIndex';
import type { StoredSubmissions, SubmissionStorage } from './SubmissionStorage';

const INITIAL_DELIVERY_STATE = {
  state: 'queued',
  attemptCount: 0,
  nextAttemptAtMs: null,
  lastError: null,
} as const;

type InsertListener = (submission: UnsentSubmission) => void;

interface OutboxContext extends DeliveryContext {
  storage: SubmissionStorage;
  getCachedForm: (formId: string) => Form | undefined;
}

/** The durable queue of submissions. Only a confirmed delivery or the owner removes answers. */
export class Outbox extends SubmissionIndex {
  private readonly pendingEnqueues = new Map<string, Promise<void>>();
  private readonly insertListeners = new Set<InsertListener>();
  /** The submissions whose latest attempt ended with a connection error. */
  private readonly disconnectedLocalIds = new Set<string>();
  private readonly unreadableLocalIds: string[];
  private readonly scheduler = new AttemptScheduler(
    () => this.context.canSend(),
    localId => this.runAttempt(localId),
  );

  constructor(
    private readonly context: OutboxContext,
    stored: StoredSubmissions,
  ) {
    super(stored);
    this.unreadableLocalIds = stored.unreadableLocalIds;
  }

  /** `listener` receives each new or replacing submission once it is in storage. */
  onSubmissionInserted(listener: InsertListener): Unsubscribe {
    this.insertListeners.add(listener);
    return () => {
      this.insertListeners.delete(listener);
    };
  }

  /** Resolves once `submission` is in storage. A repeated localId adds nothing. */
  async enqueueSubmission(submission: NewSubmission): Promise<void> {
    const { localId } = submission;
    if (!this.hasSubmission(localId) && !this.pendingEnqueues.has(localId)) {
      const enqueue = this.createSubmission(submission).finally(() =>
        this.pendingEnqueues.delete(localId),
      );
      this.pendingEnqueues.set(localId, enqueue);
    }
    await this.pendingEnqueues.get(localId);
  }

  /** Sends every queued submission without waiting for its retry time. */
  sendQueuedSubmissions(): void {
    for (const { localId, state } of this.listUnsentSubmissions()) {
      if (state === 'queued') {
        this.scheduler.scheduleAttempt(localId);
      }
    }
  }

  /**
   * Call it when the server has replied. A Wi-Fi network that loses and regains its internet access
   * raises no reconnect event, so its submissions would otherwise wait for up to an hour.
   */
  sendDisconnectedSubmissions(): void {
    for (const localId of this.disconnectedLocalIds) {
      this.scheduler.scheduleAttempt(localId);
    }
    this.disconnectedLocalIds.clear();
  }

  /** Sends the matching submissions now. A failed one starts the retry schedule again. */
  async retrySubmissions(
    isMatch: (submission: UnsentSubmission) => boolean = () => true,
  ): Promise<void> {
    const matches = this.listUnsentSubmissions().filter(
      submission => isMatch(submission) && !isAmbiguous(submission),
    );
    const failed = matches.filter(({ state }) => state === 'failed');
    const queued = matches.filter(({ state }) => state === 'queued');
    queued.forEach(({ localId }) => this.scheduler.scheduleAttempt(localId));
    this.scheduler.resumeAttempts();
    if (failed.length > 0) {
      await this.requeueSubmissions(failed);
    }
  }

  /** Sends an ambiguous submission under a new localId, because the server refuses the old one. */
  async resendSubmission(localId: string): Promise<void> {
    const original = this.getSubmission(localId);
    if (original && isAmbiguous(original)) {
      await this.replaceSubmission(original, {
        ...original,
        ...INITIAL_DELIVERY_STATE,
        localId: createUuid(),
      });
    }
  }

  async deleteSubmission(localId: string): Promise<void> {
    const submission = this.getSubmission(localId);
    if (submission) {
      this.removeSubmission(localId);
      await this.restoreOnFailure(
        [submission],
        this.context.storage.deleteSubmissions([localId]),
      );
    }
  }

  async deleteUnreadableRecords(): Promise<void> {
    await this.context.storage.deleteSubmissions(this.unreadableLocalIds);
    this.setState({ ...this.getState(), unreadable: 0 });
  }

  stopSending(): void {
    this.scheduler.stopAttempts();
  }

  private async createSubmission({
    replacesLocalId,
    ...content
  }: NewSubmission): Promise<void> {
    const form = this.context.getCachedForm(content.formId);
    const submission = {
      ...content,
      ...INITIAL_DELIVERY_STATE,
      createdAtMs: Date.now(),
      questionTitles: collectQuestionTitles(form, content.answers),
    };
    if (!replacesLocalId || !this.hasSubmission(replacesLocalId)) {
      await this.context.storage.insertSubmission(submission);
      return this.trackInsertedSubmission(submission);
    }
    const original = this.getSubmission(replacesLocalId);
    if (!original || !isCorrectable(original)) {
      throw new Error(`localId=${replacesLocalId} is not correctable`);
    }
    await this.replaceSubmission(original, submission);
  }

  private async replaceSubmission(
    original: UnsentSubmission,
    submission: UnsentSubmission,
  ): Promise<void> {
    const {
      localId,
      originalLocalId = localId,
      source,
      createdAtMs,
    } = original;
    const replacement = { ...submission, originalLocalId, source, createdAtMs };
    this.markSending(original);
    await this.restoreOnFailure(
      [original],
      this.context.storage.insertSubmission(replacement, localId),
    );
    this.trackInsertedSubmission(replacement);
    this.removeSubmission(localId);
  }

  /** Storage comes first, or a restart would offer to correct a submission that was resent. */
  private async requeueSubmissions(failed: UnsentSubmission[]): Promise<void> {
    const requeued = failed.map(submission => ({
      ...submission,
      ...INITIAL_DELIVERY_STATE,
    }));
    requeued.forEach(submission => this.markSending(submission));
    await this.restoreOnFailure(
      failed,
      this.context.storage.writeSubmissions(requeued),
    );
    requeued.forEach(submission => this.trackSubmission(submission));
  }

  private async restoreOnFailure(
    submissions: UnsentSubmission[],
    write: Promise<void>,
  ): Promise<void> {
    try {
      await write;
    } catch (error) {
      for (const submission of submissions) {
        const state = submission.state === 'failed' ? 'failed' : 'queued';
        this.trackSubmission({ ...submission, state });
      }
      throw error;
    }
  }

  /** Nothing else sends or corrects it then. The state is never stored, so a restart clears it. */
  private markSending(submission: UnsentSubmission): UnsentSubmission {
    const sending = { ...submission, state: 'sending' } as const;
    this.setSubmission(sending);
    return sending;
  }

  private trackInsertedSubmission(submission: UnsentSubmission): void {
    this.trackSubmission(submission);
    this.insertListeners.forEach(listener => listener(submission));
  }

  private trackSubmission(submission: Submission): void {
    this.setSubmission(submission);
    if (submission.state === 'queued') {
      const delayMs = (submission.nextAttemptAtMs ?? 0) - Date.now();
      this.scheduler.scheduleAttempt(submission.localId, delayMs);
    }
  }

  private async runAttempt(localId: string): Promise<void> {
    const submission = this.getSubmission(localId);
    if (submission?.state !== 'queued') {
      return;
    }
    const sending = this.markSending(submission);
    this.disconnectedLocalIds.delete(localId);
    const outcome = await postSubmission(this.context, submission);
    if (outcome.type === 'rateLimited') {
      this.scheduler.pauseAttempts(outcome.delayMs);
    } else if (outcome.type === 'delivered') {
      this.sendDisconnectedSubmissions();
    } else if (
      outcome.type === 'transientError' &&
      isConnectionError(outcome.error)
    ) {
      this.disconnectedLocalIds.add(localId);
    }
    // The owner may have deleted the submission, or signed out, during the request.
    if (this.getSubmission(localId) === sending && !this.scheduler.isStopped) {
      const result = applyOutcome(submission, outcome, Date.now());
      this.trackSubmission(result);
      await this.context.storage.writeAttemptResult(result);
    }
  }
}
