import { SUBMISSION_FORMAT } from '../../src/outbox/submissionFormat';
import { getSubmissionKey } from '../../src/outbox/SubmissionStorage';
import { encodeRecord } from '../../src/services/storage/recordFormat';
import { ACCOUNT } from './fakePlatform';

export const SUBMIT_ROUTE = 'POST /forms/{formId}/submissions';

export function buildSubmission(fields = {}) {
  return {
    localId: 'local-1',
    formId: 'form-1',
    formTitle: 'Club signup',
    source: 'kiosk',
    answers: { name: ['Amara'] },
    pageHistory: [0],
    ...fields,
  };
}

export function buildFailure(code, problem = null) {
  return { state: 'failed', lastError: { code, problem } };
}

export function getStorageKey(localId) {
  return `account/${ACCOUNT.providerUserId}/${getSubmissionKey(localId)}`;
}

/** Puts a submission in the Outbox's storage. Call it before starting the app. */
export function storeSubmission(platform, fields = {}) {
  const submission = buildSubmission({
    state: 'queued',
    createdAtMs: Date.now(),
    questionTitles: { name: 'Name' },
    attemptCount: 0,
    nextAttemptAtMs: null,
    lastError: null,
    ...fields,
  });
  platform.keyValueStorage.entries.set(
    getStorageKey(submission.localId),
    encodeRecord(SUBMISSION_FORMAT, submission),
  );
}

export function buildReceipt({ body }) {
  return { localId: body.localId, status: 'delivered' };
}

export function listPostedLocalIds(platform) {
  return platform.api
    .listRequests(SUBMIT_ROUTE)
    .map(({ body }) => body.localId);
}

export function readStoredText(platform) {
  return [...platform.keyValueStorage.entries.values()].join();
}
