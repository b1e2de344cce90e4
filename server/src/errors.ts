import type { ErrorCode, ErrorDetails } from '@cornerpost/contracts';

/** A refusal that the caller can act on. Its message is sent to the client. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** For a field that is well-formed but conflicts with stored data. */
export function createFieldError(path: string, message: string): DomainError {
  return new DomainError('validation_failed', `${path}: ${message}`, { issues: [{ path, message }] });
}

/** Returns `resource`, or throws not_found. `description` names it, as in "shipment 1f0c…". */
export function requireFound<T>(resource: T | null | undefined, description: string): T {
  if (resource === undefined || resource === null) {
    throw new DomainError('not_found', `${description} was not found`);
  }
  return resource;
}
