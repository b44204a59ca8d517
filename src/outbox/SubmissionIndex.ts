import { Store } from '../utils/Store';
import type { Submission, UnsentSubmission } from './submission';
import type { StoredSubmissions } from './SubmissionStorage';

/** The number of submissions in each state. `unreadable` counts corrupt records. */
export type OutboxCounts = Readonly<
  Record<Submission['state'] | 'unreadable', number>
>;

export function countUnsent(counts: OutboxCounts): number {
  return counts.queued + counts.sending + counts.failed + counts.unreadable;
}

/**
 * The submissions in memory. The state holds only their counts and is replaced on every change,
 * so that a change costs the same in a queue of any length.
 */
export class SubmissionIndex extends Store<OutboxCounts> {
  private readonly submissionsByLocalId = new Map<string, Submission>();

  constructor({ submissions, unreadableLocalIds }: StoredSubmissions) {
    const unreadable = unreadableLocalIds.length;
    super({ queued: 0, sending: 0, failed: 0, sent: 0, unreadable });
    submissions.forEach(submission => this.setSubmission(submission));
  }

  /** Returns null once the submission is sent, replaced or deleted. */
  getSubmission(localId: string): UnsentSubmission | null {
    const submission = this.submissionsByLocalId.get(localId);
    return submission && submission.state !== 'sent' ? submission : null;
  }

  listSubmissions(): Submission[] {
    return [...this.submissionsByLocalId.values()];
  }

  listUnsentSubmissions(): UnsentSubmission[] {
    return this.listSubmissions().filter(
      submission => submission.state !== 'sent',
    );
  }

  hasSubmission(localId: string): boolean {
    return this.submissionsByLocalId.has(localId);
  }

  protected setSubmission(submission: Submission): void {
    const counts = this.getCountsWithout(submission.localId);
    this.submissionsByLocalId.set(submission.localId, submission);
    this.setState(addToCount(counts, submission.state, 1));
  }

  protected removeSubmission(localId: string): void {
    const counts = this.getCountsWithout(localId);
    this.submissionsByLocalId.delete(localId);
    this.setState(counts);
  }

  private getCountsWithout(localId: string): OutboxCounts {
    const state = this.submissionsByLocalId.get(localId)?.state;
    return state ? addToCount(this.getState(), state, -1) : this.getState();
  }
}

function addToCount(
  counts: OutboxCounts,
  state: Submission['state'],
  difference: number,
): OutboxCounts {
  return { ...counts, [state]: counts[state] + difference };
}
