import { idParamsSchema, lockerSchema } from '@cornerpost/contracts';
import {
  adminLockerListSchema,
  lockerListSchema,
  lockerParamsSchema,
  lockerUpdateSchema,
  newLockersSchema,
} from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { addLockers, listLockerOccupancy, removeLocker, resizeLocker } from './service';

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

lockerRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/admin/points/{id}/lockers',
    access: 'admin',
    operationId: 'listLockers',
    summary: "List a point's lockers and the shipments in them",
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(adminLockerListSchema, 'The lockers, by label.') },
  }),
  async (c) => c.json({ items: await listLockerOccupancy(c.var.deps, c.req.valid('param').id) }, 200),
);

lockerRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/admin/points/{id}/lockers/{lockerId}',
    access: 'admin',
    operationId: 'resizeLocker',
    summary: 'Resize a locker; an occupied one can only grow',
    request: { params: lockerParamsSchema, body: describeJsonBody(lockerUpdateSchema) },
    responses: { 200: describeJsonResponse(lockerSchema, 'The locker.') },
  }),
  async (c) => {
    const { id: pointId, lockerId } = c.req.valid('param');
    const { size } = c.req.valid('json');
    return c.json(await resizeLocker(c.var.deps, c.var.session.userId, { pointId, lockerId }, size), 200);
  },
);

lockerRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/admin/points/{id}/lockers/{lockerId}',
    access: 'admin',
    operationId: 'removeLocker',
    summary: 'Remove a free locker',
    request: { params: lockerParamsSchema },
    responses: { 204: { description: 'The locker is removed.' } },
  }),
  async (c) => {
    const { id: pointId, lockerId } = c.req.valid('param');
    await removeLocker(c.var.deps, c.var.session.userId, { pointId, lockerId });
    return c.body(null, 204);
  },
);
