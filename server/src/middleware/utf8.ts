import { isUtf8 } from 'node:buffer';
import type { Next } from 'hono';
import { createFieldError } from '../errors';
import type { AppContext } from '../http/context';

// Hono decodes leniently: without these checks, a name sent in Latin-1 would be stored or searched garbled.

export async function requireUtf8Body(c: AppContext, next: Next): Promise<void> {
  if (!isUtf8(await c.req.arrayBuffer())) {
    throw createFieldError('body', 'Expected UTF-8');
  }
  await next();
}

export async function requireUtf8Query(c: AppContext, next: Next): Promise<void> {
  const escapeSequences = c.req.url.match(/(?:%[\da-f]{2})+/gi) ?? [];
  if (!escapeSequences.every((sequence) => isUtf8(Buffer.from(sequence.replaceAll('%', ''), 'hex')))) {
    throw createFieldError('query', 'Expected percent-encoded UTF-8');
  }
  await next();
}
