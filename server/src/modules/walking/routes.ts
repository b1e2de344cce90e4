import { walkingRouteQuerySchema, walkingRouteSchema } from '@cornerpost/contracts';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { estimateWalkingRoute } from './service';

export const walkingRoutes = createRouter();

walkingRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/route',
    access: 'user',
    operationId: 'estimateWalkingRoute',
    summary: 'Estimate the walk between two positions',
    request: { query: walkingRouteQuerySchema },
    responses: { 200: describeJsonResponse(walkingRouteSchema, 'An estimate from the great-circle distance.') },
  }),
  (c) => {
    const { from, to } = c.req.valid('query');
    return c.json(estimateWalkingRoute(from, to), 200);
  },
);
