import { isSameDay } from 'date-fns/isSameDay';
import { getDisplayTitle } from '../forms/formRef';
import { formatClockTime, formatDayAndTime } from '../utils/time';
import { MAX_ATTEMPT_COUNT } from './retrySchedule';
import type {
  DeliveryErrorCode,
  Submission,
  SubmissionProblem,
  UnsentSubmission,
} from './submission';

export const SOURCE_LABELS: Record<Submission['source'], string> = {
  kiosk: 'Kiosk',
  offlineFill: 'Offline fill',
  walkIn: 'Walk-in',
};

interface FailureText {
  summary: string;
  /** What happened and what to do, where the summary and the buttons do not say it. */
  explanation?: string;
}

const ATTEMPTS_EXHAUSTED = `Stopped after ${MAX_ATTEMPT_COUNT} tries. The answers are safe on this device.`;

const FAILURE_TEXTS: Record<DeliveryErrorCode, FailureText> = {
  form_closed: { summary: 'Form closed' },
  form_restricted: {
    summary: 'Form needs a Google sign-in',
    explanation:
      'In Google Forms, let anyone with the link respond. Turn off the one-response limit, verified email, response copies and file uploads, then retry.',
  },
  form_not_found: {
    summary: 'Form not found',
    explanation:
      'It was deleted, or is no longer shared with you. Restore it and retry, or export these answers.',
  },
  submission_rejected: { summary: 'Doesn’t fit the form' },
  delivery_ambiguous: {
    summary: 'May already be recorded',
    explanation:
      'Google didn’t confirm it, but has an identical response from about that time. Check Responses, then send it again or delete it.',
  },
  invalid_request: {
    summary: 'Can’t be sent as it is',
    explanation: 'An answer is too long, or has characters that can’t be sent.',
  },
  request_too_large: {
    summary: 'Too large to send',
    explanation: 'Shorten the longest answers and send it again.',
  },
  scope_missing: {
    summary: 'No access to your forms',
    explanation: 'Sign in again and allow access, then retry.',
  },
  provider_unavailable: {
    summary: 'Google isn’t responding',
    explanation: ATTEMPTS_EXHAUSTED,
  },
  server_unavailable: {
    summary: 'Formfern isn’t responding',
    explanation: ATTEMPTS_EXHAUSTED,
  },
  invalid_response: {
    summary: 'This Wi-Fi may need a sign-in',
    explanation: ATTEMPTS_EXHAUSTED,
  },
  network_error: { summary: 'Can’t connect', explanation: ATTEMPTS_EXHAUSTED },
  timeout: {
    summary: 'Sending took too long',
    explanation: ATTEMPTS_EXHAUSTED,
  },
};

export function getFormTitle({ formTitle }: Submission): string {
  return getDisplayTitle({ title: formTitle });
}

export function describeFailure({
  lastError,
  questionTitles,
}: UnsentSubmission): FailureText {
  const text = FAILURE_TEXTS[lastError?.code ?? 'server_unavailable'];
  return lastError?.problem
    ? {
        ...text,
        explanation: describeProblem(lastError.problem, questionTitles),
      }
    : text;
}

/** Returns null for a submission that is not waiting for a retry. */
export function describeNextAttempt({
  state,
  nextAttemptAtMs,
}: UnsentSubmission): string | null {
  return state === 'queued' && nextAttemptAtMs !== null
    ? `Next try at ${formatClockTime(nextAttemptAtMs)}`
    : null;
}

export function describeDelayCause({ lastError }: UnsentSubmission): string {
  return lastError
    ? FAILURE_TEXTS[lastError.code].summary
    : 'Waiting for Google';
}

/** Formats "18:41" for today, and "Yesterday, 18:41" before that. */
export function formatFillTime(
  { createdAtMs }: Submission,
  nowMs: number,
): string {
  return isSameDay(createdAtMs, nowMs)
    ? formatClockTime(createdAtMs)
    : formatDayAndTime(createdAtMs, nowMs);
}

/** Formats "filled at 18:41" for today, and "filled Monday, 18:41" before that. */
export function describeFillTime(
  submission: Submission,
  nowMs: number,
): string {
  const prefix = isSameDay(submission.createdAtMs, nowMs)
    ? 'filled at'
    : 'filled';
  return `${prefix} ${formatFillTime(submission, nowMs)}`;
}

function describeProblem(
  { reason, questionId, questionTitle, ruleMessage }: SubmissionProblem,
  storedTitles: Record<string, string>,
): string {
  const title = questionTitle || storedTitles[questionId ?? ''];
  const question = title ? `“${title}”` : 'A question';
  switch (reason) {
    case 'questionRemoved':
      return `${question} was removed from the form.`;
    case 'questionChanged':
      return `${question} now takes a different kind of answer.`;
    case 'optionRemoved':
      return `${question} no longer has the chosen option.`;
    case 'sectionsChanged':
      return questionId
        ? `${question} is now in another section.`
        : 'The form’s sections have changed.';
    case 'answerRequired':
      return `${question} now needs an answer.`;
    case 'emailRequired':
      return 'The form now asks for an email address.';
    case 'emailNotCollected':
      return 'The form no longer collects email addresses.';
    case 'ruleBroken':
      return `${question} doesn’t allow this answer. ${ruleMessage}`.trim();
    case 'unknown':
      return 'Google refused these answers without saying why. Check them against the form.';
  }
}
