import { pointListSchema } from '@cornerpost/contracts';
import type { RouteConfig } from '@hono/zod-openapi';
import { accepts } from 'hono/accepts';
import { cors } from 'hono/cors';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { getEncodedPointList } from './listCache';
import { getPointListVersion } from './service';

export const pointRoutes = createRouter();

pointRoutes.use('/points', cors({ allowMethods: ['GET'], exposeHeaders: ['ETag'] }));

// The wide type lets the handler return JSON that is already encoded.
const pointListResponses: RouteConfig['responses'] = {
  200: describeJsonResponse(pointListSchema, 'Every active point, by city and name.'),
  304: { description: 'The list still matches If-None-Match.' },
};

pointRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/points',
    access: 'public',
    operationId: 'listPoints',
    summary: 'List the active pickup points',
    responses: pointListResponses,
  }),
  async (c) => {
    const version = await getPointListVersion(c.var.deps);
    c.header('ETag', `W/"${version}"`);
    c.header('Cache-Control', 'public, no-cache');
    c.header('Vary', 'Accept-Encoding');
    if (c.req.header('If-None-Match')?.includes(version)) {
      return c.body(null, 304);
    }

    const encodedList = await getEncodedPointList(c.var.deps, version);
    c.header('Content-Type', 'application/json');
    return accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' }) === 'gzip'
      ? c.body(encodedList.gzip, 200, { 'Content-Encoding': 'gzip' })
      : c.body(encodedList.identity, 200);
  },
);
