import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@cornerpost/contracts';
import { HTTPException } from 'hono/http-exception';
import { isDatabaseUnavailable } from '../db/errors';
import { createFieldError, DomainError } from '../errors';
import type { AppContext } from './context';

/** Logs an unexpected error and replaces it with one that is safe to send. */
function toDomainError(error: Error, c: AppContext): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  // Hono's validators throw these for an unsupported media type and for malformed JSON.
  if (error instanceof HTTPException && error.status < 500) {
    return createFieldError(error.status === 415 ? 'Content-Type' : 'body', error.message);
  }
  // Its ECONNRESET would otherwise be logged as an outage of the database.
  if (c.env.incoming.errored && !c.env.incoming.complete) {
    return createFieldError('body', 'The client closed the connection before the end of the request body');
  }

  c.var.deps.logger.error({ error, requestId: c.var.requestId }, 'request failed');
  return isDatabaseUnavailable(error)
    ? new DomainError('database_unavailable', 'The database is unavailable')
    : new DomainError('internal_error', 'Internal server error');
}

export function sendErrorResponse(error: Error, c: AppContext): Response {
  const { code, message, details } = toDomainError(error, c);
  if (details.retryAfter !== undefined) {
    c.header('Retry-After', String(details.retryAfter));
  }
  const body: ErrorResponse = { code, message, requestId: c.var.requestId, ...details };
  return c.json(body, HTTP_STATUS_BY_ERROR_CODE[code]);
}
