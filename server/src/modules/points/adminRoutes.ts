import { idParamsSchema } from '@cornerpost/contracts';
import { adminPointSchema, newPointSchema, pointUpdateSchema } from '@cornerpost/contracts/admin';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { createPoint, editPoint } from './service';

export const pointAdminRoutes = createRouter();

pointAdminRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/admin/points',
    access: 'admin',
    operationId: 'createPoint',
    summary: 'Create a point',
    request: { body: describeJsonBody(newPointSchema) },
    responses: { 201: describeJsonResponse(adminPointSchema, 'The point.') },
  }),
  async (c) => c.json(await createPoint(c.var.deps, c.var.session.userId, c.req.valid('json')), 201),
);

pointAdminRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/admin/points/{id}',
    access: 'admin',
    operationId: 'editPoint',
    summary: 'Edit, deactivate or activate a point',
    request: { params: idParamsSchema, body: describeJsonBody(pointUpdateSchema) },
    responses: { 200: describeJsonResponse(adminPointSchema, 'The updated point.') },
  }),
  async (c) =>
    c.json(await editPoint(c.var.deps, c.var.session.userId, c.req.valid('param').id, c.req.valid('json')), 200),
);
