import { finished } from 'node:stream/promises';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { DomainError } from '../errors';
import type { AppContext, AppEnv } from '../http/context';

export const MAX_JSON_BODY_BYTES = 64_000;
const DISCARD_TIMEOUT_MS = 500;

/**
 * Discards the rest of the body, because many clients read the response only once their upload has ended.
 * The wait is for clients without keep-alive, whose connection Node closes right after the response.
 */
async function refuseOversizedBody(c: AppContext, maxBytes: number): Promise<never> {
  const discardedBody = c.env.incoming.removeAllListeners('data').resume();
  await Promise.allSettled([finished(discardedBody, { signal: AbortSignal.timeout(DISCARD_TIMEOUT_MS) })]);
  throw new DomainError('payload_too_large', `The request body exceeds ${maxBytes} bytes`);
}

export function limitBodySize(maxBytes: number): MiddlewareHandler<AppEnv> {
  const refuseBody = (c: AppContext): Promise<never> => refuseOversizedBody(c, maxBytes);
  const limitChunkedBody = bodyLimit({ maxSize: maxBytes, onError: refuseBody });
  return async (c, next) => {
    // Hono's middleware wraps every body in a slow web stream, which only a body of unknown length needs.
    const contentLength = c.req.header('Content-Length');
    if (contentLength === undefined) {
      return limitChunkedBody(c, next);
    }
    return Number(contentLength) > maxBytes ? refuseBody(c) : next();
  };
}
