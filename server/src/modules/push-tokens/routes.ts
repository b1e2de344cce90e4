import { pushTokenRequestSchema } from '@cornerpost/contracts';
import { createRouter, defineRoute, describeJsonBody } from '../../http/router';
import { savePushToken } from './service';

export const pushTokenRoutes = createRouter();

pushTokenRoutes.openapi(
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    access: 'user',
    operationId: 'savePushToken',
    summary: 'Register this device for push notices',
    request: { body: describeJsonBody(pushTokenRequestSchema) },
    responses: { 204: { description: 'The token is stored until the session ends.' } },
  }),
  async (c) => {
    await savePushToken(c.var.deps, c.var.session.sessionId, c.req.valid('json').token);
    return c.body(null, 204);
  },
);
