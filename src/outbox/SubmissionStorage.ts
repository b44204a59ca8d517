import { encodeRecord } from '../services/storage/recordFormat';
import type { RecordStorage } from '../services/storage/RecordStorage';
import { logError, runInBackground } from '../utils/logging';
import type { Submission } from './submission';
import { SUBMISSION_FORMAT } from './submissionFormat';

const KEY_PREFIX = 'outbox/';
const SENT_RETENTION_MS = 7 * 24 * 3_600_000;
// At 3 bytes a character, this stays below the 1 MB that every Android device can read back.
const MAX_RECORD_LENGTH = 300_000;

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
    if (text.length > MAX_RECORD_LENGTH) {
      throw new RangeError(
        `submission length=${text.length} exceeds ${MAX_RECORD_LENGTH}`,
      );
    }
    const textsByKey = { [getSubmissionKey(submission.localId)]: text };
    if (replacedLocalId) {
      textsByKey[getSubmissionKey(replacedLocalId)] = encodeRecord(
        SUBMISSION_FORMAT,
        { state: 'replaced' },
      );
    }
    await this.storage.writeEncodedRecords(textsByKey);
  }

  writeSubmissions(submissions: Submission[]): Promise<void> {
    const entries = submissions.map(submission => [
      getSubmissionKey(submission.localId),
      encodeRecord(SUBMISSION_FORMAT, submission),
    ]);
    return this.storage.writeEncodedRecords(Object.fromEntries(entries));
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
