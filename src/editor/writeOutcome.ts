import { hasErrorCode } from '../services/api/ApiError';

/** Returns true when Google may have applied the write that failed with `error`. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasErrorCode(
    error,
    'timeout',
    'network_error',
    'invalid_response',
    'internal_error',
    'server_unavailable',
    'provider_unavailable',
  );
}
