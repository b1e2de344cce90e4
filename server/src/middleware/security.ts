import type { Next } from 'hono';
import { DomainError } from '../errors';
import type { AppContext } from '../http/context';

const DEFAULT_CSP_DIRECTIVES = {
  'default-src': "'none'",
  'base-uri': "'none'",
  'form-action': "'none'",
  'frame-ancestors': "'none'",
};

/** Builds a Content-Security-Policy that allows only what `directives` lists. */
export function buildContentSecurityPolicy(directives: Record<string, string> = {}): string {
  return Object.entries({ ...DEFAULT_CSP_DIRECTIVES, ...directives })
    .map(([name, sources]) => `${name} ${sources}`)
    .join('; ');
}

const DEFAULT_HEADERS = Object.entries({
  'Strict-Transport-Security': 'max-age=63072000; includeSubDomains',
  'Content-Security-Policy': buildContentSecurityPolicy(),
  'X-Content-Type-Options': 'nosniff',
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'no-store',
});

/** Sets the strictest values. A handler that needs another value overwrites the header. */
export async function setSecurityHeaders(c: AppContext, next: Next): Promise<void> {
  for (const [name, value] of DEFAULT_HEADERS) {
    c.header(name, value);
  }
  await next();
}

export async function requireForwardedHttps(c: AppContext, next: Next): Promise<void> {
  // Load balancers probe /health directly, without the proxy's headers.
  if (c.req.header('X-Forwarded-Proto') !== 'https' && c.req.path !== '/health') {
    throw new DomainError('https_required', 'X-Forwarded-Proto must be https');
  }
  await next();
}
