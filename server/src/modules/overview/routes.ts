import { overviewQuerySchema, overviewSchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { getOverview } from './service';

export const overviewRoutes = createRouter();

overviewRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/overview',
    access: 'admin',
    operationId: 'getOverview',
    summary: 'Get the current figures of the network',
    request: { query: overviewQuerySchema },
    responses: { 200: describeJsonResponse(overviewSchema, 'The figures.') },
  }),
  async (c) => c.json(await getOverview(c.var.deps, c.req.valid('query').timezone), 200),
);
