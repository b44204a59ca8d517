import type { Schemas } from './types';

/** The server's error codes, and the failures that happen before its reply is read. */
export type ApiErrorCode =
  | Schemas['ErrorCode']
  | 'network_error'
  | 'timeout'
  | 'cancelled'
  | 'invalid_response';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterMs: number | null = null,
    /** The server's error body, for the errors that carry more than a code. */
    readonly body: unknown = null,
  ) {
    super(`${code}: ${message}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
