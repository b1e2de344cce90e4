import { idParamsSchema } from '@cornerpost/contracts';
import { lockerListSchema, newLockersSchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { addLockers } from './service';

export const lockerRoutes = createRouter();

lockerRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/admin/points/{id}/lockers',
    access: 'admin',
    operationId: 'addLockers',
    summary: 'Add lockers to a point',
    request: { params: idParamsSchema, body: describeJsonBody(newLockersSchema) },
    responses: { 201: describeJsonResponse(lockerListSchema, 'The new lockers.') },
  }),
  async (c) => {
    const { lockers } = c.req.valid('json');
    return c.json({ items: await addLockers(c.var.deps, c.var.session.userId, c.req.valid('param').id, lockers) }, 201);
  },
);
