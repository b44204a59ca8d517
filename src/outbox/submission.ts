import type { Answers } from '../forms/types';
import type { Schemas } from '../services/api/types';

export const SUBMISSION_SOURCES = ['kiosk', 'offlineFill', 'walkIn'] as const;

/** The failures that no automatic retry can fix. */
export const PERMANENT_ERROR_CODES = [
  'form_closed',
  'form_restricted',
  'form_not_found',
  'submission_rejected',
  'delivery_ambiguous',
  'invalid_request',
  'request_too_large',
] as const;

/** The failures in which no reply came from the server. */
const CONNECTION_ERROR_CODES = [
  'invalid_response',
  'network_error',
  'timeout',
] as const;

export const DELIVERY_ERROR_CODES = [
  ...PERMANENT_ERROR_CODES,
  ...CONNECTION_ERROR_CODES,
  'scope_missing',
  'provider_unavailable',
  'server_unavailable',
] as const;

export type DeliveryErrorCode = (typeof DELIVERY_ERROR_CODES)[number];
export type SubmissionProblem = Schemas['SubmissionProblem'];

export interface DeliveryError {
  code: DeliveryErrorCode;
  problem: SubmissionProblem | null;
}

interface SubmissionHeader {
  localId: string;
  formId: string;
  formTitle: string;
  source: (typeof SUBMISSION_SOURCES)[number];
  /** The first localId of a submission that was corrected or sent again. */
  originalLocalId?: string;
}

interface SubmissionContent extends SubmissionHeader {
  answers: Answers;
  /** The indexes of the visited sections, in order. */
  pageHistory: number[];
  email?: string;
}

export interface NewSubmission extends SubmissionContent {
  /** The rejected submission that this one corrects. */
  replacesLocalId?: string;
}

export interface UnsentSubmission extends SubmissionContent {
  state: 'queued' | 'sending' | 'failed';
  createdAtMs: number;
  /** The titles of the answered questions at fill time, because the form may lose them. */
  questionTitles: Record<string, string>;
  attemptCount: number;
  /** Null when the submission is due now, or has failed. */
  nextAttemptAtMs: number | null;
  lastError: DeliveryError | null;
}

/** What remains after delivery. It holds no answer. */
export interface SentSubmission extends SubmissionHeader {
  state: 'sent';
  createdAtMs: number;
}

export type Submission = UnsentSubmission | SentSubmission;

const CORRECTABLE_ERROR_CODES: readonly DeliveryErrorCode[] = [
  'submission_rejected',
  'invalid_request',
  'request_too_large',
];

export function isConnectionError({ code }: DeliveryError): boolean {
  return CONNECTION_ERROR_CODES.some(connectionCode => connectionCode === code);
}

export function hasFailedWith(
  { state, lastError }: UnsentSubmission,
  ...codes: DeliveryErrorCode[]
): boolean {
  return state === 'failed' && !!lastError && codes.includes(lastError.code);
}

/** Only after a definite rejection is it certain that a corrected copy doubles nothing. */
export function isCorrectable(submission: UnsentSubmission): boolean {
  return hasFailedWith(submission, ...CORRECTABLE_ERROR_CODES);
}

/** Google may already hold the submission, so only the owner can decide to send it again. */
export function isAmbiguous(submission: UnsentSubmission): boolean {
  return hasFailedWith(submission, 'delivery_ambiguous');
}
