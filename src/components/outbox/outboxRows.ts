import type { Submission, UnsentSubmission } from '../../outbox/submission';
import { SENT_RETENTION_DAYS } from '../../outbox/SubmissionStorage';

export type OutboxRow = { key: string } & (
  | { type: 'label'; text: string }
  | { type: 'unreadable'; count: number }
  | { type: 'failed'; submission: UnsentSubmission }
  | {
      type: 'grouped';
      submission: Submission;
      isFirst: boolean;
      isLast: boolean;
    }
);

/** Unsent submissions are listed oldest first, and sent ones newest first. */
export function buildOutboxRows(
  submissions: readonly Submission[],
  unreadableCount: number,
): OutboxRow[] {
  const unsent = submissions.filter(submission => submission.state !== 'sent');
  const sent = submissions.filter(({ state }) => state === 'sent').reverse();
  const waiting = unsent.filter(({ state }) => state !== 'failed');
  const failedRows: OutboxRow[] = unsent
    .filter(({ state }) => state === 'failed')
    .map(submission => ({
      type: 'failed',
      key: submission.localId,
      submission,
    }));
  if (unreadableCount > 0) {
    failedRows.push({
      type: 'unreadable',
      key: 'unreadable',
      count: unreadableCount,
    });
  }
  return [
    ...prependLabel('Needs your attention', failedRows),
    ...prependLabel('Waiting', buildGroupedRows(waiting)),
    ...prependLabel(
      `Sent · last ${SENT_RETENTION_DAYS} days`,
      buildGroupedRows(sent),
    ),
  ];
}

function buildGroupedRows(submissions: readonly Submission[]): OutboxRow[] {
  return submissions.map((submission, index) => ({
    type: 'grouped',
    key: submission.localId,
    submission,
    isFirst: index === 0,
    isLast: index === submissions.length - 1,
  }));
}

function prependLabel(text: string, rows: OutboxRow[]): OutboxRow[] {
  return rows.length > 0 ? [{ type: 'label', key: text, text }, ...rows] : [];
}
