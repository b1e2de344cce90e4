import { randomUUID } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { Dependencies } from '../dependencies';
import type { AppContext, AppEnv } from '../http/context';

export type RequestObserver = (outcome: { method: string; route: string; status: number; durationMs: number }) => void;

const GLOBAL_MIDDLEWARE_PATH = '/*';

/** Logs name the template, never the URL: paths hold tokens, and queries hold names and coordinates. */
function getRouteTemplate(c: AppContext): string {
  return matchedRoutes(c).find(({ path }) => path !== GLOBAL_MIDDLEWARE_PATH)?.path ?? 'unmatched';
}

/** Gives the request its dependencies and id, and logs its outcome. */
export function createRequestContext(deps: Dependencies, observeRequest?: RequestObserver): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    c.set('deps', deps);
    c.set('requestId', requestId);
    c.header('X-Request-Id', requestId);

    await next();

    const durationMs = Math.round((performance.now() - startTime) * 10) / 10;
    const outcome = { requestId, method: c.req.method, route: getRouteTemplate(c), status: c.res.status, durationMs };
    deps.logger.info(outcome, 'request');
    observeRequest?.(outcome);
  };
}
