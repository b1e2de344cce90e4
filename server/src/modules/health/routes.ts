import { z } from 'zod';
import { createRouter, defineRoute, describeJsonResponse } from '../../http/router';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/health',
    access: 'public',
    operationId: 'checkHealth',
    summary: 'Check that the server can reach its database',
    responses: { 200: describeJsonResponse(z.object({ status: z.literal('ok') }), 'The server is ready.') },
  }),
  async (c) => {
    await c.var.deps.db.execute('select 1');
    return c.json({ status: 'ok' as const }, 200);
  },
);
