import { randomUUID } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Dependencies } from '../dependencies';
import type { AppEnv } from '../http/context';

/** Gives the request its dependencies and id, and logs its outcome. */
export function createRequestContext(deps: Dependencies): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    c.set('deps', deps);
    c.set('requestId', requestId);
    c.header('X-Request-Id', requestId);

    await next();

    // The route template, never the URL: paths hold tokens, and queries hold names and coordinates.
    const route = routePath(c);
    const durationMs = Math.round((performance.now() - startTime) * 10) / 10;
    deps.logger.info({ requestId, method: c.req.method, route, status: c.res.status, durationMs }, 'request');
  };
}
