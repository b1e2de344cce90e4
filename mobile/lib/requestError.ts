import type { ErrorCode, ErrorDetails } from '@cornerpost/contracts';

/**
 * The server's error codes and three of the client's own:
 * - offline: the device has no network, so nothing was sent.
 * - no_response: a network error or timeout. A write may have been applied.
 * - session_changed: the response belongs to a session that has ended.
 */
export type RequestErrorCode = ErrorCode | 'offline' | 'no_response' | 'session_changed';

const RETRYABLE_CODES: RequestErrorCode[] = ['offline', 'no_response', 'internal_error', 'database_unavailable'];

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  readonly details: ErrorDetails;

  constructor(code: RequestErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** True when sending the same request again can succeed. */
export function isRetryable(error: unknown): boolean {
  return hasErrorCode(error, ...RETRYABLE_CODES);
}
