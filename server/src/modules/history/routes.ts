import { dayHistorySchema, historyQuerySchema } from '@cornerpost/contracts';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';
import { getDayHistory } from './service';

export const historyRoutes = createRouter();

historyRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/history',
    access: 'operator',
    operationId: 'getDayHistory',
    summary: "List one day's events at the operator's point",
    request: { query: historyQuerySchema },
    responses: { 200: describeJsonResponse(dayHistorySchema, 'The events.') },
  }),
  async (c) => c.json(await getDayHistory(c.var.deps, c.var.operator.pointId, c.req.valid('query').day), 200),
);
