import { encodeRecord } from '../services/storage/recordFormat';
import type { RecordStorage } from '../services/storage/RecordStorage';
import { logError, runInBackground } from '../utils/logging';
import type { Submission } from './submission';
import { SUBMISSION_FORMAT } from './submissionFormat';

export const SENT_RETENTION_DAYS = 7;

const KEY_PREFIX = 'outbox/';
const SENT_RETENTION_MS = SENT_RETENTION_DAYS * 24 * 3_600_000;

export interface StoredSubmissions {
  /** Oldest first. */
  submissions: Submission[];
  unreadableLocalIds: string[];
}

export function getSubmissionKey(localId: string): string {
  return KEY_PREFIX + localId;
}

/** One key per localId, so that concurrent writes cannot overwrite each other. */
export class SubmissionStorage {
  constructor(private readonly storage: RecordStorage) {}

  /** Also deletes tombstones, and sent submissions that are past their retention. */
  async readSubmissions(): Promise<StoredSubmissions> {
    const { values, unreadableKeys } = await this.storage.readRecords(
      await this.storage.listKeys(KEY_PREFIX),
      SUBMISSION_FORMAT,
    );
    const cutoffMs = Date.now() - SENT_RETENTION_MS;
    const submissions: Submission[] = [];
    const obsoleteKeys: string[] = [];
    values.forEach((record, key) => {
      if (
        record.state === 'replaced' ||
        (record.state === 'sent' && record.createdAtMs < cutoffMs)
      ) {
        obsoleteKeys.push(key);
      } else {
        submissions.push(record);
      }
    });
    if (obsoleteKeys.length > 0) {
      runInBackground('pruneOutbox', this.storage.deleteRecords(obsoleteKeys));
    }
    return {
      submissions: submissions.sort(
        (left, right) => left.createdAtMs - right.createdAtMs,
      ),
      unreadableLocalIds: unreadableKeys.map(key =>
        key.slice(KEY_PREFIX.length),
      ),
    };
  }

  /** Writes `submission` and erases the one that it replaces, in one transaction. */
  async insertSubmission(
    submission: Submission,
    replacedLocalId?: string,
  ): Promise<void> {
    const text = encodeRecord(SUBMISSION_FORMAT, submission);
    const textsByKey = { [getSubmissionKey(submission.localId)]: text };
    if (replacedLocalId) {
      textsByKey[getSubmissionKey(replacedLocalId)] = encodeRecord(
        SUBMISSION_FORMAT,
        { state: 'replaced' },
      );
    }
    await this.storage.writeEncodedRecords(textsByKey);
  }

  async writeSubmissions(submissions: Submission[]): Promise<void> {
    await Promise.all(
      submissions.map(submission =>
        this.storage.writeRecord(
          getSubmissionKey(submission.localId),
          SUBMISSION_FORMAT,
          submission,
        ),
      ),
    );
  }

  /** Full storage refuses even a smaller record, so delivered answers are then erased by deletion. */
  async writeAttemptResult(submission: Submission): Promise<void> {
    try {
      await this.writeSubmissions([submission]);
    } catch (error) {
      logError('writeAttemptResult', error);
      if (submission.state === 'sent') {
        await this.deleteSubmissions([submission.localId]);
      }
    }
  }

  deleteSubmissions(localIds: readonly string[]): Promise<void> {
    return this.storage.deleteRecords(localIds.map(getSubmissionKey));
  }
}
