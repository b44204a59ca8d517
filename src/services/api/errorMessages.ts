import { ApiError, type ApiErrorCode } from './ApiError';

export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const GENERAL_MESSAGES: ErrorMessages = {
  network_error: 'Can’t connect. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  invalid_response: 'Can’t reach Formfern. This Wi-Fi may need you to sign in.',
  server_unavailable: 'Formfern isn’t responding. Try again in a moment.',
  provider_unavailable: 'Google isn’t responding. Try again in a moment.',
  rate_limited: 'Too many requests right now. Try again in a minute.',
  request_too_large: 'That’s too large to send.',
  form_not_found: 'This form was deleted, or is no longer shared with you.',
  scope_missing: 'Formfern no longer has access to your forms. Sign in again.',
  session_expired: 'Your session has ended. Sign in again.',
};

/** Returns the text that the user sees for `error`. `overrides` words codes for one feature. */
export function getErrorMessage(
  error: unknown,
  overrides: ErrorMessages = {},
): string {
  if (!(error instanceof ApiError)) {
    return FALLBACK_MESSAGE;
  }
  return (
    overrides[error.code] ?? GENERAL_MESSAGES[error.code] ?? FALLBACK_MESSAGE
  );
}
