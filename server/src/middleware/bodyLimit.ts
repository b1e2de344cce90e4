import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { DomainError } from '../errors';

export const MAX_JSON_BODY_BYTES = 64_000;

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new DomainError('payload_too_large', `The request body exceeds ${maxBytes} bytes`);
    },
  });
}
